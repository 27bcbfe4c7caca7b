import CuttingSettingsScreen from '../../screens/CuttingSettingsScreen';
import DecorFormScreen from '../../screens/DecorFormScreen';
import DecorsScreen from '../../screens/DecorsScreen';
import HardwarePricesScreen from '../../screens/HardwarePricesScreen';
import QuoteDefaultsScreen from '../../screens/QuoteDefaultsScreen';
import QuoteScreen from '../../screens/QuoteScreen';
import QuoteTermsScreen from '../../screens/QuoteTermsScreen';
import RaisePricesScreen from '../../screens/RaisePricesScreen';
import SavedQuotesScreen from '../../screens/SavedQuotesScreen';
import SheetPricesScreen from '../../screens/SheetPricesScreen';
import WorkshopScreen from '../../screens/WorkshopScreen';

export default [
  { name: 'Quote', component: QuoteScreen },
  { name: 'QuoteTerms', component: QuoteTermsScreen },
  { name: 'SavedQuotes', component: SavedQuotesScreen },
  { name: 'Workshop', component: WorkshopScreen },
  { name: 'SheetPrices', component: SheetPricesScreen },
  { name: 'Decors', component: DecorsScreen },
  { name: 'DecorForm', component: DecorFormScreen },
  { name: 'RaisePrices', component: RaisePricesScreen },
  { name: 'HardwarePrices', component: HardwarePricesScreen },
  { name: 'QuoteDefaults', component: QuoteDefaultsScreen },
  { name: 'CuttingSettings', component: CuttingSettingsScreen },
];
