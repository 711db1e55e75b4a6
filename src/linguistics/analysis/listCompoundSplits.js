import {sortByKeys} from '../search/sortByKeys.js';

const MIN_PART_LENGTH = 3;

const EXPLICIT_SPLIT = /^(?:(.+)-|([^\p{L}]+))(\p{L}.*)$/u;
// An Estonian word starts with at most one consonant, or a cluster from loans.
const WORD_START = /^([^aeiouõäöü]?|[bfgkp][lr]|[dt]r|s[kpt]r?|kv)[aeiouõäöü]/;
const VOWEL_AND_CONSONANT = /[aeiou][^aeiouõäöü]/;
// A suffix with a case ending can be spelled like a word: the "mise" + "ga" of
// "lugemisega", or "laste", which is also "of children".
const SUFFIX = '([dlmnt][aeu]|s[et]|ja|va|ka|mis[et]?|l[ai]s[et]e?)';
const CASE_ENDING = '([dt]e|i)?(sse|st?|l[et]?|ks|ni|[ntg]a|[dt])?';
const INFLECTED_SUFFIX = new RegExp(`^${SUFFIX}${CASE_ENDING}$`);

// Inflection keeps most of a lemma, but replaces -ne: "inimene", "inimese".
function measureCommonStem(text, levels) {
  const isLemma = lemma => levels?.findByLemma(lemma).length > 0;
  for (let length = text.length; length >= MIN_PART_LENGTH; length -= 1) {
    const stem = text.slice(0, length);
    if (isLemma(stem) || isLemma(`${stem}ne`)) return length;
  }
  return 0;
}

/**
 * Returns the ways to cut form into [{modifier, head}], most likely first: the
 * more letters belong to words of the level index, the likelier. levels may be
 * null. A hyphen or a number gives the only cut, marked isExplicit.
 */
export function listCompoundSplits(form, levels) {
  const explicitMatch = EXPLICIT_SPLIT.exec(form);
  if (explicitMatch) {
    const [, word, number, head] = explicitMatch;
    return [{modifier: word ?? number, head, isExplicit: true}];
  }
  const splits = Array.from(form, (_, index) => ({
    modifier: form.slice(0, index),
    head: form.slice(index),
  })).filter(
    ({modifier, head}) =>
      Math.min(modifier.length, head.length) >= MIN_PART_LENGTH &&
      WORD_START.test(head) &&
      !INFLECTED_SUFFIX.test(head),
  );
  return sortByKeys(splits, ({modifier, head}) => [
    -measureCommonStem(modifier, levels) - measureCommonStem(head, levels),
    // Most modifiers are genitives, which end in a vowel.
    !VOWEL_AND_CONSONANT.test(modifier.at(-1) + head[0]),
  ]);
}
