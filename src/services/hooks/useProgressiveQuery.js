import {useQuery} from '@tanstack/react-query';

/**
 * Like useQuery, for a service call that reports intermediate results.
 * load({signal, onProgress}) returns the final result; data holds the latest
 * result, and isFetching stays true until the final one.
 */
export function useProgressiveQuery({load, ...options}) {
  return useQuery({
    ...options,
    queryFn: ({client, queryKey, signal}) =>
      load({
        signal,
        onProgress: result => {
          if (!signal.aborted) {
            client.setQueryData(queryKey, result);
          }
        },
      }),
    // A cancelled call leaves an intermediate result, which must not be reused.
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}
