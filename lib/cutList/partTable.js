import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { BOARD_FINISHES } from '../../constants/materials';
import { foldText } from '../../utils/text';
import { applyMaterialRules } from '../furniture/createPart';
import { getPartType } from '../furniture/partKeys';
import { getBandingMm, getBandKey, getCutSize, getPartBand } from '../materials/bands';
import {
  countBlanks,
  getBlankThicknessMm,
  getSurfaceKey,
  isBoard,
  isFramed,
  isGlazing,
} from '../materials/surfaces';
import { PART_ROLES } from '../records/part';
import { listBandedEdges } from './partOrientation';

const PANE_THICKNESS_MM = 4;

const SURFACE_ORDER = [
  ({ finish }) => BOARD_FINISHES.indexOf(finish),
  ({ decor }) => (decor ? `${foldText(decor.name ?? decor.id)} ${decor.color}` : ''),
];

/** Returns what the glazier supplies for part: a part with a mounting of framed, glued or loose. */
function getPane(part) {
  if (isFramed(part)) return { ...part, thicknessMm: PANE_THICKNESS_MM, mounting: 'framed' };
  if (isGlazing(part)) return { ...part, mounting: 'loose' };
  const mirror = applyMaterialRules({ ...part, finish: 'mirror' });
  return { ...mirror, thicknessMm: PANE_THICKNESS_MM, mounting: 'glued' };
}

/** Parts of one section that have the same row key are interchangeable. */
function getRowKey({ part, band }) {
  const { name, widthMm, heightMm, thicknessMm, grainLocked, grainAxis, grooveEdge } = part;
  const size = `${widthMm}x${heightMm}x${thicknessMm}`;
  const shape = [
    getPartType(part),
    name,
    size,
    grainLocked,
    grainAxis,
    grooveEdge,
    listBandedEdges(part.bandEdges),
  ];
  const materials = [
    part.finish,
    part.mounting,
    part.isDoubled,
    part.hasMirror,
    band && getBandKey(band),
  ];
  return `${shape.join('|')} ${materials.join('|')}`;
}

/** entries is the [{ module, part, band }] of identical parts. */
function buildRow(entries) {
  const [{ part, band }] = entries;
  const unitModules = entries.flatMap((entry) =>
    Array(entry.part.qty * countBlanks(part)).fill(entry.module),
  );
  return {
    part,
    band,
    cutSize: getCutSize(part, band),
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

function listMaterials(entries) {
  const entriesByKey = groupBy(
    entries,
    ({ part }) => `${getBlankThicknessMm(part)}|${getSurfaceKey(part)}`,
  );
  const materials = Object.entries(entriesByKey).map(([key, materialEntries]) => {
    const { part } = materialEntries[0];
    const { finish, decor } = part;
    return {
      key,
      thicknessMm: getBlankThicknessMm(part),
      finish,
      decor,
      rows: buildRows(materialEntries),
    };
  });
  return sortBy(materials, [...SURFACE_ORDER, ({ thicknessMm }) => -thicknessMm]);
}

/**
 * Returns { materials, glassRows, metalRows }, the same for any order of modules. A material is a
 * board: { key, thicknessMm, finish, decor, rows }. A row merges identical parts:
 * { number, part, band, cutSize, qty, modules, unitModules }. qty counts both blanks of a doubled
 * part, and unitModules has the module of each of the qty. Numbers run from 1 through all rows.
 * project gives the band thicknesses.
 */
export function buildPartTable(modules, project) {
  const entries = sortBy(modules, 'number').flatMap((module) =>
    module.parts.map((part) => ({ module, part, band: getPartBand(module, part, project) })),
  );
  const materials = listMaterials(entries.filter(({ part }) => isBoard(part)));
  const glassRows = buildRows(
    entries
      .filter(({ part }) => part.hasMirror || isGlazing(part))
      .map(({ module, part }) => ({ module, part: getPane(part), band: null })),
  );
  const metalRows = buildRows(entries.filter(({ part }) => part.finish === 'metal'));
  [...materials.flatMap(({ rows }) => rows), ...glassRows, ...metalRows].forEach(
    (row, rowIndex) => {
      row.number = rowIndex + 1;
    },
  );
  return { materials, glassRows, metalRows };
}

/** Returns each band of materials with the lengthMm to buy, which has overlengthMm for each edge. */
export function listBands(materials, overlengthMm = 0) {
  const bandedRows = materials.flatMap(({ rows }) => rows.filter(({ band }) => band));
  const bands = Object.values(groupBy(bandedRows, ({ band }) => getBandKey(band))).map((rows) => ({
    ...rows[0].band,
    lengthMm: sumBy(
      rows,
      ({ part, qty }) => (qty / countBlanks(part)) * getBandingMm(part, overlengthMm),
    ),
  }));
  return sortBy(bands, [...SURFACE_ORDER, 'widthMm', 'thicknessMm']);
}
