import {parseRecord, serializeRecord} from './cacheFormats.js';

const FORMS = [
  {code: 'SgN', value: 'sild'},
  {code: 'SgAll', value: 'sillale', ending: 'le'},
  {code: 'PlP', value: 'sildu', isQuestionable: true},
];
const MEANING_WORDS = [
  {
    wordId: 1,
    value: 'ära jääma',
    homonymNr: 1,
    lang: 'et',
    isMatch: true,
  },
  {wordId: 2, value: 'be cancelled', homonymNr: 1, lang: 'en', isMatch: false},
];

test.each([
  ['paradigm', {wordClass: 'nominal', forms: FORMS, recordings: []}],
  ['entry', {lemma: 'sild', forms: FORMS, senses: [{translations: {}}]}],
  ['meanings', [{meaningId: 7, words: MEANING_WORDS}]],
  ['form', []],
  ['level', [{wordId: 1, lemma: 'sild', pos: null}]],
])('restores a value of kind %s exactly', (kind, value) => {
  const record = {value, storedAt: 1};

  expect(parseRecord(kind, serializeRecord(kind, record))).toStrictEqual(
    record,
  );
});
