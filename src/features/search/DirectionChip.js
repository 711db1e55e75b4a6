import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Pill} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {getDirectionLanguages, useDirectionName} from './useDirectionName.js';

const NEXT_DIRECTIONS = {auto: 'et-x', 'et-x': 'x-et', 'x-et': 'auto'};

// At these window widths the letter keys fit beside the chip only without its icon.
const omitsIcon = width => width >= 360 && width < 390;

const formatLanguageCodes = (direction, lang) =>
  getDirectionLanguages(direction, lang).join('→').toUpperCase();

/** Shows the search direction. A tap selects the next one. */
const DirectionChip = ({direction, onChange}) => {
  const {t} = useTranslation('search');
  const lang = useTranslationLang();
  const name = useDirectionName()(direction, lang);
  const {width} = useWindowDimensions();
  const icon = omitsIcon(width) ? null : 'swap-horizontal';
  const appearance =
    direction === 'auto'
      ? {variant: 'tonal', icon, label: name}
      : {variant: 'primary', label: formatLanguageCodes(direction, lang)};

  return (
    <Pill
      aria-label={t('direction.label', {direction: name})}
      onPress={() => onChange(NEXT_DIRECTIONS[direction])}
      {...appearance}
    />
  );
};

export default DirectionChip;
