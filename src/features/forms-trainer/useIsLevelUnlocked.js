import {getLevelRank} from '../../linguistics/levels.js';
import {useFormsTrainerStore} from '../../store/StoresContext.js';

export function useIsLevelUnlocked({kind, level}) {
  return useFormsTrainerStore(
    state => getLevelRank(level) <= getLevelRank(state.unlockedLevels[kind]),
  );
}
