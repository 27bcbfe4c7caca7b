import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { BOARD_FINISHES } from '../../constants/materials';
import { foldText } from '../../utils/text';
import { getPartType } from '../furniture/partKeys';
import { getSurfaceKey } from '../materials/surfaces';
import { PART_ROLES } from '../records/part';
import { countBandedEdges, listBandedEdges } from './partOrientation';

const FINISH_ORDER = [...BOARD_FINISHES, 'metal'];

function getBandingMm({ part: { bandEdges, widthMm, heightMm }, qty }) {
  const { widthEdgeCount, heightEdgeCount } = countBandedEdges(bandEdges);
  return qty * (widthEdgeCount * widthMm + heightEdgeCount * heightMm);
}

function getDecorKey({ decor }) {
  return decor ? `${foldText(decor.name ?? decor.id)}${decor.color}` : '';
}

function getMaterialKey({ part }) {
  if (part.finish === 'metal') return 'metal';
  return `${part.thicknessMm}|${getSurfaceKey(part)}`;
}

/** Parts of one material that have the same row key are interchangeable. */
function getRowKey({ part }) {
  const { name, widthMm, heightMm, thicknessMm, grainLocked, grainAxis, grooveEdge } = part;
  const bandedEdges = listBandedEdges(part.bandEdges);
  const size = `${widthMm}x${heightMm}x${thicknessMm}`;
  return [getPartType(part), name, size, grainLocked, grainAxis, grooveEdge, bandedEdges].join('|');
}

/** entries is the [{ module, part }] of identical parts. */
function buildRow(entries) {
  const unitModules = entries.flatMap(({ module, part }) => Array(part.qty).fill(module));
  return {
    part: entries[0].part,
    qty: unitModules.length,
    modules: uniq(unitModules),
    unitModules,
  };
}

function buildRows(entries) {
  const entriesByRowKey = groupBy(entries, getRowKey);
  // The sorted keys break ties in the stable sort below.
  const rows = Object.keys(entriesByRowKey)
    .sort()
    .map((rowKey) => buildRow(entriesByRowKey[rowKey]));
  return sortBy(rows, [
    ({ part }) => PART_ROLES.indexOf(part.role),
    ({ part }) => -part.widthMm * part.heightMm,
  ]);
}

function buildMaterial([key, entries]) {
  const { thicknessMm, finish, decor } = entries[0].part;
  return { key, thicknessMm, finish, decor, rows: buildRows(entries) };
}

/**
 * Returns { materials, metalRows }, the same for any order of modules. A material is a board:
 * { key, thicknessMm, finish, decor, rows, bandingMm }. A row merges identical parts:
 * { number, part, qty, modules, unitModules }, where unitModules has the module of each of the qty
 * parts. Numbers run from 1 through all materials and then metalRows.
 */
export function buildPartTable(modules) {
  const entries = sortBy(modules, 'number').flatMap((module) =>
    module.parts.map((part) => ({ module, part })),
  );
  const sortedMaterials = sortBy(
    Object.entries(groupBy(entries, getMaterialKey)).map(buildMaterial),
    [({ finish }) => FINISH_ORDER.indexOf(finish), getDecorKey, ({ thicknessMm }) => -thicknessMm],
  );
  sortedMaterials
    .flatMap(({ rows }) => rows)
    .forEach((row, rowIndex) => {
      row.number = rowIndex + 1;
    });
  return {
    materials: sortedMaterials
      .filter(({ finish }) => finish !== 'metal')
      .map((material) => ({ ...material, bandingMm: sumBy(material.rows, getBandingMm) })),
    metalRows: sortedMaterials.find(({ finish }) => finish === 'metal')?.rows ?? [],
  };
}
