import {createAnalysis} from '../analysis/createAnalysis.js';
import {INDECLINABLE_CODE} from '../morphCodes.js';
import {parsePairs, parseSenses} from '../tables.js';
import {ABBREVIATIONS} from './abbreviations.js';
import {POSTPOSITIONS_BY_CASE, PREPOSITIONS_BY_CASE} from './adpositions.js';
import {OTHER_ADVERBS, QUESTION_ADVERBS, VERB_PARTICLES} from './adverbs.js';
import {CONJUNCTIONS} from './conjunctions.js';
import {declineNominal, parseForms} from './declineNominal.js';
import {NOUN_HOMOGRAPHS, VERB_HOMOGRAPHS} from './homographs.js';
import {PRONOUNS} from './pronouns.js';
import {AUXILIARY_VERBS} from './verbs.js';

const listIndeclinableWords = (table, properties) =>
  Object.entries(table).map(([lemma, gloss]) => ({
    lemma,
    gloss,
    forms: [{code: INDECLINABLE_CODE, value: lemma}],
    ...properties,
  }));

const listInflectedWords = (table, pos) =>
  table.map(([lemma, forms, gloss]) => ({
    lemma,
    gloss,
    forms: parseForms(parsePairs(forms)),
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
    const senses = parseSenses(gloss);
    return createAnalysis({
      source: 'functionWord',
      ...properties,
      formCode,
      senses,
    });
  });
}
