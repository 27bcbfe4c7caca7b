import { DRAWING_COLORS } from '../../constants/drawing';
import { COLORS } from '../../constants/theme';
import { html, PAGE_MARGIN_PT, PAGE_SIZE_PT } from '../../utils/html';
import { renderShape } from '../drawing/shapes';
import { getDocumentName } from './labels';
import { QUOTE_STYLES } from './quoteStyles';
import { fitWallDrawing } from './wallDrawing';

// At this height, two drawings fit below the summary on the first page.
const DRAWING_FRAME_PT = {
  width: PAGE_SIZE_PT.width - 2 * PAGE_MARGIN_PT,
  maxHeight: 205,
  fontSize: 7.5,
};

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

function renderDrawing(drawing) {
  const { viewBox, shapes, labels, fontSizeMm, strokeWidthMm } = fitWallDrawing(
    drawing,
    DRAWING_FRAME_PT,
  );
  return html`<figure>
    <svg viewBox="${viewBox}">
      <g stroke="${DRAWING_COLORS.outline}" stroke-width="${strokeWidthMm}">
        ${shapes.map(renderShape)}
      </g>
      <g fill="${COLORS.sectionText}" font-size="${fontSizeMm}" text-anchor="middle">
        ${labels.map(({ text, transform }) => html`<text transform="${transform}">${text}</text>`)}
      </g>
    </svg>
    <strong>${drawing.title}</strong>
  </figure>`;
}

function renderPicture({ base64 }, caption) {
  return html`<figure>
    <img alt="" width="100%" src="data:image/jpeg;base64,${base64}" />
    <figcaption class="muted note">${caption}</figcaption>
  </figure>`;
}

function renderDrawings({ labels, drawings }, pictures) {
  return html`<section>
    <h2>${labels.drawings}</h2>
    ${pictures.map((picture) => renderPicture(picture, labels.pictureCaption))}
    <p class="muted note">${labels.drawingNote}</p>
    ${drawings.map(renderDrawing)}
  </section>`;
}

function renderFurnitureRow({ number, name, contents, finishes, size }) {
  return html`<tr>
    <td class="number figures muted">${number}</td>
    <td class="item">
      <strong>${name}</strong>
      <p class="muted">${contents}</p>
    </td>
    <td class="finishes">${finishes.map((finish) => html`<p>${finish}</p>`)}</td>
    <td class="figures">${size}</td>
  </tr>`;
}

function renderFurniture({ labels, furniture }) {
  return html`<section>
    <h2>${labels.furniture}</h2>
    <table>
      <thead>
        <tr>
          <th colspan="2">${labels.item}</th>
          <th>${labels.finishes}</th>
          <th class="figures">${labels.size}</th>
        </tr>
      </thead>
      <tbody>
        ${furniture.map(renderFurnitureRow)}
      </tbody>
    </table>
    <p class="muted note">${labels.sizeNote}</p>
  </section>`;
}

function renderPriceLine({ label, detail, amount }) {
  return html`<tr>
    <td>
      <strong>${label}</strong>
      <p class="muted">${detail}</p>
    </td>
    <td class="figures">${amount}</td>
  </tr>`;
}

function renderPrice({ labels, priceLines, total }) {
  return html`<section class="unbroken">
    <h2>${labels.price}</h2>
    <table>
      ${priceLines.map(renderPriceLine)}
      <tr class="total">
        <td>${labels.total}</td>
        <td class="figures">${total}</td>
      </tr>
    </table>
  </section>`;
}

function renderTerm({ label, text }) {
  return html`<div class="term">
    <strong>${label}</strong>
    <p>${text}</p>
  </div>`;
}

function renderSignature(name, role) {
  return html`<div class="signature">
    <strong>${name}</strong>
    <p class="muted">${role}</p>
  </div>`;
}

/** The signatures stay on the page of the terms that they approve. */
function renderAgreement({ labels, terms, workshop, client }) {
  return html`<div class="unbroken">
    <section>
      <h2>${labels.terms}</h2>
      ${terms.map(renderTerm)}
    </section>
    <section class="unbroken">
      <h2>${labels.acceptance}</h2>
      <div class="row acceptance">
        <p>${labels.acceptanceText}</p>
        <p class="figures">${labels.signedOn}</p>
      </div>
      <div class="row">
        ${renderSignature(workshop.name, labels.workshop)}
        ${renderSignature(client.name, labels.client)}
      </div>
    </section>
  </div>`;
}

/**
 * Returns the HTML source of a result of buildClientDocument. logoBase64 is a PNG, or null. pictures
 * is [{ roomId, base64 }], each a JPEG.
 */
export function buildQuoteHtml(clientDocument, logoBase64, pictures = []) {
  const hasFurniture = clientDocument.furniture.length > 0;
  const sections = [
    renderHeader(clientDocument, logoBase64),
    renderSummary(clientDocument),
    hasFurniture && renderDrawings(clientDocument, pictures),
    hasFurniture && renderFurniture(clientDocument),
    renderPrice(clientDocument),
    renderAgreement(clientDocument),
  ];
  return String(
    html`<!DOCTYPE html>
      <html lang="${clientDocument.locale}">
        <head>
          <meta charset="utf-8" />
          <title>${getDocumentName(clientDocument)}</title>
          ${QUOTE_STYLES}
        </head>
        <body>
          ${sections}
        </body>
      </html>`,
  );
}
