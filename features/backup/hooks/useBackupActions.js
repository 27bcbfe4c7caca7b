import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { restoreBackup } from '../services/restoreBackup';
import { shareBackup } from '../services/shareBackup';
import useBackupTask from './useBackupTask';

/**
 * The state and actions of the Backup screen. sharedBackup is the result of shareBackup, and
 * restorePrompt is { comparison, onAnswer(isConfirmed) }; each is set while its question is open.
 */
export default function useBackupActions() {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useToast();
  const { runTask, ...task } = useBackupTask();
  const [sharedBackup, setSharedBackup] = useState(null);
  const [restorePrompt, setRestorePrompt] = useState(null);

  async function askToRestore(comparison, signal) {
    if (signal.aborted) return false;
    const isConfirmed = await new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve(false));
      setRestorePrompt({ comparison, onAnswer: resolve });
    });
    setRestorePrompt(null);
    return isConfirmed;
  }

  async function createAndShare(options) {
    setSharedBackup(await shareBackup(services, options));
  }

  async function pickAndRestore(options) {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return;
    const isRestored = await restoreBackup(services, pickedDocument, {
      ...options,
      confirmRestore: (comparison) => askToRestore(comparison, options.signal),
    });
    if (isRestored) showMessage(t('backup.restore.done'));
  }

  return {
    ...task,
    sharedBackup,
    restorePrompt,
    startBackup: () => runTask('create', createAndShare),
    startRestore: () => runTask('restore', pickAndRestore),
    dismissSharedBackup: () => setSharedBackup(null),
  };
}
