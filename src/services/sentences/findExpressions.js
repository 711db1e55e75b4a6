import {listExpressionPatterns} from '../../linguistics/expressions/listExpressionPatterns.js';
import {matchExpressions} from '../../linguistics/expressions/matchExpressions.js';
import {ESTONIAN} from '../../linguistics/languages.js';

async function addMeaning(expression, lookup) {
  const meaning = await Promise.all([
    lookup.getSenses(expression),
    lookup.getGlosses(expression),
  ]).catch(lookup.recordFailure);
  const [senses, glosses] = meaning ?? [[], {}];
  return {...expression, senses, ...(glosses.et && {definition: glosses.et})};
}

/** Returns the expressions of one ranked clause, with their meanings. */
export async function findExpressions(clause, lookup) {
  const results = await Promise.all(
    listExpressionPatterns(clause).map(pattern =>
      lookup.searchWords(pattern).catch(lookup.recordFailure),
    ),
  );
  const headwords = results.flat().filter(word => word?.lang === ESTONIAN);
  return Promise.all(
    matchExpressions(clause, headwords).map(match => addMeaning(match, lookup)),
  );
}
