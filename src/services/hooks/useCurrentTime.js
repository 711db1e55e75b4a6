import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {useServices} from './ServicesContext.js';

const MS_PER_MINUTE = 60 * 1000;

/**
 * Returns the time in milliseconds, and renders again at the start of each
 * minute and on returning to the foreground. One timer for midnight would miss
 * a change of the clock or the time zone.
 */
export function useCurrentTime() {
  const {clock} = useServices();
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let timerId;
    function scheduleRender() {
      const delayMs = MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE);
      timerId = setTimeout(() => {
        forceRender();
        scheduleRender();
      }, delayMs);
    }
    scheduleRender();
    const subscription = AppState.addEventListener('change', forceRender);
    return () => {
      clearTimeout(timerId);
      subscription.remove();
    };
  }, [clock]);

  return clock.now();
}
