import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/index.js';

const CHART_HEIGHT = 84;
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 9;

function getBarColor({ratio, isToday, isSelected}) {
  if (isSelected) {
    return 'text';
  }
  if (ratio === 0) {
    return 'divider';
  }
  return isToday ? 'accent' : 'brand';
}

/** One day of the chart. ratio is its share of the busiest day, from 0 to 1. */
const ActivityBar = ({ratio, isToday, isSelected}) => {
  const colors = useColors();
  const backgroundColor = colors[getBarColor({ratio, isToday, isSelected})];
  const height =
    ratio === 0
      ? EMPTY_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, ratio * CHART_HEIGHT);

  return (
    <View
      style={[
        styles.column,
        isSelected && {backgroundColor: colors.primaryContainer},
      ]}>
      <View style={[styles.bar, {height, backgroundColor}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    height: CHART_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 4,
  },
  bar: {borderRadius: 4},
});

export default ActivityBar;
