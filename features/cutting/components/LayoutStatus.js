import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ProgressBar from '../../../components/common/ProgressBar';
import { SPACING } from '../../../constants/theme';
import { getErrorMessage, UserError } from '../../../utils/UserError';

/** The progress or the failure of loadCutPlan. A finished layout renders nothing. */
export default function LayoutStatus({
  result: { data, error, progress, reloadData, cancelLoading },
}) {
  const { t } = useTranslation();
  if (data.cutPlan) return null;
  if (error) {
    return (
      <Banner
        message={getErrorMessage(t, error)}
        actionLabel={t('common.retry')}
        style={styles.banner}
        onAction={reloadData}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="secondary">{t('cutting.layout.running')}</AppText>
        <ProgressBar label={t('cutting.layout.running')} progress={progress} />
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => cancelLoading(new UserError('cutting.layout.cancelled'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  progress: { flex: 1, gap: SPACING.sm },
});
