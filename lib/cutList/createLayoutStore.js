import isEqual from 'lodash/isEqual';
import { UserError } from '../../utils/UserError';
import { layoutJobs } from './layoutJobs';

const MAX_CACHED_LAYOUT_COUNT = 50;
// Each published progress value renders the subscribed screens, so smaller steps are dropped.
const MIN_PROGRESS_STEP = 0.04;

/**
 * Returns the store through which screens share one layout run. Its state is
 * { jobs, progress, layouts?, error? }; the other fields are valid only for those jobs.
 */
export function createLayoutStore({ yieldControl }) {
  const layoutCache = new Map();
  const listeners = new Set();
  let state = { jobs: null, progress: 0 };
  let abortController = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function evictOldLayouts() {
    const oldKeys = [...layoutCache.keys()].slice(0, -MAX_CACHED_LAYOUT_COUNT);
    oldKeys.forEach((cacheKey) => layoutCache.delete(cacheKey));
  }

  /** Replaces the current run, unless it is for equal jobs and has not failed or been cancelled. */
  async function startLayout(jobs) {
    if (isEqual(jobs, state.jobs) && !state.error) return;
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;

    function updateRun(changes) {
      if (!signal.aborted) setState({ ...state, ...changes });
    }
    function onProgress(progress) {
      if (progress - state.progress >= MIN_PROGRESS_STEP) updateRun({ progress });
    }

    evictOldLayouts();
    setState({ jobs, progress: 0 });
    try {
      const layouts = await layoutJobs(jobs, { yieldControl, signal, onProgress, layoutCache });
      updateRun({ progress: 1, layouts });
    } catch (error) {
      updateRun({ error });
    }
  }

  function cancelLayout() {
    const isRunning = state.jobs && !state.layouts && !state.error;
    if (!isRunning) return;
    abortController.abort();
    setState({ ...state, error: new UserError('cutting.layout.cancelled') });
  }

  /** Returns the function that unsubscribes listener. The last unsubscription cancels the run. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) cancelLayout();
    };
  }

  return { getState: () => state, subscribe, startLayout, cancelLayout };
}
