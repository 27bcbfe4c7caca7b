import { randomUUID } from 'node:crypto';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { createModule } from '../../lib/furniture/createModule';
import { insertClient } from '../../repositories/clients';
import { EMPTY_DESIGN, saveDesign } from '../../repositories/designs';
import { insertProject } from '../../repositories/projects';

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
  { modules = [], room = EMPTY_DESIGN.room, ...fields } = {},
) {
  const clientId = fields.clientId ?? (await seedClient(database)).id;
  const project = { id: randomUUID(), name: 'Kitchen', ...fields, clientId };
  await database.runTransaction(async (connection) => {
    await insertProject(connection, project);
    await saveDesign(connection, project.id, {
      storedDesign: EMPTY_DESIGN,
      design: { room, modules },
    });
  });
  return project;
}
