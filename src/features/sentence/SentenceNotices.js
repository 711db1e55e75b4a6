import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/index.js';
import {MAX_TEXT_LENGTH} from '../../linguistics/tokenize.js';
import {GAP} from '../../theme/index.js';

const SentenceNotices = ({isTruncated, errorKind, onRetry}) => {
  const {t} = useTranslation();
  const isOffline = errorKind === 'offline';

  return (
    <>
      {isTruncated && (
        <Banner
          icon="content-cut"
          message={t('truncationNotice', {maxLength: MAX_TEXT_LENGTH})}
          style={styles.banner}
        />
      )}
      {isOffline && (
        <Banner
          icon="wifi-off"
          message={t('offlineNotice')}
          style={styles.banner}
        />
      )}
      {errorKind && !isOffline && (
        <Banner
          icon="cloud-alert"
          message={t('errors.noResponse.title')}
          action={{label: t('retry'), onPress: () => onRetry()}}
          style={styles.banner}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {marginBottom: GAP},
});

export default SentenceNotices;
