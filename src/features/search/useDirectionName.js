import {useTranslation} from 'react-i18next';
import {ESTONIAN} from '../../linguistics/languages.js';

/** Returns the [source, target] languages of direction 'et-x' or 'x-et'. */
export const getDirectionLanguages = (direction, lang) =>
  direction === 'et-x' ? [ESTONIAN, lang] : [lang, ESTONIAN];

/** Returns getDirectionName(direction, lang), which gives "Estonian → English". */
export function useDirectionName() {
  const {t} = useTranslation('search');

  return function getDirectionName(direction, lang) {
    if (direction === 'auto') return t('direction.auto');
    const [source, target] = getDirectionLanguages(direction, lang).map(code =>
      t(`common:languages.${code}`),
    );
    return t('direction.pair', {source, target});
  };
}
