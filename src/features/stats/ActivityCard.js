import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ActivityChart from './ActivityChart.js';
import ChartCard from './ChartCard.js';
import EmptySection from './EmptySection.js';
import {listRecentDays} from './listRecentDays.js';

const ActivityCard = ({activityDays, today}) => {
  const {t} = useTranslation('stats');
  const navigation = useNavigation();
  const days = listRecentDays(activityDays, today);
  const actionCount = days.reduce((sum, day) => sum + day.actions, 0);

  if (actionCount === 0) {
    return (
      <ChartCard title={t('activity.title')}>
        <EmptySection
          icon="chart-bar"
          message={t('activity.empty')}
          action={{
            label: t('activity.startLearning'),
            onPress: () => navigation.navigate('LearnTab'),
          }}
        />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={t('activity.title')}
      note={t('activity.actionCount', {count: actionCount})}>
      <ActivityChart days={days} />
    </ChartCard>
  );
};

export default memo(ActivityCard);
