import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  LanguageList,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  useScreenActions,
} from '../../components/index.js';
import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {
  useSettingsStore,
  useTranslationLang,
} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';

const TranslationLanguageScreen = () => {
  const {closeScreen} = useScreenActions();
  const {t} = useTranslation('settings');
  const lang = useTranslationLang();
  const setTranslationLang = useSettingsStore(
    state => state.setTranslationLang,
  );

  const selectLanguage = nextLang => {
    setTranslationLang(nextLang);
    closeScreen();
  };

  return (
    <Screen>
      <ScreenHeader title={t('translationLanguage')} />
      <ScreenScrollView>
        <LanguageList
          languages={TRANSLATION_LANGUAGES}
          selectedLang={lang}
          onSelect={selectLanguage}
        />
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {t('languageNote')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: {paddingTop: GAP, paddingHorizontal: 4},
});

export default TranslationLanguageScreen;
