import {createAnalysis} from '../../linguistics/analysis/createAnalysis.js';
import {createPart} from '../../linguistics/analysis/createPart.js';
import {isCapitalized} from '../../linguistics/analysis/letterCase.js';
import {listCompoundSplits} from '../../linguistics/analysis/listCompoundSplits.js';
import {findFunctionWords} from '../../linguistics/function-words/functionWords.js';
import {
  INDECLINABLE_CODE,
  parseMorphCode,
} from '../../linguistics/morphCodes.js';
import {findCandidates, lookUpForm} from './lookUpForm.js';

// Each split costs a request, so the likely ones are tried first.
const LIKELY_SPLIT_COUNT = 2;
const MAX_SPLIT_COUNT = 6;
// A shorter head often matches by chance, so its modifier must be a word too.
const MIN_UNCONFIRMED_HEAD_LENGTH = 5;

/** Returns the part for a modifier that is one known word, or null. */
async function findModifierPart(surface, lookup) {
  if (/\d/.test(surface)) return null;
  // A noun in -mine is shortened to -mis in a compound: "elamis" + "luba".
  const form = surface.replace(/(.{3})mis$/, '$1mine');
  const word =
    findFunctionWords(form)[0] ?? (await findCandidates(form, lookup))[0];
  return word ? createPart(surface, word) : null;
}

/** Returns the parts of a modifier of one or two words ("lasteaia" + "koha"), or null. */
async function findModifierParts(surface, lookup) {
  const part = await findModifierPart(surface, lookup);
  if (part) return [part];
  const [split] = listCompoundSplits(surface, lookup.levels);
  if (!split) return null;
  const parts = await Promise.all(
    [split.modifier, split.head].map(text => findModifierPart(text, lookup)),
  );
  return parts.every(Boolean) ? parts : null;
}

function getCompoundFields(form, head, {lemma, pos, formCode}) {
  if (!formCode) return null;
  if (pos !== 'verb') {
    return {lemma: form.slice(0, -head.length) + lemma, pos, formCode};
  }
  // A verb is a head only as a participle, which makes an adjective: "kokku" +
  // "pressitud" (compressed).
  const {nonFinite, tense, isNegative} = parseMorphCode(formCode);
  if (nonFinite !== 'participle' || isNegative) return null;
  return {
    lemma: form,
    pos: 'adjective',
    formCode: tense === 'present' ? 'SgN' : INDECLINABLE_CODE,
  };
}

async function analyzeSplit(form, {modifier, head, isExplicit}, lookup) {
  const [modifierParts, headWords] = await Promise.all([
    findModifierParts(modifier, lookup),
    lookUpForm(head, lookup),
  ]);
  const isPlausible =
    isExplicit || modifierParts || head.length >= MIN_UNCONFIRMED_HEAD_LENGTH;
  if (!isPlausible) return [];

  return headWords.flatMap(headWord => {
    const compound = getCompoundFields(form, head, headWord);
    if (!compound) return [];
    const parts = [
      ...(modifierParts ?? [createPart(modifier)]),
      createPart(head, headWord),
    ];
    return createAnalysis({...compound, source: 'compound', parts});
  });
}

async function analyzeFirstValidSplit(form, splits, lookup) {
  const headCandidates = await Promise.all(
    splits.map(({head}) => findCandidates(head, lookup)),
  );
  for (const [index, split] of splits.entries()) {
    if (headCandidates[index].length === 0) continue;
    const analyses = await analyzeSplit(form, split, lookup);
    if (analyses.length > 0) return analyses;
  }
  return [];
}

/** Returns the analyses of form as a modifier and a dictionary word, or []. */
export async function guessCompound(form, lookup) {
  const splits = listCompoundSplits(form, lookup.levels);
  const likelySplits = splits.slice(0, LIKELY_SPLIT_COUNT);
  const analyses = await analyzeFirstValidSplit(form, likelySplits, lookup);
  if (analyses.length > 0) return analyses;
  const otherSplits = splits.slice(LIKELY_SPLIT_COUNT, MAX_SPLIT_COUNT);
  return analyzeFirstValidSplit(form, otherSplits, lookup);
}

/** Returns the parts of a headword whose head is in the level index, or []. */
export async function splitHeadword(lemma, lookup) {
  const {levels} = lookup;
  if (!levels || isCapitalized(lemma)) return [];
  const split = listCompoundSplits(lemma, levels).find(
    ({head}) => levels.findByLemma(head).length > 0,
  );
  if (!split) return [];
  const modifierPart = await findModifierPart(split.modifier, lookup);
  if (!modifierPart && split.head.length < MIN_UNCONFIRMED_HEAD_LENGTH)
    return [];
  const [headWord] = levels.findByLemma(split.head);
  return [
    modifierPart ?? createPart(split.modifier),
    createPart(split.head, headWord),
  ];
}
