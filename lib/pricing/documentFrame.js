// What a quote and a receipt share: the styles, the letterhead and the summary.
import { COLORS, FINISH_COLORS } from '../../constants/theme';
import { buildHtmlSource, html } from '../../utils/html';
import { getDocumentName } from './labels';

// iOS may omit backgrounds, so all text is dark. The app's fonts are unavailable to the printer.
const STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${COLORS.text};
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  strong {
    font-weight: 600;
  }
  .muted,
  th {
    color: ${COLORS.secondaryText};
    font-size: 8.5pt;
  }
  .label,
  h2 {
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.04em;
    text-transform: uppercase;
    color: ${COLORS.secondaryText};
  }
  .figures {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .row {
    display: flex;
    justify-content: space-between;
    gap: 20pt;
  }
  .unbroken,
  figure,
  tr {
    break-inside: avoid;
  }

  header {
    align-items: center;
    padding-bottom: 12pt;
    border-bottom: 2pt solid ${COLORS.navigation};
  }
  header img {
    flex: none;
    max-width: 45%;
    max-height: 60pt;
    object-fit: contain;
    object-position: left;
  }
  header img + div {
    text-align: right;
  }
  header strong {
    font-size: 13pt;
  }

  .title {
    align-items: flex-end;
    margin-top: 16pt;
  }
  h1 {
    font-size: 22pt;
    font-weight: 600;
    line-height: 1.2;
    color: ${COLORS.navigation};
  }
  .project {
    font-size: 12pt;
    color: ${COLORS.sectionText};
  }
  .summary {
    margin-top: 12pt;
    padding: 10pt 12pt;
    border-left: 3pt solid ${FINISH_COLORS.woodgrain};
    background: ${COLORS.screen};
  }
  .summary strong {
    font-size: 11pt;
  }
  .summary .figures strong {
    font-size: 18pt;
  }

  section {
    margin-top: 16pt;
  }
  h2 {
    padding-bottom: 4pt;
    border-bottom: 0.75pt solid ${COLORS.navigation};
    font-size: 9pt;
    color: ${COLORS.navigation};
    break-after: avoid;
  }
  .note {
    padding-top: 3pt;
  }
  figure {
    padding-top: 8pt;
    text-align: center;
  }
  .drawings {
    text-align: center;
    orphans: 1;
    widows: 1;
  }
  figure.half {
    display: inline-block;
    width: 50%;
  }
  figure img,
  figure svg {
    display: block;
    width: 100%;
    margin-bottom: 4pt;
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }
  th {
    text-align: left;
    background: ${COLORS.tableHeader};
  }
  th,
  td {
    padding: 3pt 6pt;
    vertical-align: baseline;
    border-bottom: 0.5pt solid ${COLORS.border};
  }
  .number {
    width: 1%;
  }
  .item {
    width: 36%;
  }
  .finishes {
    font-size: 8.5pt;
  }
  .furniture,
  .room-price {
    margin-top: 6pt;
  }
  .room-end {
    break-before: avoid;
  }
  .room-price,
  .sums {
    background: ${COLORS.screen};
  }
  .instalments p {
    display: inline;
    margin-left: 6pt;
  }
  .total td {
    padding: 8pt 6pt;
    border: 0;
    font-size: 13pt;
    font-weight: 600;
    background: ${COLORS.tableHeader};
  }

  .pix {
    display: flex;
    align-items: center;
    gap: 12pt;
    margin-top: 4pt;
  }
  .pix svg {
    flex: none;
    width: 120pt;
    height: 120pt;
  }
  .pix-text {
    width: 100%;
    font-family: monospace;
    text-rendering: geometricPrecision;
  }

  .clause {
    padding: 4pt 6pt 0;
    font-size: 8.5pt;
  }
  .term {
    display: flex;
    padding: 3pt 6pt;
    border-bottom: 0.5pt solid ${COLORS.border};
  }
  .term strong {
    flex: 0 0 22%;
  }
  .term p {
    white-space: pre-wrap;
  }

  .acceptance {
    padding: 6pt 6pt 38pt;
  }
  .signature {
    flex: 1;
    padding-top: 4pt;
    border-top: 0.75pt solid;
    text-align: center;
  }
  .statement {
    padding: 6pt 6pt 16pt;
    font-size: 11pt;
  }
  .issuer {
    margin: 64pt 25% 0;
  }
</style>`;

function renderParty({ name, contacts }) {
  return html`<strong>${name}</strong>
    ${contacts.map((contact) => html`<p class="muted">${contact}</p>`)}`;
}

function renderHeader({ workshop }, logoBase64) {
  return html`<header class="row">
    ${logoBase64 && html`<img alt="" src="data:image/png;base64,${logoBase64}" />`}
    <div>${renderParty(workshop)}</div>
  </header>`;
}

function renderSummary({ labels, title, projectName, dates, client, total }) {
  return html`<div class="row title">
      <div>
        <h1>${title}</h1>
        <p class="project">${projectName}</p>
      </div>
      <div class="figures">${dates.map((date) => html`<p class="muted">${date}</p>`)}</div>
    </div>
    <div class="row summary">
      <div>
        <p class="label">${labels.client}</p>
        ${renderParty(client)}
      </div>
      <div class="figures">
        <p class="label">${labels.total}</p>
        <strong>${total}</strong>
      </div>
    </div>`;
}

export function renderAmountLine({ label, detail, amount }) {
  return html`<tr>
    <td>
      <strong>${label}</strong>
      <p class="muted">${detail}</p>
    </td>
    <td class="figures">${amount}</td>
  </tr>`;
}

export function renderSignature(name, role) {
  return html`<div class="signature">
    <strong>${name}</strong>
    <p class="muted">${role}</p>
  </div>`;
}

/**
 * Returns the HTML source of a document that continues with sections. head is { locale, labels, title,
 * dates, workshop, client, projectName, total }. logoBase64 is a PNG, or null.
 */
export function buildDocumentHtml(head, logoBase64, sections) {
  return buildHtmlSource({
    locale: head.locale,
    title: getDocumentName(head),
    style: STYLES,
    body: html`${renderHeader(head, logoBase64)} ${renderSummary(head)} ${sections}`,
  });
}
