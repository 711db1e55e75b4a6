import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ErrorState} from '../../components/index.js';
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
  // No Retry offline: the entry loads by itself when the network returns.
  return isOnline ? (
    <Banner
      icon="cloud-alert"
      message={t('common:errors.noResponse.title')}
      action={{label: t('common:retry'), onPress: () => onRetry()}}
      style={styles.banner}
    />
  ) : (
    <Banner
      icon="wifi-off"
      message={t('offlineNotice')}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: GAP},
});

export default LookupFailure;
