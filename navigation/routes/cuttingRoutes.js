import AssemblyScreen from '../../screens/AssemblyScreen';
import CutListScreen from '../../screens/CutListScreen';
import OffcutFormScreen from '../../screens/OffcutFormScreen';
import OffcutsScreen from '../../screens/OffcutsScreen';
import SheetDiagramScreen from '../../screens/SheetDiagramScreen';

export default [
  { name: 'CutList', component: CutListScreen },
  // The iOS back swipe would take pans that start near the left edge.
  { name: 'SheetDiagram', component: SheetDiagramScreen, options: { gestureEnabled: false } },
  { name: 'Assembly', component: AssemblyScreen, options: { gestureEnabled: false } },
  { name: 'Offcuts', component: OffcutsScreen },
  { name: 'OffcutForm', component: OffcutFormScreen },
];
