import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme';

/** Continues the native splash screen while the fonts load and the database opens. */
export default function StartupScreen() {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <Image source={require('../assets/icon-foreground.png')} style={styles.logo} />
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={COLORS.onNavigation}
        style={styles.spinner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.navigation,
  },
  logo: { width: 240, height: 240 },
  spinner: { position: 'absolute', bottom: '25%' },
});
