import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import some from 'lodash/some';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { listAppliances } from '../furniture/appliances';
import { getModuleName } from '../furniture/labels';
import { getMountingType, listModulesOnWall } from './designItems';
import { listCornerBlockers } from './kitchenPlan';
import { getItemWall } from './walls';

const OPTIONS_BY_APPLIANCE = { sink: 'hasSink', cooktop: 'hasCooktop', microwave: 'hasMicrowave' };

/** Returns the sentence for an appliance that does not fit or has changed walls, if any. */
function describeAppliance(t, design, filledDesign, { type, isRequested }) {
  const listHosts = ({ modules }) =>
    modules.filter((module) => some(listAppliances(module), { type }));
  const [hosts, nextHosts] = [design, filledDesign].map(listHosts);
  if (nextHosts.length < hosts.length + Number(isRequested))
    return t(`design.fill.missing.${type}`);
  const [wall] = difference(nextHosts.map(getItemWall), hosts.map(getItemWall));
  return !isRequested && wall && t(`design.fill.moved.${type}`, { wall: getWallText(t, wall) });
}

function getWallText(t, wall) {
  return t(`design.walls.${wall}`).toLowerCase();
}

/** Returns the sentence for what the proposal does to the other walls, if anything. */
function describeOtherWalls(t, design, filledDesign, wall) {
  const newModules = differenceBy(filledDesign.modules, design.modules, 'id');
  const walls = without(uniq(newModules.map(getItemWall)), wall).map((other) =>
    getWallText(t, other),
  );
  if (walls.length > 0) return t('design.fill.dividedWalls', { walls: walls.join(', ') });
  const names = difference(design.modules, filledDesign.modules).map((module) =>
    getModuleName(t, module),
  );
  return names.length > 0 && t('design.fill.changedModules', { names: names.join(', ') });
}

/** Returns the sentences that say what a front view of wall does not show of a result of fillWall. */
export function listFillNotes(t, design, filledDesign, wall, options) {
  const newModules = differenceBy(listModulesOnWall(filledDesign, wall), design.modules, 'id');
  const blockerNames = listCornerBlockers(filledDesign, wall)
    .filter((module) => getMountingType(module) === 'floor')
    .map((module) => getModuleName(t, module));
  return [
    t('design.fill.newModules', { count: newModules.length }),
    describeOtherWalls(t, design, filledDesign, wall),
    blockerNames.length > 0 && t('design.fill.openCorner', { names: blockerNames.join(', ') }),
    ...Object.entries(OPTIONS_BY_APPLIANCE).map(([type, option]) =>
      describeAppliance(t, design, filledDesign, {
        type,
        isRequested: options.layout === 'kitchen' && options[option],
      }),
    ),
  ].filter(Boolean);
}
