import { screen } from '@testing-library/react-native';
import { FILE_TYPES } from '../../constants/storage';
import { listClients } from '../../repositories/clients';
import { countProjects } from '../../repositories/projects';
import { insertRow } from '../../repositories/sql';
import { advanceTime, changeAppState } from '../support/appEvents';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient, seedProject } from '../support/seedRecords';
import { fillField, pressButton } from '../support/userActions';

/** Starts the app with one client, who has a project, a quote PDF and a visit tomorrow at 10:00. */
async function renderWithClient(options) {
  const services = await createTestServices(options);
  const { database, files } = services;
  const { id: clientId } = await seedClient(database, {
    city: 'Campinas',
    phone: '(19) 99999-0000',
  });
  const { id: projectId } = await seedProject(database, { clientId });
  const pdfPath = await files.importFile(PICKED_IMAGE_URI, FILE_TYPES.quotePdf);
  await database.runTransaction(insertRow, 'quotes', {
    id: 'quote',
    projectId,
    number: 1,
    marginPct: 0,
    pdfPath,
    createdAt: new Date().toISOString(),
  });
  await seedAppointment(database, { clientId, startsAt: '2027-01-12T10:00' });
  return renderApp(services);
}

async function deleteClient() {
  await pressButton('Casa Ipê');
  await pressButton('Delete client');
  await pressButton('Delete');
  await screen.findByText('No clients yet');
}

test("lists the city and next appointment in the phone's language", async () => {
  await renderWithClient({ locale: 'pt-BR' });

  expect(await screen.findByRole('button', { name: 'Casa Ipê' })).toHaveTextContent(
    /CampinasVisitaAmanhã 10:00/,
  );
});

test('lists a visit as today when the app returns to the foreground on its day', async () => {
  await renderWithClient();
  await screen.findByText(/^Tomorrow 10:00/);
  jest.setSystemTime(new Date('2027-01-12T08:00'));

  await changeAppState('active');

  expect(await screen.findByText(/^Today 10:00/)).toBeOnTheScreen();
});

test('lists a visit as today from midnight', async () => {
  await renderWithClient();
  jest.setSystemTime(new Date('2027-01-12T00:00'));

  await advanceTime(30000);

  expect(screen.getByText(/^Today 10:00/)).toBeOnTheScreen();
});

test('lists the year of a visit in another year', async () => {
  jest.setSystemTime(new Date('2026-12-20T08:00'));

  await renderWithClient();

  expect(await screen.findByText('01/12/2027')).toBeOnTheScreen();
});

test.each([
  ['Save anyway', 2],
  ['Close', 1],
])('asks about an existing name, and "%s" leaves %i clients', async (answer, expectedCount) => {
  const { database } = await renderWithClient();
  await pressButton('Add client');
  await fillField('Name', 'casa ipe');

  await pressButton('Save');
  await pressButton(answer);

  expect(await database.runQuery(listClients)).toHaveLength(expectedCount);
});

test('says so when the search finds nobody', async () => {
  await renderWithClient();

  await fillField('Search clients', 'Aurora');

  expect(await screen.findByText('No client found')).toBeOnTheScreen();
});

test('refuses a blank name', async () => {
  const { database } = await renderApp();
  await pressButton('Add client');

  await fillField('Name', '   ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(await database.runQuery(listClients)).toEqual([]);
});

test('shows an edit on the detail screen', async () => {
  await renderWithClient();
  await pressButton('Casa Ipê');

  await pressButton('Edit client');
  await fillField('Address', 'Rua das Flores, 12');
  await pressButton('Save');

  expect(await screen.findByText('Rua das Flores, 12')).toBeOnTheScreen();
});

test('keeps the typed text when the user declines to discard it', async () => {
  await renderApp();
  await pressButton('Add client');
  await fillField('Name', 'Padaria');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padaria');
});

test('leaves the form when the user discards the changes', async () => {
  await renderApp();
  await pressButton('Add client');
  await fillField('Name', 'Padaria');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('a full disk shows an error and keeps the typed text', async () => {
  const { database } = await renderApp();
  await pressButton('Add client');
  await fillField('Name', 'Padaria');
  jest
    .spyOn(database, 'runTransaction')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padaria');
});

test.each([
  ['Call', 'tel:19999990000'],
  ['WhatsApp', 'https://wa.me/5519999990000'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const { linking } = await renderWithClient();
  await pressButton('Casa Ipê');

  await pressButton(buttonName);

  expect(linking.openedUrls).toEqual([expectedUrl]);
});

test('the delete confirmation counts what will go', async () => {
  await renderWithClient();
  await pressButton('Casa Ipê');

  await pressButton('Delete client');

  expect(await screen.findByText(/1 project.*1 quote.*1 appointment/s)).toBeOnTheScreen();
});

test("deleting a client deletes the client's projects", async () => {
  const { database } = await renderWithClient();

  await deleteClient();

  expect(await database.runQuery(countProjects)).toBe(0);
});

test("deleting a client deletes the client's files", async () => {
  const { files } = await renderWithClient();

  await deleteClient();

  expect(files.urisByPath.size).toBe(0);
});
