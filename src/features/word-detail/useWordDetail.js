import {useMemo, useState} from 'react';
import {hasHomonyms} from '../../linguistics/hasHomonyms.js';
import {useLevelIndexSnapshot} from '../../services/hooks/index.js';
import {
  getUnlistedKind,
  isUnlisted,
  listAnalyses,
  resolveFormCode,
} from './analyses.js';
import {mergeWordData} from './mergeWordData.js';
import {useRecordOpening} from './useRecordOpening.js';
import {useWordEntry} from './useWordEntry.js';

function getStatus({entry, isLoading, error}, analysis, tokenStatus) {
  if (entry) {
    return 'loaded';
  }
  if (isLoading || tokenStatus === 'pending') {
    return 'loading';
  }
  if (error?.kind === 'notFound' && analysis.wordId) {
    return 'removed';
  }
  return error || tokenStatus === 'failed' ? 'failed' : 'unlisted';
}

/**
 * Loads the selection ({word, occurrence, direction}) and records its opening.
 * The result's status is 'loading', 'loaded', 'failed', 'removed' (the wordId
 * has vanished) or 'unlisted' (no entry exists, and unlistedKind says why).
 * Its word holds whatever is known, in every status. onRetryAnalysis repeats the
 * analysis of an occurrence whose own lookup failed.
 */
export function useWordDetail(selection, {onRetryAnalysis} = {}) {
  const {occurrence, direction} = selection;
  const levelIndex = useLevelIndexSnapshot();
  const analyses = useMemo(() => listAnalyses(selection), [selection]);
  const [selectedIndex, selectAnalysis] = useState(0);
  const analysisIndex = selectedIndex < analyses.length ? selectedIndex : 0;
  const analysis = analyses[analysisIndex];

  const isUnanalyzed = occurrence?.analyses.length === 0;
  const lookup = useWordEntry(analysis, {
    canSearch: !isUnanalyzed && !isUnlisted(analysis),
  });
  const {wordId, cachedParts, entry} = lookup;
  const word = useMemo(
    () => mergeWordData({wordId, knownWord: analysis, cachedParts, entry}),
    [wordId, analysis, cachedParts, entry],
  );
  useRecordOpening(word, {direction, isLoaded: Boolean(entry)});

  const status = getStatus(
    lookup,
    analysis,
    isUnanalyzed ? occurrence.status : null,
  );
  const levelWords = levelIndex?.findByLemma(word.lemma) ?? [];

  return {
    word,
    hasHomonyms: hasHomonyms(word, analyses) || hasHomonyms(word, levelWords),
    status,
    unlistedKind: status === 'unlisted' ? getUnlistedKind(analysis) : null,
    errorKind: lookup.error?.kind ?? null,
    retry: isUnanalyzed && wordId === null ? onRetryAnalysis : lookup.retry,
    occurrence,
    analyses,
    analysis,
    analysisIndex,
    selectAnalysis,
    formCode: occurrence
      ? resolveFormCode(analysis, occurrence.surface, word)
      : null,
  };
}
