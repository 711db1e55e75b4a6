import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen, ScreenScrollView, ScreenTitle} from '../../components/index.js';
import {useCurrentTime} from '../../services/hooks/index.js';
import {formatLocalDate} from '../../store/createActivityStore.js';
import {useActivityStore} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import ActivityCard from './ActivityCard.js';
import LevelProgressCard from './LevelProgressCard.js';
import MostViewedList from './MostViewedList.js';
import StreakSummary from './StreakSummary.js';

const StatsScreen = () => {
  const {t} = useTranslation('stats');
  const activityDays = useActivityStore(state => state.days);
  const today = formatLocalDate(useCurrentTime());

  return (
    <Screen>
      <ScreenTitle title={t('common:tabs.stats')} />
      <ScreenScrollView>
        <View style={styles.cards}>
          <StreakSummary activityDays={activityDays} today={today} />
          <ActivityCard activityDays={activityDays} today={today} />
          <LevelProgressCard />
        </View>
        <MostViewedList />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: {gap: GAP},
});

export default StatsScreen;
