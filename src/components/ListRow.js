import {Pressable, StyleSheet} from 'react-native';
import {GAP, useColors} from '../theme/index.js';

/** A tappable row of a card. It stays opaque, so that a swipe action can lie under it. */
const ListRow = ({role = 'button', isHighlighted = false, style, ...props}) => {
  const colors = useColors();
  const getBackgroundColor = isPressed =>
    isPressed || isHighlighted ? colors.primaryContainer : colors.surface;

  return (
    <Pressable
      role={role}
      style={({pressed}) => [
        styles.row,
        {backgroundColor: getBackgroundColor(pressed)},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});

export default ListRow;
