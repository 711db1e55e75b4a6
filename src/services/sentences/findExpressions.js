import {listExpressionPatterns} from '../../linguistics/expressions/listExpressionPatterns.js';
import {matchExpressions} from '../../linguistics/expressions/matchExpressions.js';

async function addMeaning(expression, lookup) {
  const {dictionary, options, definitionFallbackLang, recordFailure} = lookup;
  const word = {wordId: expression.wordId, lemma: expression.lemma};
  const [senses, glosses] = await Promise.all([
    dictionary.getSenses(word, options).catch(recordFailure),
    dictionary
      .getGlosses(word, {...options, definitionFallbackLang})
      .catch(recordFailure),
  ]);
  return {
    id: `${expression.wordId}:${expression.tokenIndexes[0]}`,
    ...expression,
    senses: senses ?? [],
    ...(glosses?.et && {definition: glosses.et}),
  };
}

/** Returns the expressions of one ranked clause, with their meanings. */
export async function findExpressions(clause, lookup) {
  const {dictionary, options, recordFailure} = lookup;
  const results = await Promise.all(
    listExpressionPatterns(clause).map(pattern =>
      dictionary.searchWords(pattern, options).catch(recordFailure),
    ),
  );
  const headwords = results.flat().filter(word => word?.lang === 'et');
  return Promise.all(
    matchExpressions(clause, headwords).map(match => addMeaning(match, lookup)),
  );
}
