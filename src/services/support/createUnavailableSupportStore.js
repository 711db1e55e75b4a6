/**
 * Returns the SupportStore of a build without billing: it offers no tiers and
 * every transaction fails. docs/support.md describes the interface.
 */
export function createUnavailableSupportStore() {
  const failTransaction = async () => ({status: 'failed', message: null});

  return {
    getTiers: async () => [],
    purchase: failTransaction,
    donate: failTransaction,
    restore: failTransaction,
    manage: failTransaction,
  };
}
