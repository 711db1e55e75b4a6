import {createAnalysis} from '../../linguistics/analysis/createAnalysis.js';
import {guessPos} from '../../linguistics/analysis/guessPos.js';
import {inferFormCodes} from '../../linguistics/analysis/inferFormCodes.js';
import {orderAnalyses} from '../../linguistics/analysis/orderAnalyses.js';

const MAX_PARADIGM_COUNT = 3;
const OBJECT_FORM_CODE = /^(Sg|Pl)[NGP]$/;

async function addFormCodes(candidate, form, lookup) {
  const inferredCodes = inferFormCodes(form, candidate);
  if (inferredCodes) {
    return inferredCodes.map(formCode => ({...candidate, formCode}));
  }
  const paradigm = await lookup.dictionary
    .getParadigm(candidate.wordId, lookup.options)
    .catch(lookup.recordFailure);
  if (!paradigm) return [candidate];

  const analysis = {
    ...candidate,
    pos: candidate.pos ?? guessPos(candidate.lemma, paradigm.wordClass),
    objectForms: paradigm.forms
      .filter(({code}) => OBJECT_FORM_CODE.test(code))
      .map(({value}) => value),
  };
  const codes = paradigm.forms
    .filter(({value}) => value === form)
    .map(({code}) => code);
  if (codes.length === 0) return [analysis];
  return [...new Set(codes)].map(formCode => ({...analysis, formCode}));
}

/** Returns one analysis without formCode per headword that has form. */
export async function findCandidates(form, {dictionary, levels, options}) {
  const words = await dictionary.searchForm(form, options);
  return orderAnalyses(
    words.map(({wordId, lemma, homonymNr}) => {
      const {pos = null, cefr = null} = levels?.getWord(wordId) ?? {};
      const source = 'dictionary';
      return createAnalysis({lemma, wordId, homonymNr, pos, cefr, source});
    }),
  );
}

/**
 * Returns the dictionary's analyses of form, most likely first. A rare word
 * that is spelled like a word of the level index stays an alternative with
 * formCode null, which saves the request for its paradigm.
 */
export async function lookUpForm(form, lookup) {
  const candidates = await findCandidates(form, lookup);
  const hasLevelWord = candidates.some(({cefr}) => cefr);
  const analyses = await Promise.all(
    candidates.map((candidate, index) =>
      index < MAX_PARADIGM_COUNT && (candidate.cefr || !hasLevelWord)
        ? addFormCodes(candidate, form, lookup)
        : candidate,
    ),
  );
  return orderAnalyses(analyses.flat());
}
