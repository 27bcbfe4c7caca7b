import { FILE_TYPES } from '../../../constants/storage';
import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { advanceProjectStatus } from '../../../repositories/projects';
import { getLatestQuote, insertQuote, updateQuote } from '../../../repositories/quotes';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { buildFileName } from '../../../utils/text';

export function findOrCreateQuote({ createId, database }, projectId) {
  return database.runTransaction(async (connection) => {
    const latestQuote = await getLatestQuote(connection, projectId);
    if (latestQuote) return latestQuote.id;
    const { nextQuoteNumber, defaultMarginPct } = await getSettings(connection);
    const id = createId();
    await insertQuote(connection, {
      id,
      projectId,
      number: nextQuoteNumber,
      marginPct: defaultMarginPct,
    });
    await updateSettings(connection, { nextQuoteNumber: nextQuoteNumber + 1 });
    return id;
  });
}

export async function exportQuote(
  { database, files, printing, sharing },
  { quote, snapshot, logoPath, t, formatMoney },
) {
  const logoBase64 = logoPath && (await files.readBase64(logoPath));
  const pdfUri = await printing.printPdf(buildQuoteHtml(snapshot, { t, formatMoney, logoBase64 }));
  const pdfPath = await files.importFile(pdfUri, FILE_TYPES.quotePdf);
  await database.runTransaction(async (connection) => {
    await updateQuote(connection, quote.id, { snapshot, pdfPath, totalCents: snapshot.totalCents });
    await advanceProjectStatus(connection, quote.projectId, 'quoted');
  });
  const fileName = buildFileName(`${t('quotes.title', quote)} ${snapshot.clientName}`, 'pdf');
  await sharing.shareFile({ uri: files.getUri(pdfPath), fileName, mimeType: 'application/pdf' });
}
