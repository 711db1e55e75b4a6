import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import App from '../App.js';
import {createDevServices} from './createDevServices.js';
import {
  createPrefixedStorage,
  DEV_STORAGE_PREFIX,
} from './createPrefixedStorage.js';
import {registerDevMenu} from './registerDevMenu.js';

const LATENCY_MS = 150;

const {services, controls} = createDevServices({
  storage: createPrefixedStorage(AsyncStorage, DEV_STORAGE_PREFIX),
  latencyMs: LATENCY_MS,
});

registerDevMenu(controls);
// The screenshot script and the debugger console reach the fakes through this global.
globalThis.devControls = controls;

const Root = () => <App services={services} />;

registerRootComponent(Root);
