import { roomSchema } from '../lib/records/room';
import { upsertRow } from './sql';

export function saveRoom(connection, room) {
  return upsertRow(connection, 'rooms', roomSchema.parse(room));
}

export function listRooms(connection, projectId) {
  return connection.getAllAsync('SELECT * FROM rooms WHERE projectId = ? ORDER BY sortIndex', [
    projectId,
  ]);
}
