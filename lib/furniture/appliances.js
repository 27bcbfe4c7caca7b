import { getFrontFace } from './builders/buildCarcass';
import { getApplianceOpening } from './builders/buildContents';
import { centerSpan } from './builders/partSpecs';
import { listLayouts } from './zones/layOutZones';
import { containsZone, hasAppliance } from './zones/zoneTree';

const FRIDGE_CLEARANCE = { sideMm: 50, topMm: 100 };
const REAR_CLEARANCE_MM = 50;
const WORKTOP_APPLIANCE = {
  maxWidthMm: 680,
  widthRatio: 0.75,
  depthInsetRatio: 0.15,
  heightMm: 12,
};

function getFridgeFace({ zone, parent, opening, face }) {
  const insetMm = Math.min(FRIDGE_CLEARANCE.sideMm, Math.floor((face.maxX - face.minX) / 4));
  // Without its upper cabinet, a housing is taller inside than its typed opening.
  const typedMm = parent?.zone.split.axis === 'y' ? zone.sizeMm : null;
  const heightMm = Math.min(typedMm ?? Infinity, opening.maxY - opening.minY);
  return {
    minX: face.minX + insetMm,
    maxX: face.maxX - insetMm,
    minY: opening.minY,
    maxY: opening.minY + Math.max(heightMm - FRIDGE_CLEARANCE.topMm, Math.floor(heightMm / 2)),
  };
}

function getWorktopApplianceBox(module) {
  const { maxWidthMm, widthRatio, depthInsetRatio, heightMm } = WORKTOP_APPLIANCE;
  const face = getFrontFace(module);
  const widthMm = Math.min(maxWidthMm, Math.round((face.maxX - face.minX) * widthRatio));
  const insetMm = Math.round(module.depthMm * depthInsetRatio);
  return {
    ...centerSpan(face, widthMm),
    minY: module.heightMm,
    maxY: module.heightMm + heightMm,
    minZ: insetMm,
    maxZ: module.depthMm - insetMm,
  };
}

/** Returns the layouts of the zones that hold an appliance. */
export function listApplianceLayouts(module) {
  if (!module.interior || !containsZone(module.interior.rootZone, hasAppliance)) return [];
  return listLayouts(module).filter(({ zone }) => hasAppliance(zone));
}

/** Returns the [{ type, box }] to draw with module. Appliances are never cut, priced or collided. */
export function listAppliances(module) {
  const { fixtureType } = module.constructionOptions;
  const builtIns = listApplianceLayouts(module)
    .filter(({ isCovered }) => !isCovered)
    .map((layout) => {
      const { contents } = layout.zone;
      const face =
        contents.type === 'fridge'
          ? getFridgeFace(layout)
          : getApplianceOpening(contents, layout.opening);
      const box = { ...face, minZ: REAR_CLEARANCE_MM, maxZ: module.depthMm };
      return { type: contents.type, box };
    });
  return fixtureType
    ? [...builtIns, { type: fixtureType, box: getWorktopApplianceBox(module) }]
    : builtIns;
}
