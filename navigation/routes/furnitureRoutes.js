import ConstructionDefaultsScreen from '../../screens/ConstructionDefaultsScreen';

export default [{ name: 'ConstructionDefaults', component: ConstructionDefaultsScreen }];
