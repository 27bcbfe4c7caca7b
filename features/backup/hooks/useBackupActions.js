import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { restoreBackup } from '../services/restoreBackup';
import { shareBackup } from '../services/shareBackup';
import useBackupTask from './useBackupTask';

/**
 * The state and actions of the Backup screen. sharedBackup is the result of shareBackup, and
 * restorePrompt is { comparison, onAnswer }; each is set while its question is open. onAnswer takes
 * 'restore', 'backUp' or 'cancel'.
 */
export default function useBackupActions({ onRestored }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useToast();
  const { runTask, ...task } = useBackupTask();
  const [sharedBackup, setSharedBackup] = useState(null);
  const [restorePrompt, setRestorePrompt] = useState(null);

  async function askToRestore(comparison, signal) {
    if (signal.aborted) return 'cancel';
    const answer = await new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve('cancel'));
      setRestorePrompt({ comparison, onAnswer: resolve });
    });
    setRestorePrompt(null);
    return answer;
  }

  async function createAndShare(options) {
    setSharedBackup(await shareBackup(services, options));
  }

  /** Resolves to the answer given, if the question was asked. */
  async function pickAndRestore(options) {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return undefined;
    let answer;
    async function confirmRestore(comparison) {
      answer = await askToRestore(comparison, options.signal);
      return answer === 'restore';
    }
    await restoreBackup(services, pickedDocument, { ...options, confirmRestore });
    return answer;
  }

  const startBackup = () => runTask('create', createAndShare);

  async function startRestore() {
    const answer = await runTask('restore', pickAndRestore);
    if (answer === 'backUp') await startBackup();
    if (answer !== 'restore') return;
    showMessage(t('backup.restore.done'));
    await onRestored();
  }

  return {
    ...task,
    sharedBackup,
    restorePrompt,
    startBackup,
    startRestore,
    dismissSharedBackup: () => setSharedBackup(null),
  };
}
