/**
 * Reports the start of step to onProgress({ step, progress }), and returns the function that reports
 * its further progress from 0 to 1. Each report throws once signal is aborted.
 */
export function startStep(step, { signal, onProgress }) {
  function reportProgress(progress) {
    if (signal?.aborted) throw new Error(`signal was aborted during step ${step}`);
    onProgress?.({ step, progress });
  }

  reportProgress(0);
  return reportProgress;
}
