import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/index.js';
import LevelProgressRow from './LevelProgressRow.js';
import {useLevelProgress} from './useLevelProgress.js';

/** The five levels as bars, with the same percentages as the level cards. */
const LevelProgressChart = () => {
  const levelProgress = useLevelProgress();

  return (
    <View style={styles.chart}>
      {levelProgress.map(progress => (
        <LevelProgressRow key={progress.level} progress={progress} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: GAP},
});

export default LevelProgressChart;
