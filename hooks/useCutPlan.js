import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { applyLayouts, buildCutList, listJobs } from '../lib/cutList/buildCutPlan';
import { createLayoutStore } from '../lib/cutList/createLayoutStore';
import useStoredDesign from './useStoredDesign';

const storesByScheduler = new WeakMap();

function getLayoutStore(scheduler) {
  if (!storesByScheduler.has(scheduler)) {
    storesByScheduler.set(scheduler, createLayoutStore(scheduler));
  }
  return storesByScheduler.get(scheduler);
}

/**
 * Returns { data, error, reloadData }, like useQuery, and { cutList, progress, cancelLayout }.
 *
 * data is { design, cutPlan }, and is undefined until the layout of the current design and sheet
 * settings has finished. A change that leaves the jobs equal, such as a price, never clears it.
 * cutList is set as soon as the design has loaded. progress runs from 0 to 1. cancelLayout sets
 * error, and reloadData starts again.
 */
export default function useCutPlan(projectId) {
  const store = getLayoutStore(useServices().scheduler);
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
  };
}
