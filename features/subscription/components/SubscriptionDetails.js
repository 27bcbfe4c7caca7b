import { useTranslation } from 'react-i18next';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ScrollBody from '../../../components/common/ScrollBody';
import { SUBSCRIPTION_STATUS_COLORS } from '../../../constants/statuses';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import { getAccessEndMs } from '../../../lib/subscription/entitlement';
import useStoreActions from '../hooks/useStoreActions';
import BenefitList from './BenefitList';
import LegalLinks from './LegalLinks';
import OutcomeBanner from './OutcomeBanner';

export default function SubscriptionDetails({ onSubscribe }) {
  const { t } = useTranslation();
  const { billing, linking } = useServices();
  const { formatDate } = useFormatters();
  const { entitlement, status, isStoreUnreachable, refreshEntitlement } = useEntitlementStore();
  const { phase, isBusy, restore } = useStoreActions();
  const [openManagementPage] = useAction(() => linking.openUrl(billing.managementUrl));
  const accessEndDate = status === 'unconfirmed' && formatDate(getAccessEndMs(entitlement));

  return (
    <>
      <ScrollBody>
        {isStoreUnreachable && (
          <Banner
            message={t('subscription.unreachable')}
            actionLabel={t('common.retry')}
            onAction={refreshEntitlement}
          />
        )}
        <Card>
          <AppText variant="title" color={SUBSCRIPTION_STATUS_COLORS[status]}>
            {t(`subscription.statuses.${status}`)}
          </AppText>
          <AppText variant="secondary">
            {t(`subscription.statusDetails.${status}`, { accessEndDate })}
          </AppText>
          {status !== 'none' && (
            <Button
              variant="secondary"
              icon="open-outline"
              label={t('subscription.manage')}
              onPress={openManagementPage}
            />
          )}
        </Card>
        <BenefitList />
        <LegalLinks />
      </ScrollBody>
      <OutcomeBanner phase={phase} />
      <ActionBar>
        <Button
          variant="secondary"
          label={t('subscription.restore')}
          isPending={isBusy}
          onPress={restore}
        />
        <Button
          label={t('subscription.subscribe')}
          disabled={status === 'active'}
          onPress={onSubscribe}
        />
      </ActionBar>
    </>
  );
}
