// A cut list covers the rooms of the accepted quote, or all rooms without one. The table holds only
// the joiner's exceptions, so a new room and a newly accepted quote take effect.
import { getAcceptedRoomIds } from './quotes';
import { listRooms } from './rooms';
import { insertRows } from './sql';

/** Returns [{ roomId, isIncluded }] for every room, without the joiner's exceptions. */
async function listDefaultChoices(connection, projectId) {
  const acceptedRoomIds = await getAcceptedRoomIds(connection, projectId);
  const rooms = await listRooms(connection, projectId);
  return rooms.map(({ id }) => ({ roomId: id, isIncluded: acceptedRoomIds?.includes(id) ?? true }));
}

/** Returns the ids of the rooms that the cut list covers. If all those are deleted, it covers all. */
export async function listCutListRoomIds(connection, projectId) {
  const exceptions = await connection.getAllAsync(
    'SELECT roomId, isIncluded FROM cutListRooms JOIN rooms ON id = roomId WHERE projectId = ?',
    [projectId],
  );
  const choices = (await listDefaultChoices(connection, projectId)).map(
    (choice) => exceptions.find(({ roomId }) => roomId === choice.roomId) ?? choice,
  );
  const includedChoices = choices.filter(({ isIncluded }) => isIncluded);
  return (includedChoices.length > 0 ? includedChoices : choices).map(({ roomId }) => roomId);
}

export async function saveCutListRoomIds(connection, projectId, roomIds) {
  const exceptions = (await listDefaultChoices(connection, projectId))
    .filter(({ roomId, isIncluded }) => roomIds.includes(roomId) !== isIncluded)
    .map(({ roomId, isIncluded }) => ({ roomId, isIncluded: Number(!isIncluded) }));
  await connection.runAsync(
    'DELETE FROM cutListRooms WHERE roomId IN (SELECT id FROM rooms WHERE projectId = ?)',
    [projectId],
  );
  await insertRows(connection, 'cutListRooms', exceptions);
}
