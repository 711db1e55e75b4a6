import {ToastPosition, Toasts} from '@backpackapp-io/react-native-toast';
import {MOTION_DURATION_MS} from '../theme/index.js';

// With the library's own margin, this lifts a toast above the tab bar.
const EXTRA_INSETS = {bottom: 48};
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

const ToastHost = () => (
  <Toasts
    preventScreenReaderFromHiding
    defaultPosition={ToastPosition.BOTTOM}
    extraInsets={EXTRA_INSETS}
    globalAnimationType="fade"
    globalAnimationConfig={ANIMATION_CONFIG}
  />
);

export default ToastHost;
