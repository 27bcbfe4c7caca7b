import { FILE_TYPES } from '../../constants/storage';
import { duplicateProject } from '../../features/projects/services/duplicateProject';
import { removeProject } from '../../features/projects/services/removeProject';
import { getNote, listNotes } from '../../repositories/notes';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { seedNote } from '../support/seedNote';
import { seedProject } from '../support/seedRecords';

async function setUpProject() {
  const services = await createTestServices();
  const project = await seedProject(services.database);
  const note = await seedNote(services.database, {
    projectId: project.id,
    photoPath: await services.files.importFile(PICKED_IMAGE_URI, FILE_TYPES.photo),
    dimensions: [{ label: 'Width', valueMm: 3200, source: 'laser' }],
  });
  return { services, project, note };
}

async function getFirstNote({ database }, projectId) {
  const [{ id }] = await database.runQuery(listNotes, projectId);
  return database.runQuery(getNote, id);
}

test('copies the dimensions with their lines', async () => {
  const { services, project, note } = await setUpProject();

  const copyId = await duplicateProject(services, project, 'Copy');

  expect((await getFirstNote(services, copyId)).dimensions).toEqual([
    { ...note.dimensions[0], id: expect.any(String) },
  ]);
});

test('keeps the copied photo when the original project is deleted', async () => {
  const { services, project } = await setUpProject();
  const copyId = await duplicateProject(services, project, 'Copy');

  await removeProject(services, project.id);

  const { photoPath } = await getFirstNote(services, copyId);
  expect([...services.files.urisByPath]).toEqual([[photoPath, PICKED_IMAGE_URI]]);
});

test('copies a note whose photo file is missing', async () => {
  const { services, project, note } = await setUpProject();
  await services.files.deleteFile(note.photoPath);

  const copyId = await duplicateProject(services, project, 'Copy');

  expect(await getFirstNote(services, copyId)).toMatchObject({
    title: 'Sink wall',
    photoPath: null,
  });
});

test('deletes the copied photos when the duplication fails', async () => {
  const { services, project, note } = await setUpProject();
  const createConflictingId = () => note.id;

  await expect(
    duplicateProject({ ...services, createId: createConflictingId }, project, 'Copy'),
  ).rejects.toThrow('UNIQUE');

  expect([...services.files.urisByPath.keys()]).toEqual([note.photoPath]);
});
