import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary, { FailureScreen } from './components/common/ErrorBoundary';
import { DoubleTapProvider } from './contexts/DoubleTapContext';
import { EntitlementProvider } from './contexts/EntitlementContext';
import { MeterProvider } from './contexts/MeterContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { ToastProvider } from './contexts/ToastContext';
import { RemindersProvider } from './features/agenda/hooks/useReminders';
import useStartup from './hooks/useStartup';
import { createI18n, resolveLanguage } from './locales';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import StartupScreen from './screens/StartupScreen';
import { isDamagedDatabaseError } from './utils/UserError';

// What dates and texts need while the stored settings cannot be read.
const RECOVERY_SETTINGS = { currency: 'BRL', language: null };

function AppContent() {
  const { t } = useTranslation();
  const { settings, error, retryStartup } = useStartup();

  if (error && isDamagedDatabaseError(error)) {
    return (
      <SettingsProvider initialSettings={RECOVERY_SETTINGS}>
        <NavigationContainer>
          <RecoveryScreen onRetry={retryStartup} />
        </NavigationContainer>
      </SettingsProvider>
    );
  }
  if (error)
    return (
      <FailureScreen title={t('common.errors.startupTitle')} error={error} onRetry={retryStartup} />
    );
  if (!settings) return <StartupScreen />;
  return (
    <SettingsProvider initialSettings={settings}>
      <EntitlementProvider>
        <MeterProvider>
          <RemindersProvider>
            <RootNavigator />
          </RemindersProvider>
        </MeterProvider>
      </EntitlementProvider>
    </SettingsProvider>
  );
}

export default function App({ services }) {
  const [i18n] = useState(() => createI18n(resolveLanguage(services.localization.listLocales())));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <DoubleTapProvider>
                  <ToastProvider>
                    <AppContent />
                  </ToastProvider>
                </DoubleTapProvider>
              </ErrorBoundary>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
