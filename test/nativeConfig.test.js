import {spawnSync} from 'node:child_process';

function introspectConfig(apiKey) {
  return spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_EKILEX_API_KEY: apiKey,
      },
    },
  );
}

describe('the generated native config', () => {
  let android;
  let ios;

  beforeAll(() => {
    ({android, ios} = JSON.parse(
      introspectConfig('key').stdout,
    )._internal.modResults);
  });

  test('requests only network, vibration and audio output on Android', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({$}) => $['tools:node'] !== 'remove')
      .map(({$}) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('asks for no microphone or other permission on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual([]);
  });

  test('raises the size of AsyncStorage on Android to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('declares the five interface languages on iOS', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual([
      'en',
      'ru',
      'uk',
      'fr',
      'de',
    ]);
  });

  test('declares a locale list on Android', () => {
    const [application] = android.manifest.manifest.application;

    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  });
});

test('a production start without the API key fails and names the variable', () => {
  const {status, stderr} = introspectConfig('');

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_EKILEX_API_KEY');
});
