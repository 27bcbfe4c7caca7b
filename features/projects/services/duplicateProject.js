import { EMPTY_DESIGN, getDesign, saveDesign } from '../../../repositories/designs';
import { insertProject } from '../../../repositories/projects';

/** Copies project and its design, but not its quotes, under name. Returns the id of the copy. */
export async function duplicateProject({ createId, database }, project, name) {
  const copyId = createId();
  await database.runTransaction(async (connection) => {
    const design = await getDesign(connection, project.id);
    const modules = design.modules.map((module) => ({ ...module, id: createId() }));
    await insertProject(connection, { id: copyId, clientId: project.clientId, name });
    await saveDesign(connection, copyId, {
      storedDesign: EMPTY_DESIGN,
      design: { ...design, modules },
    });
  });
  return copyId;
}
