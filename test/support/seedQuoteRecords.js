import { randomUUID } from 'node:crypto';
import { BOARD_FINISHES } from '../../constants/materials';
import { changeQuoteStatus, createQuotePdf } from '../../features/quotes/services/issueQuote';
import { findOrCreateQuote, saveItem } from '../../features/quotes/services/quoteLifecycle';
import { HARDWARE_TYPES } from '../../lib/records/part';
import { createI18n } from '../../locales';
import { saveDesign } from '../../repositories/designs';
import { insertPayment } from '../../repositories/payments';
import { insertProject } from '../../repositories/projects';
import { saveDraftRoom, updateDraft } from '../../repositories/quotes';
import { updateSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
import { createFormatters } from '../../utils/formatters';
import { createDesign } from './buildDesigns';
import { buildTestModule, seedClient } from './seedRecords';

const NO_BANDING = { top: false, right: false, bottom: false, left: false };

/** Every sheet at 200.00 (18 mm through the fallback), banding at 2.00 and hardware at 5.00. */
export const FULL_PRICE_LIST = {
  sheetPrices: [6, 15].flatMap((thicknessMm) =>
    BOARD_FINISHES.map((finish) => ({ thicknessMm, finish, priceCents: 20000 })),
  ),
  bandPriceCentsPerM: 200,
  hardwarePrices: Object.fromEntries(HARDWARE_TYPES.map((type) => [type, 500])),
};

/** Returns a module of one white 15 mm part, which needs one sheet and no banding or hardware. */
export function buildOnePartModule(partFields) {
  const module = buildTestModule('base');
  const side = module.parts.find((part) => part.role === 'side');
  const part = { ...side, bandEdges: NO_BANDING, hardwareItems: [], ...partFields };
  return { ...module, parts: [part] };
}

export function seedSettings(database, { sheetPrices = [], ...settings }) {
  return database.runTransaction(async (connection) => {
    for (const sheetPrice of sheetPrices) await saveSheetPrice(connection, sheetPrice);
    if (Object.keys(settings).length > 0) await updateSettings(connection, settings);
  });
}

export const HALF_AND_HALF_PLAN = {
  depositPct: 50,
  depositCents: 0,
  dues: ['approval', 'delivery'],
};
export const PIX_ACCOUNT = {
  keyType: 'email',
  pixKey: 'oficina@example.com',
  payeeName: 'Marcenaria Ipê',
  city: 'São Paulo',
};

export function createTestI18n(language = 'en') {
  return { t: createI18n(language).t, ...createFormatters({ locale: language, currency: 'BRL' }) };
}

/** Returns an item of the whole project that costs 100.00, with margin. */
export function buildTestItem(fields) {
  const defaults = {
    roomId: null,
    quantity: 1,
    unit: 'unit',
    unitCostCents: 10000,
    hasMargin: true,
  };
  return { id: randomUUID(), description: 'Freight', ...defaults, ...fields };
}

/** Adds a room to the project, and resolves to its id. */
export async function seedRoom(database, projectId, { name, modules, sortIndex = 1 }) {
  const room = { id: randomUUID(), projectId, name, sortIndex };
  await database.runTransaction(saveDesign, {
    storedDesign: null,
    design: createDesign({ room, modules }),
  });
  return room.id;
}

/**
 * Stores FULL_PRICE_LIST and a project with a draft. rooms is [{ name, modules, ...fields }], with the
 * fields of saveDraftRoom. An item names its room by roomIndex. quote holds changes to the draft.
 * Resolves to { projectId, quoteId, roomIds }.
 */
export async function seedDraft(
  services,
  {
    settings,
    client,
    rooms = [{ name: 'Kitchen', modules: [buildOnePartModule()] }],
    projectName = 'Kitchen',
    items = [],
    quote,
  } = {},
) {
  const { database } = services;
  await seedSettings(database, { ...FULL_PRICE_LIST, ...settings });
  const project = {
    id: randomUUID(),
    clientId: (await seedClient(database, client)).id,
    name: projectName,
  };
  await database.runTransaction(insertProject, project);
  const quoteId = await findOrCreateQuote(services, project.id);
  const roomIds = [];
  for (const [sortIndex, { name, modules, ...fields }] of rooms.entries()) {
    roomIds.push(await seedRoom(database, project.id, { name, modules, sortIndex }));
    await database.runTransaction(saveDraftRoom, quoteId, {
      ...fields,
      roomId: roomIds[sortIndex],
    });
  }
  for (const { roomIndex, ...fields } of items) {
    await saveItem(
      services,
      quoteId,
      buildTestItem({ ...fields, roomId: roomIds[roomIndex] ?? null }),
    );
  }
  if (quote) await database.runTransaction(updateDraft, quoteId, quote);
  return { projectId: project.id, quoteId, roomIds };
}

/** Returns the options of issueQuote.js that print in English and confirm everything. */
function createIssueOptions() {
  return { i18n: createTestI18n(), confirmWarnings: () => true, confirmReplacement: () => true };
}

export function exportTestQuote(services, quoteId) {
  return createQuotePdf(services, quoteId, createIssueOptions());
}

export function setTestQuoteStatus(services, quoteId, status) {
  return changeQuoteStatus(services, quoteId, { ...createIssueOptions(), status });
}

/** Records a Pix of 100.00 reais, and resolves to its id. */
export async function seedPayment(database, projectId, fields) {
  const defaults = {
    id: randomUUID(),
    amountCents: 10000,
    currency: 'BRL',
    paidOn: '2027-01-11',
    method: 'pix',
  };
  const payment = { ...defaults, projectId, ...fields };
  await database.runTransaction(insertPayment, payment);
  return payment.id;
}
