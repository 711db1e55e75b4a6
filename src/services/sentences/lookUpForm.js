import {
  createCandidates,
  filterLikelyCandidates,
  hasSingleLemma,
} from '../../linguistics/analysis/candidates.js';
import {guessPos} from '../../linguistics/analysis/guessPos.js';
import {inferFormCodes} from '../../linguistics/analysis/inferFormCodes.js';
import {listFormCodes} from '../../linguistics/analysis/listFormCodes.js';
import {orderAnalyses} from '../../linguistics/analysis/orderAnalyses.js';
import {getFormValues} from '../../linguistics/paradigm/forms.js';

const MAX_PARADIGM_COUNT = 3;

/** Returns one analysis without formCode per headword that has form. */
export async function findCandidates(form, lookup) {
  return createCandidates(form, await lookup.searchForm(form), lookup.levels);
}

async function loadFormCodes(candidate, form, lookup) {
  const paradigm = await lookup
    .getParadigm(candidate)
    .catch(lookup.recordFailure);
  if (!paradigm) return [candidate];

  const {lemma} = candidate;
  const pos = candidate.pos ?? guessPos(lemma, paradigm.wordClass);
  const codes = listFormCodes(form, {lemma, ...paradigm});
  if (codes.length === 0) return [{...candidate, pos}];
  return codes.map(formCode => ({
    ...candidate,
    pos,
    formCode,
    partitives: getFormValues(paradigm.forms, `${formCode.slice(0, 2)}P`),
  }));
}

/** Returns the dictionary's analyses of form, most likely first. */
export async function lookUpForm(form, lookup) {
  const candidates = await findCandidates(form, lookup);
  const likelyCandidates = filterLikelyCandidates(candidates).slice(
    0,
    MAX_PARADIGM_COUNT,
  );
  if (likelyCandidates.length > 0 && hasSingleLemma(likelyCandidates)) {
    // Saves a round trip. loadSenses shares the request and handles its failure.
    lookup.getSenses(likelyCandidates[0]).catch(() => {});
  }
  const analyses = await Promise.all(
    candidates.map(candidate => {
      const codes = inferFormCodes(form, candidate);
      if (codes) return codes.map(formCode => ({...candidate, formCode}));
      return likelyCandidates.includes(candidate)
        ? loadFormCodes(candidate, form, lookup)
        : candidate;
    }),
  );
  return orderAnalyses(analyses.flat(), form);
}
