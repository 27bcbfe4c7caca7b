import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Header from '../components/common/Header';
import ScrollBody from '../components/common/ScrollBody';
import { COLORS } from '../constants/theme';
import BackupBottomSheets from '../features/backup/components/BackupBottomSheets';
import useBackupActions from '../features/backup/hooks/useBackupActions';
import { getErrorMessage } from '../utils/UserError';

/** Replaces the app while its database cannot be read. onRetry starts the app again. */
export default function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation();
  const actions = useBackupActions({ onRestored: onRetry });
  const isRestoring = actions.taskName !== null;

  return (
    <View style={styles.screen}>
      <Header title="Esquadro" />
      <ScrollBody>
        {actions.error && <Banner tone="error" message={getErrorMessage(t, actions.error)} />}
        <Card>
          <AppText role="heading" variant="title">
            {t('backup.recovery.title')}
          </AppText>
          <AppText>{t('backup.recovery.message')}</AppText>
          <AppText variant="secondary">{t('backup.recovery.fileKept')}</AppText>
        </Card>
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('common.retry')}
          disabled={isRestoring}
          onPress={onRetry}
        />
        <Button
          label={t('backup.restore.action')}
          isPending={isRestoring}
          onPress={actions.startRestore}
        />
      </ActionBar>
      <BackupBottomSheets actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.screen } });
