import map from 'lodash/map';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { saveItem } from '../../features/quotes/services/quoteLifecycle';
import { listDraftWarnings } from '../../lib/pricing/draftWarnings';
import { deleteQuote, listRememberedItems, saveDraftRoom } from '../../repositories/quotes';
import { deleteRoom } from '../../repositories/rooms';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { FOUR_HINGES, listWarningTypes, seedTwoRoomDraft } from '../support/quoteFixtures';
import {
  buildOnePartModule,
  buildTestItem,
  createTestI18n,
  exportTestQuote,
  seedDraft,
  seedRoom,
} from '../support/seedQuoteRecords';
import { buildTestModule } from '../support/seedRecords';

const { t } = createTestI18n();

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

async function getTotalCents(quoteId) {
  return (await priceQuote(services, quoteId)).amounts.totalCents;
}

describe('a draft', () => {
  test('divides a shared sheet among its rooms by part area', async () => {
    const { quoteId } = await seedTwoRoomDraft(services);

    const { prices } = await priceQuote(services, quoteId);

    expect(map(prices.rooms, 'materialCents')).toEqual([15000, 5000]);
  });

  test('loses the labour, typed hardware and items of a room that is left out', async () => {
    const { quoteId } = await seedTwoRoomDraft(services, { isIncluded: false });

    expect(await getTotalCents(quoteId)).toBe(20000 + 70000);
  });

  test('regains them when the room is ticked again', async () => {
    const { quoteId, roomIds } = await seedTwoRoomDraft(services, { isIncluded: false });

    await database.runTransaction(saveDraftRoom, quoteId, { roomId: roomIds[1], isIncluded: true });

    expect(await getTotalCents(quoteId)).toBe(20000 + 70000 + 30000 + 1000 + 10000);
  });

  test('loses the labour, typed hardware and items of a deleted room', async () => {
    const { quoteId, roomIds } = await seedTwoRoomDraft(services);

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

    expect(await listWarningTypes(services, quoteId)).toEqual(expectedTypes);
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
