import {INDECLINABLE_CODE} from '../morphCodes.js';
import {ABBREVIATIONS} from './abbreviations.js';
import {POSTPOSITIONS_BY_CASE, PREPOSITIONS_BY_CASE} from './adpositions.js';
import {OTHER_ADVERBS, QUESTION_ADVERBS, VERB_PARTICLES} from './adverbs.js';
import {CONJUNCTIONS} from './conjunctions.js';
import {declineNominal, parseForms} from './declineNominal.js';
import {NOUN_HOMOGRAPHS, VERB_HOMOGRAPHS} from './homographs.js';
import {PRONOUNS} from './pronouns.js';
import {AUXILIARY_VERBS} from './verbs.js';

// Every table writes a gloss as these languages, separated by " | ".
const GLOSS_COLUMNS = ['en', 'ru', 'uk', 'fr', 'de'];

function parseSenses(gloss) {
  const translations = gloss
    .split(' | ')
    .map((column, index) => [GLOSS_COLUMNS[index], column.split(', ')]);
  return [{meaningId: null, translations: Object.fromEntries(translations)}];
}

const listIndeclinableWords = (table, properties) =>
  Object.entries(table).map(([lemma, gloss]) => ({
    lemma,
    gloss,
    forms: [{code: INDECLINABLE_CODE, value: lemma}],
    ...properties,
  }));

const listInflectedWords = (table, pos) =>
  Object.entries(table).map(([lemma, {gloss, forms}]) => ({
    lemma,
    gloss,
    forms: parseForms(forms),
    pos,
  }));

const listAdpositions = (tablesByCase, position) =>
  Object.entries(tablesByCase).flatMap(([governedCase, table]) =>
    listIndeclinableWords(table, {pos: 'adposition', position, governedCase}),
  );

// The order of the tables is the order of a form's readings without context.
const listWords = () => [
  ...listIndeclinableWords(CONJUNCTIONS, {pos: 'conjunction'}),
  ...[QUESTION_ADVERBS, VERB_PARTICLES, OTHER_ADVERBS].flatMap(table =>
    listIndeclinableWords(table, {pos: 'adverb'}),
  ),
  ...listInflectedWords(VERB_HOMOGRAPHS, 'verb'),
  ...Object.entries(PRONOUNS).map(([lemma, pronoun]) => ({
    lemma,
    gloss: pronoun.gloss,
    forms: declineNominal(pronoun),
    pos: pronoun.pos ?? 'pronoun',
  })),
  ...listInflectedWords(AUXILIARY_VERBS, 'verb'),
  ...listInflectedWords(NOUN_HOMOGRAPHS, 'noun'),
  ...listAdpositions(POSTPOSITIONS_BY_CASE, 'postposition'),
  ...listAdpositions(PREPOSITIONS_BY_CASE, 'preposition'),
  ...listIndeclinableWords(ABBREVIATIONS, {pos: null, source: 'abbreviation'}),
];

function buildFormIndex() {
  const index = new Map();
  for (const word of listWords()) {
    for (const {code, value} of word.forms) {
      if (!index.has(value)) index.set(value, []);
      index.get(value).push({word, formCode: code});
    }
  }
  return index;
}

// Built on first use, to keep it out of the app's launch.
let formIndex;

/**
 * Returns the built-in analyses of a lower-case form, each with its senses, or
 * [] if form is not a function word. An adposition also has position
 * ('preposition' | 'postposition') and governedCase.
 */
export function findFunctionWords(form) {
  formIndex ??= buildFormIndex();
  return (formIndex.get(form) ?? []).map(({word, formCode}) => {
    const {gloss, forms, ...properties} = word;
    return {
      wordId: null,
      homonymNr: null,
      cefr: null,
      source: 'functionWord',
      ...properties,
      formCode,
      senses: parseSenses(gloss),
    };
  });
}
