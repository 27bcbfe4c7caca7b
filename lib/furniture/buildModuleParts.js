import { UserError } from '../../utils/UserError';
import { buildCarcass, buildFeet, buildShelves } from './buildCarcass';
import { buildDoors, buildDrawers } from './buildFronts';

const BUILDERS_BY_KIND = {
  base: [buildCarcass, buildShelves, buildDoors, buildFeet],
  wall: [buildCarcass, buildShelves, buildDoors],
  drawerBank: [buildCarcass, buildDrawers, buildFeet],
};

/** Returns the parts of module. Throws a UserError if the module is too small for its options. */
export function buildModuleParts(module) {
  const parts = BUILDERS_BY_KIND[module.kind]
    .flatMap((buildParts) => buildParts(module))
    .map((part) => ({ ...part, ...module.partOverrides[part.key] }));
  if (parts.some((part) => part.widthMm < 1 || part.heightMm < 1)) {
    throw new UserError('furniture.errors.tooSmall');
  }
  return parts;
}

/** Returns module with changes applied and its parts rebuilt. */
export function rebuildModule(module, changes = {}) {
  const changedModule = { ...module, ...changes };
  return { ...changedModule, parts: buildModuleParts(changedModule) };
}
