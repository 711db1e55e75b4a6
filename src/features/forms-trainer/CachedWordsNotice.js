import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/index.js';
import {useIsOnline} from '../../services/hooks/index.js';

/** Says why the round fell back to cached words, if it did. */
const CachedWordsNotice = ({errorKind}) => {
  const {t} = useTranslation('formsTrainer');
  const isOnline = useIsOnline();

  if (errorKind === 'offline') {
    return isOnline ? null : (
      <Banner icon="wifi-off" message={t('cachedWords.offline')} />
    );
  }
  return errorKind ? (
    <Banner icon="cloud-alert" message={t('cachedWords.noResponse')} />
  ) : null;
};

export default CachedWordsNotice;
