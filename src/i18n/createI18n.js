// Hermes has no Intl.PluralRules; without it i18next knows only one and other.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {resources} from './resources.js';

const FALLBACK_LANGUAGE = 'en';

/** Returns an i18next instance in deviceLanguage, or in English if it has no translation. */
export function createI18n(deviceLanguage) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: deviceLanguage in resources ? deviceLanguage : FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
