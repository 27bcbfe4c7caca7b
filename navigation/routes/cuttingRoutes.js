import CutListScreen from '../../screens/CutListScreen';

export default [{ name: 'CutList', component: CutListScreen }];
