import {isAdjective, isVerb} from '../analysis/readings.js';
import {parseMorphCode} from '../morphCodes.js';

// A word of a clause is {index, surface, analyses}, with the analyses ranked.

// Verbs that can be an auxiliary, with the form of the main verb beside them.
const MAIN_VERB_CODES_BY_AUXILIARY = new Map([
  ['olema', /^PtsPt/],
  ['saama', /^(Inf|PtsPtIps)$/],
  ['tulema', /^Inf$/],
  ['laskma', /^Inf$/],
  ['pidama', /^Sup$/],
  ['hakkama', /^Sup$/],
]);

const PARTICIPLE_ENDING = /(v|va[dt]|[dnt]ud|mata)$/;

export const getBestAnalysis = word => word?.analyses[0] ?? {};

export const getFeatures = word =>
  parseMorphCode(getBestAnalysis(word).formCode);

export const hasCase = (word, ...cases) =>
  cases.includes(getFeatures(word).case);

export const isNounWord = word => getBestAnalysis(word).pos === 'noun';

export const isVerbWord = word => getBestAnalysis(word).pos === 'verb';

/** Returns the spelling of word in lower case and without -gi or -ki. */
export function getPlainForm(word) {
  const {clitic, respelling} = getBestAnalysis(word);
  const form = respelling ?? word.surface.toLowerCase();
  return clitic ? form.slice(0, -clitic.length) : form;
}

/** In "peab ära minema" (must go away), "ära" belongs to "minema", not "peab". */
export function isAuxiliary(word, clause) {
  if (getFeatures(word).nonFinite === 'infinitive') return false;
  const mainVerbCode = MAIN_VERB_CODES_BY_AUXILIARY.get(
    getBestAnalysis(word).lemma,
  );
  return clause.some(
    other =>
      other !== word && mainVerbCode?.test(getBestAnalysis(other).formCode),
  );
}

/**
 * Returns the verbs that word can be a form of: "saada" is both "saama" (get)
 * and "saatma" (send), and the adjective "liigutav" is also a participle.
 */
export function listVerbLemmas(word) {
  const isParticiple =
    isAdjective(getBestAnalysis(word)) &&
    PARTICIPLE_ENDING.test(getPlainForm(word));
  if (!isVerbWord(word) && !isParticiple) return [];
  const lemmas = word.analyses.filter(isVerb).map(({lemma}) => lemma);
  return [...new Set(lemmas)].filter(lemma => lemma.endsWith('ma'));
}
