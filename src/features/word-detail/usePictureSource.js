import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useIsOnline, useServices} from '../../services/hooks/index.js';

/**
 * Returns {source, reportFailure} for the picture at imageUrl. source is null
 * without a picture, and after a failure until the network state changes.
 */
export function usePictureSource(imageUrl) {
  const {resolveMediaSource} = useServices();
  const attemptKey = `${useIsOnline()}:${imageUrl}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  const {data: source = null} = useQuery({
    queryKey: ['wordDetail', 'picture', imageUrl],
    queryFn: () => resolveMediaSource({kind: 'image', url: imageUrl}),
    enabled: imageUrl !== null,
  });

  return {
    source: attemptKey === failedAttemptKey ? null : source,
    reportFailure: () => setFailedAttemptKey(attemptKey),
  };
}
