import QuoteScreen from '../../screens/QuoteScreen';
import SheetPricesScreen from '../../screens/SheetPricesScreen';
import WorkshopScreen from '../../screens/WorkshopScreen';

export default [
  { name: 'Quote', component: QuoteScreen },
  { name: 'Workshop', component: WorkshopScreen },
  { name: 'SheetPrices', component: SheetPricesScreen },
];
