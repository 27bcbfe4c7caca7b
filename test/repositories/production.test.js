import { loadCutPlan, readCutList } from '../../features/cutPlan/services/loadCutPlan';
import { clearProgress } from '../../features/cutting/services/sawProgress';
import { listJobs } from '../../lib/cutList/cutPlan';
import { formatModuleNames } from '../../lib/cutList/labels';
import { listCutWarnings } from '../../lib/cutList/listCutWarnings';
import { listRows } from '../../lib/cutList/partTable';
import { buildSheetDiagram, listSheets } from '../../lib/cutList/sheetDiagram';
import { saveCutListRoomIds } from '../../repositories/cutListRooms';
import { saveDesign } from '../../repositories/designs';
import { deleteRoom } from '../../repositories/rooms';
import { createDesign } from '../support/buildDesigns';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { buildModuleWithParts, t } from '../support/cutListFixtures';
import {
  loadSheets,
  markAsCutKeepingLeftovers,
  seedParts,
  SMALL_PART,
  startSheet,
} from '../support/productionActions';
import { seedDraft, seedRoom, seedSettings, setTestQuoteStatus } from '../support/seedQuoteRecords';
import { buildTestModule, changeStoredDesign, seedProject } from '../support/seedRecords';

const LARGE_PART = { widthMm: 2000, heightMm: 1500 };

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

async function seedBedroom(projectId, partFields) {
  const room = { id: 'bedroom', projectId, name: 'Bedroom', sortIndex: 1 };
  const design = createDesign({ room, modules: [buildModuleWithParts(partFields, { number: 2 })] });
  await database.runTransaction(saveDesign, { storedDesign: null, design });
}

function replaceParts(projectId, partFields) {
  const { parts } = buildModuleWithParts(partFields);
  return database.runTransaction(changeStoredDesign, { projectId }, ({ modules: [module] }) => ({
    modules: [{ ...module, parts }],
  }));
}

async function loadDiagrams(projectId) {
  return (await loadSheets(services, projectId)).map(buildSheetDiagram);
}

describe('rooms', () => {
  async function listRowTexts(projectId) {
    const { cutList } = await database.runQuery(readCutList, projectId);
    return listRows(cutList).map(
      ({ number, modules }) => `${number} ${formatModuleNames(t, modules)}`,
    );
  }

  test('a one-room job names no room', async () => {
    expect(await listRowTexts(await seedParts(services, [{}]))).toEqual(['1 1 Base cabinet']);
  });

  test('all rooms share rows and are named in them', async () => {
    const projectId = await seedParts(services, [{}]);
    await seedBedroom(projectId, [{}]);

    expect(await listRowTexts(projectId)).toEqual([
      '1 Kitchen: 1 Base cabinet · Bedroom: 2 Base cabinet',
    ]);
  });

  test('a chosen room keeps the part numbers of the whole project', async () => {
    const projectId = await seedParts(services, [LARGE_PART]);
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
    const projectId = await seedParts(services, [LARGE_PART]);
    await seedBedroom(projectId, [{ ...LARGE_PART, thicknessMm: 18 }]);
    await startSheet(services, projectId);
    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    await markAsCutKeepingLeftovers(services, projectId);

    expect((await loadCutPlan(services, projectId)).cutPlan.pinnedSheets).toMatchObject([
      { cutAt: expect.any(String) },
      { cutAt: null },
    ]);
  });

  test('a cut list without machining has the same jobs', async () => {
    const project = await seedProject(database, { modules: [buildTestModule('base')] });
    await startSheet(services, project.id);
    await seedRoom(database, project.id, {
      name: 'Laundry',
      modules: [buildTestModule('base', { number: 2 })],
    });
    const { cutList: expected } = await database.runQuery(readCutList, project.id);

    const { cutList } = await database.runQuery(readCutList, project.id, { hasMachining: false });

    expect(listJobs(cutList)).toEqual(listJobs(expected));
  });

  test('deleting the only chosen room returns to the others', async () => {
    const projectId = await seedParts(services, [{}]);
    await seedBedroom(projectId, [{}]);
    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    await database.runTransaction(deleteRoom, 'bedroom');

    expect(await listRowTexts(projectId)).toEqual(['1 1 Base cabinet']);
  });

  test('a part that was cut for one room does not stand in for that of another', async () => {
    const projectId = await seedParts(services, [SMALL_PART]);
    await markAsCutKeepingLeftovers(services, projectId);
    await seedBedroom(projectId, [SMALL_PART]);

    await database.runTransaction(saveCutListRoomIds, projectId, ['bedroom']);

    expect(await loadSheets(services, projectId)).toMatchObject([{ id: null, cutAt: null }]);
  });
});

describe('a plan that is being cut', () => {
  test('stores the current cut of its sheet', async () => {
    const projectId = await seedParts(services, [{ ...LARGE_PART, qty: 2 }]);

    await startSheet(services, projectId, 1);

    expect(await loadSheets(services, projectId)).toMatchObject([
      { cutNumber: 0 },
      { cutNumber: 2 },
    ]);
  });

  test('keeps its diagrams when the saw settings change and the stored layouts are gone', async () => {
    const { id: projectId } = await seedProject(database, {
      modules: [buildTestModule('drawerBank')],
    });
    const expectedDiagrams = await loadDiagrams(projectId);
    await startSheet(services, projectId);

    await seedSettings(database, { kerfMm: 5, trimMm: 10 });
    await database.runTransaction((connection) => connection.execAsync('DELETE FROM sheetLayouts'));

    expect(await loadDiagrams(projectId)).toEqual(expectedDiagrams);
  });

  test('puts an added part on a further sheet, and says so', async () => {
    const projectId = await seedParts(services, [SMALL_PART]);
    await startSheet(services, projectId);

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
    const projectId = await seedParts(services, [{ ...LARGE_PART, qty: 2 }]);
    await startSheet(services, projectId);

    await replaceParts(projectId, [SMALL_PART]);

    expect(await loadSheets(services, projectId)).toMatchObject([
      { cutNumber: 2, placements: [{ row: null }] },
      { id: null },
    ]);
  });

  test('follows the settings again once its progress is cleared', async () => {
    const projectId = await seedParts(services, [SMALL_PART]);
    await startSheet(services, projectId);
    await seedSettings(database, { kerfMm: 5 });

    await clearProgress(services, projectId);

    expect(await loadSheets(services, projectId)).toMatchObject([{ kerfMm: 5, cutNumber: 0 }]);
  });
});
