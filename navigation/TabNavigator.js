import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import DeferredMount from '../components/common/DeferredMount';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { COLORS } from '../constants/theme';
import { ScreenCoverProvider } from '../contexts/ScreenCoverContext';
import useReminders from '../features/agenda/hooks/useReminders';
import AgendaScreen from '../screens/AgendaScreen';
import ClientsScreen from '../screens/ClientsScreen';
import ProjectsScreen from '../screens/ProjectsScreen';
import SettingsScreen from '../screens/SettingsScreen';

const TAB_ICONS = {
  Clients: 'people-outline',
  Projects: 'albums-outline',
  Agenda: 'calendar-outline',
  Settings: 'settings-outline',
};

const Tab = createBottomTabNavigator();

function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingTop: insets.top }]}>
      {state.routes.map((route, index) => {
        const { title } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.onNavigation : COLORS.onNavigationMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={TAB_ICONS[route.name]} size={22} color={color} />
            <AppText variant="caption" weight="medium" color={color} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.navigation },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.navigationActive },
});
