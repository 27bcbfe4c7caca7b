import { useFocusEffect } from '@react-navigation/native';
import floor from 'lodash/floor';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { restoreBackup } from '../services/restoreBackup';
import { shareBackup } from '../services/shareBackup';

/**
 * Runs one task({ signal, onProgress }) at a time. status is its last { step, progress }, and error
 * the failure of the last task. Leaving the screen cancels the task, so that no other screen is
 * open while a restore replaces the records.
 */
function useBackupTask() {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const controllerRef = useRef(null);
  const [taskName, setTaskName] = useState(null);
  const [status, setStatus] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const [error, setError] = useState(null);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  // Whole percentages limit a step to 100 renders, however many files it has.
  function onProgress({ step, progress }) {
    const nextStatus = { step, progress: floor(progress, 2) };
    setStatus((previous) => (isEqual(previous, nextStatus) ? previous : nextStatus));
  }

  /** Resolves to the result of task, or to undefined if it failed or did not start. */
  async function runTask(name, task) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setTaskName(name);
    setIsCancelling(false);
    setError(null);
    try {
      return await task({ signal, onProgress });
    } catch (taskError) {
      if (signal.aborted) showMessage(t('backup.cancelled'));
      else setError(taskError);
    } finally {
      controllerRef.current = null;
      setTaskName(null);
      setStatus(null);
    }
  }

  function cancelTask() {
    setIsCancelling(true);
    controllerRef.current?.abort();
  }

  return { taskName, status, isCancelling, error, runTask, cancelTask };
}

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
