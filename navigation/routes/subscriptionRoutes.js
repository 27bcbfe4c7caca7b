import LegalScreen from '../../screens/LegalScreen';
import PaywallScreen from '../../screens/PaywallScreen';
import SubscriptionScreen from '../../screens/SubscriptionScreen';

export default [
  { name: 'Subscription', component: SubscriptionScreen },
  { name: 'Paywall', component: PaywallScreen },
  { name: 'Legal', component: LegalScreen },
];
