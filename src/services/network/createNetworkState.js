import {createStore} from 'zustand/vanilla';

/** Returns observable connectivity, online until setOnline(false) is called. */
export function createNetworkState() {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    setOnline: isOnline => store.setState(isOnline),
    subscribe: store.subscribe,
  };
}
