/**
 * Returns a RegExp that matches each word of a whitespace-separated list. A
 * word with a leading "-" also matches after a stem of three or more letters:
 * "-ja" matches "õpetaja" but not "maja".
 */
export function createLemmaPattern(wordList) {
  const alternatives = wordList
    .trim()
    .split(/\s+/)
    .map(word => word.replace(/^-/, '(.{3,})?'));
  return new RegExp(`^(${alternatives.join('|')})$`);
}
