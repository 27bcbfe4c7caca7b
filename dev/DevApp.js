import { use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import { COLORS } from '../constants/theme';
import { EMPTY_ENTITLEMENT } from '../lib/subscription/entitlement';
import { writeCachedEntitlement } from '../repositories/entitlementCache';
import DeviceChecksScreen from './deviceChecks/DeviceChecksScreen';
import DevMenu from './DevMenu';
import { loadSampleImages } from './sample/loadSampleImages';
import { loadSampleWorkshop } from './sample/loadSampleWorkshop';

const MAX_PHONE_WIDTH = 600;

export default function DevApp({ servicesPromise }) {
  const services = use(servicesPromise);
  const isPhoneWindow = useWindowDimensions().width <= MAX_PHONE_WIDTH;
  const [launchCount, setLaunchCount] = useState(0);
  const [showsDeviceChecks, setShowsDeviceChecks] = useState(false);

  function restartApp() {
    setShowsDeviceChecks(false);
    setLaunchCount(launchCount + 1);
  }

  async function loadSample() {
    await loadSampleWorkshop(services, await loadSampleImages());
    await services.notifications.requestPermission();
    restartApp();
  }

  async function resetSubscription() {
    services.billing.setState({ active: false, trialUsed: false }, { isSilent: true });
    await writeCachedEntitlement(services.secureStore, EMPTY_ENTITLEMENT);
    restartApp();
  }

  const hasFakeStore = services.fakeServiceNames.includes('billing');
  // A fake adds its own entries to the menu through its menuItems property.
  const menuItems = [
    { label: 'Load the sample workshop', onPress: loadSample },
    { label: 'Restart the app', onPress: restartApp },
    { label: 'Device checks', onPress: () => setShowsDeviceChecks(true) },
    ...(hasFakeStore ? [{ label: 'Store: never subscribed', onPress: resetSubscription }] : []),
    ...Object.values(services).flatMap((service) => service.menuItems ?? []),
  ];

  return (
    <SafeAreaProvider style={styles.page}>
      <View style={[styles.frame, !isPhoneWindow && styles.phoneSized]}>
        {showsDeviceChecks ? (
          <DeviceChecksScreen services={services} onClose={restartApp} />
        ) : (
          <App key={launchCount} services={services} />
        )}
      </View>
      <DevMenu items={menuItems} isCompact={isPhoneWindow} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.controlBorder },
  frame: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneSized: { maxWidth: 390, maxHeight: 844, borderRadius: 12 },
});
