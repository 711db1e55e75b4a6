import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, FailureBanner} from '../../components/index.js';
import {MAX_TEXT_LENGTH} from '../../linguistics/tokenize.js';
import {GAP} from '../../theme/index.js';

const SentenceNotices = ({isTruncated, errorKind, onRetry}) => {
  const {t} = useTranslation();

  return (
    <>
      {isTruncated && (
        <Banner
          icon="content-cut"
          message={t('truncationNotice', {maxLength: MAX_TEXT_LENGTH})}
          style={styles.banner}
        />
      )}
      {errorKind && (
        <FailureBanner
          isOffline={errorKind === 'offline'}
          onRetry={onRetry}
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
