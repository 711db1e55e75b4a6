// Every verb ends in -ma, and so do these noun forms: "üle maailma".
const NOUN_ENDING_IN_MA = /(ilma|surma|külma|^ema|teema|^sama|^oma)$/;

/**
 * Returns 'phrasalVerb' for a verb with one other word ("aru saama"), 'idiom'
 * for a verb with several ("jalgu selga võtma"), and else 'phrase'.
 */
export function getExpressionKind(lemma) {
  const words = lemma.split(' ');
  const verb = words[getVerbIndex(words)];
  if (!verb.endsWith('ma') || NOUN_ENDING_IN_MA.test(verb)) return 'phrase';
  return words.length > 2 ? 'idiom' : 'phrasalVerb';
}

/** The verb of a headword is last, except in a simile: "magama nagu nott". */
export function getVerbIndex(words) {
  return words[1] === 'nagu' ? 0 : words.length - 1;
}
