import { useFocusEffect } from '@react-navigation/native';
import floor from 'lodash/floor';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../contexts/ToastContext';

/**
 * Runs one task({ signal, onProgress }) at a time. status is its last { step, progress }, and error
 * the failure of the last task. Leaving the screen cancels the task, so that no other screen is
 * open while a restore replaces the records.
 */
export default function useBackupTask() {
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
