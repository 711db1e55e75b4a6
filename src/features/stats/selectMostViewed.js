const MOST_VIEWED_COUNT = 10;

const compareViews = (a, b) =>
  b.count - a.count || Date.parse(b.lastAt) - Date.parse(a.lastAt);

/** Returns the ten views with the highest count. The latest wins a tie. */
export function selectMostViewed(views) {
  // Most words tie at one view. Dropping them first avoids comparing their dates.
  const counts = views.map(view => view.count).sort((a, b) => b - a);
  const minCount = counts[MOST_VIEWED_COUNT - 1] ?? 0;
  return views
    .filter(view => view.count >= minCount)
    .sort(compareViews)
    .slice(0, MOST_VIEWED_COUNT);
}
