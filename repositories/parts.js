import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { hardwareItemsSchema, motionSchema } from '../lib/furniture/schemas';
import { insertRows, parseJsonColumn } from './sql';

// The fields that have the same name and value in a part and in its row.
function pickPlainFields(source) {
  return {
    key: source.key,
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
    decorName: source.decorName ?? null,
    grainAxis: source.grainAxis,
    qty: source.qty,
    groupKey: source.groupKey ?? null,
    grooveEdge: source.grooveEdge ?? null,
  };
}

export async function replaceModuleParts(connection, moduleId, parts) {
  await connection.runAsync('DELETE FROM parts WHERE moduleId = ?', [moduleId]);
  const rows = parts.map((part, sortIndex) => ({
    ...pickPlainFields(part),
    moduleId,
    sortIndex,
    bandTop: part.bandEdges.top,
    bandRight: part.bandEdges.right,
    bandBottom: part.bandEdges.bottom,
    bandLeft: part.bandEdges.left,
    grainLocked: part.grainLocked,
    motionJson: part.motion ? JSON.stringify(part.motion) : null,
    hardwareItemsJson: part.hardwareItems.length > 0 ? JSON.stringify(part.hardwareItems) : null,
    ...part.damagedColumns,
  }));
  await insertRows(connection, 'parts', rows);
}

/**
 * Returns the project's parts as { partsByModuleId, damagedModuleIds }. A module is damaged when a
 * JSON column of one of its parts fails validation. That field then reads as empty, and the part
 * gets damagedColumns: the stored text, which is written back unchanged.
 */
export async function listProjectParts(connection, projectId) {
  const rows = await connection.getAllAsync(
    `SELECT parts.* FROM parts JOIN modules ON modules.id = moduleId
     WHERE projectId = ? ORDER BY sortIndex`,
    [projectId],
  );
  // A design repeats a few JSON values many times, so each is validated once.
  const parseMotion = memoize((json) =>
    json === null ? null : parseJsonColumn(motionSchema, json),
  );
  const parseHardwareItems = memoize((json) =>
    json === null ? [] : parseJsonColumn(hardwareItemsSchema, json),
  );

  const partsByModuleId = {};
  const damagedModuleIds = new Set();
  for (const row of rows) {
    const motion = parseMotion(row.motionJson);
    const hardwareItems = parseHardwareItems(row.hardwareItemsJson);
    const isDamaged = motion === undefined || hardwareItems === undefined;
    if (isDamaged) damagedModuleIds.add(row.moduleId);
    partsByModuleId[row.moduleId] ??= [];
    partsByModuleId[row.moduleId].push({
      ...pickPlainFields(row),
      bandEdges: {
        top: row.bandTop === 1,
        right: row.bandRight === 1,
        bottom: row.bandBottom === 1,
        left: row.bandLeft === 1,
      },
      grainLocked: row.grainLocked === 1,
      motion: motion ?? null,
      hardwareItems: hardwareItems ?? [],
      ...(isDamaged && { damagedColumns: pick(row, ['motionJson', 'hardwareItemsJson']) }),
    });
  }
  return { partsByModuleId, damagedModuleIds };
}
