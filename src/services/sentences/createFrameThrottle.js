const FRAME_DURATION_MS = 16;

/**
 * Returns {schedule, stop}. All calls of schedule within one frame result in
 * one call of callback, and none does after stop.
 */
export function createFrameThrottle(callback) {
  let timer = null;
  let isStopped = false;

  function runCallback() {
    timer = null;
    callback();
  }

  return {
    schedule() {
      if (!isStopped) timer ??= setTimeout(runCallback, FRAME_DURATION_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
