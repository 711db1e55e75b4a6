import {StyleSheet, View} from 'react-native';
import {BUTTON_RADIUS, MIN_TOUCH_SIZE, useColors} from '../theme/index.js';
import AppText from './AppText.js';

const ToastContent = ({message, actionLabel, width}) => {
  const colors = useColors();

  return (
    <View
      style={[styles.toast, {width, backgroundColor: colors.inverseSurface}]}>
      <AppText color="inverseOnSurface" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <AppText variant="bodyStrong" color="inversePrimary">
          {actionLabel}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 16,
    borderRadius: BUTTON_RADIUS,
  },
  message: {flex: 1},
});

export default ToastContent;
