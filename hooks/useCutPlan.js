import { useEffect, useState } from 'react';
import { useSettings } from '../contexts/SettingsContext';
import { buildCutPlan } from '../lib/cutList/buildCutPlan';
import useStoredDesign from './useStoredDesign';

/**
 * Returns { data, error, reloadData, progress }, like useQuery. data is { design, cutPlan }, and is
 * undefined until the layout of the current design and sheet settings has finished. progress runs
 * from 0 to 1.
 */
export default function useCutPlan(projectId) {
  const settings = useSettings();
  const { data: design, error, reloadData } = useStoredDesign(projectId);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!design) return;
    buildCutPlan(design.modules, settings).then(
      (cutPlan) => setResult({ data: { design, cutPlan } }),
      (layoutError) => setResult({ error: layoutError }),
    );
  }, [design, settings]);

  return { error, reloadData, progress: result.data ? 1 : 0, ...result };
}
