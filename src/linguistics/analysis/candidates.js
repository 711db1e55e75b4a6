import {createAnalysis} from './createAnalysis.js';
import {isIndeclinablePos, PLURAL_ENDING} from './inferFormCodes.js';
import {isCapitalized} from './letterCase.js';
import {orderAnalyses} from './orderAnalyses.js';

// "uhkelt" is the adverb "proudly" far more often than "from the proud", and
// "liikuv" the adjective "mobile" more often than a participle. The level
// index also lacks comparatives: "vanem" (older).
const LEXICALIZED_FORM = /[aeiu](lt|v)$|em$/;

// The level lists link a few words to an id that Ekilex has since replaced, so
// headwords are matched by lemma when none matches by id.
function findLevelWords(headwords, levels) {
  const levelWords = headwords.map(({wordId}) => levels?.getWord(wordId));
  if (levelWords.some(Boolean)) return levelWords;
  return headwords.map(({lemma}) => levels?.findByLemma(lemma)[0]);
}

// "kord" is an adverb (once) and a noun (order); only the noun has other forms.
function selectPos(levelWord, isInflected) {
  if (!isInflected) return levelWord.pos;
  return levelWord.posList.find(pos => !isIndeclinablePos(pos)) ?? null;
}

// A noun in -ma keeps the m in every form ("ema", "emad"); a verb drops it.
const isVerbForm = (form, lemma) =>
  lemma.endsWith('ma') && !form.startsWith(lemma.slice(0, -1));

/**
 * Returns an analysis without formCode for each of allHeadwords, which have
 * form, most common first. levels is the level index, or null.
 */
export function createCandidates(form, allHeadwords, levels) {
  // Ekilex lists "Eesti" (Estonia) also as a form of "eesti" (Estonian).
  const headwords = allHeadwords.filter(
    ({lemma}) => isCapitalized(lemma) || !isCapitalized(form),
  );
  const levelWords = findLevelWords(headwords, levels);
  const candidates = headwords.map(({wordId, lemma, homonymNr}, index) => {
    const levelWord = levelWords[index];
    return createAnalysis({
      lemma,
      wordId,
      homonymNr,
      pos: isVerbForm(form, lemma) ? 'verb' : null,
      source: 'dictionary',
      ...(levelWord && {
        pos: selectPos(levelWord, form !== lemma),
        cefr: levelWord.cefr,
      }),
    });
  });
  return orderAnalyses(candidates, form);
}

/**
 * Returns the candidates whose form is worth a request. A rare word does not
 * compete with a word of the level index, unless it is a lexicalised form of it.
 */
export function filterLikelyCandidates(candidates) {
  // "teadmised" (knowledge) shares its forms with "teadmine" (knowing).
  const hasLevelWord = candidates.some(
    ({cefr, lemma}) => cefr && !PLURAL_ENDING.test(lemma),
  );
  return candidates.filter(
    ({cefr, lemma}) => !hasLevelWord || cefr || LEXICALIZED_FORM.test(lemma),
  );
}

/** True if the likely ones among analyses are all forms of the same lemma. */
export function hasSingleLemma(analyses) {
  const lemmas = filterLikelyCandidates(analyses).map(({lemma}) => lemma);
  return new Set(lemmas).size <= 1;
}
