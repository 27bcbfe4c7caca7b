import range from 'lodash/range';
import { loadCutPlan } from '../../features/cutPlan/services/loadCutPlan';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { layoutSheets } from '../../lib/cutting/layoutSheets';
import { countAllRows } from '../../repositories/recordTables';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { seedParts } from '../support/productionActions';
import { seedWorkshop } from '../support/seedWorkshop';

jest.mock('../../lib/cutting/layoutSheets');

let services;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  layoutSheets.mockReset();
  layoutSheets.mockImplementation(
    jest.requireActual('../../lib/cutting/layoutSheets').layoutSheets,
  );
});

function executeSql(sql) {
  return services.database.runTransaction((connection) => connection.execAsync(sql));
}

test('keeps a stored layout when the search would now give another', async () => {
  const projectId = await seedParts(services, [{ qty: 3 }]);
  const { cutPlan: expectedPlan } = await loadCutPlan(services, projectId);
  layoutSheets.mockResolvedValue({ sheets: [], oversizePartIndexes: [] });

  expect((await loadCutPlan(services, projectId)).cutPlan).toEqual(expectedPlan);
});

test('searches again if the stored layout is unreadable', async () => {
  const projectId = await seedParts(services, [{}]);
  await loadCutPlan(services, projectId);
  await executeSql(`UPDATE sheetLayouts SET layoutJson = '{"sheets'`);

  expect((await loadCutPlan(services, projectId)).cutPlan.sheetCount).toBe(1);
});

test('keeps the current layout and 50 earlier ones', async () => {
  const projectId = await seedParts(services, [{}]);
  for (const widthMm of range(100, 160)) {
    await executeSql(`UPDATE parts SET widthMm = ${widthMm}`);
    await loadCutPlan(services, projectId);
  }

  expect(await services.database.runQuery(countAllRows, ['sheetLayouts'])).toBe(51);
});

test('refuses a material of more than 20000 parts before it searches any other', async () => {
  const projectId = await seedParts(services, [{}, { thicknessMm: 6, qty: 20001 }]);

  await expect(loadCutPlan(services, projectId)).rejects.toThrow('cutting.errors.tooManyParts');
  expect(layoutSheets).not.toHaveBeenCalled();
});

test('runs no search for a frozen quote', async () => {
  const { frozenQuote } = await seedWorkshop(services);
  await executeSql('DELETE FROM sheetLayouts');
  layoutSheets.mockClear();

  await priceQuote(services, frozenQuote.id);

  expect(layoutSheets).not.toHaveBeenCalled();
});
