import { FILE_TYPES } from '../../constants/storage';
import { getUriBase64 } from '../../dev/fakes/dataUris';
import { ROOM_PHOTO_URI } from '../../dev/fakes/roomPhoto';
import {
  adoptCurrentDesign,
  removeQuote,
  reviseQuote,
} from '../../features/quotes/services/quoteLifecycle';
import { saveWorkshop } from '../../features/settings/services/saveWorkshop';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { updateClient } from '../../repositories/clients';
import { getProject, updateProject } from '../../repositories/projects';
import {
  findOutdatedQuote,
  getAcceptedRoomIds,
  getQuote,
  updateDraft,
} from '../../repositories/quotes';
import { deleteRoom, saveRoom } from '../../repositories/rooms';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { FOUR_HINGES, listWarningTypes, seedTwoRoomDraft } from '../support/quoteFixtures';
import { CATALOGUE_PROJECTS, openDatabaseFixture } from '../support/releasedFixtures';
import {
  buildOnePartModule,
  exportTestQuote,
  HALF_AND_HALF_PLAN,
  seedDraft,
  seedRoom,
  seedSettings,
  setTestQuoteStatus,
} from '../support/seedQuoteRecords';
import { buildTestModule, changeStoredDesign } from '../support/seedRecords';

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

function changeModules(projectId, roomId, getModules) {
  return database.runTransaction(changeStoredDesign, { projectId, roomId }, ({ modules }) => ({
    modules: getModules(modules),
  }));
}

describe('an exported quote', () => {
  let logoPath;
  let projectId;
  let quoteId;

  beforeEach(async () => {
    logoPath = await services.files.importFile(ROOM_PHOTO_URI, FILE_TYPES.logo);
    ({ projectId, quoteId } = await seedDraft(services, { settings: { logoPath } }));
    await exportTestQuote(services, quoteId);
  });

  test('moves the project to quoted', async () => {
    expect(await database.runQuery(getProject, projectId)).toMatchObject({ status: 'quoted' });
  });

  test('moves the project to approved when it is accepted', async () => {
    await setTestQuoteStatus(services, quoteId, 'accepted');

    expect(await database.runQuery(getProject, projectId)).toMatchObject({ status: 'approved' });
  });

  test('prints the same document after the prices, design, client and logo change', async () => {
    const { clientId } = await database.runQuery(getProject, projectId);
    await services.files.deleteFile((await database.runQuery(getQuote, quoteId)).pdfPath);
    await seedSettings(database, {
      sheetPrices: [{ thicknessMm: 15, finish: 'white', priceCents: 24000 }],
    });
    await database.runTransaction(changeStoredDesign, { projectId }, () => ({ modules: [] }));
    await database.runTransaction(updateClient, { id: clientId, name: 'Other' });
    await saveWorkshop(services, { logo: null, workshopName: 'Other' });

    await exportTestQuote(services, quoteId);

    const [firstHtml, secondHtml] = services.printing.printedDocuments;
    expect(secondHtml).toBe(firstHtml);
    expect(secondHtml).toContain(getUriBase64(ROOM_PHOTO_URI));
  });

  test('is deleted with its PDF and its copy of the logo', async () => {
    await removeQuote(services, await database.runQuery(getQuote, quoteId));

    expect([...services.files.urisByPath.keys()]).toEqual([logoPath]);
  });
});

describe('a revision', () => {
  test('has the rooms, items, margin, discount and plan of its quote', async () => {
    const { projectId, quoteId } = await seedTwoRoomDraft(services, { isIncluded: false });
    const paymentPlan = { ...HALF_AND_HALF_PLAN, depositPct: 30 };
    await database.runTransaction(updateDraft, quoteId, {
      marginPct: 20,
      discountPct: 5,
      paymentPlan,
    });
    const { rooms, items } = await database.runQuery(getQuote, quoteId);
    await exportTestQuote(services, quoteId);

    const draftId = await reviseQuote(services, { id: quoteId, projectId });

    expect(await database.runQuery(getQuote, draftId)).toMatchObject({
      number: 2,
      rooms,
      items,
      marginPct: 20,
      discountPct: 5,
      paymentPlan,
    });
  });

  test('is the existing draft if there is one', async () => {
    const { projectId, quoteId } = await seedDraft(services);
    await exportTestQuote(services, quoteId);
    const draftId = await reviseQuote(services, { id: quoteId, projectId });

    expect(await reviseQuote(services, { id: quoteId, projectId })).toBe(draftId);
  });

  test.each([
    ['priced', {}],
    ['unpriced', { hardwarePrices: {} }],
  ])('warns of typed hardware after the design has gained %s hardware', async (_, settings) => {
    const rooms = [
      {
        name: 'Kitchen',
        modules: [buildOnePartModule(FOUR_HINGES)],
        hardwareOverrideCents: 15000,
        typedHardwareQty: 4,
      },
    ];
    const { projectId, quoteId, roomIds } = await seedDraft(services, {
      settings,
      rooms,
      quote: { marginPct: 30 },
    });
    expect(await listWarningTypes(services, quoteId)).toEqual([]);
    await exportTestQuote(services, quoteId);
    await changeModules(projectId, roomIds[0], (modules) => [
      ...modules,
      buildOnePartModule({ hardwareItems: [{ type: 'hinge', qty: 40 }] }),
    ]);

    const draftId = await reviseQuote(services, { id: quoteId, projectId });

    expect(await listWarningTypes(services, draftId)).toEqual(['lowHardware']);
  });
});

describe('an accepted quote', () => {
  let projectId;
  let quoteId;
  let kitchenId;
  let officeId;

  const changeKitchen = (changes) =>
    changeModules(projectId, kitchenId, ([module]) => [rebuildModule(module, changes)]);
  const addRoom = (modules) => seedRoom(database, projectId, { name: 'Hall', modules });

  beforeEach(async () => {
    const rooms = [
      { name: 'Kitchen', modules: [buildTestModule('base')] },
      { name: 'Office', modules: [buildOnePartModule()], isIncluded: false },
    ];
    ({
      projectId,
      quoteId,
      roomIds: [kitchenId, officeId],
    } = await seedDraft(services, { rooms }));
    await setTestQuoteStatus(services, quoteId, 'accepted');
  });

  test.each([
    ['a wider module', () => changeKitchen({ widthMm: 950 })],
    ['another finish', () => changeKitchen({ constructionOptions: { frontFinish: 'woodgrain' } })],
    ['soft-close hardware', () => changeKitchen({ constructionOptions: { isSoftClose: true } })],
    [
      'a thicker band',
      () => database.runTransaction(updateProject, projectId, { frontBandThicknessMm: 1 }),
    ],
    ['a new furnished room', () => addRoom([buildOnePartModule()])],
    ['deleting one of its rooms', () => database.runTransaction(deleteRoom, kitchenId)],
  ])('is outdated by %s', async (_, changeProject) => {
    await changeProject();

    expect(await database.runQuery(findOutdatedQuote, projectId)).toMatchObject({ id: quoteId });
  });

  test.each([
    ['a moved module', () => changeKitchen({ xMm: 500 })],
    [
      'a renamed room',
      () => database.runTransaction(saveRoom, { id: kitchenId, projectId, name: 'Galley' }),
    ],
    ['a new empty room', () => addRoom([])],
    ['deleting a room that it left out', () => database.runTransaction(deleteRoom, officeId)],
    ['a new price', () => seedSettings(database, { bandPriceCentsPerM: 900 })],
  ])('is not outdated by %s', async (_, changeProject) => {
    await changeProject();

    expect(await database.runQuery(findOutdatedQuote, projectId)).toBeNull();
  });

  test('is current again once the joiner keeps its price', async () => {
    await changeKitchen({ widthMm: 950 });

    await adoptCurrentDesign(services, { id: quoteId, projectId });

    expect(await database.runQuery(findOutdatedQuote, projectId)).toBeNull();
  });

  test('has neither a room that it left out nor a later one', async () => {
    await addRoom([buildOnePartModule()]);

    expect(await database.runQuery(getAcceptedRoomIds, projectId)).toEqual([kitchenId]);
  });

  test('keeps its snapshot when its room is deleted', async () => {
    const { snapshot } = await database.runQuery(getQuote, quoteId);

    await database.runTransaction(deleteRoom, kitchenId);

    expect(snapshot.prices.rooms).toMatchObject([{ name: 'Kitchen' }]);
    expect(await database.runQuery(getQuote, quoteId)).toMatchObject({ snapshot });
  });
});

test('a version 1 quote is outdated if its design had changed before the update', async () => {
  const version1Services = await openDatabaseFixture('version-1-catalogue');
  // The wardrobe gained a drawer between its two quotes.
  const { id, quotes } = CATALOGUE_PROJECTS.find(({ name }) => name === 'Quarto do casal');

  await setTestQuoteStatus(version1Services, quotes[0].id, 'accepted');

  expect(await version1Services.database.runQuery(findOutdatedQuote, id)).toMatchObject({
    number: 1,
  });
});
