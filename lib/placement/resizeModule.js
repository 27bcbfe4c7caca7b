import { rebuildModule } from '../furniture/buildModuleParts';
import { findModule } from './designModules';
import { getSideGapMm } from './neighbours';
import { replaceModule } from './replaceModule';
import { getModuleWall, getRunDirection, getWallBox, getWallSpace, translateOnWall } from './walls';

/** The size of a module along each axis of wall coordinates. */
export const SIZE_FIELDS_BY_AXIS = { x: 'widthMm', y: 'heightMm', z: 'depthMm' };

// A typed width keeps the side that touches something, and keeps a centred fridge housing centred.
function chooseWidthDirection(design, module) {
  const wall = getModuleWall(module);
  const space = getWallSpace(design, wall, module.id);
  const direction = getRunDirection(wall);
  const gapBehindMm = getSideGapMm(space, getWallBox(module), -direction);
  const gapAheadMm = getSideGapMm(space, getWallBox(module), direction);
  if (module.kind === 'fridge' && Math.abs(gapBehindMm - gapAheadMm) <= 1) return 0;
  return gapBehindMm > 0 && gapAheadMm === 0 ? -direction : direction;
}

/**
 * Returns design with the size of a module along axis set to sizeMm. direction (1 or -1) names the
 * face that moves; without it, the module grows upwards, forwards or towards its free side.
 */
export function resizeModule(design, moduleId, { axis, sizeMm, direction }) {
  const module = findModule(design, moduleId);
  const growthMm = sizeMm - module[SIZE_FIELDS_BY_AXIS[axis]];
  if (growthMm === 0) return design;

  const growthDirection = direction ?? (axis === 'x' ? chooseWidthDirection(design, module) : 1);
  const originShiftMm = Math.round((growthMm * (growthDirection - 1)) / 2);
  const resizedModule = rebuildModule(module, { [SIZE_FIELDS_BY_AXIS[axis]]: sizeMm });
  return replaceModule(design, translateOnWall(resizedModule, { [axis]: originShiftMm }));
}
