import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {calculatePlacementPercent} from '../../services/learning/placementScore.js';

/** Saves a finished test and counts its answers as activity. */
export function recordPlacement({items, answers}, {levelIndex}, stores) {
  for (const level of CEFR_LEVELS) {
    stores.learning[level].getState().recordPlacement({
      placementPct: calculatePlacementPercent(level, items, answers),
      totalWords: levelIndex.getSnapshot().getLevelWords(level).length,
    });
  }
  if (answers.length > 0) {
    stores.activity.getState().recordActions(answers.length);
  }
}
