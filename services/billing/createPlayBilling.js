import { PRODUCT_IDS } from '../../constants/subscription';

const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
const PURCHASE_STATES = { purchased: 1, pending: 2 };
// Play reports no expiry date on the device, so each positive answer is trusted for this long.
const ENTITLEMENT_DURATION_MS = 24 * 60 * 60 * 1000;

function filterPurchases(purchases, purchaseState) {
  return purchases.filter(
    (purchase) =>
      purchase.purchaseState === purchaseState && purchase.productIds.includes(PRODUCT_IDS.monthly),
  );
}

function getPurchaseOutcome(purchases) {
  return filterPurchases(purchases, PURCHASE_STATES.pending).length > 0 ? 'pending' : 'purchased';
}

export function createPlayBilling(playBilling) {
  // Play lists only the offers that the user is eligible for.
  async function getOffers() {
    const offers = await playBilling.listOffers(PRODUCT_IDS.monthly);
    return {
      baseOffer: offers.find((offer) => !offer.offerId),
      trialOffer: offers.find((offer) => offer.pricingPhases[0].priceAmountMicros === 0),
    };
  }

  async function getEntitlement() {
    const purchases = filterPurchases(await playBilling.listPurchases(), PURCHASE_STATES.purchased);
    // Play refunds a purchase that stays unacknowledged for 3 days. The next check retries a failure.
    for (const { purchaseToken, isAcknowledged } of purchases) {
      if (!isAcknowledged) await playBilling.acknowledgePurchase(purchaseToken).catch(console.warn);
    }
    const active = purchases.length > 0;
    const expiresAt = active ? new Date(Date.now() + ENTITLEMENT_DURATION_MS).toISOString() : null;
    return { active, trialUsed: active, expiresAt, isRevoked: false };
  }

  /** Resolves to the { responseCode, purchases? } with which the purchase sheet ends. */
  async function runBillingFlow(productId, offerToken) {
    let subscription;
    const update = new Promise((resolve) => {
      subscription = playBilling.addListener('onPurchasesUpdated', resolve);
    });
    try {
      const responseCode = await playBilling.launchBillingFlow(productId, offerToken);
      return responseCode === RESPONSE_CODES.ok ? await update : { responseCode };
    } finally {
      subscription.remove();
    }
  }

  return {
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    getEntitlement,
    restore: getEntitlement,

    async getPriceText() {
      const { baseOffer } = await getOffers();
      return baseOffer.pricingPhases.at(-1).formattedPrice;
    },

    async isTrialEligible() {
      return Boolean((await getOffers()).trialOffer);
    },

    async purchase(plan) {
      const { baseOffer, trialOffer } = await getOffers();
      const { responseCode, purchases } = await runBillingFlow(
        PRODUCT_IDS[plan],
        (trialOffer ?? baseOffer).offerToken,
      );
      switch (responseCode) {
        case RESPONSE_CODES.ok:
          return getPurchaseOutcome(purchases);
        case RESPONSE_CODES.itemAlreadyOwned:
          return getPurchaseOutcome(await playBilling.listPurchases());
        case RESPONSE_CODES.userCanceled:
          return 'cancelled';
        default:
          throw new Error(`The Play purchase failed with responseCode ${responseCode}`);
      }
    },
  };
}
