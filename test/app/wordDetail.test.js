import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {FONTS} from '../../src/theme/index.js';
import {fakeAudioDevice} from '../support/fakeExpoAudio.js';
import {launchApp, pressControl} from '../support/launchApp.js';
import {openWord} from '../support/searchActions.js';
import {
  getHeading,
  getMarkedCells,
  launchWithWord,
  pressAndWait,
  readStoredState,
  waitForEntry,
} from '../support/wordDetailActions.js';

const IDIOM = getSampleWord('jalgu selga võtma');

async function launchAndOpen(lemma, {query, ...options} = {}) {
  const app = await launchApp(options);
  await openWord(lemma, query);
  await waitForEntry();
  return app;
}

function expectTexts(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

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
    await launchWithWord(IDIOM);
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

describe('forms', () => {
  test('expands to every case, with Estonian names and question words', async () => {
    await launchAndOpen('maja');

    await pressControl('All 14 cases');

    expectTexts(
      'majja',
      'Comitative',
      'kaasaütlev',
      'kellega? millega?',
      'majadega',
    );
  });

  test('shows a verb with pronouns and negatives', async () => {
    await launchAndOpen('olema');

    expectTexts('ma olen', 'nad olid', 'ei ole', 'pole');
  });

  test('expands a verb to its moods, infinitives and participles', async () => {
    await launchAndOpen('jooksma');

    await pressControl('All forms');

    expectTexts('ma jookseksin', 'ära jookse', 'da-infinitive', 'joostav');
  });

  test('explains the form that was searched for and marks its cell', async () => {
    await launchAndOpen('pood', {query: 'poest'});

    expectTexts('elative singular', /kust\? · movement out of something/);
    expect(getMarkedCells()).toHaveLength(1);
    expect(getMarkedCells()[0]).toHaveTextContent('poest');
  });

  test('has no singular column for a plural-only word', async () => {
    await launchAndOpen('püksid');

    expectTexts('Plural', 'This word is used in the plural.');
    expect(screen.queryByText('Singular')).toBeNull();
  });

  test('says that an indeclinable word has one form', async () => {
    await launchAndOpen('homme');

    expectTexts('It has one form and takes no endings.');
  });

  test.each(['jalgu selga võtma', 'püksid'])(
    'shows no placeholder or markup for %s',
    async lemma => {
      await launchWithWord(getSampleWord(lemma));

      expect(getHeading('Forms')).toBeOnTheScreen();
      expect(screen.queryByText(/^-$|\.\.\.|[<[`]/)).toBeNull();
    },
  );

  test('links an idiom without a paradigm to its verb', async () => {
    await launchWithWord(IDIOM);

    await pressAndWait(/^võtma/);

    expectTexts('ma võtan');
  });
});

describe('at 200% font size', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({window: {...defaultWindow, width: 320, fontScale: 2}}),
  );
  afterAll(() => Dimensions.set({window: defaultWindow}));

  test('never limits the lines of a long form, so its ending stays visible', async () => {
    await launchAndOpen('perearstikeskus', {query: 'perearstikeskusesse'});

    const lineLimits = screen
      .getAllByText('perearstikeskusesse')
      .map(text => text.props.numberOfLines);

    expect(new Set(lineLimits)).toEqual(new Set([undefined]));
  });

  test('gives each form the full width, with its number as a caption', async () => {
    await launchAndOpen('perearstikeskus', {query: 'perearstikeskusesse'});

    expect(getMarkedCells()[0]).toHaveTextContent(/^Singular.*esse$/);
  });
});

describe('audio', () => {
  const enableAutoplay = ({settings}) =>
    settings.getState().setAutoplayAudio(true);
  const rejectMedia = () => Promise.reject(new Error('Missing file'));

  beforeEach(fakeAudioDevice.reset);

  test('sounds on every tap with the ringer off', async () => {
    await launchAndOpen('maja');

    await pressAndWait('Play maja');
    act(() => fakeAudioDevice.endPlayback());
    await pressAndWait('Play maja');

    expect(fakeAudioDevice.getAudibleSources()).toHaveLength(2);
  });

  test('is busy until playback ends', async () => {
    await launchAndOpen('maja');
    const button = screen.getByRole('button', {name: 'Play maja'});

    await pressAndWait('Play maja');
    expect(button).toBeBusy();

    act(() => fakeAudioDevice.endPlayback());
    expect(button).not.toBeBusy();
  });

  test.each([
    ['once with autoplay on', enableAutoplay, 1],
    ['nothing with autoplay off', undefined, 0],
  ])('opening a word plays %s', async (_behavior, seed, expectedCount) => {
    await launchAndOpen('maja', {seed});

    expect(fakeAudioDevice.getAudibleSources()).toHaveLength(expectedCount);
  });

  test('has no button for a word without a recording', async () => {
    await launchAndOpen('pooma');

    expect(screen.queryByRole('button', {name: /^Play/})).toBeNull();
  });

  test('shows a toast when the file is missing', async () => {
    await launchAndOpen('maja', {resolveMediaSource: rejectMedia});

    await pressAndWait('Play maja');

    expectTexts("Couldn't play the audio");
  });

  test('shows a toast when the player fails', async () => {
    await launchAndOpen('maja');
    await pressAndWait('Play maja');

    act(() => fakeAudioDevice.endPlayback('Decoder error'));

    expect(
      await screen.findByText("Couldn't play the audio"),
    ).toBeOnTheScreen();
  });

  test('says that the first playback needs the network', async () => {
    const app = await launchAndOpen('maja', {resolveMediaSource: rejectMedia});
    act(() => app.network.setOnline(false));

    await pressAndWait('Play maja');

    expectTexts('Go online once to hear this word');
  });

  test('releases the player when the screen closes', async () => {
    await launchAndOpen('maja');
    await pressAndWait('Play maja');

    await pressAndWait('Back');

    expect(fakeAudioDevice.getActivePlayerCount()).toBe(0);
  });

  test('stays silent when the download finishes after the screen has closed', async () => {
    const resolveSlowly = ({url}) =>
      new Promise(resolve => setTimeout(resolve, 500, {uri: url}));
    await launchAndOpen('maja', {resolveMediaSource: resolveSlowly});

    await pressControl('Play maja');
    await pressAndWait('Back');

    expect(fakeAudioDevice.getAudibleSources()).toEqual([]);
  });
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
