import noop from 'lodash/noop';

// Half a frame at 60 Hz, which leaves space for the last step of a slice and for garbage
// collection.
const TIME_SLICE_MS = 8;

// React Native's AbortSignal has neither throwIfAborted() nor reason.
function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('The sheet layout was aborted'), { name: 'AbortError' });
  }
}

/**
 * Runs tasks one after another in time slices. A task is a generator: it yields the amount of work
 * done since its previous yield, and returns its result. The clock decides only when a task
 * pauses, so it cannot change a result.
 */
export function createScheduler({ yieldControl = noop, signal, onProgress = noop } = {}) {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  let startProgress = 0;

  async function endSlice(progress) {
    onProgress(progress);
    await yieldControl();
    assertNotAborted(signal);
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  }

  /** Resolves to the result of task. Progress reaches endProgress after totalWork. */
  async function runTask(task, { totalWork, endProgress }) {
    assertNotAborted(signal);
    let completedWork = 0;
    let step = task.next();
    while (!step.done) {
      completedWork += step.value;
      if (performance.now() >= sliceEndMs) {
        const progress =
          startProgress + (endProgress - startProgress) * (completedWork / totalWork);
        await endSlice(Math.min(progress, endProgress));
      }
      step = task.next();
    }
    startProgress = endProgress;
    onProgress(endProgress);
    return step.value;
  }

  return { runTask };
}
