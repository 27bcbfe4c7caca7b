import map from 'lodash/map';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import {
  adoptCurrentDesign,
  reviseQuote,
  saveItem,
} from '../../features/quotes/services/quoteLifecycle';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { listDraftWarnings } from '../../lib/pricing/draftWarnings';
import { getDesign, saveDesign } from '../../repositories/designs';
import { updateProject } from '../../repositories/projects';
import {
  deleteQuote,
  findOutdatedQuote,
  getAcceptedRoomIds,
  getQuote,
  listRememberedItems,
  saveDraftRoom,
  updateDraft,
} from '../../repositories/quotes';
import { deleteRoom, saveRoom } from '../../repositories/rooms';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { CATALOGUE_PROJECTS, openDatabaseFixture } from '../support/releasedFixtures';
import {
  buildOnePartModule,
  buildTestItem,
  createTestI18n,
  exportTestQuote,
  HALF_AND_HALF_PLAN,
  seedDraft,
  seedRoom,
  seedSettings,
  setTestQuoteStatus,
} from '../support/seedQuoteRecords';
import { buildTestModule } from '../support/seedRecords';

const { t } = createTestI18n();
const FOUR_HINGES = { hardwareItems: [{ type: 'hinge', qty: 4 }] };

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

/** The rooms share one sheet of 200.00, of whose part area the kitchen has three quarters. */
function seedApartment(officeFields) {
  const buildModules = (widthMm) => [buildOnePartModule({ widthMm, heightMm: 500 })];
  return seedDraft(services, {
    rooms: [
      { name: 'Kitchen', modules: buildModules(900), labourCents: 70000 },
      {
        name: 'Office',
        modules: buildModules(300),
        labourCents: 30000,
        hardwareOverrideCents: 1000,
        ...officeFields,
      },
    ],
    items: [{ description: 'Desk lamp', roomIndex: 1 }],
  });
}

async function getTotalCents(quoteId) {
  return (await priceQuote(services, quoteId)).amounts.totalCents;
}

async function listWarningTypes(quoteId) {
  return map(listDraftWarnings(t, await priceQuote(services, quoteId), '2027-01-11'), 'type');
}

function changeModules(projectId, roomId, getModules) {
  return database.runTransaction(async (connection) => {
    const storedDesign = await getDesign(connection, projectId, roomId);
    await saveDesign(connection, {
      storedDesign,
      design: { ...storedDesign, modules: getModules(storedDesign.modules) },
    });
  });
}

describe('a draft', () => {
  test('divides a shared sheet among its rooms by part area', async () => {
    const { quoteId } = await seedApartment();

    const { prices } = await priceQuote(services, quoteId);

    expect(map(prices.rooms, 'materialCents')).toEqual([15000, 5000]);
  });

  test('loses the labour, typed hardware and items of a room that is left out', async () => {
    const { quoteId } = await seedApartment({ isIncluded: false });

    expect(await getTotalCents(quoteId)).toBe(20000 + 70000);
  });

  test('regains them when the room is ticked again', async () => {
    const { quoteId, roomIds } = await seedApartment({ isIncluded: false });

    await database.runTransaction(saveDraftRoom, quoteId, { roomId: roomIds[1], isIncluded: true });

    expect(await getTotalCents(quoteId)).toBe(20000 + 70000 + 30000 + 1000 + 10000);
  });

  test('loses the labour, typed hardware and items of a deleted room', async () => {
    const { quoteId, roomIds } = await seedApartment();

    await database.runTransaction(deleteRoom, roomIds[1]);

    expect(await getTotalCents(quoteId)).toBe(20000 + 70000);
  });

  test('includes a room that is added later', async () => {
    const { projectId, quoteId } = await seedDraft(services);

    await seedRoom(database, projectId, {
      name: 'Hall',
      modules: [buildOnePartModule(FOUR_HINGES)],
    });

    expect(await getTotalCents(quoteId)).toBe(20000 + 2000);
  });

  test.each([
    ['no margin and no labour', {}, ['atCost']],
    [
      'labour but no margin',
      { rooms: [{ name: 'Kitchen', modules: [buildOnePartModule()], labourCents: 1 }] },
      [],
    ],
    [
      'labour in only one of two furnished rooms',
      {
        rooms: [
          { name: 'Kitchen', modules: [buildOnePartModule()], labourCents: 1 },
          { name: 'Hall', modules: [buildOnePartModule()] },
        ],
      },
      ['missingLabour'],
    ],
    [
      'no labour in an empty room',
      {
        rooms: [
          { name: 'Kitchen', modules: [buildOnePartModule()], labourCents: 1 },
          { name: 'Hall', modules: [] },
        ],
      },
      [],
    ],
    [
      'a discount larger than its profit',
      { quote: { marginPct: 10, discountPct: 10 } },
      ['belowCost'],
    ],
    [
      'a delivery before the issue date',
      { quote: { marginPct: 10, terms: { deliveryDate: '2027-01-10' } } },
      ['pastDelivery'],
    ],
    [
      'a delivery on the issue date',
      { quote: { marginPct: 10, terms: { deliveryDate: '2027-01-11' } } },
      [],
    ],
    [
      'a wrong check digit in the CPF',
      { quote: { marginPct: 10 }, client: { taxId: '111.444.777-36' } },
      ['wrongTaxId'],
    ],
  ])('with %s has the expected warnings', async (_, options, expectedTypes) => {
    const { quoteId } = await seedDraft(services, options);

    expect(await listWarningTypes(quoteId)).toEqual(expectedTypes);
  });

  test('counts its missing prices when there are too many to name', async () => {
    const { quoteId } = await seedDraft(services, {
      rooms: [{ name: 'Kitchen', modules: [buildTestModule('base')] }],
    });
    const pricing = await priceQuote(services, quoteId);
    pricing.costs.materialLines.forEach((line) => Object.assign(line, { priceCents: null }));

    const [warning] = listDraftWarnings(t, pricing, '2027-01-11');

    expect(warning.messageValues.names).toMatch(/^4 materials/);
  });

  test('is not frozen if it was edited while its PDF printed', async () => {
    const { quoteId } = await seedDraft(services);
    const { printPdf } = services.printing;
    services.printing.printPdf = async (html) => {
      await saveItem(services, quoteId, buildTestItem());
      return printPdf(html);
    };

    await expect(exportTestQuote(services, quoteId)).rejects.toThrow('quotes.errors.noLongerDraft');
  });
});

test('an item is remembered at its last cost after its quote is deleted', async () => {
  const items = [{ description: 'Granite' }, { description: 'granite', unitCostCents: 90000 }];
  const { quoteId } = await seedDraft(services, { items });

  await database.runTransaction(deleteQuote, quoteId);

  expect(await database.runQuery(listRememberedItems, { query: 'gran', limit: 5 })).toMatchObject([
    { unitCostCents: 90000 },
  ]);
});

describe('a revision', () => {
  test('has the rooms, items, margin, discount and plan of its quote', async () => {
    const { projectId, quoteId } = await seedApartment({ isIncluded: false });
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
    expect(await listWarningTypes(quoteId)).toEqual([]);
    await exportTestQuote(services, quoteId);
    await changeModules(projectId, roomIds[0], (modules) => [
      ...modules,
      buildOnePartModule({ hardwareItems: [{ type: 'hinge', qty: 40 }] }),
    ]);

    const draftId = await reviseQuote(services, { id: quoteId, projectId });

    expect(await listWarningTypes(draftId)).toEqual(['lowHardware']);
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
