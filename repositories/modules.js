import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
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
import { deleteRow, insertRows, parseJsonColumn, upsertRow } from './sql';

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
const PART_JSON_COLUMNS = ['motionJson', 'hardwareItemsJson'];

// Likewise for a part. A literal is several times faster than pick over thousands of parts.
function pickPlainPartFields(source) {
  return {
    key: source.key,
    label: source.label,
    type: source.type,
    role: source.role,
    name: source.name ?? null,
    widthMm: source.widthMm,
    heightMm: source.heightMm,
    thicknessMm: source.thicknessMm,
    xMm: source.xMm,
    yMm: source.yMm,
    zMm: source.zMm,
    plane: source.plane,
    finish: source.finish,
    hingeCount: source.hingeCount ?? null,
    grainAxis: source.grainAxis,
    qty: source.qty,
    groupKey: source.groupKey ?? null,
    grooveEdge: source.grooveEdge ?? null,
  };
}

function buildPartRow(module, part, sortIndex) {
  return {
    ...pickPlainPartFields(part),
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

/** Returns a function from a row to { part, isReadable }, which validates each JSON text once. */
function createPartRowParser(decorsById) {
  const parseMotion = memoize((json) =>
    json === null ? null : parseJsonColumn(motionSchema, json),
  );
  const parseHardwareItems = memoize((json) =>
    json === null ? [] : parseJsonColumn(hardwareItemsSchema, json),
  );
  return (row) => {
    const motion = parseMotion(row.motionJson);
    const hardwareItems = parseHardwareItems(row.hardwareItemsJson);
    const part = {
      ...pickPlainPartFields(row),
      bandEdges: {
        top: row.bandTop === 1,
        right: row.bandRight === 1,
        bottom: row.bandBottom === 1,
        left: row.bandLeft === 1,
      },
      grainLocked: row.grainLocked === 1,
      decor: decorsById[row.decorId] ?? null,
      hasMirror: row.hasMirror === 1,
      isDoubled: row.isDoubled === 1,
      motion: motion ?? null,
      hardwareItems: hardwareItems ?? [],
    };
    return { part, isReadable: motion !== undefined && hardwareItems !== undefined };
  };
}

function parseModuleRow(row, partRows, { parsePartRow, reviveDecor }) {
  const columnsByPartKey = {};
  const parts = partRows.map((partRow) => {
    const { part, isReadable } = parsePartRow(partRow);
    if (!isReadable) columnsByPartKey[part.key] = pick(partRow, PART_JSON_COLUMNS);
    return part;
  });
  const options = parseJsonColumn(
    constructionOptionsSchema,
    row.constructionOptionsJson,
    reviveDecor,
  );
  const interior = parseJsonColumn(moduleSchema.shape.interior, row.interiorJson);
  const partOverrides = parseJsonColumn(partOverridesSchema, row.partOverridesJson, reviveDecor);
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
    `SELECT * FROM modules WHERE ${ownerColumn} = ? ORDER BY number`,
    [ownerId],
  );
  const partRows = await connection.getAllAsync(
    `SELECT parts.* FROM parts JOIN modules ON modules.id = moduleId
     WHERE ${ownerColumn} = ? ORDER BY sortIndex`,
    [ownerId],
  );
  const partRowsByModuleId = groupBy(partRows, 'moduleId');
  const decorsById = await getDecorsById(connection);
  const parsers = {
    parsePartRow: createPartRowParser(decorsById),
    reviveDecor: createDecorReviver(decorsById),
  };
  return rows.map((row) => parseModuleRow(row, partRowsByModuleId[row.id] ?? [], parsers));
}

export function listRoomModules(connection, roomId) {
  return listModules(connection, 'roomId', roomId);
}

export function listProjectModules(connection, projectId) {
  return listModules(connection, 'projectId', projectId);
}

async function replaceModuleParts(connection, module) {
  await connection.runAsync('DELETE FROM parts WHERE moduleId = ?', [module.id]);
  const rows = module.parts.map((part, sortIndex) => buildPartRow(module, part, sortIndex));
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
  for (const module of changedModules) {
    const storedModule = storedModulesById[module.id];
    await upsertRow(connection, 'modules', buildModuleRow(room, module));
    if (module.parts !== storedModule?.parts) await replaceModuleParts(connection, module);
  }
}
