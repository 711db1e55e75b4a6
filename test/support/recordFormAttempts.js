/** Records count forms trainer answers, by default correct ones for A1 nouns. */
export function recordFormAttempts(stores, count, overrides) {
  for (let index = 0; index < count; index++) {
    stores.formsTrainer.getState().recordAttempt({
      kind: 'noun',
      level: 'A1',
      wordId: 1,
      formLabel: 'SgG',
      answer: '',
      correct: true,
      ...overrides,
    });
  }
}
