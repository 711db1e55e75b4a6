/** Returns the operations behind flashcards and the placement test. */
export function createLearningService({levelIndex}) {
  return {
    getLevelWords: async level =>
      (await levelIndex.load()).getLevelWords(level),
  };
}
