import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Banner} from '../../components/index.js';
import {MAX_TEXT_LENGTH} from '../../linguistics/tokenize.js';
import {useSettingsStore} from '../../store/StoresContext.js';
import SentenceOffer from './SentenceOffer.js';

/** The notices and offers above the rows. result is undefined while it loads. */
const ResultNotices = ({
  result,
  isTruncated,
  isFetching,
  onRetry,
  onTranslate,
}) => {
  const {t} = useTranslation('search');
  const setTranslationLang = useSettingsStore(
    state => state.setTranslationLang,
  );
  const {
    query,
    sections,
    hasEntries,
    offersSentence,
    suggestedLang,
    errorKind,
  } = result ?? {};
  const hasRows = sections?.length > 0;
  const isOffline = errorKind === 'offline';
  // With nothing else to show, the failure fills the screen instead.
  const showsFailure =
    Boolean(errorKind) &&
    !isOffline &&
    !isFetching &&
    (hasRows || offersSentence);

  return (
    <>
      {isTruncated && (
        <Banner
          icon="content-cut"
          message={t('common:truncationNotice', {maxLength: MAX_TEXT_LENGTH})}
          style={styles.notice}
        />
      )}
      {isOffline && (
        <Banner
          icon="wifi-off"
          message={t('common:offlineNotice')}
          style={styles.notice}
        />
      )}
      {showsFailure && (
        <Banner
          icon="cloud-alert"
          message={t('common:errors.noResponse.title')}
          action={{label: t('common:retry'), onPress: () => onRetry()}}
          style={styles.notice}
        />
      )}
      {suggestedLang && (
        <Banner
          icon="translate"
          color="primaryContainer"
          message={t(`otherLanguage.${suggestedLang}`)}
          action={{
            label: t('otherLanguage.switch'),
            onPress: () => setTranslationLang(suggestedLang),
          }}
          style={styles.notice}
        />
      )}
      {offersSentence && (
        <SentenceOffer
          text={query.text}
          onPress={onTranslate}
          style={styles.notice}
        />
      )}
      {hasRows && !hasEntries && !errorKind && !offersSentence && (
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          style={styles.noEntries}>
          {t('noEntries.title', {query: query.typedTerm})}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: {marginTop: 8},
  noEntries: {marginTop: 20, paddingHorizontal: 4},
});

export default ResultNotices;
