import {useSyncExternalStore} from 'react';
import {useServices} from './ServicesContext.js';

export function useIsOnline() {
  const {network} = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
