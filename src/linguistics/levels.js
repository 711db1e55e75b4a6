export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'];

/** Returns 0 for A1 up to 4 for C1, and 5 for a word with no level. */
export function getLevelRank(cefr) {
  const index = CEFR_LEVELS.indexOf(cefr);
  return index === -1 ? CEFR_LEVELS.length : index;
}
