import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {useServices} from '../../services/hooks/index.js';
import {calculatePlacementPercent} from '../../services/learning/placementScore.js';
import {useStores} from '../../store/StoresContext.js';

/** Returns the function that saves a finished test and counts its answers as activity. */
export function useRecordPlacement() {
  const {levelIndex} = useServices();
  const {learning, activity} = useStores();

  return function recordPlacement(items, answers) {
    for (const level of CEFR_LEVELS) {
      learning[level].getState().recordPlacement({
        placementPct: calculatePlacementPercent(level, items, answers),
        totalWords: levelIndex.getSnapshot().getLevelWords(level).length,
      });
    }
    if (answers.length > 0) {
      activity.getState().recordActions(answers.length);
    }
  };
}
