import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../services/hooks/index.js';
import {useHeadwordId} from './useHeadwordId.js';

// A search or a sentence caches these parts without the full entry.
async function readCachedParts(dictionary, word) {
  const options = {cacheOnly: true};
  const [senses, paradigm] = await Promise.all([
    dictionary.getSenses(word, options).catch(() => []),
    dictionary.getParadigm(word.wordId, options).catch(() => null),
  ]);
  return {...paradigm, senses};
}

/**
 * Loads the dictionary entry of word ({wordId, lemma, pos}). Without a wordId
 * it first searches for the headword, if canSearch allows that. The result's
 * wordId is null while, or if, no headword is known.
 */
export function useWordEntry(word, {canSearch}) {
  const {dictionary} = useServices();
  const {lemma} = word;
  const {wordId, query: headwordQuery} = useHeadwordId(word, {canSearch});

  const cachedPartsQuery = useQuery({
    queryKey: ['wordDetail', 'cachedParts', wordId],
    queryFn: () => readCachedParts(dictionary, {wordId, lemma}),
    enabled: wordId !== null,
  });
  const entryQuery = useQuery({
    queryKey: ['wordDetail', 'entry', wordId],
    queryFn: ({signal}) => dictionary.getEntry(wordId, {signal}),
    enabled: wordId !== null,
  });

  const currentQuery = wordId === null ? headwordQuery : entryQuery;
  return {
    wordId,
    entry: entryQuery.data,
    cachedParts: cachedPartsQuery.data,
    isLoading:
      currentQuery.isLoading ||
      (!entryQuery.data && cachedPartsQuery.isLoading),
    error: currentQuery.error,
    retry: () => currentQuery.refetch(),
  };
}
