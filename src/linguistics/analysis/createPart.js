/** Returns a part of a compound or derivation. word is absent if it is unknown. */
export function createPart(surface, word) {
  return {
    surface,
    lemma: word?.lemma ?? surface,
    wordId: word?.wordId ?? null,
    senses: word?.senses ?? [],
  };
}
