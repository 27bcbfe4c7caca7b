import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import DeferredMount from '../components/common/DeferredMount';
import { ScreenCoverProvider } from '../contexts/ScreenCoverContext';
import useReminders from '../features/agenda/hooks/useReminders';
import AgendaScreen from '../screens/AgendaScreen';
import ClientsScreen from '../screens/ClientsScreen';
import ProjectsScreen from '../screens/ProjectsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  useReminders();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ScreenCoverProvider>
          <DeferredMount>{children}</DeferredMount>
        </ScreenCoverProvider>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tab.Screen
        name="Clients"
        component={ClientsScreen}
        options={{ title: t('common.tabs.clients') }}
      />
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={{ title: t('common.tabs.projects') }}
      />
      <Tab.Screen
        name="Agenda"
        component={AgendaScreen}
        options={{ title: t('common.tabs.agenda') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
