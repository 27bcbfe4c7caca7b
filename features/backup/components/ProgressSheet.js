import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ProgressBar from '../../../components/common/ProgressBar';
import ScrollBody from '../../../components/common/ScrollBody';
import { COLORS, SPACING } from '../../../constants/theme';

export default function ProgressSheet({ title, status, isCancelling, onCancel }) {
  const { t } = useTranslation();
  const stepLabel = t(`backup.steps.${status.step}`);
  return (
    <BottomSheet title={title} closesOnBackdrop={false} onClose={onCancel}>
      <ScrollBody>
        <View style={styles.step}>
          <ActivityIndicator aria-hidden color={COLORS.selection} />
          <AppText aria-live="polite" style={styles.stepLabel}>
            {stepLabel}
          </AppText>
        </View>
        <ProgressBar label={stepLabel} progress={status.progress} />
        <AppText variant="secondary">{t('backup.keepOpen')}</AppText>
      </ScrollBody>
      <ActionBar>
        <Button
          variant="danger"
          label={t('common.cancel')}
          isPending={isCancelling}
          onPress={onCancel}
        />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepLabel: { flex: 1 },
});
