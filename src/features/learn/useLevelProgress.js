import {useStore} from 'zustand';
import {useLevelIndexSnapshot} from '../../services/hooks/index.js';
import {summarizeLevelProgress} from '../../services/learning/levelProgress.js';
import {useStores} from '../../store/StoresContext.js';

/**
 * Returns {level, percent, confirmedCount, totalWords} for A1 to C1. Until the
 * level index has loaded, totalWords is the count stored with the last answer.
 */
export function useLevelProgress() {
  const {learning} = useStores();
  const index = useLevelIndexSnapshot();
  const levelStates = [
    useStore(learning.A1),
    useStore(learning.A2),
    useStore(learning.B1),
    useStore(learning.B2),
    useStore(learning.C1),
  ];

  return levelStates.map(state =>
    summarizeLevelProgress({
      ...state,
      totalWords: index?.getLevelWords(state.level).length || state.totalWords,
    }),
  );
}
