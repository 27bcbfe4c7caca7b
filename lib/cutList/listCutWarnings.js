import { listDamageWarnings } from '../furniture/damage';
import { getMaterialName, getModuleName, getPartName } from '../furniture/labels';
import { listFitWarnings, listThicknessWarnings } from '../furniture/warnings';
import { formatFaceSize, formatModuleNames, formatPieceSize } from './labels';
import { hasChangedSincePinning } from './pinnedSheets';

function listOversizeWarnings(t, material) {
  return material.oversizeRows.map(({ number, part, modules }) =>
    t(part.grainLocked ? 'cutting.warnings.oversizeWithGrain' : 'cutting.warnings.oversize', {
      number,
      name: getPartName(t, part),
      size: formatFaceSize(part),
      modules: formatModuleNames(t, modules),
      material: getMaterialName(t, material),
      sheetSize: formatPieceSize(material.job.sheet),
    }),
  );
}

function formatModuleWarnings(t, module, settings) {
  return [
    ...listDamageWarnings(module),
    ...listFitWarnings(module),
    ...listThicknessWarnings(module, settings),
  ].map(
    ({ messageKey, messageValues }) =>
      `${getModuleName(t, module)} · ${t(messageKey, messageValues)}`,
  );
}

/** Returns the messages to read before cutting, with oversize parts first. */
export function listCutWarnings(t, { modules, cutPlan, settings }) {
  const warnings = [
    ...(hasChangedSincePinning(cutPlan) ? [t('cutting.warnings.changedSinceCutting')] : []),
    ...cutPlan.materials.flatMap((material) => listOversizeWarnings(t, material)),
    ...modules.flatMap((module) => formatModuleWarnings(t, module, settings)),
  ];
  return [...new Set(warnings)];
}
