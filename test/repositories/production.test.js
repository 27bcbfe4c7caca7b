import { loadCutPlan, readCutList } from '../../features/cutPlan/services/loadCutPlan';
import {
  loadCutPlanWithOffer,
  removeOffcut,
  reserveOffcuts,
} from '../../features/cutting/services/offcutStock';
import {
  clearProgress,
  markAsCut,
  saveSheetProgress,
  unmarkAsCut,
} from '../../features/cutting/services/sawProgress';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { findOrCreateQuote } from '../../features/quotes/services/quoteLifecycle';
import { listJobs } from '../../lib/cutList/cutPlan';
import { formatModuleNames, formatPieceSize } from '../../lib/cutList/labels';
import { listCutWarnings } from '../../lib/cutList/listCutWarnings';
import { listRows } from '../../lib/cutList/partTable';
import { buildSheetDiagram, listSheets } from '../../lib/cutList/sheetDiagram';
import { listLeftovers } from '../../lib/offcuts/stock';
import { createDesign } from '../../lib/rooms/design';
import { saveCutListRoomIds } from '../../repositories/cutListRooms';
import { getDesign, saveDesign } from '../../repositories/designs';
import { listStockedOffcuts, saveOffcut } from '../../repositories/offcuts';
import { deleteRoom } from '../../repositories/rooms';
import { deleteRow } from '../../repositories/sql';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { buildModuleWithParts, t } from '../support/cutListFixtures';
import { seedDraft, seedRoom, seedSettings, setTestQuoteStatus } from '../support/seedQuoteRecords';
import { buildTestModule, seedProject } from '../support/seedRecords';

const SMALL_PART = { widthMm: 700, heightMm: 400 };
const LARGE_PART = { widthMm: 2000, heightMm: 1500 };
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

async function seedParts(partFields) {
  const modules = [{ ...buildModuleWithParts(partFields), id: services.createId() }];
  return (await seedProject(database, { modules })).id;
}

async function seedBedroom(projectId, partFields) {
  const room = { id: 'bedroom', projectId, name: 'Bedroom', sortIndex: 1 };
  const design = createDesign({ room, modules: [buildModuleWithParts(partFields, { number: 2 })] });
  await database.runTransaction(saveDesign, { storedDesign: null, design });
}

async function replaceParts(projectId, partFields) {
  const storedDesign = await database.runQuery(getDesign, projectId);
  const modules = [{ ...storedDesign.modules[0], parts: buildModuleWithParts(partFields).parts }];
  await database.runTransaction(saveDesign, { storedDesign, design: { ...storedDesign, modules } });
}

async function loadSheets(projectId) {
  return listSheets((await loadCutPlan(services, projectId)).cutPlan);
}

async function loadDiagrams(projectId) {
  return (await loadSheets(projectId)).map(buildSheetDiagram);
}

function startSheet(projectId, sheetIndex = 0) {
  return saveSheetProgress(
    services,
    { projectId, sheetId: null, sheetIndex },
    { cutNumber: 2, isFinished: false },
  );
}

async function listStockSizes() {
  return (await database.runQuery(listStockedOffcuts)).map(formatPieceSize);
}

async function seedReservedOffcut() {
  const projectId = await seedParts([SMALL_PART]);
  await database.runTransaction(saveOffcut, OFFCUT);
  await reserveOffcuts(services, { projectId, offcutIds: [OFFCUT.id] });
  return projectId;
}

async function markAsCutKeepingLeftovers(projectId) {
  const { cutPlan } = await loadCutPlan(services, projectId);
  await markAsCut(services, {
    projectId,
    leftoverKeys: listLeftovers(cutPlan).map(({ key }) => key),
  });
}

describe('rooms', () => {
  async function listRowTexts(projectId) {
    const { cutList } = await database.runQuery(readCutList, projectId);
    return listRows(cutList).map(
      ({ number, modules }) => `${number} ${formatModuleNames(t, modules)}`,
    );
  }

  test('a one-room job names no room', async () => {
    expect(await listRowTexts(await seedParts([{}]))).toEqual(['1 1 Base cabinet']);
  });

  test('all rooms share rows and are named in them', async () => {
    const projectId = await seedParts([{}]);
    await seedBedroom(projectId, [{}]);

    expect(await listRowTexts(projectId)).toEqual([
      '1 Kitchen: 1 Base cabinet · Bedroom: 2 Base cabinet',
    ]);
  });

  test('a chosen room keeps the part numbers of the whole project', async () => {
    const projectId = await seedParts([LARGE_PART]);
    await seedBedroom(projectId, [SMALL_PART]);

    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    expect(await listRowTexts(projectId)).toEqual(['2 Bedroom: 2 Base cabinet']);
  });

  test('the rooms of the accepted quote are the first choice', async () => {
    const { projectId, quoteId } = await seedDraft(services, {
      rooms: [
        { name: 'Hall', modules: [buildModuleWithParts([{}])], isIncluded: false },
        { name: 'Bedroom', modules: [buildModuleWithParts([{}], { number: 2 })] },
      ],
    });

    await setTestQuoteStatus(services, quoteId, 'accepted');

    expect(await listRowTexts(projectId)).toEqual(['1 Bedroom: 2 Base cabinet']);
  });

  test("marking one room as cut leaves the other rooms' sheets pinned", async () => {
    const projectId = await seedParts([LARGE_PART]);
    await seedBedroom(projectId, [{ ...LARGE_PART, thicknessMm: 18 }]);
    await startSheet(projectId);
    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    await markAsCutKeepingLeftovers(projectId);

    expect((await loadCutPlan(services, projectId)).cutPlan.pinnedSheets).toMatchObject([
      { cutAt: expect.any(String) },
      { cutAt: null },
    ]);
  });

  test('a cut list without machining has the same jobs', async () => {
    const project = await seedProject(database, { modules: [buildTestModule('base')] });
    await startSheet(project.id);
    await seedRoom(database, project.id, {
      name: 'Laundry',
      modules: [buildTestModule('base', { number: 2 })],
    });
    const { cutList: expected } = await database.runQuery(readCutList, project.id);

    const { cutList } = await database.runQuery(readCutList, project.id, { hasMachining: false });

    expect(listJobs(cutList)).toEqual(listJobs(expected));
  });

  test('deleting the only chosen room returns to the others', async () => {
    const projectId = await seedParts([{}]);
    await seedBedroom(projectId, [{}]);
    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    await database.runTransaction(deleteRoom, 'bedroom');

    expect(await listRowTexts(projectId)).toEqual(['1 1 Base cabinet']);
  });

  test('a part that was cut for one room does not stand in for that of another', async () => {
    const projectId = await seedParts([SMALL_PART]);
    await markAsCutKeepingLeftovers(projectId);
    await seedBedroom(projectId, [SMALL_PART]);

    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    expect(await loadSheets(projectId)).toMatchObject([{ id: null, cutAt: null }]);
  });
});

describe('a plan that is being cut', () => {
  test('stores the current cut of its sheet', async () => {
    const projectId = await seedParts([{ ...LARGE_PART, qty: 2 }]);

    await startSheet(projectId, 1);

    expect(await loadSheets(projectId)).toMatchObject([{ cutNumber: 0 }, { cutNumber: 2 }]);
  });

  test('keeps its diagrams when the saw settings change and the stored layouts are gone', async () => {
    const { id: projectId } = await seedProject(database, {
      modules: [buildTestModule('drawerBank')],
    });
    const expectedDiagrams = await loadDiagrams(projectId);
    await startSheet(projectId);

    await seedSettings(database, { kerfMm: 5, trimMm: 10 });
    await database.runTransaction((connection) => connection.execAsync('DELETE FROM sheetLayouts'));

    expect(await loadDiagrams(projectId)).toEqual(expectedDiagrams);
  });

  test('puts an added part on a further sheet, and says so', async () => {
    const projectId = await seedParts([SMALL_PART]);
    await startSheet(projectId);

    await replaceParts(projectId, [SMALL_PART, { widthMm: 1000 }]);

    const data = await loadCutPlan(services, projectId);
    expect(listSheets(data.cutPlan)).toMatchObject([
      { cutNumber: 2, placements: [{ row: { part: SMALL_PART } }] },
      { id: null, placements: [{ row: { part: { widthMm: 1000 } } }] },
    ]);
    expect(listCutWarnings(t, data)).toEqual([
      expect.stringMatching(/changed after cutting began/),
    ]);
  });

  test('keeps a started sheet whose part is gone, and drops one that is not started', async () => {
    const projectId = await seedParts([{ ...LARGE_PART, qty: 2 }]);
    await startSheet(projectId);

    await replaceParts(projectId, [SMALL_PART]);

    expect(await loadSheets(projectId)).toMatchObject([
      { cutNumber: 2, placements: [{ row: null }] },
      { id: null },
    ]);
  });

  test('follows the settings again once its progress is cleared', async () => {
    const projectId = await seedParts([SMALL_PART]);
    await startSheet(projectId);
    await seedSettings(database, { kerfMm: 5 });

    await clearProgress(services, projectId);

    expect(await loadSheets(projectId)).toMatchObject([{ kerfMm: 5, cutNumber: 0 }]);
  });
});

describe('a stocked 900 × 600 offcut', () => {
  test('is offered to a 700 × 400 part, and saves a sheet', async () => {
    const projectId = await seedParts([SMALL_PART]);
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
    const projectId = await seedParts([part]);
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
    const projectId = await seedParts([SMALL_PART]);

    await reserveOffcuts(services, { projectId, offcutIds: [OFFCUT.id] });

    expect((await loadCutPlan(services, projectId)).cutPlan.sheetCount).toBe(1);
  });

  test('is free again when its project is deleted', async () => {
    const projectId = await seedReservedOffcut();
    await startSheet(projectId);

    await database.runTransaction(deleteRow, 'projects', projectId);

    expect(await database.runQuery(listStockedOffcuts)).toMatchObject([{ projectId: null }]);
  });

  test('cannot be deleted while it is being cut', async () => {
    await startSheet(await seedReservedOffcut());

    await expect(removeOffcut(services, OFFCUT.id)).rejects.toThrow('cutting.errors.offcutStarted');
  });

  describe('when its job is marked as cut', () => {
    let projectId;

    beforeEach(async () => {
      projectId = await seedReservedOffcut();
      await markAsCutKeepingLeftovers(projectId);
    });

    test('gives way in the stock to what is left of it', async () => {
      expect(await listStockSizes()).toEqual(['900 × 197', '197 × 400']);
    });

    test('stays in the plan', async () => {
      expect(await loadSheets(projectId)).toMatchObject([{ offcutId: OFFCUT.id }]);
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
        projectId: await seedParts([{}]),
        offcutIds: [leftover.id],
      });

      await expect(unmarkAsCut(services, projectId)).rejects.toThrow(
        'cutting.errors.leftoverTaken',
      );
    });
  });
});
