import { randomUUID } from 'node:crypto';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { buildClientDocument } from '../../lib/pricing/buildClientDocument';
import { computeChecksum } from './computeChecksum';
import { createTestDatabase } from './createTestDatabase';
import { createTestI18n, seedDraft } from './seedQuoteRecords';
import { buildTestModule } from './seedRecords';

/**
 * Resolves to the client document of quote 1, issued on 11 January 2027 with 2,400.00 of labour and a
 * margin of 30%. The other options are those of seedDraft.
 */
export async function buildTestDocument({
  language = 'en',
  modules = [buildTestModule('base')],
  workshop,
  terms = {},
  quote,
  receivedCents = 0,
  ...options
} = {}) {
  const services = { computeChecksum, createId: randomUUID, database: await createTestDatabase() };
  const { quoteId } = await seedDraft(services, {
    settings: { defaultPaymentPlan: null, ...workshop },
    rooms: [{ name: 'Kitchen', modules, labourCents: 240000 }],
    quote: { marginPct: 30, terms, ...quote },
    ...options,
  });
  return buildClientDocument(createTestI18n(language), {
    ...(await priceQuote(services, quoteId)),
    issuedOn: '2027-01-11',
    receivedCents,
  });
}
