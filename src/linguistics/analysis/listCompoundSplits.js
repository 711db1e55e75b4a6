const MIN_PART_LENGTH = 3;
const STEM_PREFIX_LENGTH = 4;

// An Estonian word starts with at most one consonant, or a cluster from loans.
const WORD_START = /^([^aeiouõäöü]?|[bfgkp][lr]|[dt]r|s[kpt]r?|kv)[aeiouõäöü]/;

const stemPrefixesByLevelWords = new WeakMap();

// Inflection rarely changes the first letters of a word.
function getStemPrefixes(levelWords) {
  if (!stemPrefixesByLevelWords.has(levelWords)) {
    const prefixes = levelWords.map(({lemma}) =>
      lemma.slice(0, STEM_PREFIX_LENGTH),
    );
    stemPrefixesByLevelWords.set(levelWords, new Set(prefixes));
  }
  return stemPrefixesByLevelWords.get(levelWords);
}

/**
 * Returns the ways to cut form into [{modifier, head}], most likely first:
 * heads that start like one of levelWords, then longer heads. Only the head of
 * a compound inflects. A hyphen, if any, is the only cut and stays in modifier.
 */
export function listCompoundSplits(form, levelWords) {
  const splitAt = index => ({
    modifier: form.slice(0, index),
    head: form.slice(index),
  });
  const explicitModifier = /^.*[-\d](?=\p{L})/u.exec(form);
  if (explicitModifier) return [splitAt(explicitModifier[0].length)];

  const splits = Array.from(form, (_, index) => splitAt(index)).filter(
    ({modifier, head}) =>
      modifier.length >= MIN_PART_LENGTH &&
      head.length >= MIN_PART_LENGTH &&
      WORD_START.test(head),
  );
  const prefixes = getStemPrefixes(levelWords);
  const hasCommonHead = ({head}) =>
    prefixes.has(head.slice(0, STEM_PREFIX_LENGTH));
  return [
    ...splits.filter(hasCommonHead),
    ...splits.filter(split => !hasCommonHead(split)),
  ];
}
