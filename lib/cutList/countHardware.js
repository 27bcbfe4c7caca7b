import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { memoizeWeakly } from '../../utils/memoize';
import { getHingeArm, HINGE_ARMS } from '../materials/hinges';
import { isFramed } from '../materials/surfaces';
import { HARDWARE_TYPES } from '../records/part';

const SOFT_CLOSE_TYPES = ['hinge', 'slide'];

/** Returns the hardware of part as it is bought: [{ type, lengthMm?, arm?, isSoftClose?, qty }]. */
function listPartHardware(module, part) {
  const { isSoftClose } = module.constructionOptions;
  const items = part.hardwareItems.map((item) => ({
    ...item,
    // A door whose motion is unreadable has no hinged edge.
    ...(item.type === 'hinge' && part.motion && { arm: getHingeArm(module, part) }),
    ...(isSoftClose && SOFT_CLOSE_TYPES.includes(item.type) && { isSoftClose }),
  }));
  if (!isFramed(part)) return items;
  return [...items, { type: 'doorFrame', lengthMm: 2 * (part.widthMm + part.heightMm), qty: 1 }];
}

// A quote counts each module twice: in its room, and in the whole project.
const listModuleHardware = memoizeWeakly((module) =>
  module.parts.flatMap((part) => listPartHardware(module, part)),
);

/** Returns the items of listPartHardware, summed over all parts, in the order of HARDWARE_TYPES. */
export function countHardware(modules) {
  const items = modules.flatMap(listModuleHardware);
  const itemGroups = Object.values(
    groupBy(
      items,
      ({ type, lengthMm, arm, isSoftClose }) => `${type}|${lengthMm}|${arm}|${isSoftClose}`,
    ),
  );
  const totals = itemGroups.map((group) => ({ ...group[0], qty: sumBy(group, 'qty') }));
  return sortBy(totals, [
    ({ type }) => HARDWARE_TYPES.indexOf(type),
    ({ arm }) => HINGE_ARMS.indexOf(arm),
    'lengthMm',
    ({ isSoftClose }) => Boolean(isSoftClose),
  ]);
}
