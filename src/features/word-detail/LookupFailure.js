import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorState, FailureBanner} from '../../components/index.js';
import {useIsOnline} from '../../services/hooks/index.js';
import {GAP} from '../../theme/index.js';

/** Reports an entry that did not load: a banner above partial content, else a full state. */
const LookupFailure = ({errorKind, hasContent, onRetry}) => {
  const {t} = useTranslation('wordDetail');
  const isOnline = useIsOnline();

  if (!hasContent) {
    return (
      <ErrorState
        errorKind={isOnline ? errorKind : 'offline'}
        onRetry={onRetry}
      />
    );
  }
  return (
    <FailureBanner
      isOffline={!isOnline}
      message={isOnline ? null : t('offlineNotice')}
      onRetry={onRetry}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: GAP},
});

export default LookupFailure;
