import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';

export async function playAnswerHaptics(isCorrect) {
  try {
    await notificationAsync(
      isCorrect
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Warning,
    );
  } catch {
    // An answer does not depend on the device being able to vibrate.
  }
}
