import { z } from 'zod';
import { OFFLINE_ALLOWANCE_MS } from '../../constants/subscription';

export const entitlementSchema = z.object({
  active: z.boolean(),
  trialUsed: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime().nullable(),
});

export const EMPTY_ENTITLEMENT = {
  active: false,
  trialUsed: false,
  expiresAt: null,
  lastCheckedAt: null,
};

export function getAccessEndMs({ expiresAt }) {
  return Date.parse(expiresAt) + OFFLINE_ALLOWANCE_MS;
}

/** Returns 'active', 'unconfirmed' (past expiresAt, within the allowance), 'expired' or 'none'. */
export function getEntitlementStatus(entitlement, nowMs) {
  if (entitlement.active && nowMs <= Date.parse(entitlement.expiresAt)) return 'active';
  if (entitlement.active && nowMs <= getAccessEndMs(entitlement)) return 'unconfirmed';
  return entitlement.trialUsed ? 'expired' : 'none';
}

export function grantsAccess(status) {
  return status === 'active' || status === 'unconfirmed';
}

/**
 * Returns the entitlement to cache after the store's response. An offline store answers from its own
 * cache, so an inactive response does not prove expiry: only a revocation ends access early.
 */
export function mergeEntitlement(cached, response, nowMs) {
  const { active, expiresAt } = response.active || response.isRevoked ? response : cached;
  return {
    active,
    expiresAt,
    trialUsed: cached.trialUsed || response.trialUsed || response.active,
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}
