import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {pressControl} from '../support/launchApp.js';
import {
  expectTexts,
  getHeading,
  getMarkedCells,
  launchAndOpen,
  launchWithWord,
  pressAndWait,
} from '../support/wordDetailActions.js';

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
    await launchWithWord(getSampleWord('jalgu selga võtma'));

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
