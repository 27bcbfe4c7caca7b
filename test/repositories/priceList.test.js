import { duplicateProject } from '../../features/projects/services/duplicateProject';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { findOrCreateQuote } from '../../features/quotes/services/quoteLifecycle';
import { saveRaisedPrices } from '../../features/settings/services/priceList';
import { getCostLineName } from '../../lib/pricing/labels';
import { listRaisedPrices } from '../../lib/pricing/listRaisedPrices';
import { getEffectiveSheetPrice } from '../../lib/pricing/sheetPrices';
import { saveDecor } from '../../repositories/decors';
import { getProject } from '../../repositories/projects';
import { getQuote } from '../../repositories/quotes';
import { getSettings } from '../../repositories/settings';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { buildTestDecor, t } from '../support/cutListFixtures';
import { exportTestQuote, FULL_PRICE_LIST, seedSettings } from '../support/seedQuoteRecords';
import { buildTestModule, seedProject } from '../support/seedRecords';

const FREIJO = {
  ...buildTestDecor('Freijó'),
  sheetPrices: { 18: 52000 },
  bandPrices: { medium: 450 },
  isArchived: false,
};

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
  await seedSettings(database, { ...FULL_PRICE_LIST, mirrorPriceCentsPerM2: 30000 });
  await database.runTransaction(saveDecor, FREIJO);
});

test.each([
  ['boards', [21600, 56160, 200, 450, 500, 30000]],
  ['bands', [20000, 52000, 216, 486, 500, 30000]],
  ['hardware', [20000, 52000, 200, 450, 540, 30000]],
  ['glazing', [20000, 52000, 200, 450, 500, 32400]],
])('raising %s by 8 percent changes only those prices', async (group, expectedCents) => {
  const raisedPrices = listRaisedPrices(t, await database.runQuery(getSettings), {
    groups: [group],
    percent: 8,
  });

  await saveRaisedPrices(services, raisedPrices);

  const settings = await database.runQuery(getSettings);
  expect([
    getEffectiveSheetPrice(settings.sheetPrices, { thicknessMm: 18, finish: 'white' }),
    settings.decors[0].sheetPrices[18],
    settings.bandPriceCentsPerM,
    settings.decors[0].bandPrices.medium,
    settings.hardwarePrices.hinge,
    settings.mirrorPriceCentsPerM2,
  ]).toEqual(expectedCents);
});

describe('a project created while the front band was 1 mm', () => {
  let project;

  beforeEach(async () => {
    await seedSettings(database, { frontBandThicknessMm: 1 });
    const constructionOptions = {
      frontFinish: 'woodgrain',
      frontDecor: FREIJO,
      frontStyle: 'mirror',
    };
    const { id } = await seedProject(database, {
      modules: [buildTestModule('base', { constructionOptions })],
    });
    await seedSettings(database, { frontBandThicknessMm: 2 });
    project = await database.runQuery(getProject, id);
  });

  test('is quoted with that band', async () => {
    const { costs } = await priceQuote(services, await findOrCreateQuote(services, project.id));

    expect(costs.materialLines).toContainEqual(
      expect.objectContaining({ priceType: 'banding', lengthMm: 2628, priceCents: 450 }),
    );
  });

  test('gives that band to its copy', async () => {
    const copyId = await duplicateProject(services, project, 'Copy');

    expect(await database.runQuery(getProject, copyId)).toMatchObject({ frontBandThicknessMm: 1 });
  });

  test('keeps the lines of a frozen quote when its decor is renamed', async () => {
    const quoteId = await findOrCreateQuote(services, project.id);
    await exportTestQuote(services, quoteId);

    await database.runTransaction(saveDecor, { ...FREIJO, name: 'Louro' });

    const { snapshot } = await database.runQuery(getQuote, quoteId);
    expect(snapshot.materialLines.map((line) => getCostLineName(t, line))).toEqual([
      'White 15 mm',
      'White 6 mm',
      'Freijó 18 mm',
      'Edge banding',
      'Edge banding',
      'Mirror',
    ]);
  });
});
