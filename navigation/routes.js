import AppointmentFormScreen from '../screens/AppointmentFormScreen';
import AppointmentScreen from '../screens/AppointmentScreen';
import AssemblyScreen from '../screens/AssemblyScreen';
import BackupScreen from '../screens/BackupScreen';
import ClausesScreen from '../screens/ClausesScreen';
import ClientFormScreen from '../screens/ClientFormScreen';
import ClientScreen from '../screens/ClientScreen';
import ConstructionDefaultsScreen from '../screens/ConstructionDefaultsScreen';
import CutListScreen from '../screens/CutListScreen';
import CuttingSettingsScreen from '../screens/CuttingSettingsScreen';
import DecorFormScreen from '../screens/DecorFormScreen';
import DecorsScreen from '../screens/DecorsScreen';
import DesignScreen from '../screens/DesignScreen';
import HardwarePricesScreen from '../screens/HardwarePricesScreen';
import LegalScreen from '../screens/LegalScreen';
import NoteScreen from '../screens/NoteScreen';
import OffcutFormScreen from '../screens/OffcutFormScreen';
import OffcutsScreen from '../screens/OffcutsScreen';
import PaymentPlanScreen from '../screens/PaymentPlanScreen';
import PaymentsScreen from '../screens/PaymentsScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PixAccountScreen from '../screens/PixAccountScreen';
import PresentScreen from '../screens/PresentScreen';
import ProjectScreen from '../screens/ProjectScreen';
import QuoteDefaultsScreen from '../screens/QuoteDefaultsScreen';
import QuoteScreen from '../screens/QuoteScreen';
import QuoteTermsScreen from '../screens/QuoteTermsScreen';
import RaisePricesScreen from '../screens/RaisePricesScreen';
import SavedQuotesScreen from '../screens/SavedQuotesScreen';
import SetupScreen from '../screens/SetupScreen';
import SheetDiagramScreen from '../screens/SheetDiagramScreen';
import SheetPricesScreen from '../screens/SheetPricesScreen';
import SubscriptionScreen from '../screens/SubscriptionScreen';
import WorkshopScreen from '../screens/WorkshopScreen';

// The iOS back swipe would take the drags that start near the left edge of a canvas.
const CANVAS_OPTIONS = { gestureEnabled: false };

export const ROUTES = [
  { name: 'Client', component: ClientScreen },
  { name: 'ClientForm', component: ClientFormScreen },
  { name: 'Project', component: ProjectScreen },
  { name: 'Note', component: NoteScreen, options: CANVAS_OPTIONS },
  { name: 'Design', component: DesignScreen, options: CANVAS_OPTIONS },
  { name: 'Present', component: PresentScreen, options: CANVAS_OPTIONS },
  { name: 'CutList', component: CutListScreen },
  { name: 'SheetDiagram', component: SheetDiagramScreen, options: CANVAS_OPTIONS },
  { name: 'Assembly', component: AssemblyScreen, options: CANVAS_OPTIONS },
  { name: 'Offcuts', component: OffcutsScreen },
  { name: 'OffcutForm', component: OffcutFormScreen },
  { name: 'Quote', component: QuoteScreen },
  { name: 'QuoteTerms', component: QuoteTermsScreen },
  { name: 'SavedQuotes', component: SavedQuotesScreen },
  { name: 'Payments', component: PaymentsScreen },
  { name: 'PaymentPlan', component: PaymentPlanScreen },
  // With getId, a tapped reminder opens a new screen instead of reusing another appointment's.
  {
    name: 'Appointment',
    component: AppointmentScreen,
    getId: ({ params }) => params.appointmentId,
  },
  { name: 'AppointmentForm', component: AppointmentFormScreen },
  { name: 'Setup', component: SetupScreen },
  { name: 'Workshop', component: WorkshopScreen },
  { name: 'PixAccount', component: PixAccountScreen },
  { name: 'Clauses', component: ClausesScreen },
  { name: 'SheetPrices', component: SheetPricesScreen },
  { name: 'Decors', component: DecorsScreen },
  { name: 'DecorForm', component: DecorFormScreen },
  { name: 'RaisePrices', component: RaisePricesScreen },
  { name: 'HardwarePrices', component: HardwarePricesScreen },
  { name: 'QuoteDefaults', component: QuoteDefaultsScreen },
  { name: 'CuttingSettings', component: CuttingSettingsScreen },
  { name: 'ConstructionDefaults', component: ConstructionDefaultsScreen },
  { name: 'Subscription', component: SubscriptionScreen },
  { name: 'Paywall', component: PaywallScreen },
  { name: 'Legal', component: LegalScreen },
  { name: 'Backup', component: BackupScreen },
];
