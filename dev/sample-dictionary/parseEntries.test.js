import {parseEntries} from './parseEntries.js';

const parseEntry = text => parseEntries(text)[0];

test('reads the headword, parts of speech and level from the header', () => {
  expect(parseEntry('pool 2 | postposition, adverb | A2')).toMatchObject({
    lemma: 'pool',
    homonymNr: 2,
    posList: ['postposition', 'adverb'],
    cefr: 'A2',
  });
});

test('defaults to homonym 1 with no level', () => {
  expect(parseEntry('head aega | interjection')).toMatchObject({
    lemma: 'head aega',
    homonymNr: 1,
    cefr: null,
  });
});

test('splits entries at blank lines, whatever their indentation', () => {
  const entries = parseEntries(`
    ja | conjunction

    ei | adverb
  `);

  expect(entries.map(entry => entry.lemma)).toEqual(['ja', 'ei']);
});

test('gives a "-" or omitted language no translations', () => {
  const {senses} = parseEntry(`maja | noun
    sense: house, building | - | дім`);

  expect(senses[0].translations).toEqual({
    en: ['house', 'building'],
    ru: [],
    uk: ['дім'],
    fr: [],
    de: [],
  });
});

test('attaches an example to the preceding sense', () => {
  const {senses} = parseEntry(`kuu | noun
    sense: month
    sense: moon
    example: Kuu paistab. | Светит луна.`);

  expect(senses.map(sense => sense.examples)).toEqual([
    [],
    [{et: 'Kuu paistab.', ru: 'Светит луна.'}],
  ]);
});

test('names the entry that has an unknown field', () => {
  expect(() => parseEntries('maja | noun\nmeaning: house')).toThrow(
    'Unknown field in sample entry "maja": meaning: house',
  );
});
