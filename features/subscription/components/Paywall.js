import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../../components/common/ActionBar';
import Button from '../../../components/common/Button';
import ScrollBody from '../../../components/common/ScrollBody';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import { useToast } from '../../../contexts/ToastContext';
import useOffer from '../hooks/useOffer';
import useStoreActions from '../hooks/useStoreActions';
import BenefitList from './BenefitList';
import LegalLinks from './LegalLinks';
import OfferCard from './OfferCard';
import OutcomeBanner from './OutcomeBanner';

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
