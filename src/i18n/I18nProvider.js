import {useLocales} from 'expo-localization';
import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from './createI18n.js';

/** Translates the interface into the device's language. */
const I18nProvider = ({children}) => {
  const [{languageCode}] = useLocales();
  const i18n = useMemo(() => createI18n(languageCode), [languageCode]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default I18nProvider;
