import {useTranslation} from 'react-i18next';
import {FailureBanner} from '../../components/index.js';
import {useIsOnline} from '../../services/hooks/index.js';

/** Says why the round fell back to cached words, if it did. */
const CachedWordsNotice = ({errorKind}) => {
  const {t} = useTranslation('formsTrainer');
  const isOnline = useIsOnline();

  if (errorKind === 'offline') {
    return isOnline ? null : (
      <FailureBanner isOffline message={t('cachedWords.offline')} />
    );
  }
  return errorKind ? (
    <FailureBanner message={t('cachedWords.noResponse')} />
  ) : null;
};

export default CachedWordsNotice;
