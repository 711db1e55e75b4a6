import {TRANSLATION_LANGUAGES} from '../languages.js';
import {ABBREVIATIONS} from './abbreviations.js';
import {POSTPOSITIONS_BY_CASE, PREPOSITIONS_BY_CASE} from './adpositions.js';
import {OTHER_ADVERBS, QUESTION_ADVERBS, VERB_PARTICLES} from './adverbs.js';
import {CONJUNCTIONS} from './conjunctions.js';
import {findFunctionWords} from './functionWords.js';
import {NOUN_HOMOGRAPHS, VERB_HOMOGRAPHS} from './homographs.js';
import {PRONOUNS} from './pronouns.js';
import {AUXILIARY_VERBS} from './verbs.js';

const TABLES = [
  ABBREVIATIONS,
  AUXILIARY_VERBS,
  CONJUNCTIONS,
  NOUN_HOMOGRAPHS,
  OTHER_ADVERBS,
  PRONOUNS,
  QUESTION_ADVERBS,
  VERB_HOMOGRAPHS,
  VERB_PARTICLES,
  ...Object.values(POSTPOSITIONS_BY_CASE),
  ...Object.values(PREPOSITIONS_BY_CASE),
];

const getReadings = form =>
  findFunctionWords(form).map(({lemma, formCode}) => `${lemma} ${formCode}`);

test('every row of every table has a gloss in each language', () => {
  const glosses = TABLES.flatMap(Object.values).map(row =>
    Array.isArray(row) ? row.at(-1) : (row.gloss ?? row),
  );
  const isIncomplete = gloss =>
    gloss.split(' | ').filter(Boolean).length !== TRANSLATION_LANGUAGES.length;

  expect(glosses.filter(isIncomplete)).toEqual([]);
});

test('returns the glosses as senses', () => {
  expect(findFunctionWords('ja')[0].senses).toEqual([
    {
      meaningId: null,
      translations: {
        en: ['and'],
        ru: ['и'],
        uk: ['і'],
        fr: ['et'],
        de: ['und'],
      },
    },
  ]);
});

test.each([
  ['a short variant', 'ma', 'mina SgN'],
  ['a case derived from the genitive', 'minuga', 'mina SgKom'],
  ['an irregular form', 'mulle', 'mina SgAll'],
  ['a case on the short plural stem', 'meil', 'meie PlAd'],
  ['-gi after the case ending', 'kellelegi', 'keegi SgAll'],
  ['-ki after a voiceless ending', 'millestki', 'miski SgEl'],
  ['a negative form of olema', 'pole', 'olema IndPrPsN'],
])('recognises %s', (_, form, expectedReading) => {
  expect(getReadings(form)).toEqual([expectedReading]);
});

test('lists a content word that is spelled like a function word', () => {
  expect(getReadings('või')).toContain('või SgN');
});

test('gives each use of an adposition its position and case', () => {
  const adpositions = findFunctionWords('pärast').filter(
    ({pos}) => pos === 'adposition',
  );

  expect(adpositions).toMatchObject([
    {position: 'postposition', governedCase: 'genitive'},
    {position: 'preposition', governedCase: 'partitive'},
  ]);
});

test.each(['maja', 'constructor'])('returns nothing for %s', form => {
  expect(findFunctionWords(form)).toEqual([]);
});
