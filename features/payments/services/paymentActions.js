import { FILE_TYPES } from '../../../constants/storage';
import { buildReceiptHtml } from '../../../lib/payments/buildReceiptHtml';
import { getDocumentName } from '../../../lib/pricing/labels';
import { getClient } from '../../../repositories/clients';
import {
  deletePayment,
  getPayment,
  listPayments,
  replaceInstalments,
  setReceiptPath,
} from '../../../repositories/payments';
import { getProject } from '../../../repositories/projects';
import { getAcceptedQuote, getQuote, updateDraft, updateQuote } from '../../../repositories/quotes';
import { getSettings } from '../../../repositories/settings';
import { discardFiles, discardFilesOnFailure } from '../../../utils/discardFiles';
import { createFormatters } from '../../../utils/formatters';
import { buildFileName } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';

/** Replaces the plan of a draft, or of an accepted quote, whose printed document stays as it is. */
export function savePaymentPlan({ database }, quoteId, paymentPlan) {
  return database.runTransaction(async (connection) => {
    const quote = await getQuote(connection, quoteId);
    if (quote?.status !== 'accepted') return updateDraft(connection, quoteId, { paymentPlan });
    const acceptedAt = quote.acceptedAt ?? (paymentPlan && new Date().toISOString());
    await updateQuote(connection, quoteId, { paymentPlan, acceptedAt });
    return replaceInstalments(connection, { ...quote, paymentPlan });
  });
}

export async function removePayment({ database, files }, paymentId) {
  const receiptPath = await database.runTransaction(async (connection) => {
    const payment = await getPayment(connection, paymentId);
    await deletePayment(connection, paymentId);
    return payment?.receiptPath;
  });
  await discardFiles(files, [receiptPath]);
}

async function readReceiptInputs(connection, paymentId) {
  const payment = await getPayment(connection, paymentId);
  if (!payment) throw new UserError('payments.errors.deleted');
  const project = await getProject(connection, payment.projectId);
  return {
    payment,
    project,
    client: await getClient(connection, project.clientId),
    settings: await getSettings(connection),
    quote: await getAcceptedQuote(connection, project.id),
    payments: await listPayments(connection, project.id),
  };
}

export function hasStoredReceipt({ files }, { receiptPath }) {
  return receiptPath !== null && files.hasFile(receiptPath);
}

/** Resolves to the path of the stored PDF. */
async function createReceipt({ database, files, printing }, inputs, i18n) {
  const { logoPath } = inputs.settings;
  const logoBase64 = logoPath && files.hasFile(logoPath) ? await files.readBase64(logoPath) : null;
  const pdfUri = await printing.printPdf(buildReceiptHtml(i18n, inputs, logoBase64));
  const receiptPath = await files.importFile(pdfUri, FILE_TYPES.receiptPdf);
  await discardFilesOnFailure(files, [receiptPath], () =>
    database.runTransaction(setReceiptPath, inputs.payment.id, receiptPath),
  );
  return receiptPath;
}

/** Opens the share sheet on the payment's receipt, which is printed once and then kept. */
export async function shareReceipt(services, paymentId, { t, locale }) {
  const inputs = await services.database.runQuery(readReceiptInputs, paymentId);
  const { payment, client } = inputs;
  const i18n = { t, ...createFormatters({ locale, currency: payment.currency }) };
  const receiptPath = hasStoredReceipt(services, payment)
    ? payment.receiptPath
    : await createReceipt(services, inputs, i18n);
  const title = t('payments.receipt.title', { number: payment.receiptNumber });
  await services.sharing.shareFile({
    uri: services.files.getUri(receiptPath),
    fileName: buildFileName(getDocumentName({ title, client }), 'pdf'),
    mimeType: 'application/pdf',
  });
}
