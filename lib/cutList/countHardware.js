import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { HARDWARE_TYPES } from '../records/part';

/** Returns [{ type, lengthMm?, qty }], summed over all parts, in the order of HARDWARE_TYPES. */
export function countHardware(modules) {
  const items = modules.flatMap((module) => module.parts.flatMap((part) => part.hardwareItems));
  const itemGroups = Object.values(groupBy(items, ({ type, lengthMm }) => `${type}|${lengthMm}`));
  const totals = itemGroups.map((group) => ({ ...group[0], qty: sumBy(group, 'qty') }));
  return sortBy(totals, [({ type }) => HARDWARE_TYPES.indexOf(type), 'lengthMm']);
}
