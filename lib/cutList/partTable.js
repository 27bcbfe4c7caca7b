import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { foldText } from '../../utils/text';

export function getBandingMm({ bandEdges, widthMm, heightMm, qty }) {
  const { top, right, bottom, left } = bandEdges;
  return (
    qty * ((Number(top) + Number(bottom)) * widthMm + (Number(left) + Number(right)) * heightMm)
  );
}

function getMaterialKey({ part }) {
  return [part.thicknessMm, part.finish, foldText(part.decorName ?? '')].join('|');
}

function getRowKey({ part }) {
  return JSON.stringify([
    part.role,
    part.name,
    part.widthMm,
    part.heightMm,
    part.bandEdges,
    part.grainLocked,
    part.grainAxis,
  ]);
}

/** Groups the board parts by material, and merges identical parts into numbered rows. */
export function buildPartTable(modules) {
  const entries = modules.flatMap((module) =>
    module.parts.filter((part) => part.finish !== 'metal').map((part) => ({ module, part })),
  );
  let rowCount = 0;
  return sortBy(Object.entries(groupBy(entries, getMaterialKey)), 0).map(
    ([key, materialEntries]) => {
      const { thicknessMm, finish, decorName } = materialEntries[0].part;
      const rows = Object.values(groupBy(materialEntries, getRowKey)).map((rowEntries) => ({
        number: ++rowCount,
        part: rowEntries[0].part,
        qty: sumBy(rowEntries, 'part.qty'),
        modules: uniq(rowEntries.map(({ module }) => module)),
      }));
      return {
        key,
        thicknessMm,
        finish,
        decorName,
        rows,
        bandingMm: sumBy(materialEntries, ({ part }) => getBandingMm(part)),
      };
    },
  );
}

/** Returns [{ type, lengthMm?, qty }], summed over all parts. */
export function countHardware(modules) {
  const items = modules.flatMap((module) => module.parts.flatMap((part) => part.hardwareItems));
  return Object.values(groupBy(items, ({ type, lengthMm }) => `${type}|${lengthMm}`)).map(
    (group) => ({ ...group[0], qty: sumBy(group, 'qty') }),
  );
}
