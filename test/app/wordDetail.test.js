import {fireEvent, screen} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {FONTS} from '../../src/theme/index.js';
import {pressControl} from '../support/launchApp.js';
import {openWord} from '../support/searchActions.js';
import {
  expectTexts,
  getHeading,
  launchAndOpen,
  launchWithWord,
  pressAndWait,
  readStoredState,
  waitForEntry,
} from '../support/wordDetailActions.js';

describe('heading', () => {
  test('shows the level, part of speech and principal parts', async () => {
    await launchAndOpen('pood');

    expectTexts('A1', 'noun', 'pood · poe · poodi');
  });

  test('numbers a homonym', async () => {
    await launchAndOpen('tee');

    expect(getHeading(/^tee, homonym [12]$/)).toBeOnTheScreen();
  });

  test('removes a picture that fails to load', async () => {
    await launchAndOpen('maja', {
      resolveMediaSource: async ({url}) => ({uri: url}),
    });

    fireEvent(screen.getByLabelText('Picture of maja'), 'error', {
      nativeEvent: {error: 'Empty file'},
    });

    expect(screen.queryByLabelText('Picture of maja')).toBeNull();
  });
});

describe('meanings', () => {
  test('shows later senses on request', async () => {
    await launchAndOpen('saama');
    expect(screen.queryByText('become')).toBeNull();

    await pressControl('4 more meanings');

    expectTexts('become');
  });

  test('shows the government of a verb as a question', async () => {
    await launchAndOpen('helistama');

    expectTexts('kellele?');
  });

  test('names a register in the interface language', async () => {
    await launchAndOpen('tohter');

    expectTexts('archaic');
  });

  test('emphasises the inflected words of an idiom in its example', async () => {
    await launchWithWord(getSampleWord('jalgu selga võtma'));
    await waitForEntry();

    expect(screen.getByText('jalad')).toHaveStyle({
      fontFamily: FONTS.estonianSemibold,
    });
  });

  test.each([
    ['an example', 'Ma lähen poodi leiba ostma.', /^leiba,/],
    ['a definition', /^koht, kust saab/, /^koht,/],
  ])('opens the breakdown of %s', async (_kind, name, chipName) => {
    await launchAndOpen('pood');

    await pressAndWait(name);

    expectTexts('Literal translation');
    expect(screen.getByRole('button', {name: chipName})).toBeOnTheScreen();
  });

  test('lists examples that contain the word first', async () => {
    const extraEntries = `ait | noun
  sense: granary
  example: Viljaait.
  example: See ait on vana.`;

    await launchAndOpen('ait', {extraEntries});

    expect(screen.getAllByText(/ait.*\.$/)[0]).toHaveTextContent(
      'See ait on vana.',
    );
  });

  test('shows Russian with stress marks', async () => {
    await launchAndOpen('pood', {translationLang: 'ru'});

    expectTexts('магази\u0301н');
  });

  test('gives translated examples their own section in Russian', async () => {
    await launchAndOpen('pood', {translationLang: 'ru'});

    expectTexts('Estonian–Russian examples', 'Я иду в магазин за хлебом.');
  });

  test.each([
    ['the word has none', 'tohter', 'ru'],
    ['another language is chosen', 'pood', 'uk'],
  ])(
    'hides the Estonian–Russian examples when %s',
    async (_reason, lemma, translationLang) => {
      await launchAndOpen(lemma, {translationLang});

      expect(getHeading('Forms')).toBeOnTheScreen();
      expect(screen.queryByText('Estonian–Russian examples')).toBeNull();
    },
  );

  test.each([
    ['English', 'granary | - | - | - | -', 'granary'],
    ['Estonian', '- | амбар | - | - | -', 'hoone vilja hoidmiseks'],
  ])(
    'falls back to %s with a language tag',
    async (languageName, sense, expectedText) => {
      const extraEntries = `ait | noun\n  sense: ${sense}\n  definition: hoone vilja hoidmiseks`;

      await launchAndOpen('ait', {translationLang: 'de', extraEntries});

      expectTexts(expectedText);
      expect(screen.getByLabelText(languageName)).toBeOnTheScreen();
    },
  );
});

describe('opening', () => {
  test('writes one history entry with the gloss and level', async () => {
    const app = await launchAndOpen('pood');

    const {entries} = await readStoredState(app, 'history');

    const {wordId, cefr, glosses} = getSampleWord('pood');
    expect(entries).toMatchObject([{query: 'pood', wordId, cefr, glosses}]);
  });

  test('counts one view each time', async () => {
    const app = await launchAndOpen('pood');
    await pressControl('Back');
    await openWord('pood');

    const {words} = await readStoredState(app, 'views');

    expect(words).toMatchObject([{lemma: 'pood', count: 2}]);
  });

  test("counts toward the day's activity", async () => {
    const app = await launchAndOpen('pood');

    const {days} = await readStoredState(app, 'activity');

    expect(days).toEqual([{date: '2027-01-09', actions: 1}]);
  });
});
