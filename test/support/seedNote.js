import { randomUUID } from 'node:crypto';
import { addDimension, changeDimension, createNote } from '../../lib/measuring/notes';
import { saveNote } from '../../repositories/notes';

/** Returns a note titled "Sink wall". Each of dimensions holds the fields of one dimension. */
export function buildTestNote({ projectId, dimensions = [], ...fields } = {}) {
  let note = { ...createNote({ id: randomUUID(), projectId, title: 'Sink wall' }), ...fields };
  for (const dimensionFields of dimensions) {
    const id = randomUUID();
    note = changeDimension(addDimension(note, { id }), id, dimensionFields);
  }
  return note;
}

export async function seedNote(database, fields) {
  const note = buildTestNote(fields);
  await database.runTransaction(saveNote, { storedNote: null, note });
  return note;
}
