import {isTimeNoun} from '../../analysis/nounClasses.js';
import {isAgreeing, isGenitive} from '../../analysis/readings.js';
import {
  createWordSet,
  findMatchingRule,
  getOwnValue,
  parseSenses,
} from '../../tables.js';
import {ADVERBIAL_FORMS} from '../vocabulary/builtInWords.js';
import {
  CONCEPT_RULES,
  followsPossessive,
  NUMBER_CONCEPT_RULES,
} from './conceptRules.js';
import {makeIndeclinable} from './createWords.js';

// With these concepts a declinable word is translated as an adverb.
const ADVERB_CONCEPTS = createWordSet(
  'atWhatTime equally halfHourBefore once timeRange',
);

/** "sel hommikul" (on this morning), "reede hommikul" (on Friday morning). */
const hasModifier = ({word, previous}) =>
  Boolean(previous) &&
  (isAgreeing(previous, word) ||
    previous.lemma === 'oma' ||
    followsPossessive({previous}) ||
    (isGenitive(previous) && isTimeNoun(previous)));

function markConcept(context) {
  const {word, clause} = context;
  const form = word.surface.toLowerCase();
  const adverbRow = getOwnValue(ADVERBIAL_FORMS, form);
  if (adverbRow && word.tokenIndexes.length === 1 && !hasModifier(context)) {
    makeIndeclinable(word, {
      pos: 'adverb',
      lemma: form,
      senses: parseSenses(adverbRow),
    });
  }
  word.concept ??= findMatchingRule(
    getOwnValue(CONCEPT_RULES, word.lemma) ?? NUMBER_CONCEPT_RULES,
    context,
  );
  if (ADVERB_CONCEPTS.has(word.concept))
    makeIndeclinable(word, {pos: 'adverb'});
  if (['which', 'who'].includes(word.concept)) {
    word.antecedent = clause.previous.words.at(-1);
    word.antecedent.hasRelativeClause = true;
  }
}

/** Sets concept, a key of CONCEPTS, on each word of clause that a rule applies to. */
export function markConcepts(clause) {
  const {words} = clause;
  words.forEach((word, index) =>
    markConcept({
      word,
      clause,
      previous: words[index - 1],
      next: words[index + 1],
      wordsBefore: [
        ...(clause.previous?.words ?? []),
        ...words.slice(0, index),
      ],
    }),
  );
}
