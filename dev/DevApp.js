import { use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import { COLORS } from '../constants/theme';
import DevMenu from './DevMenu';

const MAX_PHONE_WIDTH = 500;

export default function DevApp({ servicesPromise }) {
  const services = use(servicesPromise);
  const { width } = useWindowDimensions();
  const [launchCount, setLaunchCount] = useState(0);

  // A fake adds its own entries to the menu through its menuItems property.
  const menuItems = [
    { label: 'Restart the app', onPress: () => setLaunchCount(launchCount + 1) },
    ...Object.values(services).flatMap((service) => service.menuItems ?? []),
  ];

  return (
    <SafeAreaProvider style={styles.page}>
      <View style={[styles.frame, width > MAX_PHONE_WIDTH && styles.phoneSized]}>
        <DevMenu items={menuItems} />
        <App key={launchCount} services={services} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.controlBorder },
  frame: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneSized: { maxWidth: 390, maxHeight: 844, borderRadius: 12 },
});
