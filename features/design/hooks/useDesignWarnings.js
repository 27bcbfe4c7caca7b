import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useSettings } from '../../../contexts/SettingsContext';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { memoizeByParts } from '../../../lib/placement/moduleBox';
import { listPlacementWarnings } from '../../../lib/placement/warnings';

/** Returns listModuleWarnings for settings, computed again only for a module that was rebuilt. */
function createWarningLister(settings) {
  const listWarnings = memoizeByParts((module) => listModuleWarnings(module, settings));
  return (module) => listWarnings(module).map((warning) => ({ ...warning, item: module }));
}

/**
 * Returns { warnings, placementWarnings }. warnings also has the construction warnings, and is in
 * the order of the modules.
 */
export default function useDesignWarnings(design) {
  const settings = useSettings();
  const listConstructionWarnings = useMemo(() => createWarningLister(settings), [settings]);
  return useMemo(() => {
    const placementWarnings = listPlacementWarnings(design);
    const warnings = [...placementWarnings, ...design.modules.flatMap(listConstructionWarnings)];
    return { warnings: sortBy(warnings, 'item.number'), placementWarnings };
  }, [design, listConstructionWarnings]);
}
