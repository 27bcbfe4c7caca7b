import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { z } from 'zod';
import { FILE_TYPES } from '../../constants/storage';
import { restoreBackup } from '../../features/backup/services/restoreBackup';
import { shareBackup } from '../../features/backup/services/shareBackup';
import { addLogo, renderPicture } from '../../features/pictures/services/renderPicture';
import { layoutSheets } from '../../lib/cutting/layoutSheets';
import { createNote } from '../../lib/measuring/notes';
import { createMoveDrag } from '../../lib/placement/moveDrag';
import { createI18n } from '../../locales';
import { deleteClient } from '../../repositories/clients';
import { getDesign } from '../../repositories/designs';
import { listProjectModules } from '../../repositories/modules';
import { saveNote } from '../../repositories/notes';
import { createLengthSchema, createTextSchema } from '../../utils/fieldSchemas';
import { createFormatters } from '../../utils/formatters';
import { loadSampleImages } from '../sample/loadSampleImages';
import { assertEqual, waitForEvent } from './assertions';
import { buildScratchDocument, loadRotatedPhoto, saveScratchProject } from './scratchData';

const REMINDER_ID = 'device-check';
const REMINDER_DELAY_MS = 3000;
// Without the exact alarm permission, Android may deliver much later than this.
const DELIVERY_TIMEOUT_MS = 30000;
const HOUR_MS = 60 * 60 * 1000;
const PICTURE_QUALITY = { width: 480, height: 360, passCount: 8 };
// A JPEG of that size in one colour is smaller.
const MIN_PICTURE_BYTES = 6000;

async function countParts(connection) {
  const { partCount } = await connection.getFirstAsync('SELECT count(*) AS partCount FROM parts');
  return partCount;
}

async function checkCascade(services) {
  const { database } = services;
  const { clientId } = await saveScratchProject(services, 2);
  const partCount = await database.runQuery(countParts);

  await database.runTransaction(deleteClient, clientId);

  assertEqual('partCount', await database.runQuery(countParts), 0);
  return { detail: `Deleting a client deleted ${partCount} parts` };
}

async function checkRollback(services) {
  const { database } = services;
  const { clientId } = await saveScratchProject(services, 2);
  const partCount = await database.runQuery(countParts);
  const expectedError = new Error('The transaction failed on purpose');

  const error = await database
    .runTransaction(async (connection) => {
      await deleteClient(connection, clientId);
      throw expectedError;
    })
    .catch((transactionError) => transactionError);

  assertEqual('error', error?.message, expectedError.message);
  assertEqual('partCount', await database.runQuery(countParts), partCount);
  return { detail: `A failed deletion kept ${partCount} parts` };
}

async function checkFiles({ createId, files }) {
  const { directory, extension } = FILE_TYPES.photo;
  const path = `${directory}/${createId()}.${extension}`;
  const bytes = Uint8Array.from({ length: 65536 }, (_, index) => index % 256);

  await files.writeBytes(path, bytes);
  assertEqual('sizeBytes', files.getFileSize(path), bytes.length);
  assertEqual('bytes', await files.readBytes(path), bytes);
  assertEqual('paths', files.listPaths(directory), [path]);

  await files.deleteFile(path);
  assertEqual('hasFile after deleteFile', files.hasFile(path), false);
  return { detail: `${bytes.length} bytes; ${Math.round(files.getFreeBytes() / 1e6)} MB free` };
}

async function checkBackup(services) {
  const { createId, database, files } = services;
  const { clientId, projectId } = await saveScratchProject(services, 3);
  const photoPath = await files.importFile(await loadRotatedPhoto(), FILE_TYPES.photo);
  const note = { ...createNote({ id: createId(), projectId, title: 'Parede' }), photoPath };
  await database.runTransaction(saveNote, { storedNote: null, note });
  const expectedModules = await database.runQuery(listProjectModules, projectId);
  const expectedPhoto = await files.readBytes(photoPath);

  const sharedFiles = [];
  await shareBackup({ ...services, sharing: { shareFile: (file) => sharedFiles.push(file) } });
  await database.runTransaction(deleteClient, clientId);
  await files.deleteFile(photoPath);
  const pickedDocument = { uri: sharedFiles[0].uri, sizeBytes: 0 };
  await restoreBackup(services, pickedDocument, { confirmRestore: () => true });

  assertEqual('modules', await database.runQuery(listProjectModules, projectId), expectedModules);
  assertEqual('photo', await files.readBytes(photoPath), expectedPhoto);
  return { detail: `Restored ${expectedModules.length} modules and a photo` };
}

async function checkImage({ images }) {
  const options = { maxSizePx: 400, format: 'jpeg' };
  const image = await images.normalizeImage(await loadRotatedPhoto(), options);
  assertEqual('size', [image.width, image.height], [300, 400]);

  // A saved file that kept the EXIF orientation would rotate again.
  const savedImage = await images.normalizeImage(image.uri, options);
  assertEqual('saved size', [savedImage.width, savedImage.height], [300, 400]);
  return { detail: '300 × 400 pixels. The arrow must point up', imageUri: image.uri };
}

// expo-print's own count is an estimate on Android. Both platforms write uncompressed page objects.
function countPdfPages(base64) {
  return atob(base64).match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}

async function checkPdf({ files, printing }) {
  const expectedPageCount = 3;
  const uri = await printing.printPdf(buildScratchDocument(expectedPageCount));
  if (uri.startsWith('data:text/html')) {
    return { status: 'skipped', detail: 'The printer returns HTML instead of a PDF' };
  }
  const path = await files.importFile(uri, FILE_TYPES.quotePdf);

  assertEqual('pageCount', countPdfPages(await files.readBase64(path)), expectedPageCount);
  return { detail: `${expectedPageCount} pages in ${files.getFileSize(path)} bytes` };
}

function formatSamples(locale) {
  const formatters = createFormatters({ locale, currency: 'BRL' });
  const date = new Date(2027, 0, 12, 14, 5);
  const texts = [
    formatters.formatMoney(123456),
    formatters.formatDate(date),
    formatters.formatTime(date),
    formatters.formatLongDate(date),
  ];
  // Engines differ in the kind of space that they print.
  return texts.map((text) => text.replace(/\s/g, ' '));
}

function checkFormats() {
  const portugueseTexts = formatSamples('pt-BR');
  assertEqual('pt-BR texts', portugueseTexts, [
    'R$ 1.234,56',
    '12/01/2027',
    '14:05',
    'terça-feira, 12 de janeiro de 2027',
  ]);
  assertEqual('en-US texts', formatSamples('en-US'), [
    'R$1,234.56',
    '01/12/2027',
    '02:05 PM',
    'Tuesday, January 12, 2027',
  ]);
  return { detail: portugueseTexts.join(' · ') };
}

// zod compiles an object schema with the Function constructor, which an engine may restrict.
function checkFormParsing() {
  const { t } = createI18n('pt-BR');
  const schema = z.object({ name: createTextSchema(t), widthMm: createLengthSchema(t) });

  const values = schema.parse({ name: ' Pia ', widthMm: '2,45 m' });
  assertEqual('values', values, { name: 'Pia', widthMm: 2450 });

  const { error } = schema.safeParse({ name: 'Pia', widthMm: 'abc' });
  assertEqual('error path', error?.issues[0].path, ['widthMm']);
  return { detail: `2,45 m is ${values.widthMm} mm, and abc is refused` };
}

async function scheduleScratchReminder(notifications, delayMs) {
  const { status, canAskAgain } = await notifications.getPermission();
  if (status !== 'granted' && canAskAgain) await notifications.requestPermission();
  assertEqual('permission', (await notifications.getPermission()).status, 'granted');

  const date = new Date(Date.now() + delayMs);
  await notifications.scheduleReminder({
    notificationId: REMINDER_ID,
    appointmentId: REMINDER_ID,
    title: 'Device check',
    body: 'Reminders arrive on this phone.',
    date,
  });
  return date;
}

async function checkReminderScheduling({ notifications }) {
  const isListed = async () => (await notifications.listScheduledIds()).includes(REMINDER_ID);

  await scheduleScratchReminder(notifications, HOUR_MS);
  const wasListed = await isListed();
  await notifications.cancelReminder(REMINDER_ID);

  assertEqual('isListed after scheduleReminder', wasListed, true);
  assertEqual('isListed after cancelReminder', await isListed(), false);
  return { detail: 'Listed while scheduled, and not afterwards' };
}

async function checkReminderDelivery({ notifications }) {
  const date = await scheduleScratchReminder(notifications, REMINDER_DELAY_MS);
  try {
    const options = { name: 'delivery', timeoutMs: DELIVERY_TIMEOUT_MS };
    await waitForEvent(notifications.subscribeToDeliveries, options);
    return { detail: `${Date.now() - date} ms from the scheduled time` };
  } finally {
    await notifications.cancelReminder(REMINDER_ID);
  }
}

async function timeLayout({ scheduler }) {
  const parts = times(50, (index) => ({
    lengthMm: 300 + ((index * 137) % 900),
    widthMm: 100 + ((index * 89) % 480),
    qty: 4,
    grainLocked: false,
  }));
  const job = { sheet: { lengthMm: 2750, widthMm: 1840 }, kerfMm: 4, parts };

  const startMs = performance.now();
  const { sheets } = await layoutSheets(job, { yieldControl: scheduler.yieldControl });
  const durationMs = performance.now() - startMs;

  const placedCount = sumBy(sheets, ({ placements }) => placements.length);
  assertEqual('placedCount', placedCount, sumBy(parts, 'qty'));
  return {
    detail: `${durationMs.toFixed(0)} ms for ${placedCount} parts on ${sheets.length} sheets`,
  };
}

async function timeDragStep(services) {
  const { projectId } = await saveScratchProject(services, 15);
  const design = await services.database.runQuery(getDesign, projectId);
  const drag = createMoveDrag(design, design.modules[0].id);
  const offsets = times(200, (index) => ({ x: 40 * index, y: 0, z: 1000 }));
  const snapDistanceMm = 80;

  const startMs = performance.now();
  const steps = offsets.map((offset) => drag.getStep(offset, snapDistanceMm));
  const meanMs = (performance.now() - startMs) / offsets.length;

  assertEqual('acceptedStepCount', steps.filter(Boolean).length, offsets.length);
  return { detail: `${meanMs.toFixed(2)} ms a step among ${design.modules.length} modules` };
}

async function checkGlPicture(services) {
  const { database, files } = services;
  const { projectId } = await saveScratchProject(services, 3);
  const design = await database.runQuery(getDesign, projectId);

  const startMs = performance.now();
  const uri = await renderPicture(services, { design }, { quality: PICTURE_QUALITY });
  const durationMs = performance.now() - startMs;

  const sizeBytes = files.getFileSize(await files.importFile(uri, FILE_TYPES.picture));
  if (sizeBytes < MIN_PICTURE_BYTES) {
    throw new Error(`sizeBytes must be at least ${MIN_PICTURE_BYTES}, got ${sizeBytes}`);
  }
  return {
    detail: `${durationMs.toFixed(0)} ms, ${sizeBytes} bytes. Three cabinets and a logo must be upright`,
    imageUri: await addLogo(services, uri, (await loadSampleImages()).logo),
  };
}

export const AUTOMATIC_CHECKS = [
  { title: 'SQLite cascade', serviceNames: ['database'], performCheck: checkCascade },
  { title: 'SQLite rollback', serviceNames: ['database'], performCheck: checkRollback },
  { title: 'File write, read and delete', serviceNames: ['files'], performCheck: checkFiles },
  { title: 'Backup round trip', serviceNames: ['backupFiles', 'files'], performCheck: checkBackup },
  { title: 'Image size and orientation', serviceNames: ['images'], performCheck: checkImage },
  { title: 'PDF page count', serviceNames: ['printing'], performCheck: checkPdf },
  { title: 'Money and date formats', serviceNames: [], performCheck: checkFormats },
  { title: 'Form parsing', serviceNames: [], performCheck: checkFormParsing },
  {
    title: 'Reminder scheduling',
    serviceNames: ['notifications'],
    performCheck: checkReminderScheduling,
  },
  {
    title: 'Reminder delivery',
    serviceNames: ['notifications'],
    performCheck: checkReminderDelivery,
  },
  { title: 'Sheet layout time', serviceNames: [], performCheck: timeLayout },
  { title: 'Drag step time', serviceNames: [], performCheck: timeDragStep },
  { title: 'GL picture', serviceNames: ['graphics'], performCheck: checkGlPicture },
];
