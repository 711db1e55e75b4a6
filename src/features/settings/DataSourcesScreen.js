import Constants from 'expo-constants';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Divider,
  Logo,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
} from '../../components/index.js';
import LinkRow from './LinkRow.js';
import TextBlock from './TextBlock.js';

const HOSTS_BY_KEY = {
  ekilex: 'ekilex.ee',
  etlex: 'etlex.eki.ee',
  media: 'sonaveeb.ee',
};

const DataSourcesScreen = () => {
  const {t} = useTranslation('settings', {keyPrefix: 'dataSources'});

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <SectionLabel style={styles.firstLabel}>{t('dictionary')}</SectionLabel>
        <Card isPadded={false}>
          <TextBlock title="Eesti Keele Instituut">
            {t('attribution')}
          </TextBlock>
          <Divider />
          <TextBlock title={t('changesTitle')}>{t('changes')}</TextBlock>
          <Divider />
          <LinkRow icon="web" label="Sõnaveeb" url="https://sonaveeb.ee" />
          <Divider />
          <LinkRow
            icon="creative-commons"
            label="CC BY 4.0"
            url="https://creativecommons.org/licenses/by/4.0/"
          />
        </Card>
        <SectionLabel>{t('privacy')}</SectionLabel>
        <Card isPadded={false}>
          <TextBlock title={t('localDataTitle')}>{t('localData')}</TextBlock>
          {Object.entries(HOSTS_BY_KEY).map(([key, host]) => (
            <Fragment key={key}>
              <Divider />
              <TextBlock title={host}>{t(`hosts.${key}`)}</TextBlock>
            </Fragment>
          ))}
        </Card>
        <SectionLabel>{t('fonts')}</SectionLabel>
        <Card isPadded={false}>
          <TextBlock title="Literata">
            © The Literata Project Authors · SIL Open Font License 1.1
          </TextBlock>
          <Divider />
          <TextBlock title="Fira Sans">
            © The Mozilla Foundation, Telefonica S.A. · SIL Open Font License
            1.1
          </TextBlock>
          <Divider />
          <TextBlock title="Material Design Icons">
            © Pictogrammers · Apache License 2.0
          </TextBlock>
        </Card>
        <View style={styles.version}>
          <Logo size={40} />
          <AppText variant="secondary" color="secondaryText">
            {t('version', {version: Constants.expoConfig.version})}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  firstLabel: {paddingTop: 4},
  version: {alignItems: 'center', gap: 8, paddingTop: 28, paddingBottom: 12},
});

export default DataSourcesScreen;
