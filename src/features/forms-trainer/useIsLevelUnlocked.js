import {getLevelRank} from '../../linguistics/levels.js';
import {useFormsTrainerStore} from '../../store/StoresContext.js';

/** Returns false for an undefined level, such as the one after C1. */
export function useIsLevelUnlocked({kind, level}) {
  return useFormsTrainerStore(
    state => getLevelRank(level) <= getLevelRank(state.unlockedLevels[kind]),
  );
}
