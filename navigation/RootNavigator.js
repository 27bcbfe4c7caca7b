import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import DeferredMount from '../components/common/DeferredMount';
import { COLORS } from '../constants/theme';
import { CommitFieldsProvider } from '../contexts/CommitFieldsContext';
import { ScreenCoverProvider, useIsCovered } from '../contexts/ScreenCoverContext';
import { ROUTES } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.screen } };
// Each screen draws its own header, so that its bottom sheets can cover it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// The iOS back swipe would close a screen together with its open bottom sheet and the text typed
// there.
function BackSwipeGuard({ navigation, options }) {
  const isCovered = useIsCovered();
  const [routeOptions] = useState({ gestureEnabled: options.gestureEnabled });

  useEffect(() => {
    if (!isCovered) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions(routeOptions);
  }, [isCovered, navigation, routeOptions]);

  return null;
}

function StackScreenLayout({ navigation, options, children }) {
  return (
    <ScreenCoverProvider>
      <BackSwipeGuard navigation={navigation} options={options} />
      <CommitFieldsProvider>
        <DeferredMount>{children}</DeferredMount>
      </CommitFieldsProvider>
    </ScreenCoverProvider>
  );
}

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
