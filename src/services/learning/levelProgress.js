/**
 * Returns what a level card shows. percent is the larger of the placement
 * result and the share of words confirmed with "Knew it". totalWords is 0
 * until the level lists have loaded once.
 */
export function summarizeLevelProgress({
  level,
  knownWordIds,
  totalWords,
  placementPct,
}) {
  // A known word may since have been removed from the level's list.
  const confirmedCount = Math.min(knownWordIds.length, totalWords);
  const confirmedPercent =
    totalWords > 0 ? (100 * confirmedCount) / totalWords : 0;
  const percent = Math.round(Math.max(placementPct, confirmedPercent));
  return {level, percent, confirmedCount, totalWords};
}
