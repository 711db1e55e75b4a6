import {TRANSLATION_LANGUAGES} from '../../src/linguistics/languages.js';
import {CEFR_LEVELS} from '../../src/linguistics/levels.js';
import {
  createSampleDictionary,
  getSampleDictionary,
} from './createSampleDictionary.js';
import {ENTRY_TEXTS} from './entries/index.js';
import {parseEntries} from './parseEntries.js';

const sample = getSampleDictionary();
const {entries} = sample;
const senses = entries.flatMap(entry => entry.senses);

const listLemmas = predicate =>
  entries.filter(predicate).map(entry => entry.lemma);
const countEntries = predicate => entries.filter(predicate).length;
const isExpression = entry => entry.lemma.includes(' ');
const splitWords = text => text.match(/[\p{L}\p{M}-]+/gu);
const findEntries = word => [
  ...sample.findByForm(word),
  ...sample.findByForm(word.toLowerCase()),
];

describe('size', () => {
  test('has at least 400 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(400);
  });

  test('has at least 30 expressions', () => {
    expect(countEntries(isExpression)).toBeGreaterThanOrEqual(30);
  });

  test('has a Russian example for at least 100 entries', () => {
    const hasRussianExample = entry => entry.senses[0].examples[0].ru;

    expect(countEntries(hasRussianExample)).toBeGreaterThanOrEqual(100);
  });

  describe.each(CEFR_LEVELS)('level %s', level => {
    const words = entries.filter(
      entry => entry.cefr === level && !isExpression(entry),
    );

    test('has at least 30 words', () => {
      expect(words.length).toBeGreaterThanOrEqual(30);
    });

    test.each([
      [12, 'noun'],
      [12, 'verb'],
      [4, 'adjective'],
    ])('has at least %i of type %s', (minimumCount, pos) => {
      const matches = words.filter(entry => entry.posList[0] === pos);

      expect(matches.length).toBeGreaterThanOrEqual(minimumCount);
    });
  });
});

describe('content', () => {
  test('gives every entry its own id', () => {
    expect(entries).toHaveLength(ENTRY_TEXTS.flatMap(parseEntries).length);
  });

  test('has all five languages, except in the idiom that exercises the fallback', () => {
    const lacksLanguage = ({translations}) =>
      TRANSLATION_LANGUAGES.some(lang => translations[lang].length === 0);

    expect(listLemmas(entry => entry.senses.some(lacksLanguage))).toEqual([
      'jalgu selga võtma',
    ]);
  });

  test('has a definition and an example for every sense', () => {
    const isIncomplete = sense =>
      !sense.definition || sense.examples.length === 0;

    expect(listLemmas(entry => entry.senses.some(isIncomplete))).toEqual([]);
  });

  test('marks the stress of every Russian word with several syllables', () => {
    const unmarkedWords = senses
      .flatMap(sense => sense.translations.ru)
      .flatMap(text => text.split(' '))
      .filter(word => /[аеиоуыэюя].*[аеиоуыэюя]/i.test(word))
      .filter(word => !/ё|\u0301/.test(word));

    expect(unmarkedWords).toEqual([]);
  });

  test('lists every lemma among its own forms', () => {
    expect(
      listLemmas(entry => !sample.findByForm(entry.lemma).includes(entry)),
    ).toEqual([]);
  });

  test('has an entry for every word of every example', () => {
    const unknownWords = senses
      .flatMap(sense => sense.examples)
      .flatMap(example => splitWords(example.et))
      .filter(word => findEntries(word).length === 0);

    expect(unknownWords).toEqual([]);
  });

  test('uses a form of the headword in each of its examples', () => {
    const hasUnrelatedExample = entry =>
      entry.senses
        .flatMap(sense => sense.examples)
        .some(({et}) => !splitWords(et).flatMap(findEntries).includes(entry));

    expect(
      listLemmas(entry => !isExpression(entry) && hasUnrelatedExample(entry)),
    ).toEqual([]);
  });
});

describe('extraEntries', () => {
  test('adds an entry with its forms', () => {
    const dictionary = createSampleDictionary(`siil | noun
      forms: siil, siili, siili, siili, siilide, siile`);

    expect(dictionary.findByForm('siiliga')).toMatchObject([{lemma: 'siil'}]);
  });

  test('replaces the entry with the same headword and keeps its id', () => {
    const dictionary = createSampleDictionary('maja | noun | C1');

    expect(dictionary.findByForm('maja')).toMatchObject([
      {wordId: sample.getEntry({lemma: 'maja'}).wordId, cefr: 'C1'},
    ]);
  });
});
