import { FILE_TYPES } from '../../../constants/storage';
import { listProjectDesigns, saveDesign } from '../../../repositories/designs';
import { copyNote, listNotes } from '../../../repositories/notes';
import { insertProject } from '../../../repositories/projects';
import { discardFiles } from '../../../utils/discardFiles';

/**
 * Copies project with its notes, photos and design, but not its quotes, under name. Returns the id
 * of the copy. A note whose photo file is missing is copied without a photo.
 */
export async function duplicateProject({ createId, database, files }, project, name) {
  const copyId = createId();
  const copiedPaths = [];

  async function copyPhoto(photoPath) {
    if (!photoPath || !files.hasFile(photoPath)) return null;
    const copiedPath = await files.importFile(files.getUri(photoPath), FILE_TYPES.photo);
    copiedPaths.push(copiedPath);
    return copiedPath;
  }

  async function copyRecords(connection) {
    await insertProject(connection, { id: copyId, clientId: project.clientId, name });
    for (const note of await listNotes(connection, project.id)) {
      const photoPath = await copyPhoto(note.photoPath);
      await copyNote(connection, note.id, { projectId: copyId, photoPath, createId });
    }
    for (const design of await listProjectDesigns(connection, project.id)) {
      const room = { ...design.room, id: createId(), projectId: copyId };
      const modules = design.modules.map((module) => ({ ...module, id: createId() }));
      await saveDesign(connection, { storedDesign: null, design: { room, modules } });
    }
  }

  try {
    await database.runTransaction(copyRecords);
  } catch (error) {
    await discardFiles(files, copiedPaths);
    throw error;
  }
  return copyId;
}
