import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {AppState} from 'react-native';
import {createNetworkState} from './createNetworkState.js';

/** Returns a network state that follows the device's connection. It sends no probe. */
export function watchDeviceNetwork() {
  const network = createNetworkState();
  const updateNetwork = ({isConnected}) =>
    network.setOnline(isConnected !== false);
  const refreshNetwork = () => getNetworkStateAsync().then(updateNetwork);

  addNetworkStateListener(updateNetwork);
  // A suspended app misses connection changes.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      refreshNetwork();
    }
  });
  refreshNetwork();
  return network;
}
