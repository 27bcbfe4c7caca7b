import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Screen from '../components/common/Screen';
import { SUBSCRIPTION_STATUS_COLORS } from '../constants/statuses';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters } from '../contexts/SettingsContext';
import SubscriptionLayout from '../features/subscription/components/SubscriptionLayout';
import useStoreActions from '../features/subscription/hooks/useStoreActions';
import useAction from '../hooks/useAction';
import { getAccessEndMs } from '../lib/subscription/entitlement';

export default function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const { billing, linking } = useServices();
  const { formatDate } = useFormatters();
  const { entitlement, status, isStoreUnreachable, refreshEntitlement } = useEntitlementStore();
  const storeActions = useStoreActions();
  const [openManagementPage] = useAction(() => linking.openUrl(billing.managementUrl));
  const accessEndDate = status === 'unconfirmed' && formatDate(getAccessEndMs(entitlement));

  const subscribeButton = (
    <Button
      label={t('subscription.subscribe')}
      disabled={status === 'active'}
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Screen title={t('subscription.title')}>
      <SubscriptionLayout storeActions={storeActions} subscribeButton={subscribeButton}>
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
      </SubscriptionLayout>
    </Screen>
  );
}
