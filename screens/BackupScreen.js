import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import { COLORS, SPACING } from '../constants/theme';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { useEnableReminders } from '../features/agenda/hooks/useReminders';
import BackupBottomSheets, { CountTable } from '../features/backup/components/BackupBottomSheets';
import useBackupActions from '../features/backup/hooks/useBackupActions';
import useQuery from '../hooks/useQuery';
import { countRecords } from '../repositories/recordTables';
import { getErrorMessage } from '../utils/UserError';

function BackupStatus() {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <AppText variant="title" color={lastBackupAt ? COLORS.text : COLORS.statusAmber}>
        {lastBackupAt
          ? t('settings.backup.last', { date: formatDate(lastBackupAt) })
          : t('settings.backup.none')}
      </AppText>
      <AppText>{t('backup.explanation')}</AppText>
      <AppText variant="secondary">{t('backup.noPassword')}</AppText>
    </Card>
  );
}

export default function BackupScreen() {
  const { t } = useTranslation();
  const countsResult = useQuery(countRecords);
  // A new install has not yet asked to show the reminders of the restored appointments.
  const actions = useBackupActions({ onRestored: useEnableReminders() });
  const { error, taskName } = actions;

  return (
    <Screen title={t('settings.backup.title')}>
      {error && <Banner tone="error" message={getErrorMessage(t, error)} style={styles.error} />}
      <ScrollBody>
        <BackupStatus />
        <QueryResult result={countsResult}>
          {(counts) => (
            <CountTable columns={[{ title: t('backup.columns.onThisPhone'), counts }]} />
          )}
        </QueryResult>
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('backup.restore.action')}
          isPending={taskName === 'restore'}
          onPress={actions.startRestore}
        />
        <Button
          label={t('backup.create.action')}
          isPending={taskName === 'create'}
          onPress={actions.startBackup}
        />
      </ActionBar>
      <BackupBottomSheets actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { margin: SPACING.lg, marginBottom: 0 } });
