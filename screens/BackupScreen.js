import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import { SPACING } from '../constants/theme';
import BackupSheets from '../features/backup/components/BackupSheets';
import BackupStatus from '../features/backup/components/BackupStatus';
import CountTable from '../features/backup/components/CountTable';
import useBackupActions from '../features/backup/hooks/useBackupActions';
import useQuery from '../hooks/useQuery';
import { countRecords } from '../repositories/recordTables';
import { getErrorMessage } from '../utils/UserError';

export default function BackupScreen() {
  const { t } = useTranslation();
  const countsResult = useQuery(countRecords);
  const actions = useBackupActions();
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
      <BackupSheets actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { margin: SPACING.lg, marginBottom: 0 } });
