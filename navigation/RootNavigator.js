import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { COLORS } from '../constants/theme';
import agendaRoutes from './routes/agendaRoutes';
import backupRoutes from './routes/backupRoutes';
import clientRoutes from './routes/clientRoutes';
import cuttingRoutes from './routes/cuttingRoutes';
import designRoutes from './routes/designRoutes';
import furnitureRoutes from './routes/furnitureRoutes';
import measuringRoutes from './routes/measuringRoutes';
import quoteRoutes from './routes/quoteRoutes';
import subscriptionRoutes from './routes/subscriptionRoutes';
import StackScreenLayout from './StackScreenLayout';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const ROUTES = [
  ...clientRoutes,
  ...measuringRoutes,
  ...designRoutes,
  ...furnitureRoutes,
  ...cuttingRoutes,
  ...quoteRoutes,
  ...agendaRoutes,
  ...subscriptionRoutes,
  ...backupRoutes,
];
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.screen } };
// Each screen draws its own header, so that its sheets can cover it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export default function RootNavigator() {
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={(props) => <StackScreenLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
