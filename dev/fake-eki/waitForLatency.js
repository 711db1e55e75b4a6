import {AxiosError, CanceledError} from 'axios';

/**
 * Resolves after latencyMs, or rejects first on the request's timeout or signal, which
 * axios leaves to the adapter. A latencyMs of 0 starts no timer; Infinity never resolves.
 */
export function waitForLatency(latencyMs, requestConfig) {
  const {signal} = requestConfig;
  const timeoutMs = requestConfig.timeout || Infinity;
  if (signal?.aborted) {
    return Promise.reject(new CanceledError(null, requestConfig));
  }
  if (latencyMs === 0) {
    return Promise.resolve();
  }

  return new Promise((resolve, reject) => {
    const delayMs = Math.min(latencyMs, timeoutMs);
    const timer = Number.isFinite(delayMs)
      ? setTimeout(handleDelayEnd, delayMs)
      : undefined;
    signal?.addEventListener('abort', handleAbort);

    function handleAbort() {
      clearTimeout(timer);
      reject(new CanceledError(null, requestConfig));
    }

    function handleDelayEnd() {
      signal?.removeEventListener('abort', handleAbort);
      if (latencyMs < timeoutMs) {
        resolve();
        return;
      }
      const message = `timeout of ${timeoutMs}ms exceeded`;
      reject(new AxiosError(message, AxiosError.ECONNABORTED, requestConfig));
    }
  });
}
