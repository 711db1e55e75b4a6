import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';
import {useColors} from '../../theme/index.js';

/** A short label on a named theme color. It is not a button. */
const Tag = ({label, color, variant = 'captionStrong'}) => {
  const colors = useColors();
  return (
    <View style={[styles.tag, {backgroundColor: colors[color]}]}>
      <AppText variant={variant}>{label}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
  },
});

export default Tag;
