import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS is 'inactive' during a call and in the app switcher.
const isAppInterrupted = () =>
  ['background', 'inactive'].includes(AppState.currentState);

/**
 * Returns the seconds left of durationSeconds, and calls onExpire at zero. It
 * stops while isPaused and while the app is not in the foreground.
 */
export function useCountdown({durationSeconds, isPaused, onExpire}) {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const isInterrupted = useSyncExternalStore(
    subscribeToAppState,
    isAppInterrupted,
  );
  const isExpired = secondsLeft === 0;
  const isRunning = !isPaused && !isInterrupted && !isExpired;
  const reportExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setSecondsLeft(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [isRunning]);

  useEffect(() => {
    if (isExpired) {
      reportExpiry();
    }
  }, [isExpired]);

  return secondsLeft;
}
