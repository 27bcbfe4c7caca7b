// content is the { snapshot, logoPath } that the quote shows: stored if it is frozen, and built from
// the current design and settings if it is a draft. A draft's content also has its amounts.
import { FILE_TYPES } from '../../../constants/storage';
import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { advanceProjectStatus } from '../../../repositories/projects';
import { updateDraft, updateQuote } from '../../../repositories/quotes';
import { discardFiles } from '../../../utils/discardFiles';
import { UserError } from '../../../utils/UserError';

const PROJECT_STATUS_BY_QUOTE_STATUS = { sent: 'quoted', accepted: 'approved' };

/** An export outlives its screen, so another action may have frozen or deleted the draft since. */
async function freezeDraft(connection, quoteId, { amounts, snapshot, logoPath }) {
  const frozenAt = new Date().toISOString();
  const isWritten = await updateDraft(connection, quoteId, {
    ...amounts,
    snapshot,
    logoPath,
    frozenAt,
  });
  if (!isWritten) throw new UserError('quotes.errors.noLongerDraft');
}

/** Writes changes to quote and advances its project. The same transaction freezes a draft. */
async function freezeAndUpdate({ database, files }, { quote, content, changes, projectStatus }) {
  const needsLogoCopy = !quote.frozenAt && content.logoPath;
  const logoPath = needsLogoCopy
    ? await files.importFile(files.getUri(content.logoPath), FILE_TYPES.logo)
    : null;
  try {
    await database.runTransaction(async (connection) => {
      if (!quote.frozenAt) await freezeDraft(connection, quote.id, { ...content, logoPath });
      await updateQuote(connection, quote.id, changes);
      if (projectStatus) await advanceProjectStatus(connection, quote.projectId, projectStatus);
    });
  } catch (error) {
    await discardFiles(files, [logoPath]);
    throw error;
  }
}

export function changeQuoteStatus(services, { quote, content, status }) {
  const projectStatus = PROJECT_STATUS_BY_QUOTE_STATUS[status];
  return freezeAndUpdate(services, { quote, content, changes: { status }, projectStatus });
}

/** Prints and stores the PDF, and resolves to its path. A failure leaves quote unchanged. */
export async function createQuotePdf(services, { quote, content }) {
  const { files, printing } = services;
  const logoBase64 = content.logoPath && (await files.readBase64(content.logoPath));
  const html = buildQuoteHtml(content.snapshot.clientDocument, logoBase64);
  const pdfPath = await files.importFile(await printing.printPdf(html), FILE_TYPES.quotePdf);
  try {
    await freezeAndUpdate(services, {
      quote,
      content,
      changes: { pdfPath },
      projectStatus: 'quoted',
    });
  } catch (error) {
    await discardFiles(files, [pdfPath]);
    throw error;
  }
  return pdfPath;
}
