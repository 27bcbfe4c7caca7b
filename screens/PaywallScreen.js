import { useTranslation } from 'react-i18next';
import Header from '../components/common/Header';
import IconButton from '../components/common/IconButton';
import Paywall from '../features/subscription/components/Paywall';

export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const closePaywall = () => navigation.goBack();
  return (
    <>
      <Header
        title={t('subscription.planName')}
        actions={<IconButton icon="close" label={t('common.close')} onPress={closePaywall} />}
      />
      <Paywall onActivated={closePaywall} />
    </>
  );
}
