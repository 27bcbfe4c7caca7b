import differenceBy from 'lodash/differenceBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { dimensionSchema } from '../lib/records/note';
import { deleteRow, insertRows, updateRow } from './sql';

// The line is stored in the note's sketchJson.
const COLUMNS = Object.keys(dimensionSchema.omit({ line: true }).shape);

export function listNoteDimensions(connection, noteId) {
  return connection.getAllAsync(
    `SELECT ${COLUMNS.join(', ')} FROM dimensions WHERE noteId = ? ORDER BY number`,
    [noteId],
  );
}

/** Returns the project's filled dimensions, note by note. label is '' when none was typed. */
export function listProjectDimensions(connection, projectId) {
  return connection.getAllAsync(
    `SELECT dimensions.id, number, label, valueMm, roomId, title AS noteTitle
     FROM dimensions JOIN measurementNotes ON measurementNotes.id = noteId
     WHERE projectId = ? AND valueMm IS NOT NULL
     ORDER BY createdAt, measurementNotes.rowid, number`,
    [projectId],
  );
}

export function insertDimensions(connection, noteId, dimensions) {
  const rows = dimensions.map((dimension) => ({ ...pick(dimension, COLUMNS), noteId }));
  return insertRows(connection, 'dimensions', rows);
}

/** Writes what differs, by object identity, between storedDimensions and dimensions. */
export async function saveDimensions(connection, noteId, { storedDimensions, dimensions }) {
  for (const { id } of differenceBy(storedDimensions, dimensions, 'id')) {
    await deleteRow(connection, 'dimensions', id);
  }
  await insertDimensions(connection, noteId, differenceBy(dimensions, storedDimensions, 'id'));

  const storedById = keyBy(storedDimensions, 'id');
  for (const dimension of dimensions) {
    if (storedById[dimension.id] && storedById[dimension.id] !== dimension) {
      await updateRow(connection, 'dimensions', dimension.id, pick(dimension, COLUMNS));
    }
  }
}
