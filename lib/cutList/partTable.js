import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { BOARD_FINISHES } from '../../constants/materials';
import { foldText } from '../../utils/text';
import { applyMaterialRules } from '../furniture/createPart';
import { getBandingMm, getBandKey, getCutSize, getPartBand } from '../materials/bands';
import {
  countBlanks,
  getBlankMaterial,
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
    part.type,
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

/** Returns row with these units, and the fields that follow from them. */
export function setRowUnits(row, units) {
  const unitModules = units.map(({ module }) => module);
  return { ...row, units, qty: units.length, modules: uniq(unitModules), unitModules };
}

/** entries is the [{ module, part, band, storedPart }] of identical parts. */
function buildRow(entries) {
  const [{ part, band }] = entries;
  const units = entries.flatMap(({ module, storedPart }) =>
    times(storedPart.qty * countBlanks(part), () => ({ module, part: storedPart })),
  );
  return setRowUnits({ part, band, cutSize: getCutSize(part, band) }, units);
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

/** Parts are cut from the same sheets and offcuts only if their materials have the same key. */
export function getMaterialKey({ thicknessMm, finish, decor }) {
  return `${thicknessMm}|${getSurfaceKey({ finish, decor })}`;
}

function listMaterials(entries) {
  const entriesByKey = groupBy(entries, ({ part }) => getMaterialKey(getBlankMaterial(part)));
  const materials = Object.entries(entriesByKey).map(([key, materialEntries]) => ({
    key,
    ...getBlankMaterial(materialEntries[0].part),
    rows: buildRows(materialEntries),
  }));
  return sortBy(materials, [...SURFACE_ORDER, ({ thicknessMm }) => -thicknessMm]);
}

/**
 * Returns { materials, glassRows, metalRows }, the same for any order of modules. A material is a
 * board: { key, thicknessMm, finish, decor, rows }. A row merges identical parts:
 * { number, part, band, cutSize, qty, modules, units, unitModules }. qty counts both blanks of a
 * doubled part. For each of the qty, units has its { module, part } and unitModules its module.
 * Numbers run from 1 through all rows. project gives the band thicknesses.
 */
export function buildPartTable(modules, project) {
  const entries = sortBy(modules, 'number').flatMap((module) =>
    module.parts.map((part) => ({
      module,
      part,
      storedPart: part,
      band: getPartBand(module, part, project),
    })),
  );
  const materials = listMaterials(entries.filter(({ part }) => isBoard(part)));
  const glassRows = buildRows(
    entries
      .filter(({ part }) => part.hasMirror || isGlazing(part))
      .map((entry) => ({ ...entry, part: getPane(entry.part), band: null })),
  );
  const metalRows = buildRows(entries.filter(({ part }) => part.finish === 'metal'));
  const partTable = { materials, glassRows, metalRows };
  listRows(partTable).forEach((row, rowIndex) => {
    row.number = rowIndex + 1;
  });
  return partTable;
}

export function listRows({ materials, glassRows, metalRows }) {
  return [...materials.flatMap(({ rows }) => rows), ...glassRows, ...metalRows];
}

/** Returns partTable with each row's units replaced by getUnits(row). What has none is left out. */
export function mapUnits(partTable, getUnits) {
  const mapRows = (rows) =>
    rows.map((row) => setRowUnits(row, getUnits(row))).filter(({ qty }) => qty > 0);
  return {
    materials: partTable.materials
      .map((material) => ({ ...material, rows: mapRows(material.rows) }))
      .filter(({ rows }) => rows.length > 0),
    glassRows: mapRows(partTable.glassRows),
    metalRows: mapRows(partTable.metalRows),
  };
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
