import CutListScreen from '../../screens/CutListScreen';
import SheetDiagramScreen from '../../screens/SheetDiagramScreen';

export default [
  { name: 'CutList', component: CutListScreen },
  // The iOS back swipe would take pans that start near the left edge.
  { name: 'SheetDiagram', component: SheetDiagramScreen, options: { gestureEnabled: false } },
];
