import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  Card,
  FailureBanner,
  SectionLabel,
} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';
import {GAP} from '../../theme/index.js';
import SupportOptions from './SupportOptions.js';
import SupportSkeleton from './SupportSkeleton.js';

const SupportSection = () => {
  const {t} = useTranslation('support');
  const {support} = useServices();
  const {
    data: tiers,
    isPending,
    isError,
    refetch,
  } = useQuery({queryKey: ['supportTiers'], queryFn: () => support.getTiers()});

  function renderContent() {
    if (isPending) {
      return <SupportSkeleton />;
    }
    if (isError) {
      return <FailureBanner message={t('loadFailure')} onRetry={refetch} />;
    }
    if (tiers.length === 0) {
      return (
        <Banner
          icon="information-outline"
          color="background"
          message={t('unavailable')}
        />
      );
    }
    return <SupportOptions tiers={tiers} />;
  }

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <Card style={styles.card}>
        <AppText variant="secondary" color="secondaryText">
          {t('introduction')}
        </AppText>
        {renderContent()}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: GAP},
});

export default SupportSection;
