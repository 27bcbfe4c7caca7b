import { randomUUID } from 'node:crypto';
import { deleteAppointment, updateAppointment } from '../../repositories/appointments';
import { deleteNote } from '../../repositories/notes';
import { getProject, updateProject } from '../../repositories/projects';
import { deleteQuote, insertQuote, updateQuote } from '../../repositories/quotes';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedAppointment } from '../support/seedAppointment';
import { seedNote } from '../support/seedNote';
import { buildTestModule, changeStoredDesign, seedProject } from '../support/seedRecords';

let database;
let project;
let quoteCount;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await seedProject(database);
  quoteCount = 0;
});

async function readStatus({ id } = project) {
  return (await database.runQuery(getProject, id)).status;
}

function seedFilledNote() {
  return seedNote(database, { projectId: project.id, dimensions: [{ valueMm: 2450 }] });
}

function replaceModules(modules) {
  return database.runTransaction(changeStoredDesign, { projectId: project.id }, () => ({
    modules,
  }));
}

async function seedExportedQuote(status = 'draft') {
  const id = randomUUID();
  quoteCount += 1;
  await database.runTransaction(insertQuote, {
    id,
    projectId: project.id,
    number: quoteCount,
    marginPct: 0,
  });
  await database.runTransaction(updateQuote, id, { pdfPath: `quotes/${id}.pdf`, status });
  return id;
}

function seedDoneDelivery() {
  const { id: projectId, clientId } = project;
  return seedAppointment(database, { clientId, projectId, type: 'delivery', done: 1 });
}

test.each([
  ['a dimension value', 'measured', seedFilledNote],
  ['a module', 'designed', () => replaceModules([buildTestModule('base')])],
  ['an exported quote', 'quoted', () => seedExportedQuote()],
  ['an accepted quote', 'approved', () => seedExportedQuote('accepted')],
  ['a done delivery', 'delivered', seedDoneDelivery],
])('%s makes the project %s', async (_, expectedStatus, seedCause) => {
  await seedCause();

  expect(await readStatus()).toBe(expectedStatus);
});

test('an empty dimension leaves the project a draft', async () => {
  await seedNote(database, { projectId: project.id, dimensions: [{ valueMm: null }] });

  expect(await readStatus()).toBe('draft');
});

test('the cause of an earlier status does not move the project back', async () => {
  await seedExportedQuote('accepted');

  await seedFilledNote();

  expect(await readStatus()).toBe('approved');
});

test('deleting the only filled note returns the project to draft', async () => {
  const note = await seedFilledNote();

  await database.runTransaction(deleteNote, note.id);

  expect(await readStatus()).toBe('draft');
});

test('deleting the last module returns the project to measured', async () => {
  await seedFilledNote();
  await replaceModules([buildTestModule('base')]);

  await replaceModules([]);

  expect(await readStatus()).toBe('measured');
});

test('rejecting the accepted quote returns the project to quoted', async () => {
  const quoteId = await seedExportedQuote('accepted');

  await database.runTransaction(updateQuote, quoteId, { status: 'rejected' });

  expect(await readStatus()).toBe('quoted');
});

test('deleting the accepted quote returns the project to designed', async () => {
  await replaceModules([buildTestModule('base')]);
  const quoteId = await seedExportedQuote('accepted');

  await database.runTransaction(deleteQuote, quoteId);

  expect(await readStatus()).toBe('designed');
});

test.each([{ done: 0 }, { type: 'visit' }, { projectId: null }])(
  'changing the done delivery to %j returns the project to approved',
  async (changes) => {
    await seedExportedQuote('accepted');
    const delivery = await seedDoneDelivery();

    await database.runTransaction(updateAppointment, delivery.id, changes);

    expect(await readStatus()).toBe('approved');
  },
);

test('deleting the done delivery returns the project to approved', async () => {
  await seedExportedQuote('accepted');
  const delivery = await seedDoneDelivery();

  await database.runTransaction(deleteAppointment, delivery.id);

  expect(await readStatus()).toBe('approved');
});

test('a done delivery that changes project delivers the new one', async () => {
  const delivery = await seedDoneDelivery();
  const otherProject = await seedProject(database, { clientId: project.clientId });

  await database.runTransaction(updateAppointment, delivery.id, { projectId: otherProject.id });

  expect(await readStatus(otherProject)).toBe('delivered');
});

describe('a status that the joiner set', () => {
  beforeEach(async () => {
    await seedFilledNote();
    await seedExportedQuote();
    await database.runTransaction(updateProject, project.id, { status: 'designed' });
  });

  test('stays through a write that is no status event', async () => {
    await seedFilledNote();

    expect(await readStatus()).toBe('designed');
  });

  test('ends at the next export', async () => {
    await seedExportedQuote();

    expect(await readStatus()).toBe('quoted');
  });
});
