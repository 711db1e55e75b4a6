import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  BUTTON_HEIGHT,
  BUTTON_RADIUS,
  MIN_TOUCH_SIZE,
  useColors,
} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const COLORS_BY_VARIANT = {
  primary: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'primaryContainer', content: 'primary'},
  positive: {background: 'positive', content: 'onPositive'},
  negative: {background: 'errorContainer', content: 'error'},
  text: {background: null, content: 'primary'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const {background, content} = COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        background ? {backgroundColor: colors[background]} : styles.textButton,
        disabled && styles.disabled,
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={content} />}
      <AppText
        variant={background ? 'button' : 'bodyStrong'}
        color={content}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: BUTTON_RADIUS,
  },
  textButton: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Button;
