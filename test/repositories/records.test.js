import { appointmentSchema } from '../../lib/records/appointment';
import { clientSchema } from '../../lib/records/client';
import { moduleSchema } from '../../lib/records/module';
import { noteSchema } from '../../lib/records/note';
import { obstacleSchema } from '../../lib/records/obstacle';
import { offcutSchema } from '../../lib/records/offcut';
import { instalmentSchema, paymentSchema } from '../../lib/records/payment';
import { pinnedSheetSchema } from '../../lib/records/pinnedSheet';
import { presentationSchema, quotePictureSchema } from '../../lib/records/presentation';
import { projectSchema } from '../../lib/records/project';
import { quoteSchema, rememberedItemSchema } from '../../lib/records/quote';
import { roomSchema } from '../../lib/records/room';
import { changeTimesSchema, settingsSchema } from '../../lib/records/settings';
import { getDesign } from '../../repositories/designs';
import { listProjectModules } from '../../repositories/modules';
import { getNote } from '../../repositories/notes';
import { listStockedOffcuts } from '../../repositories/offcuts';
import { listPinnedSheets } from '../../repositories/pinnedSheets';
import { getPresentation } from '../../repositories/presentations';
import { getQuote, listRememberedItems } from '../../repositories/quotes';
import { getSettings } from '../../repositories/settings';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { seedWorkshop } from '../support/seedWorkshop';

let database;
let projectId;

beforeAll(async () => {
  const services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
  projectId = (await seedWorkshop(services)).project.id;
});

function createRowReader(table) {
  return (connection) => connection.getFirstAsync(`SELECT * FROM ${table}`);
}

function createRecordReader(table, getRecord) {
  return async (connection) => getRecord(connection, (await createRowReader(table)(connection)).id);
}

// Parsing drops an undeclared field and rejects a missing one.
test.each([
  ['Client', clientSchema, createRowReader('clients')],
  ['Project', projectSchema, createRowReader('projects')],
  ['Room', roomSchema, createRowReader('rooms')],
  [
    'Obstacle',
    obstacleSchema,
    async (connection) => (await getDesign(connection, projectId)).obstacles[0],
  ],
  [
    'Module with its parts',
    moduleSchema,
    async (connection) => (await listProjectModules(connection, projectId))[0],
  ],
  [
    'MeasurementNote with its dimensions',
    noteSchema,
    createRecordReader('measurementNotes', getNote),
  ],
  ['Quote', quoteSchema, createRecordReader('quotes', getQuote)],
  ['QuotePicture', quotePictureSchema, createRowReader('quotePictures')],
  ['Presentation', presentationSchema, createRecordReader('rooms', getPresentation)],
  ['Offcut', offcutSchema, async (connection) => (await listStockedOffcuts(connection))[0]],
  [
    'PinnedSheet',
    pinnedSheetSchema,
    async (connection) => (await listPinnedSheets(connection, projectId))[0],
  ],
  [
    'RememberedItem',
    rememberedItemSchema,
    async (connection) => (await listRememberedItems(connection, { query: '', limit: 1 }))[0],
  ],
  ['Instalment', instalmentSchema, createRowReader('instalments')],
  ['Payment', paymentSchema, createRowReader('payments')],
  ['Appointment', appointmentSchema, createRowReader('appointments')],
  ['ChangeTimes', changeTimesSchema, createRowReader('changeTimes')],
  ['Settings', settingsSchema, getSettings],
])('a stored %s has exactly the declared fields', async (_, schema, readRecord) => {
  const record = await database.runQuery(readRecord);

  expect(schema.parse(record)).toEqual(record);
});
