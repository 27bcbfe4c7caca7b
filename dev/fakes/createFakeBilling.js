export function createFakeBilling() {
  return { getEntitlement: async () => ({ active: true, trialUsed: true, expiresAt: null }) };
}
