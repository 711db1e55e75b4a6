import {toast} from '@backpackapp-io/react-native-toast';
import ToastContent from './ToastContent.js';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/**
 * Replaces the current toast with message. With action ({label, onPress}) the
 * whole toast is the button, because screen readers treat it as one element.
 */
export function showToast(message, action) {
  toast.dismiss();
  toast(message, {
    duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    // The library spells this option so.
    accessabilityMessage: message,
    disableShadow: true,
    // toast.remove() would unmount before onPressOut, which resumes the library's timeouts.
    onPress: ({id, visible}) => {
      if (visible) {
        toast.dismiss(id);
        action?.onPress();
      }
    },
    customToast: ({width}) => (
      <ToastContent
        message={message}
        actionLabel={action?.label}
        width={width}
      />
    ),
  });
}
