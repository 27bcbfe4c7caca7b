import DesignScreen from '../../screens/DesignScreen';
import PresentScreen from '../../screens/PresentScreen';

// The iOS back swipe would take drags that start near the left edge.
export default [
  { name: 'Design', component: DesignScreen, options: { gestureEnabled: false } },
  { name: 'Present', component: PresentScreen, options: { gestureEnabled: false } },
];
