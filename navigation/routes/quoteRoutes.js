import CuttingSettingsScreen from '../../screens/CuttingSettingsScreen';
import HardwarePricesScreen from '../../screens/HardwarePricesScreen';
import QuoteDefaultsScreen from '../../screens/QuoteDefaultsScreen';
import QuoteScreen from '../../screens/QuoteScreen';
import SheetPricesScreen from '../../screens/SheetPricesScreen';
import WorkshopScreen from '../../screens/WorkshopScreen';

export default [
  { name: 'Quote', component: QuoteScreen },
  { name: 'Workshop', component: WorkshopScreen },
  { name: 'SheetPrices', component: SheetPricesScreen },
  { name: 'HardwarePrices', component: HardwarePricesScreen },
  { name: 'QuoteDefaults', component: QuoteDefaultsScreen },
  { name: 'CuttingSettings', component: CuttingSettingsScreen },
];
