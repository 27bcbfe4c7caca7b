import { listWeekDays } from '../../lib/agenda/days';
import {
  getAppointment,
  listAppointmentsToRemind,
  listClientAppointments,
  listMarkedDays,
  listNearbyAppointments,
  listViewAppointments,
} from '../../repositories/appointments';
import { deleteProject } from '../../repositories/projects';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient, seedProject } from '../support/seedRecords';

let database;
let clientId;

beforeEach(async () => {
  database = await createTestDatabase();
  clientId = (await seedClient(database)).id;
});

afterEach(() => database.closeConnection());

// Each appointment's id is its local time.
async function seedAtTimes(localTimes) {
  for (const id of localTimes) await seedAppointment(database, { id, clientId, startsAt: id });
}

async function listIds(query, parameters) {
  return (await database.runQuery(query, parameters)).map((appointment) => appointment.id);
}

test('lists a day from local midnight to local midnight', async () => {
  await seedAtTimes([
    '2027-01-11T23:59',
    '2027-01-12T23:30',
    '2027-01-12T00:00',
    '2027-01-13T00:00',
  ]);

  const ids = await listIds(listViewAppointments, { view: 'day', day: '2027-01-12' });

  expect(ids).toEqual(['2027-01-12T00:00', '2027-01-12T23:30']);
});

test('lists both occurrences of 23:30 on the day that daylight saving ends', async () => {
  const times = ['2019-02-16T23:30-02:00', '2019-02-16T23:30-03:00'];
  await seedAtTimes(times);

  expect(await listIds(listViewAppointments, { view: 'day', day: '2019-02-16' })).toEqual(times);
});

test('lists a whole week regardless of limit', async () => {
  await seedAtTimes([
    '2027-01-10T23:30',
    '2027-01-11T00:00',
    '2027-01-17T23:30',
    '2027-01-18T00:00',
  ]);

  const ids = await listIds(listViewAppointments, { view: 'week', day: '2027-01-13', limit: 1 });

  expect(ids).toEqual(['2027-01-11T00:00', '2027-01-17T23:30']);
});

test('lists up to limit appointments from day on in the list view', async () => {
  await seedAtTimes([
    '2027-01-11T10:00',
    '2027-01-12T10:00',
    '2028-01-01T10:00',
    '2029-01-01T10:00',
  ]);

  const ids = await listIds(listViewAppointments, { view: 'list', day: '2027-01-12', limit: 2 });

  expect(ids).toEqual(['2027-01-12T10:00', '2028-01-01T10:00']);
});

test('marks the local day of an appointment at 23:30', async () => {
  await seedAtTimes(['2027-01-12T23:30']);

  expect(await database.runQuery(listMarkedDays, listWeekDays('2027-01-12'))).toEqual([
    '2027-01-12',
  ]);
});

test("lists a client's next appointments before the most recent ones", async () => {
  await seedAtTimes([
    '2001-01-01T10:00',
    '2002-01-01T10:00',
    '2101-01-01T10:00',
    '2102-01-01T10:00',
  ]);

  expect(await listIds(listClientAppointments, { clientId, limit: 10 })).toEqual([
    '2101-01-01T10:00',
    '2102-01-01T10:00',
    '2002-01-01T10:00',
    '2001-01-01T10:00',
  ]);
});

test('lists the other appointments less than an hour away as nearby', async () => {
  const appointment = await seedAppointment(database, { startsAt: '2027-01-12T10:00' });
  await seedAtTimes([
    '2027-01-12T09:00',
    '2027-01-12T09:01',
    '2027-01-12T10:59',
    '2027-01-12T11:00',
  ]);

  expect(await listIds(listNearbyAppointments, appointment)).toEqual([
    '2027-01-12T09:01',
    '2027-01-12T10:59',
  ]);
});

test('does not list a done appointment as nearby', async () => {
  const appointment = await seedAppointment(database);
  await seedAppointment(database, { done: 1 });

  expect(await listIds(listNearbyAppointments, appointment)).toEqual([]);
});

test('keeps an appointment whose project is deleted', async () => {
  const project = await seedProject(database, { clientId });
  const { id } = await seedAppointment(database, { clientId, projectId: project.id });

  await database.runTransaction(deleteProject, project.id);

  expect(await database.runQuery(getAppointment, id)).toMatchObject({ clientId, projectId: null });
});

test('reads the appointments to remind through the reminder time index', async () => {
  const [firstStep] = await database.runQuery((connection) => {
    const getAllAsync = (sql, values) =>
      connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
    return listAppointmentsToRemind({ getAllAsync }, { cutoff: '2027-01-11', limit: 60 });
  });

  expect(firstStep.detail).toMatch('SEARCH appointments USING INDEX appointmentsByReminderTime');
});
