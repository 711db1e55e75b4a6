/** Every entry has a homonymNr, so number 1 needs a second entry among candidates. */
export function hasHomonyms({lemma, homonymNr}, candidates) {
  const wordIds = candidates
    .filter(candidate => candidate.lemma === lemma && candidate.wordId)
    .map(candidate => candidate.wordId);
  return homonymNr > 1 || (homonymNr === 1 && new Set(wordIds).size > 1);
}
