import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import ProgressBar from '../../../components/common/ProgressBar';
import ScrollBody from '../../../components/common/ScrollBody';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { updateSettings } from '../../../repositories/settings';

function ProgressSheet({ title, status, isCancelling, onCancel }) {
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

/** columns is [{ title, counts }], where counts is a result of countRecords. */
export function CountTable({ columns }) {
  const { t } = useTranslation();

  function describeRow(countName) {
    const cells = columns.map(({ title, counts }) => `${title} ${counts[countName]}`);
    return `${t(`backup.counts.${countName}`)}: ${cells.join(', ')}`;
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title }) => (
          <AppText key={title} variant="section" style={styles.count}>
            {title}
          </AppText>
        ))}
      </View>
      {Object.keys(columns[0].counts).map((countName, rowIndex) => (
        <View
          key={countName}
          accessible
          role="row"
          aria-label={describeRow(countName)}
          style={[styles.row, rowIndex % 2 === 1 && styles.alternate]}
        >
          <AppText style={styles.name}>{t(`backup.counts.${countName}`)}</AppText>
          {columns.map(({ title, counts }) => (
            <AppText key={title} style={styles.count}>
              {counts[countName]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Asks before it sets lastBackupAt, because the share sheet does not report a cancel. */
function ConfirmSavedSheet({ createdAt, missingFileCount, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();

  async function recordBackup() {
    await database.runUntrackedTransaction(updateSettings, { lastBackupAt: createdAt });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('backup.create.question')}
      message={t('backup.create.message')}
      confirmLabel={t('backup.create.confirm')}
      confirmVariant="save"
      cancelLabel={t('backup.create.decline')}
      onConfirm={recordBackup}
      onClose={onClose}
    >
      {missingFileCount > 0 && (
        <Banner message={t('backup.create.missingFiles', { count: missingFileCount })} />
      )}
    </ConfirmSheet>
  );
}

function ConfirmRestoreSheet({ comparison, onAnswer }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { createdAt, backupCounts, phoneCounts, hasNewerWork, needsBackup } = comparison;
  return (
    <ConfirmSheet
      title={t('backup.restore.question')}
      message={t('backup.restore.message', {
        date: formatDate(createdAt),
        time: formatTime(createdAt),
      })}
      confirmLabel={t('backup.restore.confirm')}
      onConfirm={() => onAnswer('restore')}
      onClose={() => onAnswer('cancel')}
    >
      {(hasNewerWork || needsBackup) && (
        <Banner
          message={t(hasNewerWork ? 'backup.restore.newerWork' : 'backup.restore.unsavedWork')}
          actionLabel={t('backup.restore.backUpFirst')}
          onAction={needsBackup ? () => onAnswer('backUp') : null}
        />
      )}
      <CountTable
        columns={[
          { title: t('backup.columns.phone'), counts: phoneCounts },
          { title: t('backup.columns.backup'), counts: backupCounts },
        ].filter(({ counts }) => counts)}
      />
    </ConfirmSheet>
  );
}

/** Shows the open question or the running task. actions is the result of useBackupActions. */
export default function BackupBottomSheets({ actions }) {
  const { t } = useTranslation();
  const { restorePrompt, sharedBackup, taskName, status } = actions;
  if (restorePrompt) return <ConfirmRestoreSheet {...restorePrompt} />;
  if (sharedBackup) {
    return <ConfirmSavedSheet {...sharedBackup} onClose={actions.dismissSharedBackup} />;
  }
  if (!status) return null;
  return (
    <ProgressSheet
      title={t(`backup.${taskName}.running`)}
      status={status}
      isCancelling={actions.isCancelling}
      onCancel={actions.cancelTask}
    />
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepLabel: { flex: 1 },
  table: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  header: { backgroundColor: COLORS.tableHeader },
  alternate: { backgroundColor: COLORS.subtle },
  name: { flex: 1 },
  count: { minWidth: 64, textAlign: 'right' },
});
