import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';
import ActivityBar from './ActivityBar.js';

const STEPS_BY_ACTION = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * A bar for each of days. A bar is too narrow to be a touch target, so the
 * chart is one control: a tap, a drag or a screen reader swipe selects a day.
 */
const ActivityChart = ({days}) => {
  const {t} = useTranslation('stats');
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState(null);
  const today = days.at(-1);
  const selectedDay = days.find(day => day.date === selectedDate);
  const announcedDay = selectedDay ?? today;
  const maxActions = Math.max(...days.map(day => day.actions));
  const activeDayCount = days.filter(day => day.actions > 0).length;

  function selectDay(index) {
    const clampedIndex = Math.max(0, Math.min(days.length - 1, index));
    setSelectedDate(days[clampedIndex].date);
  }

  const handleTouch = ({nativeEvent}) =>
    selectDay(Math.floor((nativeEvent.locationX / width) * days.length));

  const handleAccessibilityAction = ({nativeEvent}) =>
    selectDay(
      days.indexOf(announcedDay) + STEPS_BY_ACTION[nativeEvent.actionName],
    );

  // 'YYYY-MM-DD' parses as UTC, and these strings format it in UTC.
  const describeDay = ({date, actions}) =>
    t('activity.day', {
      date: new Date(date),
      actions: t('activity.actionCount', {count: actions}),
    });

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('activity.description', {count: activeDayCount})}
        aria-valuetext={describeDay(announcedDay)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderTerminate={() => setSelectedDate(null)}
        style={styles.bars}>
        {days.map(day => (
          <ActivityBar
            key={day.date}
            ratio={day.actions / maxActions}
            isToday={day === today}
            isSelected={day === selectedDay}
          />
        ))}
      </View>
      {selectedDay ? (
        <AppText variant="captionStrong" style={styles.selection}>
          {describeDay(selectedDay)}
        </AppText>
      ) : (
        <View aria-hidden style={styles.axis}>
          <AppText variant="caption" color="secondaryText">
            {t('activity.axisDate', {date: new Date(days[0].date)})}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('activity.today')}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // With box-only, locationX is relative to the chart and not to a bar.
  bars: {flexDirection: 'row', gap: 3, pointerEvents: 'box-only'},
  axis: {flexDirection: 'row', justifyContent: 'space-between', marginTop: 6},
  selection: {marginTop: 6, textAlign: 'center'},
});

export default ActivityChart;
