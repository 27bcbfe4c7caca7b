import once from 'lodash/once';
import { createStore } from 'zustand/vanilla';
import {
  EMPTY_ENTITLEMENT,
  getEntitlementStatus,
  grantsAccess,
  mergeEntitlement,
} from '../lib/subscription/entitlement';
import { readCachedEntitlement, writeCachedEntitlement } from '../repositories/entitlementCache';

/** Returns the zustand store that holds the cached entitlement and its status. */
export function createEntitlementStore({ billing, secureStore }) {
  return createStore((setState, getState) => {
    function setEntitlement(entitlement) {
      setState({ entitlement, status: getEntitlementStatus(entitlement, Date.now()) });
    }

    const loadCache = once(async () => setEntitlement(await readCachedEntitlement(secureStore)));

    /** Resolves to whether the cache grants access now. It never waits for the store. */
    async function checkAccess() {
      await loadCache();
      setEntitlement(getState().entitlement);
      return grantsAccess(getState().status);
    }

    async function applyStoreResponse(response) {
      await loadCache();
      setEntitlement(mergeEntitlement(getState().entitlement, response, Date.now()));
      // Access already holds in memory, and the next response writes the cache again.
      await writeCachedEntitlement(secureStore, getState().entitlement).catch(console.warn);
    }

    /** Asks the store in the background. A failure leaves the cached entitlement in force. */
    async function refreshEntitlement() {
      await checkAccess();
      try {
        await applyStoreResponse(await billing.getEntitlement());
        setState({ isStoreUnreachable: false });
      } catch {
        setState({ isStoreUnreachable: true });
      }
    }

    return {
      entitlement: EMPTY_ENTITLEMENT,
      status: 'none',
      isStoreUnreachable: false,
      checkAccess,
      applyStoreResponse,
      refreshEntitlement,
    };
  });
}
