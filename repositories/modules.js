import differenceBy from 'lodash/differenceBy';
import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { markDamaged } from '../lib/furniture/damage';
import { constructionOptionsSchema } from '../lib/furniture/schemas';
import { listModuleDecors } from '../lib/materials/decors';
import { moduleSchema, partOverridesSchema } from '../lib/records/module';
import { hardwareItemsSchema, motionSchema } from '../lib/records/part';
import {
  createDecorReviver,
  getDecorsById,
  insertNewDecors,
  stringifyWithDecorIds,
} from './decors';
import { deleteRow, insertRows, parseJsonColumn } from './sql';

// The fields that have the same name and value in a module and in its row.
const PLAIN_MODULE_FIELDS = [
  'id',
  'number',
  'kind',
  'presetKey',
  'name',
  'xMm',
  'yMm',
  'zMm',
  'rotationDeg',
  'widthMm',
  'heightMm',
  'depthMm',
  'railClearanceMm',
];
const MODULE_JSON_COLUMNS = ['constructionOptionsJson', 'interiorJson', 'partOverridesJson'];

function selectBoolean(column) {
  return `iif(${column} = 1, jsonb('true'), jsonb('false'))`;
}

// SQLite builds the parts of a module as one JSON text, off the JavaScript thread. Reading thousands
// of wide rows is several times slower. The last three fields still hold their columns' values.
const SELECT_PARTS_JSON = `SELECT json_group_array(json_object(
    'key', key, 'label', label, 'type', type, 'role', role, 'name', name,
    'widthMm', widthMm, 'heightMm', heightMm, 'thicknessMm', thicknessMm,
    'xMm', xMm, 'yMm', yMm, 'zMm', zMm, 'plane', plane, 'finish', finish, 'hingeCount', hingeCount,
    'grainAxis', grainAxis, 'qty', qty, 'groupKey', groupKey, 'grooveEdge', grooveEdge,
    'bandEdges', json_object(
      'top', ${selectBoolean('bandTop')}, 'right', ${selectBoolean('bandRight')},
      'bottom', ${selectBoolean('bandBottom')}, 'left', ${selectBoolean('bandLeft')}),
    'grainLocked', ${selectBoolean('grainLocked')},
    'hasMirror', ${selectBoolean('hasMirror')},
    'isDoubled', ${selectBoolean('isDoubled')},
    'decor', decorId, 'motion', motionJson, 'hardwareItems', hardwareItemsJson
  )) FROM (SELECT * FROM parts WHERE moduleId = modules.id ORDER BY sortIndex)`;

function buildPartRow(module, part, sortIndex) {
  return {
    key: part.key,
    label: part.label,
    type: part.type,
    role: part.role,
    name: part.name ?? null,
    widthMm: part.widthMm,
    heightMm: part.heightMm,
    thicknessMm: part.thicknessMm,
    xMm: part.xMm,
    yMm: part.yMm,
    zMm: part.zMm,
    plane: part.plane,
    finish: part.finish,
    hingeCount: part.hingeCount ?? null,
    grainAxis: part.grainAxis,
    qty: part.qty,
    groupKey: part.groupKey ?? null,
    grooveEdge: part.grooveEdge ?? null,
    moduleId: module.id,
    sortIndex,
    bandTop: part.bandEdges.top,
    bandRight: part.bandEdges.right,
    bandBottom: part.bandEdges.bottom,
    bandLeft: part.bandEdges.left,
    grainLocked: part.grainLocked,
    decorId: part.decor?.id ?? null,
    hasMirror: Boolean(part.hasMirror),
    isDoubled: Boolean(part.isDoubled),
    motionJson: part.motion ? JSON.stringify(part.motion) : null,
    hardwareItemsJson: part.hardwareItems.length > 0 ? JSON.stringify(part.hardwareItems) : null,
    ...module.unreadableJson?.columnsByPartKey[part.key],
  };
}

function buildModuleRow(room, module) {
  return {
    ...pick(module, PLAIN_MODULE_FIELDS),
    projectId: room.projectId,
    roomId: room.id,
    leftCover: module.leftCover,
    rightCover: module.rightCover,
    constructionOptionsJson: stringifyWithDecorIds(module.constructionOptions),
    interiorJson: JSON.stringify(module.interior),
    partOverridesJson: stringifyWithDecorIds(module.partOverrides),
    ...module.unreadableJson?.moduleColumns,
  };
}

/** Returns the parsers of one read, which validate each distinct JSON text once. */
function createColumnParsers(decorsById) {
  const reviveDecor = createDecorReviver(decorsById);
  const createParser = (schema, reviver) =>
    memoize((json) => parseJsonColumn(schema, json, reviver));
  return {
    findDecor: (decorId) => decorsById[decorId] ?? null,
    parseOptions: createParser(constructionOptionsSchema, reviveDecor),
    parseInterior: createParser(moduleSchema.shape.interior),
    parsePartOverrides: createParser(partOverridesSchema, reviveDecor),
    parseMotion: createParser(motionSchema),
    parseHardwareItems: createParser(hardwareItemsSchema),
  };
}

/** Returns { parts, columnsByPartKey }. The latter has the JSON columns of each unreadable part. */
function parseParts(partsJson, parsers) {
  const parts = JSON.parse(partsJson);
  const columnsByPartKey = {};
  for (const part of parts) {
    const { decor: decorId, motion: motionJson, hardwareItems: hardwareItemsJson } = part;
    const motion = motionJson === null ? null : parsers.parseMotion(motionJson);
    const hardwareItems =
      hardwareItemsJson === null ? [] : parsers.parseHardwareItems(hardwareItemsJson);
    if (motion === undefined || hardwareItems === undefined) {
      columnsByPartKey[part.key] = { motionJson, hardwareItemsJson };
    }
    part.decor = parsers.findDecor(decorId);
    part.motion = motion ?? null;
    part.hardwareItems = hardwareItems ?? [];
  }
  return { parts, columnsByPartKey };
}

function parseModuleRow(row, parsers) {
  const { parts, columnsByPartKey } = parseParts(row.partsJson, parsers);
  const options = parsers.parseOptions(row.constructionOptionsJson);
  const interior = parsers.parseInterior(row.interiorJson);
  const partOverrides = parsers.parsePartOverrides(row.partOverridesJson);
  const module = {
    ...pick(row, PLAIN_MODULE_FIELDS),
    leftCover: row.leftCover === 1,
    rightCover: row.rightCover === 1,
    constructionOptions: options,
    interior,
    partOverrides,
    parts,
  };
  const isReadable = options && interior !== undefined && partOverrides;
  if (isReadable && isEmpty(columnsByPartKey)) return module;
  return markDamaged(module, { moduleColumns: pick(row, MODULE_JSON_COLUMNS), columnsByPartKey });
}

/** Returns the modules whose ownerColumn holds ownerId, by number, with their parts. */
async function listModules(connection, ownerColumn, ownerId) {
  const rows = await connection.getAllAsync(
    `SELECT *, (${SELECT_PARTS_JSON}) AS partsJson
     FROM modules WHERE ${ownerColumn} = ? ORDER BY number`,
    [ownerId],
  );
  const parsers = createColumnParsers(await getDecorsById(connection));
  return rows.map((row) => parseModuleRow(row, parsers));
}

export function listRoomModules(connection, roomId) {
  return listModules(connection, 'roomId', roomId);
}

export function listProjectModules(connection, projectId) {
  return listModules(connection, 'projectId', projectId);
}

async function replaceParts(connection, modules) {
  if (modules.length === 0) return;
  await connection.runAsync(
    'DELETE FROM parts WHERE moduleId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(modules.map(({ id }) => id))],
  );
  const rows = modules.flatMap((module) =>
    module.parts.map((part, sortIndex) => buildPartRow(module, part, sortIndex)),
  );
  await insertRows(connection, 'parts', rows);
}

/** Writes what differs, by object identity, between storedModules and modules. */
export async function saveRoomModules(connection, room, { storedModules, modules }) {
  for (const { id } of differenceBy(storedModules, modules, 'id')) {
    await deleteRow(connection, 'modules', id);
  }
  const storedModulesById = keyBy(storedModules, 'id');
  const changedModules = modules.filter((module) => module !== storedModulesById[module.id]);
  await insertNewDecors(connection, listModuleDecors(changedModules));
  const rows = changedModules.map((module) => buildModuleRow(room, module));
  await insertRows(connection, 'modules', rows, { isUpsert: true });
  await replaceParts(
    connection,
    changedModules.filter(({ id, parts }) => parts !== storedModulesById[id]?.parts),
  );
}
