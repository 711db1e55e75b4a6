import {
  countSenseLanguages,
  groupTranslations,
} from '../../linguistics/glosses.js';
import {ESTONIAN} from '../../linguistics/languages.js';

// Deleted senses leave gaps in a sequence of meaning ids.
const MAX_SEQUENCE_ID_GAP = 5;
// Chosen by agreement with the real sense order; see docs/eki-api.md.
const LATER_SENSE_PENALTY = 2;

const haveSameTranslation = (first, second) =>
  Object.entries(first.translations).some(
    ([lang, values]) => values[0] === second.translations[lang]?.[0],
  );

/** Estimates how central sense is to its word. An untranslated sense scores lowest. */
function scoreSense(sense, otherSenses) {
  // EKI translates the main senses into the most languages.
  let score = countSenseLanguages(sense);
  if (score === 0) return -1;

  // A word's own senses have consecutive ids, in dictionary order. A sense
  // outside that sequence usually belongs first to a synonym.
  const idOffsets = otherSenses
    .map(other => other.meaningId - sense.meaningId)
    .filter(offset => Math.abs(offset) <= MAX_SEQUENCE_ID_GAP);
  if (idOffsets.length > 0) score += 1;
  if (idOffsets.some(offset => offset < 0)) score -= LATER_SENSE_PENALTY;

  // The core translation recurs: most senses of päev are "day", one is "sun".
  if (otherSenses.some(other => haveSameTranslation(sense, other))) score += 1;
  return score;
}

/**
 * Returns the senses of wordId in a searchMeanings result, best first. Ekilex
 * sends that result in no sense order, so the order is an estimate.
 */
export function extractSenses(meanings, wordId) {
  const senses = meanings
    .filter(({words}) => words.some(word => word.wordId === wordId))
    .map(({meaningId, words}) => ({
      meaningId,
      translations: groupTranslations(words),
    }));
  const getOtherSenses = sense => senses.filter(other => other !== sense);
  const scores = new Map(
    senses.map(sense => [sense, scoreSense(sense, getOtherSenses(sense))]),
  );
  return senses.sort(
    (a, b) => scores.get(b) - scores.get(a) || a.meaningId - b.meaningId,
  );
}

/** Returns the matching Estonian words of a searchMeanings result, by homonym number. */
export function extractHeadwords(meanings) {
  const headwordsById = new Map(
    meanings
      .flatMap(meaning => meaning.words)
      .filter(word => word.isMatch && word.lang === ESTONIAN)
      .map(({wordId, value, homonymNr}) => [
        wordId,
        {wordId, lemma: value, homonymNr},
      ]),
  );
  return [...headwordsById.values()].sort((a, b) => a.homonymNr - b.homonymNr);
}
