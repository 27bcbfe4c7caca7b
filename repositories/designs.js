// lib/rooms/design.js describes a design.
import identity from 'lodash/identity';
import sumBy from 'lodash/sumBy';
import { listRoomModules, saveRoomModules } from './modules';
import { listRoomObstacles, saveRoomObstacles } from './obstacles';
import { updateProject } from './projects';
import { trackProjectStatus } from './projectStatus';
import { listRooms, saveRoom } from './rooms';

function listRoomTotals(connection, projectId) {
  return connection.getAllAsync(
    `SELECT roomId, count(*) AS moduleCount, max(number) AS maxModuleNumber,
       sum((SELECT count(*) FROM parts WHERE moduleId = modules.id)) AS partCount
     FROM modules WHERE projectId = ? GROUP BY roomId`,
    [projectId],
  );
}

async function readDesign(connection, room, roomTotals) {
  const otherTotals = roomTotals.filter(({ roomId }) => roomId !== room.id);
  return {
    room,
    modules: await listRoomModules(connection, room.id),
    obstacles: await listRoomObstacles(connection, room.id),
    otherRooms: {
      moduleCount: sumBy(otherTotals, 'moduleCount'),
      partCount: sumBy(otherTotals, 'partCount'),
      maxModuleNumber: Math.max(0, ...otherTotals.map((totals) => totals.maxModuleNumber)),
    },
  };
}

/** Returns the design of the room roomId, or else of the project's first room, or null. */
export async function getDesign(connection, projectId, roomId) {
  const rooms = await listRooms(connection, projectId);
  const room = roomId ? rooms.find(({ id }) => id === roomId) : rooms[0];
  return room ? readDesign(connection, room, await listRoomTotals(connection, projectId)) : null;
}

/**
 * Returns the designs of all the project's rooms, or of those in roomIds. mapDesign runs between the
 * queries of two rooms, so its work comes in short tasks.
 */
export async function listProjectDesigns(
  connection,
  projectId,
  { roomIds, mapDesign = identity } = {},
) {
  const roomTotals = await listRoomTotals(connection, projectId);
  const designs = [];
  for (const room of await listRooms(connection, projectId)) {
    if (roomIds && !roomIds.includes(room.id)) continue;
    designs.push(mapDesign(await readDesign(connection, room, roomTotals)));
  }
  return designs;
}

/** Writes what differs from storedDesign, which is null for a new room. */
export async function saveDesign(connection, { storedDesign, design }) {
  const { room, modules, obstacles } = design;
  const storedModules = storedDesign?.modules ?? [];
  const storedObstacles = storedDesign?.obstacles ?? [];
  if (room !== storedDesign?.room) await saveRoom(connection, room);
  await saveRoomObstacles(connection, room.id, { storedObstacles, obstacles });
  await trackProjectStatus(connection, room.projectId, () =>
    saveRoomModules(connection, room, { storedModules, modules }),
  );
  await updateProject(connection, room.projectId);
}
