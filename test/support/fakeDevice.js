import {createStore} from 'zustand/vanilla';

/** The phone's own state, which the mocks of test/setup/platform.js read. */
export const fakeDevice = createStore(() => ({
  languageCode: 'en',
  colorScheme: 'light',
  clipboardText: '',
}));
