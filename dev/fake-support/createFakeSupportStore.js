import dayjs from 'dayjs';

const TIERS = [
  {id: 'friend', price: '€0.99'},
  {id: 'supporter', price: '€2.99'},
  {id: 'keeper', price: '€4.99'},
  {id: 'patron', price: '€9.99'},
];
const NO_SUBSCRIPTION = {tier: 'none', expiresAt: null};

export const FAKE_FAILURE_MESSAGE = 'The test store declined the request.';

/**
 * Returns an in-memory SupportStore. Like a store account, it keeps the
 * subscription when the app's storage is cleared.
 */
export function createFakeSupportStore({clock = Date, latencyMs = 0} = {}) {
  let subscription = NO_SUBSCRIPTION;
  let currentOutcome = 'success';
  let catalogState = 'available';
  let currentLatencyMs = latencyMs;

  async function simulateLatency() {
    if (currentLatencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, currentLatencyMs));
    }
  }

  async function runTransaction(onSuccess) {
    await simulateLatency();
    if (currentOutcome === 'cancelled') {
      return {status: 'cancelled'};
    }
    if (currentOutcome === 'failed') {
      return {status: 'failed', message: FAKE_FAILURE_MESSAGE};
    }
    onSuccess?.();
    return {status: 'success', ...subscription};
  }

  function startSubscription(tier) {
    const expiresAt = dayjs(clock.now()).add(1, 'month').toISOString();
    subscription = {tier, expiresAt};
  }

  return {
    async getTiers() {
      await simulateLatency();
      if (catalogState === 'failed') {
        throw new Error('getTiers failed: catalogState is "failed"');
      }
      return catalogState === 'empty' ? [] : TIERS;
    },
    purchase: tierId => runTransaction(() => startSubscription(tierId)),
    donate: () => runTransaction(),
    restore: () => runTransaction(),
    manage: () => runTransaction(),

    /** Sets how later transactions end: 'success', 'cancelled' or 'failed'. */
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
    /** Sets how getTiers answers: 'available', 'empty' or 'failed'. */
    setCatalogState(state) {
      catalogState = state;
    },
    setLatency(nextLatencyMs) {
      currentLatencyMs = nextLatencyMs;
    },
    /** Ends the subscription now. The next transaction reports it. */
    expireSubscription() {
      if (subscription.tier !== 'none') {
        const expiresAt = dayjs(clock.now()).toISOString();
        subscription = {...subscription, expiresAt};
      }
    },
  };
}
