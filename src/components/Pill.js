import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const COLORS_BY_VARIANT = {
  surface: {background: 'surface', content: 'text'},
  tonal: {background: 'primaryContainer', content: 'primary'},
  primary: {background: 'primary', content: 'onPrimary'},
};

/** A compact button with a full-size touch target. Its label wraps. */
const Pill = ({label, icon, variant = 'surface', style, ...props}) => {
  const colors = useColors();
  const {background, content} = COLORS_BY_VARIANT[variant];

  return (
    <Touchable style={[styles.touchTarget, style]} {...props}>
      <View style={[styles.pill, {backgroundColor: colors[background]}]}>
        {icon && <Icon name={icon} size={18} color={content} />}
        <AppText variant="secondaryStrong" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
  },
  label: {flexShrink: 1, minWidth: 0},
});

export default Pill;
