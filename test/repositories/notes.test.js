import { createStroke } from '../../lib/measuring/strokes';
import { listProjectDimensions } from '../../repositories/dimensions';
import { getNote, listNotes, saveNote } from '../../repositories/notes';
import { updateRow } from '../../repositories/sql';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedNote } from '../support/seedNote';
import { seedProject } from '../support/seedRecords';

async function setUpNote(noteFields) {
  const database = await createTestDatabase();
  const { id: projectId } = await seedProject(database);
  return { database, projectId, note: await seedNote(database, { projectId, ...noteFields }) };
}

test('reads back a note as it was saved', async () => {
  const { database, note } = await setUpNote({
    title: `Pia'); DROP TABLE dimensions; --`,
    strokes: [createStroke([{ x: -5, y: 7 }])],
    dimensions: [{ label: 'Pé-direito "A"', valueMm: 2600, source: 'laser' }, { label: '007' }],
  });

  expect(await database.runQuery(getNote, note.id)).toEqual(note);
});

test('counts the dimensions of each note', async () => {
  const { database, projectId } = await setUpNote({ dimensions: [{ valueMm: 1 }, {}, {}] });
  await seedNote(database, { projectId, title: 'Door wall' });

  expect(await database.runQuery(listNotes, projectId)).toMatchObject([
    { title: 'Sink wall', dimensionCount: 3, emptyCount: 2 },
    { title: 'Door wall', dimensionCount: 0, emptyCount: 0 },
  ]);
});

test('lists only the filled dimensions of a project', async () => {
  const { database, projectId, note } = await setUpNote({ dimensions: [{}, { valueMm: 3200 }] });

  expect(await database.runQuery(listProjectDimensions, projectId)).toEqual([
    {
      id: note.dimensions[1].id,
      number: 2,
      label: '',
      valueMm: 3200,
      noteTitle: 'Sink wall',
      roomId: null,
    },
  ]);
});

describe.each([
  ['malformed JSON', '{"page":'],
  ['an invalid path', '{"page":{"width":1,"height":1},"strokes":["M0 x"],"lines":{}}'],
])('a sketch with %s', (_description, sketchJson) => {
  async function setUpDamagedNote() {
    const { database, note } = await setUpNote({ dimensions: [{ valueMm: 2450 }] });
    await database.runTransaction(updateRow, 'measurementNotes', note.id, { sketchJson });
    return { database, storedNote: await database.runQuery(getNote, note.id) };
  }

  test('leaves the values readable', async () => {
    const { storedNote } = await setUpDamagedNote();

    expect(storedNote).toMatchObject({ isSketchDamaged: true, dimensions: [{ valueMm: 2450 }] });
  });

  test('is not overwritten', async () => {
    const { database, storedNote } = await setUpDamagedNote();

    await database.runTransaction(saveNote, { storedNote, note: { ...storedNote, title: 'New' } });

    const row = await database.runQuery((connection) =>
      connection.getFirstAsync('SELECT title, sketchJson FROM measurementNotes'),
    );
    expect(row).toEqual({ title: 'New', sketchJson });
  });
});
