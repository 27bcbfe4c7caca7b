import { randomUUID } from 'node:crypto';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { createModule } from '../../lib/furniture/createModule';
import { insertClient } from '../../repositories/clients';
import { getDesign, saveDesign } from '../../repositories/designs';
import { insertProject } from '../../repositories/projects';
import { createDesign } from './buildDesigns';

/** Returns a module with an id and its parts. */
export function buildTestModule(kind, properties) {
  return rebuildModule(createModule(kind, { id: randomUUID(), ...properties }));
}

export async function seedClient(database, fields) {
  const client = { id: randomUUID(), name: 'Casa Ipê', ...fields };
  await database.runTransaction(insertClient, client);
  return client;
}

/** Stores a project named "Kitchen", with a new client unless fields has a clientId. */
export async function seedProject(
  database,
  { room, modules, obstacles, otherRooms, ...fields } = {},
) {
  const clientId = fields.clientId ?? (await seedClient(database)).id;
  const project = { id: randomUUID(), name: 'Kitchen', ...fields, clientId };
  await database.runTransaction(async (connection) => {
    await insertProject(connection, project);
    const storedRoom = { id: randomUUID(), projectId: project.id, name: project.name, ...room };
    const design = createDesign({ room: storedRoom, modules, obstacles, otherRooms });
    await saveDesign(connection, { storedDesign: null, design });
  });
  return project;
}

/** Stores the design of a room, by default the first, with the fields of getChanges(storedDesign). */
export async function changeStoredDesign(connection, { projectId, roomId }, getChanges) {
  const storedDesign = await getDesign(connection, projectId, roomId);
  await saveDesign(connection, {
    storedDesign,
    design: { ...storedDesign, ...getChanges(storedDesign) },
  });
}
