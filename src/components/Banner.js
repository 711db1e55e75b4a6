import {StyleSheet, View} from 'react-native';
import {BUTTON_RADIUS, MIN_TOUCH_SIZE, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import {useAnnouncement} from './useAnnouncement.js';

/**
 * A one-line notice above content. action holds the props of an optional Button.
 * Screen readers speak a warning when it appears.
 */
const Banner = ({icon, message, action, color = 'warningContainer', style}) => {
  const colors = useColors();
  useAnnouncement(color === 'warningContainer' ? message : null);

  return (
    <View style={[styles.banner, {backgroundColor: colors[color]}, style]}>
      <Icon name={icon} size={20} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: BUTTON_RADIUS,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {maxWidth: '45%', paddingHorizontal: 4},
});

export default Banner;
