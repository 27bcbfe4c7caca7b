import { buildClientDocument } from '../../lib/pricing/buildClientDocument';
import { calculateCosts } from '../../lib/pricing/calculateCosts';
import { calculateAmounts } from '../../lib/pricing/quoteTotal';
import { termsSchema } from '../../lib/records/quote';
import { createDesign } from '../../lib/rooms/design';
import { createI18n } from '../../locales';
import { getSettings } from '../../repositories/settings';
import { createFormatters } from '../../utils/formatters';
import { buildCutPlan } from './buildCutPlan';
import { OPEN_ROOM } from './buildDesigns';
import { createTestDatabase } from './createTestDatabase';
import { FULL_PRICE_LIST, seedSettings } from './seedQuoteRecords';
import { buildTestModule } from './seedRecords';

async function buildSettings(changes) {
  const database = await createTestDatabase();
  await seedSettings(database, { ...FULL_PRICE_LIST, ...changes });
  return database.runQuery(getSettings);
}

/** Resolves to the client document of quote 14, issued on 11 January 2027. */
export async function buildTestDocument({
  language = 'en',
  modules = [buildTestModule('base')],
  client = { name: 'Casa Ipê' },
  projectName = 'Kitchen',
  workshop,
  terms = {},
} = {}) {
  const settings = await buildSettings(workshop);
  const costs = calculateCosts(await buildCutPlan(modules, settings), settings);
  const typedValues = { labourCents: 240000, hardwareOverrideCents: null, marginPct: 30 };
  return buildClientDocument(
    { t: createI18n(language).t, ...createFormatters({ locale: language, currency: 'BRL' }) },
    {
      quote: { number: 14, terms: termsSchema.parse(terms) },
      project: { name: projectName },
      client,
      settings,
      designs: [createDesign({ room: OPEN_ROOM, modules })],
      costs,
      amounts: calculateAmounts(costs, typedValues),
      issuedAt: new Date(2027, 0, 11),
    },
  );
}
