import { screen } from '@testing-library/react-native';
import { getDesign } from '../../repositories/designs';
import { listProjects } from '../../repositories/projects';
import { pauseDatabase } from '../support/appEvents';
import { createTestServices } from '../support/createTestServices';
import { openProject, renderApp } from '../support/renderApp';
import { seedRoom } from '../support/seedQuoteRecords';
import { buildTestModule, seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

async function renderWithProjects() {
  const services = await createTestServices();
  await seedProject(services.database, { modules: [buildTestModule('base', { widthMm: 800 })] });
  await seedProject(services.database, { name: 'Bedroom', status: 'approved' });
  return renderApp(services);
}

test('adds a project for a client who is added on the spot', async () => {
  const { database } = await renderApp();
  await pressTab('Projects');

  await pressButton('Add project');
  await fillField('Client name', 'Padaria Central');
  await pressButton('Add as a new client');
  await pressControl('radio', 'Kitchen');
  await pressButton('Save');

  expect(await database.runQuery(listProjects)).toMatchObject([
    { name: 'Kitchen', clientName: 'Padaria Central', status: 'draft' },
  ]);
});

test('filters the list by status', async () => {
  await renderWithProjects();
  await pressTab('Projects');

  await pressControl('radio', 'More');
  await pressButton('Approved');

  expect(screen.getByText('Bedroom')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen')).toBeNull();
});

test('the joiner can set an earlier status', async () => {
  await renderWithProjects();
  await openProject('Bedroom');

  await pressButton('Status');
  await pressButton('Measured');

  expect(await screen.findByRole('button', { name: 'Status' })).toHaveTextContent(/Measured/);
});

test('a duplicate has the same parts', async () => {
  const { database } = await renderWithProjects();
  await openProject();

  await pressButton('Project menu');
  await pressButton('Duplicate project');
  await pressButton('Save');

  const [copy] = await database.runQuery(listProjects, { query: 'Kitchen (copy)' });
  const { modules } = await database.runQuery(getDesign, copy.id);
  expect(modules[0].parts).toEqual(buildTestModule('base', { widthMm: 800 }).parts);
});

test('a duplicate that finishes after the user has gone back appears in the list', async () => {
  const { database } = await renderWithProjects();
  await openProject();
  await pressButton('Project menu');
  await pressButton('Duplicate project');
  const resumeDatabase = pauseDatabase(database);
  await pressButton('Save');
  await pressButton('Close');
  await pressButton('Back');

  await resumeDatabase();

  expect(await screen.findByRole('button', { name: /^Kitchen \(copy\)/ })).toBeOnTheScreen();
});

test('a deleted project leaves the list', async () => {
  await renderWithProjects();
  await openProject();

  await pressButton('Project menu');
  await pressButton('Delete project');
  await pressButton('Delete');

  expect(await screen.findByText('Bedroom')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen')).toBeNull();
});

test("a furnished room's menu offers Present", async () => {
  const services = await createTestServices();
  const { id } = await seedProject(services.database, { modules: [buildTestModule('base')] });
  await seedRoom(services.database, id, { name: 'Hall' });
  await renderApp(services);
  await openProject();

  await pressButton('Kitchen: room menu');

  expect(await screen.findByRole('button', { name: 'Present' })).toBeVisible();
});
