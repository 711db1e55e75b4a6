const DEFAULT_URLS = {
  EXPO_PUBLIC_EKILEX_URL: 'https://ekilex.ee/api',
  EXPO_PUBLIC_ETLEX_URL: 'https://etlex.eki.ee/etLex/api/v1.0',
  EXPO_PUBLIC_AUDIO_URL: 'https://sonaveeb.ee/files/audio',
};
const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

function readBaseUrl(env, name) {
  const url = env[name]?.trim() || DEFAULT_URLS[name];
  if (!BASE_URL_PATTERN.test(url)) {
    throw new Error(`${name} must be an http(s) base URL, got "${url}".`);
  }
  return url.replace(/\/+$/, '');
}

/** Validates the EXPO_PUBLIC_* variables in env; an error names the invalid one. */
export function readNetworkConfig(env) {
  const ekilexApiKey = env.EXPO_PUBLIC_EKILEX_API_KEY?.trim();
  if (!ekilexApiKey) {
    throw new Error(
      'EXPO_PUBLIC_EKILEX_API_KEY is not set. See .env.example, or run "npm run dev", which needs no key.',
    );
  }
  return {
    ekilexApiKey,
    ekilexUrl: readBaseUrl(env, 'EXPO_PUBLIC_EKILEX_URL'),
    etlexUrl: readBaseUrl(env, 'EXPO_PUBLIC_ETLEX_URL'),
    audioUrl: readBaseUrl(env, 'EXPO_PUBLIC_AUDIO_URL'),
  };
}
