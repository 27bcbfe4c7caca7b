import { useState } from 'react';
import { STORE_TIMEOUT_MS } from '../../../constants/subscription';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import { useServices } from '../../../contexts/ServicesContext';

/**
 * Runs a purchase or a restore. phase is null, 'purchasing' or 'restoring', and afterwards a key of
 * subscription.outcomes. A slow call becomes 'slow', and its late outcome still applies. An outcome
 * ends when the subscription later starts or stops.
 */
export default function useStoreActions() {
  const { billing } = useServices();
  const { status, applyStoreResponse } = useEntitlementStore();
  const isActive = status === 'active';
  const [lastCall, setLastCall] = useState(null);
  const phase = lastCall?.isActive === isActive ? lastCall.phase : null;

  function setPhase(newPhase) {
    setLastCall({ phase: newPhase, isActive: isActive || newPhase === 'activated' });
  }

  async function trackStoreCall(pendingPhase, callStore) {
    setPhase(pendingPhase);
    const timeoutId = setTimeout(() => setPhase('slow'), STORE_TIMEOUT_MS);
    setPhase(await callStore().catch(() => 'failed'));
    clearTimeout(timeoutId);
  }

  async function purchaseMonthlyPlan() {
    const outcome = await billing.purchase('monthly');
    if (outcome !== 'purchased') return outcome;
    const response = await billing.getEntitlement();
    await applyStoreResponse(response);
    return response.active ? 'activated' : 'pending';
  }

  async function restorePurchases() {
    const response = await billing.restore();
    await applyStoreResponse(response);
    if (response.active) return 'activated';
    return isActive && !response.isRevoked ? 'notConfirmed' : 'nothingToRestore';
  }

  return {
    phase,
    isBusy: phase === 'purchasing' || phase === 'restoring',
    purchase: () => trackStoreCall('purchasing', purchaseMonthlyPlan),
    restore: () => trackStoreCall('restoring', restorePurchases),
  };
}
