import { DRAWING_COLORS } from '../../constants/drawing';
import { COLORS } from '../../constants/theme';
import { CONTENT_WIDTH_PT, html } from '../../utils/html';
import { renderShape } from '../drawing/shapes';
import { buildQrDrawing } from '../payments/pix';
import { buildDocumentHtml, renderAmountLine, renderSignature } from './documentFrame';
import { fitWallDrawing } from './wallDrawing';

const DRAWING_FRAME_PT = { maxHeight: 205, fontSize: 7.5 };
// A wall that is no wider than this many times its height shares its row with another.
const MAX_HALF_ROW_ASPECT_RATIO = 1.4;
const PIX_FONT_SIZE = 20;
// Menlo, Droid Sans Mono and Courier are all a little narrower.
const MONOSPACE_WIDTH_EM = 0.62;

function renderDrawing(drawing) {
  const { minX, maxX, minY, maxY } = drawing.bounds;
  const isNarrow = maxX - minX <= MAX_HALF_ROW_ASPECT_RATIO * (maxY - minY);
  const frame = { ...DRAWING_FRAME_PT, width: isNarrow ? CONTENT_WIDTH_PT / 2 : CONTENT_WIDTH_PT };
  const { viewBox, shapes, labels, fontSizeMm, strokeWidthMm } = fitWallDrawing(drawing, frame);
  return html`<figure class="${isNarrow && 'half'}">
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
    <img alt="" src="data:image/jpeg;base64,${base64}" />
    <figcaption class="muted note">${caption}</figcaption>
  </figure>`;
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

function renderRoom({ title, drawings, furniture, priceLines }, labels, picture) {
  return html`<section>
    <div class="unbroken">
      <h2>${title}</h2>
      ${picture && renderPicture(picture, labels.pictureCaption)}
    </div>
    <div class="drawings">${drawings.map(renderDrawing)}</div>
    <p class="muted note">${labels.drawingNote}</p>
    <table class="furniture">
      <thead>
        <tr>
          <th colspan="2">${labels.furniture}</th>
          <th>${labels.finishes}</th>
          <th class="figures">${labels.size}</th>
        </tr>
      </thead>
      <tbody>
        ${furniture.map(renderFurnitureRow)}
      </tbody>
    </table>
    <div class="room-end unbroken">
      <p class="muted note">${labels.sizeNote}</p>
      <table class="room-price">
        ${priceLines.map(renderAmountLine)}
      </table>
    </div>
  </section>`;
}

function renderPrice({ labels, priceLines, discountLines, total }) {
  return html`<section class="unbroken">
    <h2>${labels.price}</h2>
    <table>
      <tbody>
        ${priceLines.map(renderAmountLine)}
      </tbody>
      <tbody class="sums">
        ${discountLines.map(renderAmountLine)}
        <tr class="total">
          <td>${labels.total}</td>
          <td class="figures">${total}</td>
        </tr>
      </tbody>
    </table>
  </section>`;
}

/**
 * The text stays on one line, because a PDF viewer would copy a line break into the code. As SVG it
 * scales to the page, below the minimum font size of Android's WebView.
 */
function renderPix({ title, payee, payload }, labels) {
  const { viewBox, path } = buildQrDrawing(payload);
  const textWidth = Math.ceil(PIX_FONT_SIZE * MONOSPACE_WIDTH_EM * payload.length);
  return html`<div class="pix">
      <svg viewBox="${viewBox}"><path d="${path}" /></svg>
      <div>
        <strong>${title}</strong>
        <p>${payee}</p>
        <p class="muted">${labels.pixHint}</p>
      </div>
    </div>
    <svg class="pix-text" viewBox="0 0 ${textWidth} ${1.5 * PIX_FONT_SIZE}">
      <text y="${PIX_FONT_SIZE}" font-size="${PIX_FONT_SIZE}">${payload}</text>
    </svg>`;
}

function renderPayment({ labels, paymentLines, paymentNote, pix }) {
  if (paymentLines.length === 0 && !paymentNote) return null;
  return html`<section class="unbroken">
    <h2>${labels.paymentPlan}</h2>
    <table class="instalments">
      ${paymentLines.map(renderAmountLine)}
    </table>
    ${paymentNote && html`<p class="note">${paymentNote}</p>`} ${pix && renderPix(pix, labels)}
  </section>`;
}

function renderClauses({ labels, clauses }) {
  if (clauses.length === 0) return null;
  return html`<section>
    <h2>${labels.clauses}</h2>
    ${clauses.map((clause) => html`<p class="clause">${clause}</p>`)}
  </section>`;
}

function renderTerm({ label, text }) {
  return html`<div class="term">
    <strong>${label}</strong>
    <p>${text}</p>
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
  const { labels, rooms } = clientDocument;
  const findPicture = (room) => pictures.find(({ roomId }) => roomId === room.roomId);
  return buildDocumentHtml(clientDocument, logoBase64, [
    rooms.map((room) => renderRoom(room, labels, findPicture(room))),
    renderPrice(clientDocument),
    renderPayment(clientDocument),
    renderClauses(clientDocument),
    renderAgreement(clientDocument),
  ]);
}
