// job is the result of describeKitchen, describeApartment or one like them.
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import zip from 'lodash/zip';
import { FILE_TYPES } from '../../constants/storage';
import { changeQuoteStatus, createQuotePdf } from '../../features/quotes/services/issueQuote';
import {
  findOrCreateQuote,
  reviseQuote,
  saveItem,
} from '../../features/quotes/services/quoteLifecycle';
import { toDay } from '../../lib/agenda/days';
import { addDimension, createNote, fillDimension } from '../../lib/measuring/notes';
import { parseStroke } from '../../lib/measuring/strokes';
import { createI18n } from '../../locales';
import { saveAppointment } from '../../repositories/appointments';
import { insertClient } from '../../repositories/clients';
import { getDesign, saveDesign } from '../../repositories/designs';
import { saveNote } from '../../repositories/notes';
import { getProjectAccount, insertPayment } from '../../repositories/payments';
import { insertProject } from '../../repositories/projects';
import { getQuote, saveDraftRoom, updateDraft } from '../../repositories/quotes';
import { saveRoom } from '../../repositories/rooms';
import { getSettings } from '../../repositories/settings';
import { createFormatters } from '../../utils/formatters';
import { buildSampleDesign, changeLastModule } from './buildSampleDesign';

async function saveSampleNote({ createId, database, files }, description) {
  const { projectId, title, photoUri, strokePaths = [], dimensions } = description;
  let note = {
    ...createNote({ id: createId(), projectId, title }),
    photoPath: photoUri ? await files.importFile(photoUri, FILE_TYPES.photo) : null,
    strokes: strokePaths.map(parseStroke),
  };
  for (const { line, ...value } of dimensions) {
    const id = createId();
    const [startX, startY, endX, endY] = line;
    const points = { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
    const reading = { ...value, source: 'laser', capturedAt: new Date().toISOString() };
    note = fillDimension(addDimension(note, { id, line: points }), id, reading);
  }
  await database.runTransaction(saveNote, { storedNote: null, note });
}

async function changeStoredDesign(connection, projectId, options) {
  const storedDesign = await getDesign(connection, projectId);
  const design = changeLastModule(storedDesign, options);
  await saveDesign(connection, { storedDesign, design });
}

async function saveSampleRoom(connection, room, description, services) {
  await saveRoom(connection, room);
  const storedDesign = await getDesign(connection, room.projectId, room.id);
  const design = buildSampleDesign(storedDesign, description, services);
  await saveDesign(connection, { storedDesign, design });
}

/** Each quote after the first is a revision of the one before. */
async function saveSampleQuotes(services, { projectId, roomIds, quotes, schedule }, language) {
  const { database } = services;
  const { currency, defaultTerms } = await database.runQuery(getSettings);
  const i18n = { t: createI18n(language).t, ...createFormatters({ locale: language, currency }) };
  const issueOptions = { i18n, confirmWarnings: () => true };
  const terms = {
    ...defaultTerms,
    startDate: toDay(addDays(new Date(), schedule.startInDays)),
    deliveryDate: toDay(addDays(new Date(), schedule.deliveryInDays)),
  };
  let quote = null;
  for (const { labourCentsByRoom, items = [], status, changedOptions } of quotes) {
    if (changedOptions)
      await database.runTransaction(changeStoredDesign, projectId, changedOptions);
    const quoteId = quote
      ? await reviseQuote(services, quote)
      : await findOrCreateQuote(services, projectId);
    await database.runTransaction(updateDraft, quoteId, { terms });
    for (const [roomId, labourCents] of zip(roomIds, labourCentsByRoom)) {
      await database.runTransaction(saveDraftRoom, quoteId, { roomId, labourCents });
    }
    for (const item of items)
      await saveItem(services, quoteId, { id: services.createId(), ...item });
    if (status === 'draft') return;

    await createQuotePdf(services, quoteId, issueOptions);
    await changeQuoteStatus(services, quoteId, { status, ...issueOptions });
    quote = await database.runQuery(getQuote, quoteId);
  }
}

/** Pays the first instalment of the accepted quote, if there is one. */
async function saveSampleDeposit({ createId, database }, projectId) {
  const paidOn = toDay(new Date());
  const { currency, openInstalments } = await database.runQuery(
    getProjectAccount,
    projectId,
    paidOn,
  );
  if (openInstalments.length === 0) return;
  const [{ amountCents }] = openInstalments;
  const payment = { id: createId(), projectId, amountCents, currency, paidOn, method: 'pix' };
  await database.runTransaction(insertPayment, payment);
}

/** An appointment on a past day is stored as done. */
export function saveSampleAppointment({ createId, database }, { inDays, hour, ...fields }) {
  const startsAt = setHours(addDays(startOfToday(), inDays), hour).toISOString();
  const appointment = { id: createId(), startsAt, done: Number(inDays < 0), ...fields };
  return database.runTransaction(saveAppointment, appointment);
}

export async function saveSampleJob(services, job, { imageUris, language }) {
  const { createId, database } = services;
  const clientId = job.client.id;
  const projectId = createId();
  await database.runTransaction(insertClient, job.client);
  await database.runTransaction(insertProject, { id: projectId, clientId, name: job.projectName });

  for (const { imageName, ...note } of job.notes) {
    await saveSampleNote(services, { ...note, projectId, photoUri: imageUris[imageName] });
  }
  const settings = await database.runQuery(getSettings);
  const roomIds = job.rooms.map(() => createId());
  for (const [sortIndex, { name = job.projectName, size, ...description }] of job.rooms.entries()) {
    const room = { ...size, id: roomIds[sortIndex], projectId, name, sortIndex };
    await database.runTransaction(saveSampleRoom, room, description, { createId, settings });
  }
  await saveSampleQuotes(services, { ...job, projectId, roomIds }, language);
  await saveSampleDeposit(services, projectId);
  for (const appointment of job.appointments) {
    await saveSampleAppointment(services, { ...appointment, clientId, projectId });
  }
}
