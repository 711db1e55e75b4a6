import {readNetworkConfig} from './network.js';

const readWithKey = env =>
  readNetworkConfig({EXPO_PUBLIC_EKILEX_API_KEY: 'key', ...env});

test('defaults the three URLs to EKI', () => {
  expect(readWithKey({EXPO_PUBLIC_AUDIO_URL: ''})).toEqual({
    ekilexApiKey: 'key',
    ekilexUrl: 'https://ekilex.ee/api',
    etlexUrl: 'https://etlex.eki.ee/etLex/api/v1.0',
    audioUrl: 'https://sonaveeb.ee/files/audio',
  });
});

test('removes the trailing slash of a configured URL', () => {
  const env = {EXPO_PUBLIC_EKILEX_URL: 'http://eki.invalid:8080/api/'};

  expect(readWithKey(env).ekilexUrl).toBe('http://eki.invalid:8080/api');
});

test.each([undefined, '', '  '])(
  'names the variable when the key is %j',
  key => {
    expect(() => readWithKey({EXPO_PUBLIC_EKILEX_API_KEY: key})).toThrow(
      'EXPO_PUBLIC_EKILEX_API_KEY',
    );
  },
);

test.each(['eki.invalid', 'ftp://eki.invalid', 'https://eki.invalid?a=1'])(
  'names the variable when its URL is %s',
  url => {
    expect(() => readWithKey({EXPO_PUBLIC_ETLEX_URL: url})).toThrow(
      'EXPO_PUBLIC_ETLEX_URL',
    );
  },
);
