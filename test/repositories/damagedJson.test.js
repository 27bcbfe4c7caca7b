import { isDamaged } from '../../lib/furniture/damage';
import { getDesign, saveDesign } from '../../repositories/designs';
import { getNote, saveNote } from '../../repositories/notes';
import { getQuote, listProjectQuotes, updateQuote } from '../../repositories/quotes';
import { getSettings, updateSettings } from '../../repositories/settings';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { dumpDatabase, loadDump } from '../support/createTestDatabase';
import { buildTestModule } from '../support/seedRecords';
import { seedWorkshop } from '../support/seedWorkshop';

// Each entry is [table, column, what listDamagedRecords reports when its first row is invalid].
const JSON_COLUMNS = [
  ['measurementNotes', 'sketchJson', 'sketch'],
  ['modules', 'constructionOptionsJson', 'module 1'],
  ['modules', 'interiorJson', 'module 1'],
  ['modules', 'partOverridesJson', 'module 1'],
  ['parts', 'motionJson', 'module 1'],
  ['parts', 'hardwareItemsJson', 'module 1'],
  ['quotes', 'termsJson', 'terms'],
  ['quotes', 'snapshotJson', 'snapshot'],
  ['settings', 'standardThicknessesJson', 'standardThicknesses'],
  ['settings', 'hardwarePricesJson', 'hardwarePrices'],
  ['settings', 'defaultTermsJson', 'defaultTerms'],
  ['settings', 'constructionDefaultsJson', 'constructionDefaults'],
];
const TRUNCATED_JSON = '{"widthMm": 60';

let database;
let records;
let seededDump;

beforeAll(async () => {
  const services = await createStorageServices(createTemporaryDirectory());
  records = await seedWorkshop(services, [
    buildTestModule('base', { number: 1 }),
    buildTestModule('base', { number: 2, xMm: 2000 }),
  ]);
  seededDump = await services.database.runQuery(dumpDatabase);
});

beforeEach(async () => {
  database = await loadDump(seededDump);
});

function writeFirstRow(connection, table, column, json) {
  return connection.runAsync(`UPDATE ${table} SET ${column} = ? WHERE rowid = 1`, [json]);
}

function readFirstRow(connection, table) {
  return connection.getFirstAsync(`SELECT * FROM ${table} WHERE rowid = 1`);
}

async function listDamagedRecords(connection) {
  const note = await getNote(connection, records.note.id);
  const { modules } = await getDesign(connection, records.project.id);
  const [, { id: frozenQuoteId }] = await listProjectQuotes(connection, records.project.id);
  const quote = await getQuote(connection, frozenQuoteId);
  const { damagedFields } = await getSettings(connection);
  return [
    note.isSketchDamaged && 'sketch',
    ...modules.map((module) => isDamaged(module) && `module ${module.number}`),
    quote.hasDamagedTerms && 'terms',
    !quote.snapshot && 'snapshot',
    ...damagedFields,
  ].filter(Boolean);
}

async function editEveryRecord(connection) {
  const storedNote = await getNote(connection, records.note.id);
  await saveNote(connection, { storedNote, note: { ...storedNote, title: 'Window wall' } });
  const storedDesign = await getDesign(connection, records.project.id);
  const modules = storedDesign.modules.map((module) => ({ ...module, xMm: module.xMm + 100 }));
  await saveDesign(connection, {
    storedDesign,
    design: { ...storedDesign, modules },
  });
  await updateQuote(connection, records.frozenQuote.id, { status: 'sent' });
  await updateSettings(connection, { kerfMm: 4 });
}

async function deleteModulesAndUndo(connection) {
  const design = await getDesign(connection, records.project.id);
  const emptyDesign = { ...design, modules: [] };
  await saveDesign(connection, { storedDesign: design, design: emptyDesign });
  await saveDesign(connection, { storedDesign: emptyDesign, design });
}

describe.each(JSON_COLUMNS)('%s.%s', (table, column, expectedRecord) => {
  test.each([TRUNCATED_JSON, '"wrong type"'])(
    'holding %s marks only its own record',
    async (json) => {
      await database.runTransaction(writeFirstRow, table, column, json);

      expect(await database.runQuery(listDamagedRecords)).toEqual([expectedRecord]);
    },
  );

  test.each([
    ['edits of other fields', editEveryRecord],
    ['an undone delete of the modules', deleteModulesAndUndo],
  ])('keeps its invalid text through %s', async (_, editRecords) => {
    await database.runTransaction(writeFirstRow, table, column, TRUNCATED_JSON);

    await database.runTransaction(editRecords);

    expect(await database.runQuery(readFirstRow, table)).toHaveProperty(column, TRUNCATED_JSON);
  });
});
