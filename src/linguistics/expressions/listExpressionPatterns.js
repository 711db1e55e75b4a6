const NEXT_WORD_PREFIX_LENGTH = 2;

const isVerb = word => word.analyses[0]?.pos === 'verb';

/** Returns the search patterns that list the expressions possible in clause. */
export function listExpressionPatterns(clause) {
  if (clause.length < NEXT_WORD_PREFIX_LENGTH) return [];
  return [
    ...new Set(
      clause.filter(isVerb).map(word => `* ${word.analyses[0].lemma}`),
    ),
  ];
}
