import {
  createAnalysis,
  NAME_PROPERTIES,
} from '../../linguistics/analysis/createAnalysis.js';
import {findGivenNames} from '../../linguistics/analysis/findGivenNames.js';
import {guessFromEnding} from '../../linguistics/analysis/guessFromEnding.js';
import {isIndeclinablePos} from '../../linguistics/analysis/inferFormCodes.js';
import {
  isCapitalized,
  isUpperCase,
  toTitleCase,
} from '../../linguistics/analysis/letterCase.js';
import {orderAnalyses} from '../../linguistics/analysis/orderAnalyses.js';
import {splitClitic} from '../../linguistics/analysis/splitClitic.js';
import {findFunctionWords} from '../../linguistics/function-words/functionWords.js';
import {INDECLINABLE_CODE} from '../../linguistics/morphCodes.js';
import {listRespellings} from '../../linguistics/search/diacritics.js';
import {
  findFirstResult,
  settleAlternatives,
  tolerateFailure,
} from './combineLookups.js';
import {guessCompound} from './guessCompound.js';
import {guessDerivation} from './guessDerivation.js';
import {lookUpForm} from './lookUpForm.js';

// "Tamm" in a sentence is a surname, not an oak; "Ülikool" is a university.
const MAX_SURNAME_LENGTH = 5;

const ACRONYM_COMPOUND = /^\p{Lu}{2,}-\p{Ll}{4,}$/u;

const isAdverb = analysis => analysis?.pos === 'adverb';

const guessName = surface => guessFromEnding(surface, NAME_PROPERTIES);

const lookUpAnyForm = (form, lookup) =>
  findFirstResult([
    () => findFunctionWords(form),
    () => lookUpForm(form, lookup),
  ]);

// Both readings are ranked: "teagi" is "tea" + gi, but "mägi" is one word.
async function lookUpWithClitic(form, lookup) {
  const {host, clitic} = splitClitic(form) ?? {};
  if (!host) return lookUpForm(form, lookup);

  const [analyses, hostAnalyses] = await settleAlternatives(
    [lookUpForm(form, lookup), lookUpAnyForm(host, lookup)],
    lookup,
  );
  // "kuhugi" (somewhere) is a word of its own, not "kuhu" (where) + gi.
  if (isAdverb(analyses[0]) && isAdverb(hostAnalyses[0])) return analyses;
  const cliticAnalyses = hostAnalyses
    .filter(({formCode}) => formCode)
    .map(analysis => ({...analysis, clitic}));
  return orderAnalyses([...analyses, ...cliticAnalyses], form);
}

async function lookUpProperNoun(surface, lookup) {
  const analyses = await lookUpWithClitic(toTitleCase(surface), lookup);
  // "Olena" is a name of its own, not "as Ole".
  return analyses.filter(({formCode}) => !['SgEs', 'SgAb'].includes(formCode));
}

// "sobraga" and "s6braga" are "sõbraga", typed without Estonian letters.
async function guessRespelling(form, lookup) {
  const results = await Promise.all(
    listRespellings(form).map(async respelling => {
      const analyses = await lookUpAnyForm(respelling, lookup);
      return analyses.map(analysis => ({...analysis, respelling}));
    }),
  );
  return results
    .flat()
    .filter(({cefr, source}) => cefr || source === 'functionWord');
}

async function lookUpWordUsedAsName(surface, lookup) {
  const analyses = await lookUpWithClitic(surface.toLowerCase(), lookup);
  const commonWords = analyses.filter(({cefr}) => cefr);
  if (commonWords[0]?.lemma.length > MAX_SURNAME_LENGTH) return analyses;
  return commonWords
    .filter(({pos}) => pos === 'noun')
    .map(({lemma, formCode}) =>
      createAnalysis({lemma: toTitleCase(lemma), formCode, ...NAME_PROPERTIES}),
    );
}

// A capital letter inside a sentence marks a name.
function lookUpName(surface, lookup) {
  return findFirstResult([
    () => findGivenNames(surface),
    () => tolerateFailure(lookUpProperNoun(surface, lookup), lookup),
    () => tolerateFailure(lookUpWordUsedAsName(surface, lookup), lookup),
    () => guessName(surface),
  ]);
}

// "eesti" (Estonian) is a common word, but "Eesti" may also be the country.
const excludesName = ({cefr, pos, formCode}) =>
  cefr && (formCode !== INDECLINABLE_CODE || isIndeclinablePos(pos));

// At the start of a sentence or in upper case, a capital letter tells nothing.
async function lookUpCapitalizedWord(surface, lookup) {
  const wordRequest = lookUpWithClitic(surface.toLowerCase(), lookup);
  const analyses = await tolerateFailure(wordRequest, lookup);
  const nameRequest = findFirstResult([
    () => findGivenNames(surface),
    () =>
      analyses.some(excludesName) ? [] : lookUpProperNoun(surface, lookup),
  ]);
  return (await settleAlternatives([nameRequest, wordRequest], lookup)).flat();
}

/** Returns the analyses of a word, most likely first, ignoring context. */
export function lookUpWord({surface, isSentenceStart}, lookup) {
  const form = surface.toLowerCase();
  const guessSteps = [
    () => guessDerivation(form, lookup),
    () => guessCompound(form, lookup),
    () => guessRespelling(form, lookup),
  ];
  // "ID-kaart" is a common noun, which the dictionary lists with its capitals.
  if (ACRONYM_COMPOUND.test(surface)) {
    return findFirstResult([
      () => lookUpForm(surface, lookup),
      () => guessCompound(surface, lookup),
      () => guessName(surface),
    ]);
  }
  if (!isCapitalized(surface)) {
    return findFirstResult([
      () => lookUpWithClitic(form, lookup),
      ...guessSteps,
      () => lookUpProperNoun(surface, lookup),
      () => guessFromEnding(form, {source: 'ending'}),
    ]);
  }
  if (!isSentenceStart && !isUpperCase(surface)) {
    return lookUpName(surface, lookup);
  }
  return findFirstResult([
    () => lookUpCapitalizedWord(surface, lookup),
    ...guessSteps,
    () => guessName(surface),
  ]);
}
