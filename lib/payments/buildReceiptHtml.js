import { html } from '../../utils/html';
import { parseDay } from '../agenda/days';
import { describeParties } from '../pricing/buildClientDocument';
import { buildDocumentHtml, renderAmountLine, renderSignature } from '../pricing/documentFrame';
import { sumPayments } from './instalments';

/** Returns the quote's total and the balance after payment, or nothing without a matching quote. */
function listBalanceLines({ t, formatMoney }, { payment, payments, quote }) {
  if (quote?.currency !== payment.currency) return [];
  const recordedPayments = payments.filter(
    ({ receiptNumber }) => receiptNumber <= payment.receiptNumber,
  );
  const receivedCents = sumPayments(recordedPayments, quote.currency);
  const balanceCents = quote.totalCents - receivedCents;
  return [
    [t('payments.receipt.quoteTotal', { number: quote.number }), quote.totalCents],
    [t('payments.receipt.paidSoFar'), receivedCents],
    [
      t(balanceCents < 0 ? 'payments.overpaid' : 'payments.receipt.leftToPay'),
      Math.abs(balanceCents),
    ],
  ].map(([label, amountCents]) => ({ label, amount: formatMoney(amountCents) }));
}

/**
 * Returns the HTML source of a receipt. inputs is { payment, payments, quote, project, client,
 * settings }, where quote is the accepted one or null. logoBase64 is a PNG, or null.
 */
export function buildReceiptHtml(i18n, inputs, logoBase64) {
  const { t, locale, formatDate, formatMoney } = i18n;
  const { payment, project, client, settings } = inputs;
  const amount = formatMoney(payment.amountCents);
  const date = formatDate(parseDay(payment.paidOn));
  const head = {
    locale,
    labels: { client: t('payments.receipt.payer'), total: t('payments.amount') },
    title: t('payments.receipt.title', { number: payment.receiptNumber }),
    dates: [t('payments.receipt.paidOn', { date }), t(`payments.methods.${payment.method}`)],
    ...describeParties(t, settings, client),
    projectName: project.name,
    total: amount,
  };
  const statement = t('payments.receipt.statement', {
    client: client.name,
    project: project.name,
    amount,
    date,
  });

  return buildDocumentHtml(head, logoBase64, [
    html`<section>
      <p class="statement">${statement}</p>
      <table>
        ${listBalanceLines(i18n, inputs).map(renderAmountLine)}
      </table>
    </section>`,
    html`<section class="row issuer">
      ${renderSignature(settings.workshopName, t('quotes.document.labels.workshop'))}
    </section>`,
  ]);
}
