const createTokenSelection = token => ({
  word: {
    wordId: token.wordId,
    lemma: token.lemma ?? token.surface,
    pos: token.pos,
    senses: token.senses,
  },
  occurrence: {
    surface: token.surface,
    analyses: token.analyses,
    gloss: token.gloss,
    status: token.status,
  },
});

const createExpressionSelection = ({wordId, lemma, kind, senses}) => ({
  word: {wordId, lemma, kind, senses},
});

/**
 * Returns the Word Detail parameters for target, {tokenIndex} or {expression}.
 * A token is read from result, so an open sheet follows its later updates.
 */
export const createSelection = (target, result) =>
  target.expression
    ? createExpressionSelection(target.expression)
    : createTokenSelection(result.tokens[target.tokenIndex]);
