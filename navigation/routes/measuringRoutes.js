import NoteScreen from '../../screens/NoteScreen';

// The iOS back swipe would take the drags that start near the left edge of the canvas.
export default [{ name: 'Note', component: NoteScreen, options: { gestureEnabled: false } }];
