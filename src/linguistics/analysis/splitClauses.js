import {QUESTION_ADVERBS} from '../function-words/adverbs.js';
import {isConjunction, isPredicate} from './readings.js';
import {isLikely} from './wordContext.js';

const isClauseOpener = reading =>
  isConjunction(reading) ||
  ['kes', 'mis', 'siis'].includes(reading.lemma) ||
  Object.hasOwn(QUESTION_ADVERBS, reading.lemma);

const hasPredicate = words => words.some(word => isLikely(word, isPredicate));

function splitBeforeOpeners(words) {
  const runs = [];
  for (const word of words) {
    if (runs.length === 0 || isLikely(word, isClauseOpener)) runs.push([]);
    runs.at(-1).push(word);
  }
  return runs;
}

/**
 * Returns the words of one segment grouped into clauses. A conjunction starts
 * a clause only between two predicates: "Ta kirjutas kirja | ja läks alla" (he
 * wrote a letter and went down), but not "leib ja piim" (bread and milk).
 */
export function splitClauses(words) {
  const clauses = [];
  for (const run of splitBeforeOpeners(words)) {
    const clause = clauses.at(-1);
    if (!clause || (hasPredicate(clause) && hasPredicate(run))) {
      clauses.push(run);
    } else {
      clause.push(...run);
    }
  }
  return clauses;
}
