import {useCurrentTime} from '../../services/hooks/index.js';
import {useSupporterStore} from '../../store/StoresContext.js';
import {getSubscriptionStatus} from './getSubscriptionStatus.js';

/** Returns the stored subscription with its status at the current time. */
export function useSubscription() {
  const tier = useSupporterStore(state => state.tier);
  const expiresAt = useSupporterStore(state => state.expiresAt);
  const status = getSubscriptionStatus({tier, expiresAt}, useCurrentTime());

  return {tier, expiresAt, status};
}
