import {ToastPosition, Toasts} from '@backpackapp-io/react-native-toast';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS} from '../theme/index.js';

// With the library's own margin, this lifts a toast above the tab bar.
const TAB_BAR_OFFSET = 48;
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return (
    <Toasts
      preventScreenReaderFromHiding
      defaultPosition={ToastPosition.BOTTOM}
      // The library omits insets.top from a bottom toast's offset and counts insets.bottom twice.
      extraInsets={{bottom: TAB_BAR_OFFSET + insets.top - insets.bottom}}
      globalAnimationType="fade"
      globalAnimationConfig={ANIMATION_CONFIG}
    />
  );
};

export default ToastHost;
