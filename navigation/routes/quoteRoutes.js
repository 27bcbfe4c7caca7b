import ClausesScreen from '../../screens/ClausesScreen';
import CuttingSettingsScreen from '../../screens/CuttingSettingsScreen';
import DecorFormScreen from '../../screens/DecorFormScreen';
import DecorsScreen from '../../screens/DecorsScreen';
import HardwarePricesScreen from '../../screens/HardwarePricesScreen';
import PaymentPlanScreen from '../../screens/PaymentPlanScreen';
import PaymentsScreen from '../../screens/PaymentsScreen';
import PixAccountScreen from '../../screens/PixAccountScreen';
import QuoteDefaultsScreen from '../../screens/QuoteDefaultsScreen';
import QuoteScreen from '../../screens/QuoteScreen';
import QuoteTermsScreen from '../../screens/QuoteTermsScreen';
import RaisePricesScreen from '../../screens/RaisePricesScreen';
import SavedQuotesScreen from '../../screens/SavedQuotesScreen';
import SetupScreen from '../../screens/SetupScreen';
import SheetPricesScreen from '../../screens/SheetPricesScreen';
import WorkshopScreen from '../../screens/WorkshopScreen';

export default [
  { name: 'Quote', component: QuoteScreen },
  { name: 'QuoteTerms', component: QuoteTermsScreen },
  { name: 'SavedQuotes', component: SavedQuotesScreen },
  { name: 'Payments', component: PaymentsScreen },
  { name: 'PaymentPlan', component: PaymentPlanScreen },
  { name: 'PixAccount', component: PixAccountScreen },
  { name: 'Clauses', component: ClausesScreen },
  { name: 'Setup', component: SetupScreen },
  { name: 'Workshop', component: WorkshopScreen },
  { name: 'SheetPrices', component: SheetPricesScreen },
  { name: 'Decors', component: DecorsScreen },
  { name: 'DecorForm', component: DecorFormScreen },
  { name: 'RaisePrices', component: RaisePricesScreen },
  { name: 'HardwarePrices', component: HardwarePricesScreen },
  { name: 'QuoteDefaults', component: QuoteDefaultsScreen },
  { name: 'CuttingSettings', component: CuttingSettingsScreen },
];
