import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Logo} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';

const SearchHeader = () => {
  const {t} = useTranslation('search');
  const lang = useTranslationLang();

  return (
    <View style={styles.header}>
      <Logo size={34} />
      <AppText
        role="heading"
        variant="estonianHeading"
        maxFontSizeMultiplier={1.2}>
        {t('common:appName')}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={1.5}
        style={styles.languages}>
        {t('languagePair', {language: t(`common:languages.${lang}`)})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 4,
    paddingVertical: 4,
  },
  languages: {flex: 1, textAlign: 'right'},
});

export default SearchHeader;
