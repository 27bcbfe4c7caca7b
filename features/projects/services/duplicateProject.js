import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { findFileType } from '../../../lib/backup/format';
import { BAND_THICKNESS_FIELDS } from '../../../lib/records/project';
import { DIMENSION_ID_FIELDS } from '../../../lib/records/room';
import { copyDesign } from '../../../lib/rooms/design';
import { listProjectDesigns, saveDesign } from '../../../repositories/designs';
import { copyNote, listNotes } from '../../../repositories/notes';
import { getPresentation, savePresentation } from '../../../repositories/presentations';
import { insertProject, updateProject } from '../../../repositories/projects';
import { discardFilesOnFailure } from '../../../utils/discardFiles';

/**
 * Copies project with its notes, photos and design, but not its quotes, under name. Returns the id
 * of the copy. A note whose photo file is missing is copied without a photo.
 */
export async function duplicateProject({ createId, database, files }, project, name) {
  const copyId = createId();
  const copiedPaths = [];
  // Rooms and notes refer to each other, so their copies must agree on the new ids.
  const getCopyId = memoize((id) => id && createId());

  function copyRoom(room) {
    const ids = pick(room, ['id', ...Object.values(DIMENSION_ID_FIELDS)]);
    return { ...room, ...mapValues(ids, getCopyId), projectId: copyId };
  }

  async function copyFile(path) {
    if (!path || !files.hasFile(path)) return null;
    const copiedPath = await files.importFile(files.getUri(path), findFileType(path));
    copiedPaths.push(copiedPath);
    return copiedPath;
  }

  async function copyRecords(connection) {
    await insertProject(connection, {
      ...pick(project, ['clientId', 'name', ...BAND_THICKNESS_FIELDS]),
      id: copyId,
    });
    for (const design of await listProjectDesigns(connection, project.id)) {
      const room = copyRoom(design.room);
      await saveDesign(connection, {
        storedDesign: null,
        design: copyDesign(design, room, createId),
      });
      const presentation = await getPresentation(connection, design.room.id);
      const picturePath = await copyFile(presentation?.picturePath);
      await savePresentation(connection, room.id, { ...presentation, picturePath });
    }
    for (const note of await listNotes(connection, project.id)) {
      const photoPath = await copyFile(note.photoPath);
      const roomId = getCopyId(note.roomId);
      await copyNote(connection, note.id, { projectId: copyId, roomId, photoPath, getCopyId });
    }
    // Renaming last also renames a room that has the project's name.
    await updateProject(connection, copyId, { name });
  }

  await discardFilesOnFailure(files, copiedPaths, () => database.runTransaction(copyRecords));
  return copyId;
}
