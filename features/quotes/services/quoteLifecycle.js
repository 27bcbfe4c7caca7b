import pick from 'lodash/pick';
import { MAX_AMOUNT_CENTS } from '../../../constants/limits';
import { calculateItemCostCents } from '../../../lib/pricing/calculatePrices';
import { listQuotePictures } from '../../../repositories/presentations';
import {
  copyRoomsAndItems,
  deleteQuote,
  getQuote,
  includeNewRooms,
  insertQuote,
  listProjectQuotes,
  rememberItem,
  saveDraftItem,
  summarizeDesign,
  updateQuote,
} from '../../../repositories/quotes';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { discardFiles } from '../../../utils/discardFiles';
import { UserError } from '../../../utils/UserError';

const REVISED_FIELDS = [
  'projectId',
  'marginPct',
  'discountPct',
  'discountCents',
  'discountNote',
  'paymentPlan',
];

export async function removeQuote({ database, files }, quote) {
  const pictures = await database.runQuery(listQuotePictures, quote.id);
  await database.runTransaction(deleteQuote, quote.id);
  await discardFiles(files, [quote.pdfPath, quote.logoPath, ...pictures.map(({ path }) => path)]);
}

/** Inserts a draft under the next unused number. fields override the defaults from Settings. */
async function insertDraft(connection, fields) {
  const { nextQuoteNumber, defaultMarginPct, defaultTerms, defaultPaymentPlan, damagedFields } =
    await getSettings(connection);
  await insertQuote(connection, {
    number: nextQuoteNumber,
    marginPct: defaultMarginPct,
    terms: damagedFields.includes('defaultTerms') ? null : defaultTerms,
    paymentPlan: defaultPaymentPlan,
    ...fields,
  });
  await updateSettings(connection, { nextQuoteNumber: nextQuoteNumber + 1 });
  return fields.id;
}

async function findNewestQuoteId(connection, projectId) {
  const [newestQuote] = await listProjectQuotes(connection, projectId);
  return newestQuote?.id;
}

/** Resolves to the id of the project's newest quote, which is a new draft if it has none. */
export async function findOrCreateQuote({ createId, database }, projectId) {
  // A commit makes the open screen read its designs again, so an existing quote is found without one.
  const existingId = await database.runQuery(findNewestQuoteId, projectId);
  if (existingId) return existingId;
  return database.runTransaction(async (connection) => {
    const newestId = await findNewestQuoteId(connection, projectId);
    return newestId ?? insertDraft(connection, { id: createId(), projectId });
  });
}

/** Resolves to the id of the project's draft or else of a new one, with all that was typed in quote. */
export function reviseQuote({ createId, database }, { id: quoteId, projectId }) {
  return database.runTransaction(async (connection) => {
    const draft = (await listProjectQuotes(connection, projectId)).find(
      ({ frozenAt }) => !frozenAt,
    );
    if (draft) return draft.id;

    const quote = await getQuote(connection, quoteId);
    const draftId = await insertDraft(connection, {
      id: createId(),
      ...pick(quote, REVISED_FIELDS),
      terms: quote.hasDamagedTerms ? null : quote.terms,
    });
    await copyRoomsAndItems(connection, quoteId, draftId);
    return draftId;
  });
}

/** Takes the design as it is now, new rooms included, as the one that the accepted quote pays for. */
export function adoptCurrentDesign({ database }, quote) {
  return database.runTransaction(async (connection) => {
    await includeNewRooms(connection, quote);
    await updateQuote(connection, quote.id, {
      designSummary: await summarizeDesign(connection, quote),
    });
  });
}

/** Adds item to a draft, or replaces the one with its id, and remembers it for later quotes. */
export async function saveItem({ database }, quoteId, item) {
  if (calculateItemCostCents(item) > MAX_AMOUNT_CENTS)
    throw new UserError('quotes.errors.itemTooLarge');
  await database.runTransaction(async (connection) => {
    await saveDraftItem(connection, quoteId, item);
    await rememberItem(connection, item);
  });
}
