import max from 'lodash/max';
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

/** Returns whether the clock is behind a store response that came after expiresAt. */
function isClockSetBack({ expiresAt, lastCheckedAt }, nowMs) {
  const lastCheckedMs = Date.parse(lastCheckedAt);
  return lastCheckedMs > Date.parse(expiresAt) && nowMs < lastCheckedMs;
}

/** Returns 'active', 'unconfirmed' (past expiresAt, within the allowance), 'expired' or 'none'. */
export function getEntitlementStatus(entitlement, nowMs) {
  const isActive = entitlement.active && !isClockSetBack(entitlement, nowMs);
  if (isActive && nowMs <= Date.parse(entitlement.expiresAt)) return 'active';
  if (isActive && nowMs <= getAccessEndMs(entitlement)) return 'unconfirmed';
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
  const now = new Date(nowMs).toISOString();
  return {
    active,
    expiresAt,
    trialUsed: cached.trialUsed || response.trialUsed || response.active,
    // Only an active response can move it back, which corrects a clock that was ahead.
    lastCheckedAt: response.active ? now : max([now, cached.lastCheckedAt]),
  };
}
