import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LevelProgressChart, useLevelProgress} from '../learn/index.js';
import ChartCard from './ChartCard.js';
import EmptySection from './EmptySection.js';

const LevelProgressCard = () => {
  const {t} = useTranslation('stats');
  const navigation = useNavigation();
  const hasProgress = useLevelProgress().some(
    ({percent, confirmedCount}) => percent > 0 || confirmedCount > 0,
  );

  return (
    <ChartCard title={t('levels.title')}>
      {hasProgress ? (
        <LevelProgressChart />
      ) : (
        <EmptySection
          icon="school-outline"
          message={t('levels.empty')}
          action={{
            label: t('levels.findLevel'),
            onPress: () => navigation.navigate('Placement'),
          }}
        />
      )}
    </ChartCard>
  );
};

export default LevelProgressCard;
