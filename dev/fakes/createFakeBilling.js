import { addMonths } from 'date-fns/addMonths';
import { createEmitter } from '../../utils/createEmitter';

const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'];
const HANG_DURATION_MS = 60000;

/**
 * An in-memory store. purchase() waits purchaseDelayMs and then ends with purchaseOutcome.
 * onStateChange receives the options that recreate the current state.
 */
export function createFakeBilling({ active = true, onStateChange, ...initialState } = {}) {
  const updates = createEmitter();
  const state = {
    active,
    trialUsed: active,
    isRevoked: false,
    isReachable: true,
    purchaseOutcome: 'purchased',
    purchaseDelayMs: 0,
    ...initialState,
  };

  function setState(changes, { isSilent = false } = {}) {
    Object.assign(state, changes);
    onStateChange?.(state);
    if (!isSilent) updates.emit();
  }

  async function sendResponse(response) {
    if (!state.isReachable) throw new Error('The store is unreachable');
    return response;
  }

  function getEntitlement() {
    const expiresAt = state.active ? addMonths(Date.now(), 1).toISOString() : null;
    return sendResponse({
      active: state.active,
      trialUsed: state.trialUsed,
      expiresAt,
      isRevoked: state.isRevoked,
    });
  }

  async function purchase() {
    if (state.purchaseDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, state.purchaseDelayMs));
    const outcome = await sendResponse(state.purchaseOutcome);
    if (outcome === 'failed') throw new Error('The store refused the purchase');
    if (outcome === 'purchased')
      setState({ active: true, trialUsed: true, isRevoked: false }, { isSilent: true });
    return outcome;
  }

  const createMenuItem = (label, changes) => ({
    label: `Store: ${label}`,
    onPress: () => setState(changes),
  });

  return {
    managementUrl: 'https://store.example/subscriptions',
    getEntitlement,
    restore: getEntitlement,
    purchase,
    getPriceText: () => sendResponse('R$ 49,90'),
    isTrialEligible: () => sendResponse(!state.trialUsed),
    subscribe: updates.subscribe,
    setState,
    menuItems: [
      createMenuItem('subscription active', { active: true, trialUsed: true, isRevoked: false }),
      createMenuItem('subscription ended', { active: false, isRevoked: true }),
      createMenuItem('unreachable', { isReachable: false }),
      createMenuItem('reachable', { isReachable: true }),
      ...PURCHASE_OUTCOMES.map((purchaseOutcome) =>
        createMenuItem(`next purchase is ${purchaseOutcome}`, {
          purchaseOutcome,
          purchaseDelayMs: 0,
        }),
      ),
      createMenuItem('next purchase hangs', { purchaseDelayMs: HANG_DURATION_MS }),
    ],
  };
}
