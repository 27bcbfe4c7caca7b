import ClientFormScreen from '../../screens/ClientFormScreen';
import ClientScreen from '../../screens/ClientScreen';
import ProjectScreen from '../../screens/ProjectScreen';

export default [
  { name: 'Client', component: ClientScreen },
  { name: 'ClientForm', component: ClientFormScreen },
  { name: 'Project', component: ProjectScreen },
];
