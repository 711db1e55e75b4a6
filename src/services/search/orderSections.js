import {getLevelRank} from '../../linguistics/levels.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {hasLevelWord} from './rows.js';

// "sober" likelier means "sõber" (A1) than the English word, but "room" likelier
// means "tuba" (A1) than "rõõm" (A2).
function isRespellingLikelier([respelling], [equivalent]) {
  return (
    respelling?.form === null &&
    getLevelRank(respelling.cefr) <= getLevelRank(equivalent?.cefr)
  );
}

// Rare homographs of "last" must not push "viimane" off the screen.
function demoteRareEstonianRows(estonian, otherSections) {
  if (
    !hasLevelWord(estonian.rows) ||
    !otherSections.some(({rows}) => hasLevelWord(rows))
  ) {
    return [estonian, ...otherSections];
  }
  return [
    {...estonian, rows: estonian.rows.filter(row => row.cefr)},
    ...otherSections,
    {kind: 'rareEstonian', rows: estonian.rows.filter(row => !row.cefr)},
  ];
}

/**
 * Returns the sections that have rows. Estonian comes first, but any section with
 * a level word comes before one without.
 */
export function orderSections({estonian, diacritics, translation}) {
  const otherSections = isRespellingLikelier(diacritics.rows, translation.rows)
    ? [diacritics, translation]
    : [translation, diacritics];
  const sections = demoteRareEstonianRows(estonian, otherSections);
  return sortByKeys(
    sections.filter(({rows}) => rows.length > 0),
    ({rows}) => [!hasLevelWord(rows)],
  );
}
