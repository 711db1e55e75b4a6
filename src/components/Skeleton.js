import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/index.js';

/** A block in the shape of content that is loading. */
const Skeleton = ({width = '100%', height = 16, radius = 8, style}) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.block,
        {width, height, borderRadius: radius, backgroundColor: colors.outline},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  // Translucent, so that it shows on every surface color.
  block: {opacity: 0.22},
});

export default Skeleton;
