import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../theme/index.js';

/** Fades its children in. Hidden, they keep their space, so that nothing moves on reveal. */
const RevealView = ({isRevealed, style, children}) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRevealed ? 1 : 0, {duration: MOTION_DURATION_MS}),
  }));

  return (
    <Animated.View
      aria-hidden={!isRevealed}
      style={[style, {pointerEvents: isRevealed ? 'auto' : 'none'}, fadeStyle]}>
      {children}
    </Animated.View>
  );
};

export default RevealView;
