import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import App from './App.js';
import {readNetworkConfig} from './src/config/network.js';
import {createServices} from './src/services/createServices.js';
import {resolveDeviceMediaSource} from './src/services/media/resolveDeviceMediaSource.js';
import {watchDeviceNetwork} from './src/services/network/watchDeviceNetwork.js';
import {createUnavailableSupportStore} from './src/services/support/createUnavailableSupportStore.js';

// Expo inlines a variable only where it is written out as process.env.NAME.
const config = readNetworkConfig({
  EXPO_PUBLIC_EKILEX_API_KEY: process.env.EXPO_PUBLIC_EKILEX_API_KEY,
  EXPO_PUBLIC_EKILEX_URL: process.env.EXPO_PUBLIC_EKILEX_URL,
  EXPO_PUBLIC_ETLEX_URL: process.env.EXPO_PUBLIC_ETLEX_URL,
  EXPO_PUBLIC_AUDIO_URL: process.env.EXPO_PUBLIC_AUDIO_URL,
});

const services = createServices({
  config,
  storage: AsyncStorage,
  network: watchDeviceNetwork(),
  resolveMediaSource: resolveDeviceMediaSource,
  supportStore: createUnavailableSupportStore(),
});

const Root = () => <App services={services} />;

registerRootComponent(Root);
