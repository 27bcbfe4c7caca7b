import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../contexts/ServicesContext';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { removeClient } from '../../features/clients/services/removeClient';
import { loadCutPlan } from '../../features/cutPlan/services/loadCutPlan';
import { removeOffcut } from '../../features/cutting/services/offcutStock';
import { markAsCut, unmarkAsCut } from '../../features/cutting/services/sawProgress';
import {
  splitModuleBoards,
  undoBoardSplit,
} from '../../features/cutting/services/splitModuleBoards';
import { createDesignStore } from '../../features/design/services/createDesignStore';
import { createNoteStore } from '../../features/measuring/services/createNoteStore';
import {
  removePayment,
  savePaymentPlan,
  shareReceipt,
} from '../../features/payments/services/paymentActions';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import {
  adoptCurrentDesign,
  removeQuote,
  reviseQuote,
  saveItem,
} from '../../features/quotes/services/quoteLifecycle';
import { savePrices } from '../../features/quotes/services/savePrices';
import { duplicateRoom } from '../../features/rooms/services/roomActions';
import { saveRaisedPrices } from '../../features/settings/services/priceList';
import useStartup from '../../hooks/useStartup';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { listRaisedPrices, PRICE_GROUPS } from '../../lib/pricing/listRaisedPrices';
import { getDesign } from '../../repositories/designs';
import { FILE_COLUMNS } from '../../repositories/filePaths';
import { listProjectModules } from '../../repositories/modules';
import { moveProject } from '../../repositories/projects';
import { updateQuote } from '../../repositories/quotes';
import { listRooms } from '../../repositories/rooms';
import { getSettings } from '../../repositories/settings';
import { createDatabase } from '../../services/database/createDatabase';
import { advanceTime } from '../support/appEvents';
import { readStoredState, restoreBackupFile, writeBackupFile } from '../support/backupActions';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { t } from '../support/cutListFixtures';
import { openSqliteConnection } from '../support/openSqliteConnection';
import { restoreBackupFixture } from '../support/releasedFixtures';
import {
  buildOnePartModule,
  buildTestItem,
  createTestI18n,
  exportTestQuote,
  HALF_AND_HALF_PLAN,
  seedDraft,
  seedPayment,
  seedRoom,
  seedSettings,
  setTestQuoteStatus,
} from '../support/seedQuoteRecords';
import { buildTestModule, seedClient } from '../support/seedRecords';
import { seedRoomPicture, seedWorkshop } from '../support/seedWorkshop';

const WRITE_ERROR = new Error('database or disk is full');

let seededServices;
let seededDatabasePath;
let otherBackupPath;
let records;
let changedSale;
let oldState;

/** A job that was accepted, paid without a receipt and cut, and then gained a room. */
async function seedChangedSale(services) {
  const { database } = services;
  const { projectId, quoteId } = await seedDraft(services, { items: [{ description: 'Freight' }] });
  await setTestQuoteStatus(services, quoteId, 'accepted');
  const paymentId = await seedPayment(database, projectId);
  await markAsCut(services, { projectId, leftoverKeys: ['0.0'] });
  await seedRoom(database, projectId, { name: 'Hall', modules: [buildOnePartModule()] });
  return { projectId, paymentId, quote: { id: quoteId, projectId } };
}

beforeAll(async () => {
  // discardFiles logs a failed delete.
  jest.spyOn(console, 'warn').mockImplementation();
  const directory = createTemporaryDirectory();
  seededDatabasePath = path.join(directory, 'esquadro.db');
  seededServices = await createTestServices({
    ...(await createStorageServices(directory)),
    database: await createTestDatabase(seededDatabasePath),
  });
  records = await seedWorkshop(seededServices);
  await seedSettings(seededServices.database, { trimMm: 10 });
  // The new trim needs new layouts, which a failed export would otherwise leave behind.
  await loadCutPlan(seededServices, records.project.id);
  await priceQuote(seededServices, records.draftId);
  changedSale = await seedChangedSale(seededServices);
  await seedClient(seededServices.database, { id: 'otherClient' });
  await seededServices.database.runTransaction(updateQuote, records.frozenQuote.id, {
    status: 'accepted',
  });
  await seededServices.database.closeConnection();
  otherBackupPath = await writeBackupFile(await restoreBackupFixture('version-1'));
  oldState = (await runOperation(() => Promise.resolve())).state;
});

function throwSaveError(store) {
  const { saveError } = store.getState();
  if (saveError) throw saveError;
}

async function editDesign({ database }) {
  const projectId = records.project.id;
  const design = await database.runQuery(getDesign, projectId);
  const store = createDesignStore({ database }, { content: design });
  const resizedModule = rebuildModule(design.modules[0], { widthMm: 950 });
  const addedModule = buildTestModule('base', { number: 2, xMm: 950 });
  await store.getState().commitContent({ ...design, modules: [resizedModule, addedModule] });
  throwSaveError(store);
}

async function duplicateFirstRoom({ database }) {
  const [room] = await database.runQuery(listRooms, records.project.id);
  let idCount = 0;
  await duplicateRoom({ database, createId: () => `id${(idCount += 1)}` }, room);
}

async function replacePhoto(services) {
  const store = createNoteStore(services, { content: records.note, isStored: true });
  await store.getState().replacePhoto(PICKED_IMAGE_URI);
  throwSaveError(store);
}

async function raisePrices(services) {
  const settings = await services.database.runQuery(getSettings);
  const raisedPrices = listRaisedPrices(t, settings, { groups: PRICE_GROUPS, percent: 8 });
  await saveRaisedPrices(services, raisedPrices);
}

async function splitBoards(services) {
  const projectId = records.project.id;
  const modules = await services.database.runQuery(listProjectModules, projectId);
  await splitModuleBoards(services, { projectId, moduleIds: modules.map(({ id }) => id) });
}

async function undoSplit(services) {
  const design = await services.database.runQuery(getDesign, records.project.id);
  const modules = design.modules.map((module) =>
    rebuildModule(module, { constructionOptions: { maxPieceLengthMm: 3000 } }),
  );
  await undoBoardSplit(services, [{ storedDesign: { ...design, modules }, design }]);
}

function markJobAsCut(services) {
  return markAsCut(
    { ...services, createId: () => 'leftover' },
    { projectId: records.project.id, leftoverKeys: ['0.0'] },
  );
}

function saveSetup(services) {
  const lines = [{ priceType: 'sheet', thicknessMm: 15, finish: 'white', priceCents: 1 }];
  return savePrices(services, lines, { defaultMarginPct: 40 });
}

function restoreOtherBackup(services) {
  // Validation migrates an empty file for its schema, which would take most of each run.
  const createFile = () => services.backupFiles.openCopy(seededDatabasePath);
  return restoreBackupFile(
    { ...services, backupFiles: { ...services.backupFiles, createFile } },
    otherBackupPath,
  );
}

function interceptMethods(target, methodNames, beforeCall) {
  const methods = methodNames.map((name) => [
    name,
    async (...parameters) => {
      beforeCall();
      return target[name](...parameters);
    },
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

/** Removes what is random in each run: part ids, and file names, which give way to their content. */
function normalizeState({ rowsByTable, contentsByPath }) {
  for (const part of rowsByTable.parts) delete part.id;
  for (const { table, column } of FILE_COLUMNS) {
    for (const row of rowsByTable[table]) row[column] &&= contentsByPath[row[column]] ?? 'missing';
  }
  return { rowsByTable, contents: Object.values(contentsByPath).sort() };
}

async function readStateAfterRestart(databasePath, files) {
  const services = {
    database: createDatabase(async () => openSqliteConnection(databasePath)),
    files,
  };
  const ServicesProvider = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { result } = renderHook(useStartup, { wrapper: ServicesProvider });
  await advanceTime(0);
  expect(result.current.settings).toBeDefined();
  const state = await readStoredState(services);
  await services.database.closeConnection();
  return normalizeState(state);
}

/** Runs operation on a copy of the seeded install, failing each write for which shouldFail(index). */
async function runOperation(operation, shouldFail = () => false) {
  const databasePath = path.join(createTemporaryDirectory(), 'esquadro.db');
  copyFileSync(seededDatabasePath, databasePath);
  const files = createFakeFiles({ entries: seededServices.files.urisByPath });
  const connection = openSqliteConnection(databasePath);
  const database = createDatabase(async () => connection);
  await database.openConnection();

  let writeCount = 0;
  function beforeWrite() {
    writeCount += 1;
    if (shouldFail(writeCount - 1)) throw WRITE_ERROR;
  }
  Object.assign(
    connection,
    interceptMethods({ ...connection }, ['execAsync', 'runAsync'], beforeWrite),
  );
  const [{ reason: error }] = await Promise.allSettled([
    operation({
      ...seededServices,
      database,
      files: interceptMethods(files, ['importFile', 'writeBytes', 'deleteFile'], beforeWrite),
      printing: interceptMethods(seededServices.printing, ['printPdf'], beforeWrite),
    }),
  ]);
  await database.closeConnection();
  return { error, writeCount, state: await readStateAfterRestart(databasePath, files) };
}

describe.each([
  ['a design edit', editDesign],
  ['a room duplication', duplicateFirstRoom],
  ['a photo replacement', replacePhoto],
  [
    'a picture replacement',
    (services) => seedRoomPicture(services, records.project.id, PICKED_IMAGE_URI),
  ],
  ['a quote export', (services) => exportTestQuote(services, records.draftId)],
  ['a new item', (services) => saveItem(services, records.draftId, buildTestItem({ id: 'item' }))],
  ['a payment', ({ database }) => seedPayment(database, records.project.id, { id: 'payment' })],
  [
    'a new payment plan',
    (services) =>
      savePaymentPlan(services, records.frozenQuote.id, { ...HALF_AND_HALF_PLAN, depositPct: 30 }),
  ],
  ['a payment delete', (services) => removePayment(services, records.paymentId)],
  ['a receipt', (services) => shareReceipt(services, changedSale.paymentId, createTestI18n())],
  [
    'a revision',
    (services) => reviseQuote({ ...services, createId: () => 'revision' }, changedSale.quote),
  ],
  [
    'keeping the price of a changed design',
    (services) => adoptCurrentDesign(services, changedSale.quote),
  ],
  ['a quote delete', (services) => removeQuote(services, records.frozenQuote)],
  ['the first-run set-up', saveSetup],
  ['a price increase', raisePrices],
  ['a new split of boards', splitBoards],
  ['undoing a split of boards', undoSplit],
  [
    'a second accepted quote',
    (services) => setTestQuoteStatus(services, records.draftId, 'accepted'),
  ],
  [
    'a move to another client',
    ({ database }) => database.runTransaction(moveProject, records.project.id, 'otherClient'),
  ],
  ['marking a job as cut', markJobAsCut],
  ['reopening a cut job', (services) => unmarkAsCut(services, changedSale.projectId)],
  ['an offcut delete', (services) => removeOffcut(services, 'offcut')],
  ['a client delete', (services) => removeClient(services, records.client.id)],
  ['a restore', restoreOtherBackup],
])('%s', (_, operation) => {
  test.each([
    ['one write fails', (index, failedIndex) => index === failedIndex],
    // No rollback or clean-up succeeds, as when the process is killed.
    ['all writes fail from one onwards', (index, failedIndex) => index >= failedIndex],
  ])('gives an error and the old state, or the new state, when %s', async (_, shouldFail) => {
    const { state: newState, writeCount } = await runOperation(operation);
    expect(newState).not.toEqual(oldState);

    for (let failedIndex = 0; failedIndex < writeCount; failedIndex += 1) {
      const { error, state } = await runOperation(operation, (index) =>
        shouldFail(index, failedIndex),
      );

      const expectedResult = error ? { error: WRITE_ERROR, state: oldState } : { state: newState };
      expect({ failedIndex, error, state }).toEqual({ failedIndex, ...expectedResult });
    }
  });
});
