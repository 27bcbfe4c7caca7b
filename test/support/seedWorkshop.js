import noop from 'lodash/noop';
import { FILE_TYPES } from '../../constants/storage';
import { ROOM_PHOTO_URI } from '../../dev/fakes/roomPhoto';
import { saveSheetProgress } from '../../features/cutting/services/sawProgress';
import { shareReceipt } from '../../features/payments/services/paymentActions';
import { storeRoomPicture } from '../../features/pictures/services/roomPictures';
import {
  findOrCreateQuote,
  reviseQuote,
  saveItem,
} from '../../features/quotes/services/quoteLifecycle';
import { parseStroke } from '../../lib/measuring/strokes';
import { resolveStyle } from '../../lib/presentation/styles';
import { createObstacle } from '../../lib/rooms/obstacleTypes';
import { saveCutListRoomIds } from '../../repositories/cutListRooms';
import { saveDecor } from '../../repositories/decors';
import { getDesign } from '../../repositories/designs';
import { insertModuleTemplate } from '../../repositories/moduleTemplates';
import { saveOffcut } from '../../repositories/offcuts';
import { getQuote, saveDraftRoom, updateDraft } from '../../repositories/quotes';
import { listRooms } from '../../repositories/rooms';
import { seedAppointment } from './seedAppointment';
import { seedNote } from './seedNote';
import {
  buildTestItem,
  createTestI18n,
  exportTestQuote,
  FULL_PRICE_LIST,
  seedPayment,
  seedSettings,
} from './seedQuoteRecords';
import { buildTestModule, seedClient, seedProject } from './seedRecords';

const CLIENT = {
  name: 'Casa Ipê',
  city: "Santa Bárbara d'Oeste",
  phone: '01999990000',
  notes: 'Gate "B" \\ 🔑\n{"floor": 2}',
};
const DECOR = {
  id: 'freijo',
  finish: 'woodgrain',
  name: 'Freijó',
  color: '#B98B5E',
  sheetPrices: { 18: 52000 },
  bandPrices: { medium: 450 },
  isArchived: false,
};
const LINE = { start: { x: -900, y: 0 }, end: { x: 900, y: 0 } };

/** Keeps the JPEG at uri as the current picture of the project's first room. */
export async function seedRoomPicture(services, projectId, uri = ROOM_PHOTO_URI) {
  const design = await services.database.runQuery(getDesign, projectId);
  await storeRoomPicture(services, { design, style: resolveStyle(design, null) }, uri);
}

async function seedQuotes(services, projectId) {
  const { database } = services;
  const quoteId = await findOrCreateQuote(services, projectId);
  const [{ id: roomId }] = await database.runQuery(listRooms, projectId);
  // labourCents exceeds 32 bits, and marginPct and quantity have no exact binary form.
  await database.runTransaction(saveDraftRoom, quoteId, { roomId, labourCents: 5000000001 });
  await database.runTransaction(updateDraft, quoteId, { marginPct: 33.33 });
  await saveItem(services, quoteId, buildTestItem({ roomId, quantity: 2.485, unit: 'metre' }));
  await exportTestQuote(services, quoteId);
  const frozenQuote = await database.runQuery(getQuote, quoteId);
  return { frozenQuote, draftId: await reviseQuote(services, frozenQuote) };
}

async function seedProduction(services, projectId) {
  const { database } = services;
  const offcut = {
    id: 'offcut',
    thicknessMm: 15,
    finish: 'white',
    decor: null,
    lengthMm: 900,
    widthMm: 600,
  };
  await database.runTransaction(saveOffcut, { ...offcut, projectId });
  await database.runTransaction(saveCutListRoomIds, projectId, []);
  await saveSheetProgress(
    services,
    { projectId, sheetId: null, sheetIndex: 0 },
    { cutNumber: 1, isFinished: false },
  );
}

/** Fills every table, and stores seven files: a photo, two logos, two pictures, a receipt and the PDF of quote 1 of 2. */
export async function seedWorkshop(services, modules = [buildTestModule('base')]) {
  const { database, files } = services;
  const logoPath = await files.importFile(ROOM_PHOTO_URI, FILE_TYPES.logo);
  await seedSettings(database, { ...FULL_PRICE_LIST, workshopName: 'Marcenaria Cedro', logoPath });
  await database.runTransaction(saveDecor, DECOR);
  const client = await seedClient(database, CLIENT);
  const obstacles = [createObstacle('door', { id: 'door' })];
  const project = await seedProject(database, { clientId: client.id, modules, obstacles });
  const template = { id: 'template', name: 'Bar base', module: modules[0] };
  await database.runTransaction(insertModuleTemplate, template);
  const note = await seedNote(database, {
    projectId: project.id,
    photoPath: await files.importFile(ROOM_PHOTO_URI, FILE_TYPES.photo),
    strokes: [parseStroke('M0 0L10 5 20 5')],
    dimensions: [{ valueMm: 2450, source: 'laser', line: LINE }],
  });
  await seedRoomPicture(services, project.id);
  await seedProduction(services, project.id);
  await seedAppointment(database, { clientId: client.id, projectId: project.id });
  const paymentId = await seedPayment(database, project.id);
  await shareReceipt({ ...services, sharing: { shareFile: noop } }, paymentId, createTestI18n());
  return { client, project, note, paymentId, ...(await seedQuotes(services, project.id)) };
}
