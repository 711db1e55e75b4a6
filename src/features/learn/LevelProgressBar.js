import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useColors} from '../../theme/index.js';

const BAR_HEIGHT = 10;
// Keeps the first few confirmed words of a 5,000-word level visible.
const MIN_VISIBLE_SHARE = 0.02;

/** A level's percentage as a pale bar, under the solid share of confirmed words. */
const LevelProgressBar = ({progress, style}) => {
  const colors = useColors();
  const {level, percent, confirmedCount, totalWords} = progress;
  const confirmedShare =
    confirmedCount > 0
      ? Math.max(confirmedCount / totalWords, MIN_VISIBLE_SHARE)
      : 0;
  const barProps = {
    animated: false,
    width: null,
    height: BAR_HEIGHT,
    borderWidth: 0,
    color: colors.levels[level],
  };

  return (
    <View
      aria-hidden
      style={[styles.track, {backgroundColor: colors.divider}, style]}>
      <Bar {...barProps} progress={percent / 100} style={styles.estimate} />
      <Bar
        {...barProps}
        progress={confirmedShare}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  estimate: {opacity: 0.4},
});

export default LevelProgressBar;
