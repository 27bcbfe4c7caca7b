import { Platform } from 'react-native';
import storeBilling from '../../modules/store-billing';
import { createAppStoreBilling } from './createAppStoreBilling';
import { createPlayBilling } from './createPlayBilling';

/**
 * Returns the Billing interface. Every call rejects when the store fails or is unreachable.
 * - getEntitlement() and restore() resolve to { active, trialUsed, expiresAt, isRevoked }.
 * - purchase(plan) resolves to 'purchased', 'pending' or 'cancelled'.
 * - isTrialEligible() and getPriceText() describe the offer.
 * - subscribe(listener) reports purchases made outside purchase(), and returns its unsubscriber.
 * - managementUrl is the store's page for cancelling.
 */
export function createBilling() {
  const createStoreBilling = Platform.OS === 'ios' ? createAppStoreBilling : createPlayBilling;
  return {
    ...createStoreBilling(storeBilling),
    subscribe(listener) {
      const subscription = storeBilling.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
