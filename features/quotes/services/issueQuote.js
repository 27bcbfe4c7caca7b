// Each use case takes { i18n, confirmWarnings }. It reads the quote itself and, if there are
// warnings, continues only if confirmWarnings(warnings) resolves to true.
import isEqual from 'lodash/isEqual';
import { FILE_TYPES } from '../../../constants/storage';
import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { getDocumentName } from '../../../lib/pricing/labels';
import { replaceInstalments } from '../../../repositories/payments';
import { insertQuotePictures } from '../../../repositories/presentations';
import {
  getAcceptedQuote,
  getQuote,
  includeNewRooms,
  listProjectQuotes,
  updateQuote,
} from '../../../repositories/quotes';
import { discardFilesOnFailure } from '../../../utils/discardFiles';
import { buildFileName } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { loadQuoteDocument } from './priceQuote';

/** Resolves to the result of loadQuoteDocument, or to null if its warnings were not confirmed. */
async function loadConfirmedDocument(services, quoteId, { i18n, confirmWarnings }) {
  const quoteDocument = await loadQuoteDocument(services, quoteId, i18n);
  const { warnings } = quoteDocument;
  return warnings.length === 0 || (await confirmWarnings(warnings)) ? quoteDocument : null;
}

/** An export outlives its screen, so the draft may since have been edited, frozen or deleted. */
async function freezeDraft(connection, { quote, frozenFields, snapshot }, { logoPath, pictures }) {
  if (!isEqual(await getQuote(connection, quote.id), quote)) {
    throw new UserError('quotes.errors.noLongerDraft');
  }
  const frozenAt = new Date().toISOString();
  await includeNewRooms(connection, quote);
  await updateQuote(connection, quote.id, { ...frozenFields, snapshot, logoPath, frozenAt });
  await replaceInstalments(connection, { ...quote, ...frozenFields });
  await insertQuotePictures(connection, quote.id, pictures);
}

async function rejectAcceptedQuotes(connection, projectId) {
  for (const { id, status } of await listProjectQuotes(connection, projectId)) {
    if (status === 'accepted')
      await updateQuote(connection, id, { status: 'rejected', acceptedAt: null });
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

  await discardFilesOnFailure(files, copiedPaths, async () => {
    const ownFiles = !quote.frozenAt && (await copyPrintedFiles(quoteDocument));
    await database.runTransaction(async (connection) => {
      if (!quote.frozenAt) await freezeDraft(connection, quoteDocument, ownFiles);
      if (changes.status === 'accepted') await rejectAcceptedQuotes(connection, quote.projectId);
      await updateQuote(connection, quote.id, changes);
    });
  });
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
  const acceptedQuote = await services.database.runQuery(getAcceptedQuote, quote.projectId);
  if (status === 'accepted' && acceptedQuote && !(await confirmReplacement(acceptedQuote))) return;
  const quoteDocument = quote.frozenAt
    ? { quote }
    : await loadConfirmedDocument(services, quoteId, options);
  if (!quoteDocument) return;
  const acceptedAt = status === 'accepted' ? new Date().toISOString() : null;
  await freezeAndUpdate(services, quoteDocument, { status, acceptedAt });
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
  await discardFilesOnFailure(files, [pdfPath], () =>
    freezeAndUpdate(services, quoteDocument, { pdfPath }),
  );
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
  try {
    await sharing.shareFile({
      uri: files.getUri(quote.pdfPath),
      fileName: buildFileName(title, 'pdf'),
      mimeType: 'application/pdf',
    });
  } catch (cause) {
    throw new UserError('quotes.errors.notShared', { number: quote.number }, { cause });
  }
  return true;
}
