import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

// Each new progress value renders the caller, so it advances in steps.
const PROGRESS_STEP_COUNT = 10;

/**
 * useQuery for a slow use case: loadData(services, parameter, { signal, onProgress }). A run is
 * aborted by the next one and when the screen loses focus, so it never slows another screen. The
 * use case calls onProgress(progress, partialData) to replace data until it has finished.
 *
 * Returns { data, error, progress, reloadData, cancelLoading }. cancelLoading takes the error to set.
 */
export default function useLoader(loadData, parameter) {
  const services = useServices();
  const [result, setResult] = useState({ progress: 0 });
  const abortControllerRef = useRef(null);

  const reloadData = useCallback(() => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    let lastReport = {};

    function publishResult(nextResult) {
      if (!signal.aborted) startTransition(() => setResult(nextResult));
    }
    function onProgress(exactProgress, data) {
      const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (progress === lastReport.progress) return;
      lastReport = { data, progress };
      publishResult(lastReport);
    }

    loadData(services, parameter, { signal, onProgress }).then(
      (data) => publishResult({ data, progress: 1 }),
      (error) => publishResult({ ...lastReport, error }),
    );
  }, [services, loadData, parameter]);

  useFocusEffect(
    useCallback(() => {
      reloadData();
      const unsubscribe = services.database.subscribe(reloadData);
      return () => {
        unsubscribe();
        abortControllerRef.current.abort();
      };
    }, [services, reloadData]),
  );

  function cancelLoading(error) {
    abortControllerRef.current.abort();
    setResult((previous) => ({ ...previous, error }));
  }

  return { ...result, reloadData, cancelLoading };
}
