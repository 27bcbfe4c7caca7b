import map from 'lodash/map';
import { getAppointment } from '../../repositories/appointments';
import { deleteClient } from '../../repositories/clients';
import { listProjects, moveProject, updateProject } from '../../repositories/projects';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient, seedProject } from '../support/seedRecords';

jest.useFakeTimers();

test('lists the most recently changed project first', async () => {
  const database = await createTestDatabase();
  const kitchen = await seedProject(database);
  jest.advanceTimersByTime(1000);
  await seedProject(database, { name: 'Bedroom' });
  jest.advanceTimersByTime(1000);

  await database.runTransaction(updateProject, kitchen.id);

  expect(map(await database.runQuery(listProjects), 'name')).toEqual(['Kitchen', 'Bedroom']);
});

test('a query can combine the project and client names', async () => {
  const database = await createTestDatabase();
  const client = await seedClient(database, { name: 'Edifício Aurora' });
  const project = await seedProject(database, { clientId: client.id });
  await seedProject(database);

  expect(await database.runQuery(listProjects, { query: 'edificio kitchen' })).toMatchObject([
    project,
  ]);
});

test('a project that moves to another client takes its appointments', async () => {
  const database = await createTestDatabase();
  const { id: projectId, clientId } = await seedProject(database);
  const appointment = await seedAppointment(database, { clientId, projectId });
  const newClient = await seedClient(database, { name: 'Edifício Aurora' });

  await database.runTransaction(moveProject, projectId, newClient.id);
  await database.runTransaction(deleteClient, clientId);

  expect(await database.runQuery(getAppointment, appointment.id)).toMatchObject({
    clientName: 'Edifício Aurora',
    projectName: 'Kitchen',
  });
});
