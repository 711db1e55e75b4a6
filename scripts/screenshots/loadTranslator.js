import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {createInstance} from 'i18next';

/** Resolves to i18next's t for locale, so that a scenario runs in every interface language. */
export function loadTranslator(locale) {
  const directory = new URL(
    `../../src/i18n/locales/${locale}/`,
    import.meta.url,
  );
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]);
  return createInstance().init({
    lng: locale,
    resources: {[locale]: Object.fromEntries(namespaces)},
    defaultNS: 'common',
    interpolation: {escapeValue: false},
  });
}
