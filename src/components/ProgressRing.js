import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {useColors} from '../theme/index.js';

/** A ring filled to progress (0 to 1) in a named theme color, with children at its center. */
const ProgressRing = ({progress, size, color, children, ...props}) => {
  const colors = useColors();

  return (
    <View accessible {...props}>
      <Circle
        animated={false}
        progress={progress}
        size={size}
        thickness={size / 11}
        borderWidth={0}
        // A round cap would leave a dot on an empty ring.
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={colors[color]}
        unfilledColor={colors.divider}
        fill="none"
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});

export default ProgressRing;
