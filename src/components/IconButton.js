import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/index.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({icon, label, color, size, style, ...props}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
