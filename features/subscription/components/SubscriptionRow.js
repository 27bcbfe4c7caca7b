import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import { SUBSCRIPTION_STATUS_COLORS } from '../../../constants/statuses';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';

export default function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useEntitlementStore();
  return (
    <ListRow
      title={t('subscription.title')}
      leading={<Icon name="card-outline" />}
      status={t(`subscription.statuses.${status}`)}
      statusColor={SUBSCRIPTION_STATUS_COLORS[status]}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
