import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import { obstacleSchema } from '../lib/records/obstacle';
import { deleteRow, upsertRow } from './sql';

const COLUMNS = Object.keys(obstacleSchema.shape);

export function listRoomObstacles(connection, roomId) {
  return connection.getAllAsync(
    `SELECT ${COLUMNS.join(', ')} FROM obstacles WHERE roomId = ? ORDER BY id`,
    [roomId],
  );
}

/** Writes what differs, by object identity, between storedObstacles and obstacles. */
export async function saveRoomObstacles(connection, roomId, { storedObstacles, obstacles }) {
  for (const { id } of differenceBy(storedObstacles, obstacles, 'id')) {
    await deleteRow(connection, 'obstacles', id);
  }
  for (const obstacle of difference(obstacles, storedObstacles)) {
    await upsertRow(connection, 'obstacles', { ...obstacleSchema.parse(obstacle), roomId });
  }
}
