// Each use case takes { i18n, confirmWarnings }. It reads the quote itself and, if there are
// warnings, continues only if confirmWarnings(warnings) resolves to true.
import { FILE_TYPES } from '../../../constants/storage';
import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { getDocumentName } from '../../../lib/pricing/labels';
import { insertQuotePictures } from '../../../repositories/presentations';
import {
  getQuote,
  listAcceptedQuotes,
  updateDraft,
  updateQuote,
} from '../../../repositories/quotes';
import { discardFiles } from '../../../utils/discardFiles';
import { buildFileName } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { loadQuoteDocument } from './priceQuote';

/** Resolves to the result of loadQuoteDocument, or to null if its warnings were not confirmed. */
async function loadConfirmedDocument(services, quoteId, { i18n, confirmWarnings }) {
  const quoteDocument = await loadQuoteDocument(services, quoteId, i18n);
  const { warnings } = quoteDocument;
  return warnings.length === 0 || (await confirmWarnings(warnings)) ? quoteDocument : null;
}

/** An export outlives its screen, so another action may have frozen or deleted the draft since. */
async function freezeDraft(connection, { quote, amounts, snapshot }, { logoPath, pictures }) {
  const frozenAt = new Date().toISOString();
  const changes = { ...amounts, snapshot, logoPath, frozenAt };
  if (!(await updateDraft(connection, quote.id, changes))) {
    throw new UserError('quotes.errors.noLongerDraft');
  }
  await insertQuotePictures(connection, quote.id, pictures);
}

async function rejectAcceptedQuotes(connection, projectId) {
  for (const { id } of await listAcceptedQuotes(connection, projectId)) {
    await updateQuote(connection, id, { status: 'rejected' });
  }
}

/** Writes changes to the quote. The same transaction freezes a draft. */
async function freezeAndUpdate({ database, files }, quoteDocument, changes) {
  const { quote } = quoteDocument;
  const copiedPaths = [];

  async function copyFile(path, fileType) {
    copiedPaths.push(await files.importFile(files.getUri(path), fileType));
    return copiedPaths.at(-1);
  }

  // A frozen quote owns what it prints, so a new logo or design never changes it.
  async function copyPrintedFiles({ logoPath, pictures }) {
    const ownPictures = [];
    for (const { roomId, path } of pictures) {
      ownPictures.push({ roomId, path: await copyFile(path, FILE_TYPES.picture) });
    }
    return {
      logoPath: logoPath && (await copyFile(logoPath, FILE_TYPES.logo)),
      pictures: ownPictures,
    };
  }

  try {
    const ownFiles = !quote.frozenAt && (await copyPrintedFiles(quoteDocument));
    await database.runTransaction(async (connection) => {
      if (!quote.frozenAt) await freezeDraft(connection, quoteDocument, ownFiles);
      if (changes.status === 'accepted') await rejectAcceptedQuotes(connection, quote.projectId);
      await updateQuote(connection, quote.id, changes);
    });
  } catch (error) {
    await discardFiles(files, copiedPaths);
    throw error;
  }
}

/**
 * A draft is frozen with the change. Accepting a quote rejects the project's accepted one, if
 * confirmReplacement({ id, number }) resolves to true for it.
 */
export async function changeQuoteStatus(
  services,
  quoteId,
  { status, confirmReplacement, ...options },
) {
  const quote = await services.database.runQuery(getQuote, quoteId);
  if (status === quote.status) return;
  const [acceptedQuote] = await services.database.runQuery(listAcceptedQuotes, quote.projectId);
  if (status === 'accepted' && acceptedQuote && !(await confirmReplacement(acceptedQuote))) return;
  const quoteDocument = quote.frozenAt
    ? { quote }
    : await loadConfirmedDocument(services, quoteId, options);
  if (!quoteDocument) return;
  await freezeAndUpdate(services, quoteDocument, { status });
}

/** Prints and stores the PDF, and freezes a draft. A failure leaves the quote unchanged. */
export async function createQuotePdf(services, quoteId, options) {
  const { files, printing } = services;
  const quoteDocument = await loadConfirmedDocument(services, quoteId, options);
  if (!quoteDocument) return;
  const { logoPath, snapshot } = quoteDocument;
  const logoBase64 = logoPath && (await files.readBase64(logoPath));
  const pictures = await Promise.all(
    quoteDocument.pictures.map(async ({ roomId, path }) => ({
      roomId,
      base64: await files.readBase64(path),
    })),
  );
  const html = buildQuoteHtml(snapshot.clientDocument, logoBase64, pictures);
  const pdfPath = await files.importFile(await printing.printPdf(html), FILE_TYPES.quotePdf);
  try {
    await freezeAndUpdate(services, quoteDocument, { pdfPath });
  } catch (error) {
    await discardFiles(files, [pdfPath]);
    throw error;
  }
}

export function hasStoredPdf({ files }, { pdfPath }) {
  return pdfPath !== null && files.hasFile(pdfPath);
}

/** Opens the share sheet on the quote's stored PDF. Resolves to false if it has none. */
export async function shareQuotePdf(services, quoteId, { i18n: { t } }) {
  const { database, files, sharing } = services;
  const quote = await database.runQuery(getQuote, quoteId);
  if (!hasStoredPdf(services, quote)) return false;
  const title = quote.snapshot
    ? getDocumentName(quote.snapshot.clientDocument)
    : t('quotes.title', { number: quote.number });
  await sharing.shareFile({
    uri: files.getUri(quote.pdfPath),
    fileName: buildFileName(title, 'pdf'),
    mimeType: 'application/pdf',
  });
  return true;
}
