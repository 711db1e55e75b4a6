/** Returns 'none', 'active' or 'expired'. now is in milliseconds. */
export function getSubscriptionStatus({tier, expiresAt}, now) {
  if (tier === 'none') {
    return 'none';
  }
  return expiresAt && Date.parse(expiresAt) <= now ? 'expired' : 'active';
}
