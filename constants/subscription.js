// The product id of each plan, the same in both stores.
export const PRODUCT_IDS = { monthly: 'esquadro_monthly' };

export const TRIAL_DAY_COUNT = 3;

// How long past expiresAt a cached entitlement stays valid.
export const OFFLINE_ALLOWANCE_MS = 7 * 24 * 60 * 60 * 1000;

export const STORE_TIMEOUT_MS = 20000;
