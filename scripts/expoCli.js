import {createRequire} from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve(
  'expo/bin/cli',
);

/** Runs Expo's CLI with no prompts, downloads or calls to Expo's servers. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
