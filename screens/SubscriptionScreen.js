import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import SubscriptionDetails from '../features/subscription/components/SubscriptionDetails';

export default function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('subscription.title')}>
      <SubscriptionDetails onSubscribe={() => navigation.navigate('Paywall')} />
    </Screen>
  );
}
