import map from 'lodash/map';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { reviseQuote, saveItem } from '../../features/quotes/services/quoteLifecycle';
import { listDraftWarnings } from '../../lib/pricing/draftWarnings';
import { listOpenAmounts } from '../../repositories/openAmounts';
import { getProjectAccount } from '../../repositories/payments';
import {
  buildOnePartModule,
  buildTestItem,
  createTestI18n,
  seedDraft,
  setTestQuoteStatus,
} from './seedQuoteRecords';

const { t } = createTestI18n();

export const TODAY = '2027-01-11';
export const FOUR_HINGES = { hardwareItems: [{ type: 'hinge', qty: 4 }] };

/** The rooms share one sheet of 200.00, of whose part area the kitchen has three quarters. */
export function seedTwoRoomDraft(services, officeFields) {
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

export async function listWarningTypes(services, quoteId) {
  return map(listDraftWarnings(t, await priceQuote(services, quoteId), TODAY), 'type');
}

/** Stores a quote of 200.00 with status: half on approval, and half on delivery. */
export async function seedSale(services, { status = 'accepted', ...options } = {}) {
  const ids = await seedDraft(services, options);
  await setTestQuoteStatus(services, ids.quoteId, status);
  return ids;
}

export async function seedRevision(services, { projectId, quoteId }, status) {
  jest.advanceTimersByTime(1000);
  const revisionId = await reviseQuote(services, { id: quoteId, projectId });
  await saveItem(services, revisionId, buildTestItem());
  await setTestQuoteStatus(services, revisionId, status);
  jest.advanceTimersByTime(1000);
}

export function getAccount(services, projectId) {
  return services.database.runQuery(getProjectAccount, projectId, TODAY);
}

export function listOpenRows(services, filter, query) {
  return services.database.runQuery(listOpenAmounts, { filter, query, today: TODAY });
}
