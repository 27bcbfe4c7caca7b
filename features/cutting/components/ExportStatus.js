import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';

/** Shows that a file is being made, and leaves the screen above it usable. */
export default function ExportStatus() {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View aria-live="polite" style={styles.status}>
        <ActivityIndicator color={COLORS.selection} />
        <AppText>{t('cutting.export.preparing')}</AppText>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
