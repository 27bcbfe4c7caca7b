import { useEffect, useState } from 'react';
import { STORE_TIMEOUT_MS } from '../../../constants/subscription';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import { useServices } from '../../../contexts/ServicesContext';

/** Loads the store's offer. offer is { priceText, hasTrial }, or undefined until the store answers. */
export default function useOffer() {
  const { billing } = useServices();
  const { entitlement, refreshEntitlement } = useEntitlementStore();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const reportUnavailable = () => isCurrent && setResult({ isUnavailable: true });
    const timeoutId = setTimeout(reportUnavailable, STORE_TIMEOUT_MS);
    Promise.all([billing.getPriceText(), billing.isTrialEligible(), refreshEntitlement()])
      .then(
        ([priceText, isTrialEligible]) => setResult({ priceText, isTrialEligible }),
        reportUnavailable,
      )
      .finally(() => clearTimeout(timeoutId));
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [billing, refreshEntitlement, attemptCount]);

  function reloadOffer() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  const { priceText, isTrialEligible, isUnavailable = false } = result;
  const offer = priceText && { priceText, hasTrial: isTrialEligible && !entitlement.trialUsed };
  return { offer, isUnavailable, reloadOffer };
}
