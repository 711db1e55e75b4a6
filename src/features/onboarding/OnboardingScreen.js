import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Button,
  LanguageList,
  Logo,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SectionLabel,
} from '../../components/index.js';
import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {useSettingsStore} from '../../store/StoresContext.js';

// Below this height the logo moves beside the name, so that all five languages fit.
const COMPACT_WINDOW_HEIGHT = 740;

const OnboardingScreen = () => {
  const {t, i18n} = useTranslation('settings');
  const completeOnboarding = useSettingsStore(
    state => state.completeOnboarding,
  );
  // The interface language is already the device's, or English.
  const [selectedLang, setSelectedLang] = useState(i18n.language);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <Screen>
      <ScreenScrollView>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <Logo size={isCompact ? 64 : 92} />
          <View style={isCompact ? styles.compactName : styles.name}>
            <AppText
              role="heading"
              variant={isCompact ? 'estonianHeading' : 'headword'}>
              {t('common:appName')}
            </AppText>
            <AppText color="secondaryText">{t('common:tagline')}</AppText>
          </View>
        </View>
        <SectionLabel style={styles.label}>{t('languagePrompt')}</SectionLabel>
        <LanguageList
          languages={TRANSLATION_LANGUAGES}
          selectedLang={selectedLang}
          onSelect={setSelectedLang}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:continue')}
          onPress={() => completeOnboarding(selectedLang)}
        />
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {t('privacyPromise')}
        </AppText>
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 16,
  },
  compactBrand: {flexDirection: 'row'},
  name: {alignItems: 'center'},
  compactName: {flexShrink: 1},
  label: {paddingTop: 0},
  note: {textAlign: 'center'},
});

export default OnboardingScreen;
