/** Returns the local record of what the SupportStore service last reported. */
export function createSupporterStore({createPersistedStore}) {
  return createPersistedStore({
    name: 'supporter',
    version: 1,
    initialState: {tier: 'none', expiresAt: null, donations: 0},
    createActions: set => ({
      setSubscription: ({tier, expiresAt}) => set({tier, expiresAt}),
      recordDonation: () => set(({donations}) => ({donations: donations + 1})),
    }),
  });
}
