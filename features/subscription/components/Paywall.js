import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import LoadingState from '../../../components/common/LoadingState';
import ScrollBody from '../../../components/common/ScrollBody';
import { STORE_TIMEOUT_MS, TRIAL_DAY_COUNT } from '../../../constants/subscription';
import { COLORS } from '../../../constants/theme';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useStoreActions from '../hooks/useStoreActions';
import BenefitList from './BenefitList';
import LegalLinks from './LegalLinks';
import OutcomeBanner from './OutcomeBanner';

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

/** Calls onActivated as soon as a purchase, a restore or a store event activates the subscription. */
export default function Paywall({ onActivated }) {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const isFocused = useIsFocused();
  const isActive = useEntitlementStore().status === 'active';
  const { offer, isUnavailable, reloadOffer } = useOffer();
  const { phase, isBusy, purchase, restore } = useStoreActions();

  const handleActivation = useEffectEvent(() => {
    showMessage(t('subscription.outcomes.activated'));
    onActivated();
  });
  useEffect(() => {
    if (isActive && isFocused) handleActivation();
  }, [isActive, isFocused]);

  return (
    <>
      <ScrollBody>
        <OfferCard offer={offer} isUnavailable={isUnavailable} onRetry={reloadOffer} />
        <BenefitList />
        <LegalLinks />
      </ScrollBody>
      <OutcomeBanner phase={phase} />
      <ActionBar>
        <Button
          variant="secondary"
          label={t('subscription.restore')}
          disabled={isBusy}
          isPending={phase === 'restoring'}
          onPress={restore}
        />
        <Button
          label={t(offer?.hasTrial ? 'subscription.startTrial' : 'subscription.subscribe')}
          disabled={isBusy || !offer}
          isPending={phase === 'purchasing'}
          onPress={purchase}
        />
      </ActionBar>
    </>
  );
}
