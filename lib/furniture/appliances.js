import { listOvenOpenings } from './builders/buildOvenOpenings';
import { centerSpan, getWholeFace } from './builders/drafts';

const FRIDGE_CLEARANCE = { sideMm: 50, topMm: 100 };
const REAR_CLEARANCE_MM = 50;
const WORKTOP_APPLIANCE = {
  maxWidthMm: 680,
  widthRatio: 0.75,
  depthInsetRatio: 0.15,
  heightMm: 12,
};

function getFridgeBox({ widthMm, depthMm, constructionOptions }) {
  const insetMm = Math.min(FRIDGE_CLEARANCE.sideMm, Math.floor(widthMm / 4));
  return {
    minX: insetMm,
    maxX: widthMm - insetMm,
    minY: 0,
    maxY: constructionOptions.fridgeHeightMm - FRIDGE_CLEARANCE.topMm,
    minZ: REAR_CLEARANCE_MM,
    maxZ: depthMm,
  };
}

function getWorktopApplianceBox(module) {
  const { maxWidthMm, widthRatio, depthInsetRatio, heightMm } = WORKTOP_APPLIANCE;
  const widthMm = Math.min(maxWidthMm, Math.round(module.widthMm * widthRatio));
  const insetMm = Math.round(module.depthMm * depthInsetRatio);
  return {
    ...centerSpan(getWholeFace(module), widthMm),
    minY: module.heightMm,
    maxY: module.heightMm + heightMm,
    minZ: insetMm,
    maxZ: module.depthMm - insetMm,
  };
}

/** Returns the [{ type, box }] to draw with module. Appliances are never cut, priced or collided. */
export function listAppliances(module) {
  if (module.kind === 'fridge') return [{ type: 'fridge', box: getFridgeBox(module) }];
  const { variant } = module.constructionOptions;
  if (variant === 'sink' || variant === 'cooktop') {
    return [{ type: variant, box: getWorktopApplianceBox(module) }];
  }
  if (variant !== 'oven') return [];
  return listOvenOpenings(module).map(({ type, face }) => ({
    type,
    box: { ...face, minZ: REAR_CLEARANCE_MM, maxZ: module.depthMm },
  }));
}
