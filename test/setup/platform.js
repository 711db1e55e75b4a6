import 'react-native-gesture-handler/jestSetup';
import {toast} from '@backpackapp-io/react-native-toast';
import {fakeDevice} from '../support/fakeDevice.js';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The test renderer creates no native views, so the sheet's scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock('expo-audio', () => require('../support/fakeExpoAudio.js'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {expoConfig: require('../../app.json').expo},
}));

jest.mock('expo-clipboard', () => {
  const {fakeDevice: device} = require('../support/fakeDevice.js');
  return {
    getStringAsync: jest.fn(async () => device.getState().clipboardText),
    setStringAsync: async clipboardText => device.setState({clipboardText}),
  };
});

jest.mock('expo-localization', () => {
  const {useStore} = require('zustand');
  const {fakeDevice: device} = require('../support/fakeDevice.js');
  return {
    useLocales: () => [
      {languageCode: useStore(device, state => state.languageCode)},
    ],
  };
});

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => {
  const {useStore} = require('zustand');
  const {fakeDevice: device} = require('../support/fakeDevice.js');
  const useColorScheme = () => useStore(device, state => state.colorScheme);
  return {__esModule: true, default: useColorScheme};
});

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-09T12:00:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  jest.clearAllMocks();
  fakeDevice.setState(fakeDevice.getInitialState());
  toast.remove();
});
