/**
 * Returns an id that depends only on the word, so that stored favorites and cached
 * entries stay valid when entries are added or moved. Homonyms get consecutive ids.
 */
export function createWordId({lemma, homonymNr = 1, lang = 'et'}) {
  let hash = 0;
  for (const character of `${lang}:${lemma}`) {
    hash = (Math.imul(hash, 65599) + character.codePointAt(0)) >>> 0;
  }
  return hash * 10 + homonymNr;
}
