import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import ProgressBar from './ProgressBar';

/** Shows a bar when progress (0 to 1) is given, and a spinner otherwise. */
export default function LoadingState({ message, progress, children }) {
  const { t } = useTranslation();
  const label = message ?? t('common.loading');
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={COLORS.selection} />
      ) : (
        <ProgressBar label={label} progress={progress} />
      )}
      <AppText variant="secondary" style={styles.message}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
  message: { textAlign: 'center' },
});
