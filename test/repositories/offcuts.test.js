import { loadCutPlan } from '../../features/cutPlan/services/loadCutPlan';
import {
  loadCutPlanWithOffer,
  removeOffcut,
  reserveOffcuts,
} from '../../features/cutting/services/offcutStock';
import { unmarkAsCut } from '../../features/cutting/services/sawProgress';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { findOrCreateQuote } from '../../features/quotes/services/quoteLifecycle';
import { formatPieceSize } from '../../lib/cutList/labels';
import { listStockedOffcuts, saveOffcut } from '../../repositories/offcuts';
import { deleteRow } from '../../repositories/sql';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import {
  loadSheets,
  markAsCutKeepingLeftovers,
  seedParts,
  SMALL_PART,
  startSheet,
} from '../support/productionActions';

const OFFCUT = {
  id: 'offcut',
  thicknessMm: 15,
  finish: 'white',
  decor: null,
  lengthMm: 900,
  widthMm: 600,
};

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

async function listStockSizes() {
  return (await database.runQuery(listStockedOffcuts)).map(formatPieceSize);
}

async function seedReservedOffcut() {
  const projectId = await seedParts(services, [SMALL_PART]);
  await database.runTransaction(saveOffcut, OFFCUT);
  await reserveOffcuts(services, { projectId, offcutIds: [OFFCUT.id] });
  return projectId;
}

describe('a stocked 900 × 600 offcut', () => {
  test('is offered to a 700 × 400 part, and saves a sheet', async () => {
    const projectId = await seedParts(services, [SMALL_PART]);
    await database.runTransaction(saveOffcut, OFFCUT);

    expect((await loadCutPlanWithOffer(services, projectId)).offcutOffer).toMatchObject({
      offered: [OFFCUT],
      offeredSheetCount: 1,
    });
  });

  test.each([
    ['another thickness', { ...SMALL_PART, thicknessMm: 18 }],
    ['a grain that runs across it', { ...SMALL_PART, grainLocked: true, grainAxis: 'height' }],
  ])('is not offered to a part of %s', async (_, part) => {
    const projectId = await seedParts(services, [part]);
    await database.runTransaction(saveOffcut, OFFCUT);

    expect((await loadCutPlanWithOffer(services, projectId)).offcutOffer.offered).toEqual([]);
  });

  test('needs no new sheet once it is reserved', async () => {
    const projectId = await seedReservedOffcut();

    expect((await loadCutPlan(services, projectId)).cutPlan.sheetCount).toBe(0);
  });

  test('leaves the sheets of the quote as they are', async () => {
    const quoteId = await findOrCreateQuote(services, await seedReservedOffcut());

    expect((await priceQuote(services, quoteId)).cutPlan.sheetCount).toBe(1);
  });

  test('cannot be reserved by a second project', async () => {
    await seedReservedOffcut();
    const projectId = await seedParts(services, [SMALL_PART]);

    await reserveOffcuts(services, { projectId, offcutIds: [OFFCUT.id] });

    expect((await loadCutPlan(services, projectId)).cutPlan.sheetCount).toBe(1);
  });

  test('is free again when its project is deleted', async () => {
    const projectId = await seedReservedOffcut();
    await startSheet(services, projectId);

    await database.runTransaction(deleteRow, 'projects', projectId);

    expect(await database.runQuery(listStockedOffcuts)).toMatchObject([{ projectId: null }]);
  });

  test('cannot be deleted while it is being cut', async () => {
    await startSheet(services, await seedReservedOffcut());

    await expect(removeOffcut(services, OFFCUT.id)).rejects.toThrow('cutting.errors.offcutStarted');
  });

  describe('when its job is marked as cut', () => {
    let projectId;

    beforeEach(async () => {
      projectId = await seedReservedOffcut();
      await markAsCutKeepingLeftovers(services, projectId);
    });

    test('is replaced in the stock by its leftovers', async () => {
      expect(await listStockSizes()).toEqual(['900 × 197', '197 × 400']);
    });

    test('stays in the plan', async () => {
      expect(await loadSheets(services, projectId)).toMatchObject([{ offcutId: OFFCUT.id }]);
    });

    test('stays out of stock after its project is deleted', async () => {
      await database.runTransaction(deleteRow, 'projects', projectId);

      expect(await listStockSizes()).not.toContain('900 × 600');
    });

    test('returns to the stock, still reserved, when that is undone', async () => {
      await unmarkAsCut(services, projectId);

      expect(await database.runQuery(listStockedOffcuts)).toMatchObject([{ ...OFFCUT, projectId }]);
    });

    test('does not return once another project has reserved a piece of it', async () => {
      const [leftover] = await database.runQuery(listStockedOffcuts);
      await reserveOffcuts(services, {
        projectId: await seedParts(services, [{}]),
        offcutIds: [leftover.id],
      });

      await expect(unmarkAsCut(services, projectId)).rejects.toThrow(
        'cutting.errors.leftoverTaken',
      );
    });
  });
});
