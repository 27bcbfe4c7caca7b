import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Header from '../components/common/Header';
import IconButton from '../components/common/IconButton';
import LoadingState from '../components/common/LoadingState';
import { STORE_TIMEOUT_MS, TRIAL_DAY_COUNT } from '../constants/subscription';
import { COLORS } from '../constants/theme';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import SubscriptionLayout from '../features/subscription/components/SubscriptionLayout';
import useStoreActions from '../features/subscription/hooks/useStoreActions';

/** Loads the store's offer. offer is { priceText, hasTrial }, or undefined until the store answers. */
function useOffer() {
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

function OfferCard({ offer, isUnavailable, onRetry }) {
  const { t } = useTranslation();
  if (isUnavailable)
    return (
      <Banner
        message={t('subscription.unreachable')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  if (!offer) return <LoadingState message={t('subscription.loadingPrice')} />;

  const values = { price: offer.priceText, dayCount: TRIAL_DAY_COUNT };
  return (
    <Card>
      <AppText variant="total">{t('subscription.monthlyPrice', values)}</AppText>
      {offer.hasTrial && (
        <AppText weight="medium" color={COLORS.statusGreen}>
          {t('subscription.trialTerms', values)}
        </AppText>
      )}
      <AppText variant="secondary">{t('subscription.renewalTerms')}</AppText>
    </Card>
  );
}

/** Closes as soon as a purchase, a restore or a store event activates the subscription. */
export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const isFocused = useIsFocused();
  const isActive = useEntitlementStore().status === 'active';
  const { offer, isUnavailable, reloadOffer } = useOffer();
  const storeActions = useStoreActions();
  const closePaywall = () => navigation.goBack();

  const handleActivation = useEffectEvent(() => {
    showMessage(t('subscription.outcomes.activated'));
    closePaywall();
  });
  useEffect(() => {
    if (isActive && isFocused) handleActivation();
  }, [isActive, isFocused]);

  const subscribeButton = (
    <Button
      label={t(offer?.hasTrial ? 'subscription.startTrial' : 'subscription.subscribe')}
      disabled={storeActions.isBusy || !offer}
      isPending={storeActions.phase === 'purchasing'}
      onPress={storeActions.purchase}
    />
  );

  return (
    <>
      <Header
        title={t('subscription.planName')}
        actions={<IconButton icon="close" label={t('common.close')} onPress={closePaywall} />}
      />
      <SubscriptionLayout storeActions={storeActions} subscribeButton={subscribeButton}>
        <OfferCard offer={offer} isUnavailable={isUnavailable} onRetry={reloadOffer} />
      </SubscriptionLayout>
    </>
  );
}
