// A design is { room: { widthMm, depthMm, heightMm }, modules }. Each module holds its parts.
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { constructionOptionsSchema, partOverridesSchema } from '../lib/furniture/schemas';
import { listProjectParts, replaceModuleParts } from './parts';
import { advanceProjectStatus, getProject, updateProject } from './projects';
import { deleteRow, parseJsonColumn, upsertRow } from './sql';

const PLAIN_FIELDS = [
  'id',
  'number',
  'kind',
  'xMm',
  'yMm',
  'zMm',
  'rotationDeg',
  'widthMm',
  'heightMm',
  'depthMm',
  'railClearanceMm',
];

export const EMPTY_DESIGN = { room: { widthMm: null, depthMm: null, heightMm: null }, modules: [] };

const lastReadByConnection = new WeakMap();

/**
 * A module with an invalid JSON column gets damagedColumns: the stored text, which is written back
 * unchanged. Its stored parts stay usable, but it must not be rebuilt.
 */
function parseModuleRow(row, { partsByModuleId, damagedModuleIds }) {
  const constructionOptions = parseJsonColumn(
    constructionOptionsSchema,
    row.constructionOptionsJson,
  );
  const partOverrides = parseJsonColumn(partOverridesSchema, row.partOverridesJson);
  const isDamaged = !constructionOptions || !partOverrides || damagedModuleIds.has(row.id);
  return {
    ...pick(row, PLAIN_FIELDS),
    leftCover: row.leftCover === 1,
    rightCover: row.rightCover === 1,
    constructionOptions: constructionOptions ?? {},
    partOverrides: partOverrides ?? {},
    parts: partsByModuleId[row.id] ?? [],
    ...(isDamaged && {
      damagedColumns: pick(row, ['constructionOptionsJson', 'partOverridesJson']),
    }),
  };
}

function buildModuleRow(projectId, module) {
  return {
    ...pick(module, PLAIN_FIELDS),
    projectId,
    leftCover: module.leftCover,
    rightCover: module.rightCover,
    constructionOptionsJson: JSON.stringify(module.constructionOptions),
    partOverridesJson: JSON.stringify(module.partOverrides),
    ...module.damagedColumns,
  };
}

export async function getDesign(connection, projectId) {
  const project = await getProject(connection, projectId);
  if (!project) return EMPTY_DESIGN;
  const rows = await connection.getAllAsync(
    'SELECT * FROM modules WHERE projectId = ? ORDER BY number',
    [projectId],
  );
  const projectParts = await listProjectParts(connection, projectId);
  return {
    room: {
      widthMm: project.roomWidthMm,
      depthMm: project.roomDepthMm,
      heightMm: project.roomHeightMm,
    },
    modules: rows.map((row) => parseModuleRow(row, projectParts)),
  };
}

/**
 * getDesign that returns the same object until the design is written. The key has updatedAt because
 * a restored backup replaces the rows without saveDesign.
 */
export async function getCachedDesign(connection, projectId) {
  const project = await getProject(connection, projectId);
  const cacheKey = `${projectId} ${project?.updatedAt}`;
  if (lastReadByConnection.get(connection)?.cacheKey !== cacheKey) {
    const design = await getDesign(connection, projectId);
    lastReadByConnection.set(connection, { cacheKey, design });
  }
  return lastReadByConnection.get(connection).design;
}

/** Writes what differs, by object identity, between storedDesign and design. */
export async function saveDesign(connection, projectId, { storedDesign, design }) {
  lastReadByConnection.delete(connection);
  const storedModulesById = keyBy(storedDesign.modules, 'id');
  const modulesById = keyBy(design.modules, 'id');

  for (const { id } of storedDesign.modules) {
    if (!modulesById[id]) await deleteRow(connection, 'modules', id);
  }
  for (const module of design.modules) {
    const storedModule = storedModulesById[module.id];
    if (module !== storedModule)
      await upsertRow(connection, 'modules', buildModuleRow(projectId, module));
    if (module.parts !== storedModule?.parts)
      await replaceModuleParts(connection, module.id, module.parts);
  }

  const { widthMm, depthMm, heightMm } = design.room;
  await updateProject(connection, projectId, {
    roomWidthMm: widthMm,
    roomDepthMm: depthMm,
    roomHeightMm: heightMm,
  });
  if (storedDesign.modules.length === 0 && design.modules.length > 0) {
    await advanceProjectStatus(connection, projectId, 'designed');
  }
}
