import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { createLayoutStore } from '../lib/cutList/createLayoutStore';
import { createPausableScheduler } from '../lib/cutList/createPausableScheduler';
import { applyLayouts, buildCutList, listJobs } from '../lib/cutList/cutPlan';
import { getCachedDesign } from '../repositories/designs';
import { getSettings } from '../repositories/settings';
import { UserError } from '../utils/UserError';
import useStoredDesign from './useStoredDesign';

const runnersByScheduler = new WeakMap();

function getLayoutRunner(scheduler) {
  if (!runnersByScheduler.has(scheduler)) {
    const { yieldControl, addConsumer } = createPausableScheduler(scheduler);
    runnersByScheduler.set(scheduler, { store: createLayoutStore({ yieldControl }), addConsumer });
  }
  return runnersByScheduler.get(scheduler);
}

/** The search runs only while a screen that uses it has focus, so it never slows the editor. */
function useLayoutStore() {
  const { store, addConsumer } = getLayoutRunner(useServices().scheduler);
  useFocusEffect(addConsumer);
  return store;
}

async function assertInputsAreStored(connection, { projectId, design, settings }) {
  const storedDesign = await getCachedDesign(connection, projectId);
  const storedSettings = await getSettings(connection);
  if (!isEqual(design, storedDesign) || !isEqual(settings, storedSettings)) {
    throw new UserError('cutting.errors.outdated');
  }
}

/**
 * Returns { data, error, reloadData }, like useQuery, and
 * { cutList, progress, cancelLayout, assertIsCurrent }.
 *
 * data is { design, cutPlan }, and is undefined until the layout of the current design and sheet
 * settings has finished. A change that leaves the jobs equal, such as a price, never clears it.
 * cutList is set as soon as the design has loaded. progress runs from 0 to 1. cancelLayout sets
 * error, and reloadData starts again.
 *
 * After a write, or when the screen regains focus, the previous result stays until the design has
 * been read again. An export must therefore await assertIsCurrent(), which rejects in that interval.
 */
export default function useCutPlan(projectId) {
  const { database } = useServices();
  const store = useLayoutStore();
  const run = useSyncExternalStore(store.subscribe, store.getState);
  const settings = useSettings();
  const { data: design, error: designError, reloadData: reloadDesign } = useStoredDesign(projectId);

  const cutList = useMemo(
    () => design && buildCutList(design.modules, settings),
    [design, settings],
  );
  const startLayout = useCallback(() => {
    if (cutList) store.startLayout(listJobs(cutList));
  }, [cutList, store]);
  useFocusEffect(startLayout);

  const isRunCurrent = useMemo(
    () => cutList && isEqual(run.jobs, listJobs(cutList)),
    [cutList, run.jobs],
  );
  const { layouts, error: layoutError, progress = 0 } = isRunCurrent ? run : {};
  const data = useMemo(
    () => layouts && { design, cutPlan: applyLayouts(cutList, layouts) },
    [design, cutList, layouts],
  );

  return {
    data,
    error: designError ?? layoutError,
    reloadData: designError ? reloadDesign : startLayout,
    cutList,
    progress,
    cancelLayout: store.cancelLayout,
    assertIsCurrent: () =>
      database.runQuery(assertInputsAreStored, { projectId, design, settings }),
  };
}
