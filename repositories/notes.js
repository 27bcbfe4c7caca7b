import { BLANK_PAGE } from '../lib/measuring/page';
import { parseStroke } from '../lib/measuring/strokes';
import { sketchSchema } from '../lib/records/note';
import { insertDimensions, listNoteDimensions, saveDimensions } from './dimensions';
import { updateProject } from './projects';
import { trackOwnerStatus, trackProjectStatus } from './projectStatus';
import { deleteRow, insertRow, parseJsonColumn, updateRow } from './sql';

function buildSketchJson({ page, strokes, dimensions }) {
  const drawnDimensions = dimensions.filter(({ line }) => line);
  return JSON.stringify({
    page,
    strokes: strokes.map((stroke) => stroke.path),
    lines: Object.fromEntries(drawnDimensions.map(({ number, line }) => [number, line])),
  });
}

/** Returns the note, or null. If its sketchJson is invalid, it has its values but no drawing. */
export async function getNote(connection, noteId) {
  const row = await connection.getFirstAsync(
    'SELECT id, projectId, roomId, title, photoPath, sketchJson FROM measurementNotes WHERE id = ?',
    [noteId],
  );
  if (!row) return null;
  const { sketchJson, ...fields } = row;
  const sketch = parseJsonColumn(sketchSchema, sketchJson);
  const dimensions = await listNoteDimensions(connection, noteId);
  return {
    ...fields,
    page: sketch?.page ?? BLANK_PAGE,
    strokes: sketch?.strokes.map(parseStroke) ?? [],
    dimensions: dimensions.map((dimension) => ({
      ...dimension,
      line: sketch?.lines[dimension.number] ?? null,
    })),
    isSketchDamaged: !sketch,
  };
}

export async function getNotePhotoPath(connection, noteId) {
  const row = await connection.getFirstAsync(
    'SELECT photoPath FROM measurementNotes WHERE id = ?',
    [noteId],
  );
  return row?.photoPath ?? null;
}

/** Returns [{ id, title, photoPath, roomId, roomName, dimensionCount, emptyCount }], oldest first. */
export function listNotes(connection, projectId) {
  return connection.getAllAsync(
    `SELECT measurementNotes.id, title, photoPath, roomId,
       (SELECT name FROM rooms WHERE rooms.id = roomId) AS roomName,
       count(dimensions.id) AS dimensionCount, count(dimensions.id) - count(valueMm) AS emptyCount
     FROM measurementNotes LEFT JOIN dimensions ON noteId = measurementNotes.id
     WHERE projectId = ? GROUP BY measurementNotes.id ORDER BY createdAt, measurementNotes.rowid`,
    [projectId],
  );
}

/** Writes note over storedNote, which is null for a new note. A damaged sketch stays as stored. */
export async function saveNote(connection, { storedNote, note }) {
  const { id, projectId, roomId, title, photoPath, dimensions } = note;
  const row = {
    roomId,
    title,
    // An editor that has closed may have written a photo since storedNote was read.
    ...(photoPath !== storedNote?.photoPath && { photoPath }),
    ...(!note.isSketchDamaged && { sketchJson: buildSketchJson(note) }),
  };
  if (storedNote) {
    await updateRow(connection, 'measurementNotes', id, row);
  } else {
    const createdAt = new Date().toISOString();
    await insertRow(connection, 'measurementNotes', { ...row, id, projectId, createdAt });
  }

  const storedDimensions = storedNote?.dimensions ?? [];
  await trackProjectStatus(connection, projectId, () =>
    saveDimensions(connection, id, { storedDimensions, dimensions }),
  );
  await updateProject(connection, projectId);
}

/**
 * Copies a note and its dimensions to the project projectId. photoPath is the copy's own file, and
 * getCopyId(id) returns the id of any record's copy.
 */
export async function copyNote(connection, noteId, { projectId, roomId, photoPath, getCopyId }) {
  const copyId = getCopyId(noteId);
  await connection.runAsync(
    `INSERT INTO measurementNotes (id, projectId, roomId, photoPath, title, sketchJson, createdAt)
     SELECT ?, ?, ?, ?, title, sketchJson, createdAt FROM measurementNotes WHERE id = ?`,
    [copyId, projectId, roomId, photoPath, noteId],
  );
  const dimensions = await listNoteDimensions(connection, noteId);
  const copies = dimensions.map((dimension) => ({ ...dimension, id: getCopyId(dimension.id) }));
  await trackProjectStatus(connection, projectId, () =>
    insertDimensions(connection, copyId, copies),
  );
}

export function deleteNote(connection, noteId) {
  return trackOwnerStatus(connection, 'measurementNotes', noteId, () =>
    deleteRow(connection, 'measurementNotes', noteId),
  );
}
