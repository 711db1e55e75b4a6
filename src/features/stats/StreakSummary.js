import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import StreakCard from './StreakCard.js';
import {calculateBestStreak, calculateCurrentStreak} from './streaks.js';

const StreakSummary = ({activityDays, today}) => {
  const {t} = useTranslation('stats');
  const activityDates = activityDays.map(day => day.date);
  const currentStreak = calculateCurrentStreak(activityDates, today);
  const bestStreak = calculateBestStreak(activityDates);

  return (
    <>
      <View style={styles.row}>
        <StreakCard
          aria-label={t('streak.currentDescription', {count: currentStreak})}
          icon="fire"
          iconColor="streak"
          dayCount={currentStreak}
          label={t('streak.current', {count: currentStreak})}
        />
        <StreakCard
          aria-label={t('streak.bestDescription', {count: bestStreak})}
          icon="trophy"
          iconColor="star"
          dayCount={bestStreak}
          label={t('streak.best')}
        />
      </View>
      {!activityDates.includes(today) && (
        <Banner
          icon="calendar-today"
          color="primaryContainer"
          message={t(currentStreak > 0 ? 'streak.keep' : 'streak.start')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});

export default memo(StreakSummary);
