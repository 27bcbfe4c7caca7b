// A day is local, as YYYY-MM-DD.
import { listInstalments, listOpenInstalments, sumPayments } from '../lib/payments/instalments';
import { getAcceptedQuote } from './quotes';
import { getSettings, updateSettings } from './settings';
import { deleteRow, insertRow, insertRows, updateRow } from './sql';

// A booked delivery, else the real one, else the promised one. A job that is late has no delivery
// day, because the client owes nothing for it yet. ?1 is today.
const DELIVERY_DAY_SQL = `coalesce(
  (SELECT max(date(startsAt, 'localtime')) FROM appointments
    WHERE projectId = projects.id AND type = 'delivery' AND NOT done
      AND date(startsAt, 'localtime') >= ?1),
  iif(projects.status = 'delivered',
    (SELECT date(min(coalesce(max(startsAt), updatedAt), updatedAt), 'localtime') FROM appointments
      WHERE projectId = projects.id AND type = 'delivery'),
    (SELECT termsJson ->> 'deliveryDate' FROM quotes
      WHERE id = instalments.quoteId
        AND iif(json_valid(termsJson), termsJson ->> 'deliveryDate' >= ?1, 0))))`;

/** The due day of a row of instalments, or null. projects and acceptedAt must be in scope. */
export const DUE_DAY_SQL = `date(
  CASE anchor WHEN 'approval' THEN date(acceptedAt, 'localtime')
    WHEN 'delivery' THEN ${DELIVERY_DAY_SQL} ELSE anchor END,
  offsetDays || ' days')`;

/** Stores the instalments that follow from the quote's plan and total. */
export async function replaceInstalments(connection, { id: quoteId, paymentPlan, totalCents }) {
  await connection.runAsync('DELETE FROM instalments WHERE quoteId = ?', [quoteId]);
  const rows = listInstalments(paymentPlan, totalCents).map((instalment) => ({
    ...instalment,
    quoteId,
  }));
  await insertRows(connection, 'instalments', rows);
}

/** Returns them in the order that payments settle them, which an early or late delivery changes. */
function listDatedInstalments(connection, quoteId, today) {
  return connection.getAllAsync(
    `SELECT instalments.*, ${DUE_DAY_SQL} AS dueDay
     FROM instalments JOIN quotes ON quotes.id = quoteId JOIN projects ON projects.id = projectId
     WHERE quoteId = ?2 ORDER BY dueDay NULLS LAST, sortIndex`,
    [today, quoteId],
  );
}

export function getPayment(connection, paymentId) {
  return connection.getFirstAsync('SELECT * FROM payments WHERE id = ?', [paymentId]);
}

/** Stores payment under the next receipt number. A repeated call with the same id stores nothing. */
export async function insertPayment(connection, payment) {
  if (await getPayment(connection, payment.id)) return;
  const { nextReceiptNumber } = await getSettings(connection);
  await insertRow(connection, 'payments', { ...payment, receiptNumber: nextReceiptNumber });
  await updateSettings(connection, { nextReceiptNumber: nextReceiptNumber + 1 });
}

export function setReceiptPath(connection, paymentId, receiptPath) {
  return updateRow(connection, 'payments', paymentId, { receiptPath });
}

export function deletePayment(connection, paymentId) {
  return deleteRow(connection, 'payments', paymentId);
}

/** Returns the project's payments, the latest first. */
export function listPayments(connection, projectId) {
  return connection.getAllAsync(
    'SELECT * FROM payments WHERE projectId = ? ORDER BY paidOn DESC, receiptNumber DESC',
    [projectId],
  );
}

/**
 * Returns { quote, payments, currency, receivedCents, balanceCents, openInstalments }. quote is the
 * result of getAcceptedQuote. Only payments in currency count, because nothing is ever converted.
 * balanceCents is negative after an overpayment, and null if nothing is known to be owed.
 */
export async function getProjectAccount(connection, projectId, today) {
  const quote = await getAcceptedQuote(connection, projectId);
  const payments = await listPayments(connection, projectId);
  const { currency } = quote ?? payments[0] ?? (await getSettings(connection));
  const receivedCents = sumPayments(payments, currency);
  const hasBalance = quote !== null && (quote.acceptedAt !== null || receivedCents > 0);
  const instalments = hasBalance ? await listDatedInstalments(connection, quote.id, today) : [];
  return {
    quote,
    payments,
    currency,
    receivedCents,
    balanceCents: hasBalance ? quote.totalCents - receivedCents : null,
    openInstalments: listOpenInstalments(instalments, receivedCents),
  };
}
