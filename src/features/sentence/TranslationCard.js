import {setStringAsync} from 'expo-clipboard';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  LoadingView,
  showToast,
  Skeleton,
} from '../../components/index.js';

// A longer translation in the heading size would push the chips off the screen.
const MAX_HEADING_LENGTH = 120;

const TranslationCard = ({result, isLoading}) => {
  const {t} = useTranslation('sentence');
  const {translation, lang, errorKind, tokens} = result;
  const hasDictionaryFailed =
    errorKind !== 'offline' && tokens.some(({status}) => status === 'failed');
  const hasEnglishFallback = tokens.some(
    ({glossLang}) => glossLang && glossLang !== lang,
  );

  const copyTranslation = async () => {
    await setStringAsync(translation);
    showToast(t('copied'));
  };

  return (
    <Card color="primaryContainer" style={styles.card}>
      <View style={styles.header}>
        <AppText variant="secondaryStrong" color="primary" style={styles.label}>
          {t('literalTranslation')}
        </AppText>
        {Boolean(translation) && (
          <IconButton
            icon="content-copy"
            size={20}
            color="primary"
            label={t('copy')}
            onPress={copyTranslation}
          />
        )}
      </View>
      {Boolean(translation) && (
        <AppText
          selectable
          variant={translation.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}
          accessibilityLanguage={lang}>
          {translation}
        </AppText>
      )}
      {Boolean(translation) && hasEnglishFallback && (
        <AppText variant="caption" color="secondaryText" style={styles.legend}>
          {t('fallbackLegend')}
        </AppText>
      )}
      {!translation && isLoading && (
        <LoadingView style={styles.skeletons}>
          <Skeleton height={18} />
          <Skeleton height={18} width="60%" />
        </LoadingView>
      )}
      {!translation && !isLoading && (
        <AppText color="secondaryText">
          {t(hasDictionaryFailed ? 'unavailable' : 'unavailableOffline')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: 2},
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -12,
    marginBottom: -4,
  },
  label: {flex: 1},
  legend: {paddingTop: 8},
  skeletons: {gap: 10, paddingVertical: 5},
});

export default TranslationCard;
