import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, LevelBadge} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import LevelProgressBar from './LevelProgressBar.js';
import {useProgressLabels} from './useProgressLabels.js';

// Fits "100 %", so that the bars of all rows have the same length.
const PERCENT_WIDTH = 40;

const LevelProgressRow = ({progress}) => {
  const {fontScale} = useWindowDimensions();
  const {percentLabel, summaryLabel} = useProgressLabels(progress);

  return (
    <View accessible aria-label={summaryLabel} style={styles.row}>
      <LevelBadge level={progress.level} />
      <View style={styles.bar}>
        <LevelProgressBar progress={progress} />
      </View>
      <AppText
        variant="secondaryStrong"
        style={[styles.percent, {minWidth: PERCENT_WIDTH * fontScale}]}>
        {percentLabel}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  bar: {flex: 1},
  percent: {textAlign: 'right'},
});

export default LevelProgressRow;
