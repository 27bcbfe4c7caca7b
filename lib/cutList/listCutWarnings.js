import { getMaterialName, getModuleName, getPartName } from '../furniture/labels';
import { formatFaceSize, formatModuleNames, formatPieceSize } from './labels';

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

// Only edited thicknesses count: a default 6 mm back is outside the standard list too.
function listThicknessWarnings(t, module, standardThicknesses) {
  return module.parts
    .filter(({ key }) => module.partOverrides[key]?.thicknessMm !== undefined)
    .filter((part) => part.finish !== 'metal' && !standardThicknesses.includes(part.thicknessMm))
    .map((part) =>
      t('cutting.warnings.thickness', {
        name: getPartName(t, part),
        module: getModuleName(t, module),
        thicknessMm: part.thicknessMm,
        standardThicknesses: standardThicknesses.join(', '),
      }),
    );
}

/** Returns the messages to read before cutting, with oversize parts first. */
export function listCutWarnings(t, { design: { modules }, cutPlan }, { standardThicknesses }) {
  const warnings = [
    ...cutPlan.materials.flatMap((material) => listOversizeWarnings(t, material)),
    ...modules.flatMap((module) => listThicknessWarnings(t, module, standardThicknesses)),
    ...modules
      .filter((module) => module.damagedColumns)
      .map((module) => t('cutting.warnings.damaged', { module: getModuleName(t, module) })),
  ];
  return [...new Set(warnings)];
}
