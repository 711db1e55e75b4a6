import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  FailureBanner,
  useAnnouncement,
} from '../../components/index.js';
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
  const hasOnlySuggestions =
    hasRows && !hasEntries && !errorKind && !offersSentence;
  const noEntriesTitle = hasOnlySuggestions
    ? t('noEntries.title', {query: query.typedTerm})
    : null;
  useAnnouncement(noEntriesTitle);

  return (
    <>
      {isTruncated && (
        <Banner
          icon="content-cut"
          message={t('common:truncationNotice', {maxLength: MAX_TEXT_LENGTH})}
          style={styles.notice}
        />
      )}
      {(isOffline || showsFailure) && (
        <FailureBanner
          isOffline={isOffline}
          onRetry={onRetry}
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
      {noEntriesTitle && (
        <AppText role="heading" variant="title" style={styles.noEntries}>
          {noEntriesTitle}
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
