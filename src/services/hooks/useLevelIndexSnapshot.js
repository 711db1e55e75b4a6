import {useSyncExternalStore} from 'react';
import {useServices} from './ServicesContext.js';

/** Returns the level index, or null until it has loaded. */
export function useLevelIndexSnapshot() {
  const {levelIndex} = useServices();
  return useSyncExternalStore(levelIndex.subscribe, levelIndex.getSnapshot);
}
