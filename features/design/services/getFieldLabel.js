import { getModuleWall, getRunDirection, getSide } from '../../../lib/placement/walls';

/**
 * Returns the name of a size or position field. alongWallMm is named after the corner of module.
 */
export function getFieldLabel(t, field, module) {
  if (field !== 'alongWallMm') return t([`design.fields.${field}`, `common.sizes.${field}`]);
  return t(`design.fields.alongWallMm.${getSide(-getRunDirection(getModuleWall(module)))}`);
}
