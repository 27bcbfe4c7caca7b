import pick from 'lodash/pick';
import { listQuotePictures } from '../../../repositories/presentations';
import { deleteQuote, insertQuote, listProjectQuotes } from '../../../repositories/quotes';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { discardFiles } from '../../../utils/discardFiles';

export async function removeQuote({ database, files }, quote) {
  const pictures = await database.runQuery(listQuotePictures, quote.id);
  await database.runTransaction(deleteQuote, quote.id);
  await discardFiles(files, [quote.pdfPath, quote.logoPath, ...pictures.map(({ path }) => path)]);
}

/** Inserts a draft under the next unused number. fields override the defaults from Settings. */
async function insertDraft(connection, fields) {
  const { nextQuoteNumber, defaultMarginPct, defaultTerms, damagedFields } =
    await getSettings(connection);
  await insertQuote(connection, {
    number: nextQuoteNumber,
    marginPct: defaultMarginPct,
    terms: damagedFields.includes('defaultTerms') ? null : defaultTerms,
    ...fields,
  });
  await updateSettings(connection, { nextQuoteNumber: nextQuoteNumber + 1 });
  return fields.id;
}

/** Resolves to the id of the project's newest quote, which is a new draft if it has none. */
export function findOrCreateQuote({ createId, database }, projectId) {
  return database.runTransaction(async (connection) => {
    const [newestQuote] = await listProjectQuotes(connection, projectId);
    return newestQuote?.id ?? insertDraft(connection, { id: createId(), projectId });
  });
}

/** Resolves to the id of a new draft with the typed amounts and the terms of quote. */
export function reviseQuote({ createId, database }, quote) {
  return database.runTransaction(insertDraft, {
    id: createId(),
    ...pick(quote, ['projectId', 'labourCents', 'hardwareOverrideCents', 'marginPct']),
    terms: quote.hasDamagedTerms ? null : quote.terms,
  });
}
