import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Icon,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  SectionLabel,
} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import {SupporterBadge, SupportSection} from '../support/index.js';
import AutoplayRow from './AutoplayRow.js';
import ClearHistoryRow from './ClearHistoryRow.js';
import SettingsRow from './SettingsRow.js';
import ThemePicker from './ThemePicker.js';

const CHEVRON = <Icon name="chevron-right" size={22} color="secondaryText" />;

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation('settings');
  const lang = useTranslationLang();

  return (
    <Screen>
      <ScreenTitle title={t('title')}>
        <SupporterBadge />
      </ScreenTitle>
      <ScreenScrollView>
        <Card isPadded={false}>
          <SettingsRow
            icon="translate"
            label={t('translationLanguage')}
            value={t(`common:languages.${lang}`)}
            trailing={CHEVRON}
            onPress={() => navigation.navigate('TranslationLanguage')}
          />
          <Divider />
          <AutoplayRow />
          <Divider />
          <ClearHistoryRow />
        </Card>
        <SectionLabel>{t('theme')}</SectionLabel>
        <ThemePicker />
        <SupportSection />
        <Card isPadded={false} style={styles.dataSources}>
          <SettingsRow
            icon="book-open-variant"
            label={t('dataSources.title')}
            trailing={CHEVRON}
            onPress={() => navigation.navigate('DataSources')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  dataSources: {marginTop: GAP},
});

export default SettingsScreen;
