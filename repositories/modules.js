import differenceBy from 'lodash/differenceBy';
import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { z } from 'zod';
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

const PART_COLUMNS = [
  'key',
  'label',
  'type',
  'role',
  'name',
  'widthMm',
  'heightMm',
  'thicknessMm',
  'xMm',
  'yMm',
  'zMm',
  'plane',
  'finish',
  'hingeCount',
  'grainAxis',
  'qty',
  'groupKey',
  'grooveEdge',
  'bandTop',
  'bandRight',
  'bandBottom',
  'bandLeft',
  'grainLocked',
  'hasMirror',
  'isDoubled',
  'decorId',
  'motionJson',
  'hardwareItemsJson',
];
const PART_INDEXES = Object.fromEntries(PART_COLUMNS.map((column, index) => [column, index]));

// SQLite builds the parts of a module as one JSON text, off the JavaScript thread. Reading thousands
// of wide rows, or of objects with their keys, is much slower.
const SELECT_PARTS_JSON = `SELECT json_group_array(json_array(${PART_COLUMNS.join(', ')}) ORDER BY sortIndex)
  FROM parts WHERE moduleId = modules.id`;

// Most modules differ in some option, so this schema runs for each of them.
const compiledOptionsSchema = z.compile(constructionOptionsSchema);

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
    findDecor: (decorId) => (decorId && decorsById[decorId]) ?? null,
    parseOptions: createParser(compiledOptionsSchema, reviveDecor),
    parseInterior: createParser(moduleSchema.shape.interior),
    parsePartOverrides: createParser(partOverridesSchema, reviveDecor),
    parseMotion: createParser(motionSchema),
    parseHardwareItems: createParser(hardwareItemsSchema),
  };
}

/** values are those of PART_COLUMNS. If their JSON is unreadable, columnsByPartKey gets that text. */
function parsePart(values, parsers, columnsByPartKey) {
  const key = values[PART_INDEXES.key];
  const motionJson = values[PART_INDEXES.motionJson];
  const hardwareItemsJson = values[PART_INDEXES.hardwareItemsJson];
  const motion = motionJson === null ? null : parsers.parseMotion(motionJson);
  const hardwareItems =
    hardwareItemsJson === null ? [] : parsers.parseHardwareItems(hardwareItemsJson);
  if (motion === undefined || hardwareItems === undefined) {
    columnsByPartKey[key] = { motionJson, hardwareItemsJson };
  }
  return {
    key,
    label: values[PART_INDEXES.label],
    type: values[PART_INDEXES.type],
    role: values[PART_INDEXES.role],
    name: values[PART_INDEXES.name],
    widthMm: values[PART_INDEXES.widthMm],
    heightMm: values[PART_INDEXES.heightMm],
    thicknessMm: values[PART_INDEXES.thicknessMm],
    xMm: values[PART_INDEXES.xMm],
    yMm: values[PART_INDEXES.yMm],
    zMm: values[PART_INDEXES.zMm],
    plane: values[PART_INDEXES.plane],
    finish: values[PART_INDEXES.finish],
    hingeCount: values[PART_INDEXES.hingeCount],
    grainAxis: values[PART_INDEXES.grainAxis],
    qty: values[PART_INDEXES.qty],
    groupKey: values[PART_INDEXES.groupKey],
    grooveEdge: values[PART_INDEXES.grooveEdge],
    bandEdges: {
      top: values[PART_INDEXES.bandTop] === 1,
      right: values[PART_INDEXES.bandRight] === 1,
      bottom: values[PART_INDEXES.bandBottom] === 1,
      left: values[PART_INDEXES.bandLeft] === 1,
    },
    grainLocked: values[PART_INDEXES.grainLocked] === 1,
    hasMirror: values[PART_INDEXES.hasMirror] === 1,
    isDoubled: values[PART_INDEXES.isDoubled] === 1,
    decor: parsers.findDecor(values[PART_INDEXES.decorId]),
    motion: motion ?? null,
    hardwareItems: hardwareItems ?? [],
  };
}

function parseModuleRow(row, parsers) {
  const { constructionOptionsJson, interiorJson, partOverridesJson, partsJson, ...fields } = row;
  const columnsByPartKey = {};
  const options = parsers.parseOptions(constructionOptionsJson);
  const interior = parsers.parseInterior(interiorJson);
  const partOverrides = parsers.parsePartOverrides(partOverridesJson);
  const module = {
    ...fields,
    leftCover: row.leftCover === 1,
    rightCover: row.rightCover === 1,
    constructionOptions: options,
    interior,
    partOverrides,
    parts: JSON.parse(partsJson).map((values) => parsePart(values, parsers, columnsByPartKey)),
  };
  const isReadable = options && interior !== undefined && partOverrides;
  if (isReadable && isEmpty(columnsByPartKey)) return module;
  return markDamaged(module, { moduleColumns: pick(row, MODULE_JSON_COLUMNS), columnsByPartKey });
}

/** Returns the modules whose ownerColumn holds ownerId, by number, with their parts. */
async function listModules(connection, ownerColumn, ownerId) {
  const rows = await connection.getAllAsync(
    `SELECT ${[...PLAIN_MODULE_FIELDS, ...MODULE_JSON_COLUMNS].join(', ')}, leftCover, rightCover,
       (${SELECT_PARTS_JSON}) AS partsJson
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
