import { useTranslation } from 'react-i18next';
import ConfirmRestoreSheet from './ConfirmRestoreSheet';
import ConfirmSavedSheet from './ConfirmSavedSheet';
import ProgressSheet from './ProgressSheet';

/** Shows the open question or the running task. actions is the result of useBackupActions. */
export default function BackupSheets({ actions }) {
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
