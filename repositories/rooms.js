import { roomSchema } from '../lib/records/room';
import { deleteRow, upsertRow } from './sql';

export function saveRoom(connection, room) {
  return upsertRow(connection, 'rooms', roomSchema.parse(room));
}

export function listRooms(connection, projectId) {
  return connection.getAllAsync('SELECT * FROM rooms WHERE projectId = ? ORDER BY sortIndex', [
    projectId,
  ]);
}

export function deleteRoom(connection, roomId) {
  return deleteRow(connection, 'rooms', roomId);
}

/** Counts the records that deleting the room also deletes. */
export function countRoomRecords(connection, roomId) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM modules WHERE roomId = ?1) AS moduleCount,
       (SELECT count(*) FROM obstacles WHERE roomId = ?1) AS obstacleCount,
       (SELECT count(picturePath) FROM presentations WHERE roomId = ?1) AS pictureCount,
       (SELECT count(*) FROM quoteItems JOIN quotes ON quotes.id = quoteId
         WHERE roomId = ?1 AND frozenAt IS NULL) AS draftItemCount`,
    [roomId],
  );
}
