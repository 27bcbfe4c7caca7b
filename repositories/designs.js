// A design is { room, modules }: one room and what stands in it.
import { listRoomModules, saveRoomModules } from './modules';
import { updateProject } from './projects';
import { trackProjectStatus } from './projectStatus';
import { listRooms, saveRoom } from './rooms';

async function readDesign(connection, room) {
  return { room, modules: await listRoomModules(connection, room.id) };
}

/** Returns the design of the room roomId, or else of the project's first room, or null. */
export async function getDesign(connection, projectId, roomId) {
  const rooms = await listRooms(connection, projectId);
  const room = roomId ? rooms.find(({ id }) => id === roomId) : rooms[0];
  return room ? readDesign(connection, room) : null;
}

export async function listProjectDesigns(connection, projectId) {
  const designs = [];
  for (const room of await listRooms(connection, projectId)) {
    designs.push(await readDesign(connection, room));
  }
  return designs;
}

/** Writes what differs from storedDesign, which is null for a new room. */
export async function saveDesign(connection, { storedDesign, design: { room, modules } }) {
  const storedModules = storedDesign?.modules ?? [];
  if (room !== storedDesign?.room) await saveRoom(connection, room);
  await trackProjectStatus(connection, room.projectId, () =>
    saveRoomModules(connection, room, { storedModules, modules }),
  );
  await updateProject(connection, room.projectId);
}
