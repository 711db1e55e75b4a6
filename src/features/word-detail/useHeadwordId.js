import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../services/hooks/index.js';

/**
 * Returns {wordId, query}. For a word without a wordId, query searches for its
 * headword if canSearch allows that; wordId is null until one is found.
 */
export function useHeadwordId({wordId, lemma, pos}, {canSearch}) {
  const {dictionary} = useServices();
  const needsSearch = !wordId && canSearch;

  const query = useQuery({
    queryKey: ['wordDetail', 'headword', lemma, pos],
    queryFn: ({signal}) => dictionary.findHeadword({lemma, pos}, {signal}),
    enabled: needsSearch,
  });

  return {wordId: (needsSearch ? query.data?.wordId : wordId) ?? null, query};
}
