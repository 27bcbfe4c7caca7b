import { EMPTY_ENTITLEMENT, entitlementSchema } from '../lib/subscription/entitlement';

const CACHE_KEY = 'entitlement';

/** A missing, unreadable or invalid cache reads as EMPTY_ENTITLEMENT. */
export async function readCachedEntitlement(secureStore) {
  try {
    return entitlementSchema.parse(JSON.parse(await secureStore.getItem(CACHE_KEY)));
  } catch {
    return EMPTY_ENTITLEMENT;
  }
}

export function writeCachedEntitlement(secureStore, entitlement) {
  return secureStore.setItem(CACHE_KEY, JSON.stringify(entitlement));
}
