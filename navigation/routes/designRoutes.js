import DesignScreen from '../../screens/DesignScreen';

// The iOS back swipe would take drags that start near the left edge.
export default [{ name: 'Design', component: DesignScreen, options: { gestureEnabled: false } }];
