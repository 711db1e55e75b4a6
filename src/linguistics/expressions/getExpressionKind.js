/**
 * Returns 'phrasalVerb' for a verb with one other word ("aru saama"), 'idiom'
 * for a verb with several ("jalgu selga võtma"), and else 'phrase'.
 */
export function getExpressionKind(lemma) {
  const words = lemma.split(' ');
  const hasVerb = words.at(-1).endsWith('ma') || words[1] === 'nagu';
  if (!hasVerb) return 'phrase';
  return words.length > 2 ? 'idiom' : 'phrasalVerb';
}
