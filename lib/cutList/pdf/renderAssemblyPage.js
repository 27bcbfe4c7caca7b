import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import { CONTENT_WIDTH_PT, html } from '../../../utils/html';
import { fitFigure } from '../../assembly/figures';
import { createLineShape, renderShape } from '../../drawing/shapes';
import { getHardwareName, getSurfaceName } from '../../furniture/labels';
import { formatPartSize, getModuleRowName } from '../labels';
import { renderTable } from './renderTable';

const FONT_SIZE_PT = 7.5;
// The margin between two figures in workshopStyle.js.
const FIGURE_GAP_PT = 6;
const PAGE_WIDTH_PT = CONTENT_WIDTH_PT - FIGURE_GAP_PT;
// A module's views fill two rows, and leave space for its parts. A plan and a wall share a page.
const FRAMES_BY_VIEW_TYPE = {
  plan: { widthPt: PAGE_WIDTH_PT, heightPt: 250 },
  wall: { widthPt: PAGE_WIDTH_PT, heightPt: 320 },
  inside: { widthPt: 365, heightPt: 270 },
  fronts: { widthPt: 145, heightPt: 170 },
  exploded: { widthPt: 345, heightPt: 225 },
  pullOut: { widthPt: 165, heightPt: 150 },
};

// A longer name, repeated in a narrow column, would push a module's parts onto another page.
const MAX_MATERIAL_LENGTH = 20;

// A module with more parts, such as a wardrobe, takes two pages.
const MAX_SINGLE_PAGE_PART_COUNT = 45;
const LARGE_FRAMES_BY_VIEW_TYPE = {
  inside: { widthPt: PAGE_WIDTH_PT, heightPt: 480 },
  fronts: { widthPt: PAGE_WIDTH_PT, heightPt: 180 },
  exploded: { widthPt: PAGE_WIDTH_PT, heightPt: 400 },
  pullOut: { widthPt: 165, heightPt: 100 },
};

/** Returns the SVG elements of labels, which are those of lib/drawing/dimensionChains.js. */
export function renderTexts(labels, fontSizeMm) {
  const renderText = ({ text, x, y, textAnchor }) =>
    html`<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${textAnchor}">${text}</text>`;
  return html`<g font-size="${fontSizeMm.toFixed(1)}">${labels.map(renderText)}</g>`;
}

function renderView({ type, figure }, frames, caption) {
  const frame = { ...frames[type], fontSizePt: FONT_SIZE_PT };
  const { bounds, shapes, marks, fontSizeMm, pointsPerMm } = fitFigure(figure, frame);
  const [width, height] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  return html`<figure>
    ${caption && html`<figcaption>${caption}</figcaption>`}
    <svg
      width="${width * pointsPerMm}pt"
      height="${height * pointsPerMm}pt"
      viewBox="${bounds.minX} ${bounds.minY} ${width} ${height}"
    >
      <g stroke="#000" stroke-width="${0.45 / pointsPerMm}" stroke-linejoin="round">
        ${[...shapes, createLineShape(marks.lines)].map(renderShape)}
      </g>
      ${renderTexts(marks.labels, fontSizeMm)}
    </svg>
  </figure>`;
}

function renderParts(t, rows) {
  const columns = [
    {
      title: t('cutting.columns.number'),
      widthPct: 11,
      renderCell: ({ variant }) => html`<b>${variant.label}</b>`,
    },
    {
      title: t('cutting.columns.part'),
      widthPct: 36,
      renderCell: (row) =>
        html`${getModuleRowName(t, row)}
        ${row.part.isDoubled && `· ${t('cutting.part.doubled', { thicknessMm: row.part.thicknessMm })}`}`,
    },
    {
      title: t('cutting.columns.material'),
      widthPct: 19,
      renderCell: ({ part }) =>
        truncate(getSurfaceName(t, part), { length: MAX_MATERIAL_LENGTH, omission: '…' }),
    },
    {
      title: t('cutting.columns.size'),
      widthPct: 26,
      isNumeric: true,
      renderCell: ({ part }) => formatPartSize(part),
    },
    { title: t('cutting.columns.qty'), widthPct: 8, isNumeric: true, renderCell: ({ qty }) => qty },
  ];
  const halves = chunk(rows, Math.ceil(rows.length / 2));
  return html`<div class="columns halves">
    ${halves.map((items) => renderTable({ columns, items }))}
  </div>`;
}

function renderHardware(t, hardwareItems) {
  const names = hardwareItems.map((item) => `${item.qty}\u00a0×\u00a0${getHardwareName(t, item)}`);
  return html`<p><b>${t('cutting.tabs.hardware')}:</b> ${names.join(' · ')}</p>`;
}

/** Returns a page of listAssemblyRooms as a block, which a page break divides only if it is large. */
export function renderAssemblyPage(page, { t, project }) {
  const { views, notes, rows = [], hardwareItems = [] } = page.buildContent();
  const isLarge =
    sumBy(rows, ({ part, qty }) => (part.role === 'slat' ? 0 : qty)) > MAX_SINGLE_PAGE_PART_COUNT;
  const frames = isLarge ? LARGE_FRAMES_BY_VIEW_TYPE : FRAMES_BY_VIEW_TYPE;
  // The second page of a large module has no heading of its own.
  const getCaption = ({ title }) => (isLarge ? `${title} · ${page.title}` : title);
  return html`<section class="block ${(isLarge || page.type === 'plan') && 'page'}">
    <h2 class="split"><span>${page.title}</span><span>${page.subtitle}</span></h2>
    <p>${uniq([page.roomNames, project.name, project.clientName]).join(' · ')}</p>
    <p><small>${views[0]?.caption}</small></p>
    <div class="figures">
      ${views.map((view) => renderView(view, frames, views.length > 1 && getCaption(view)))}
    </div>

    ${notes.map((note) => html`<p>${note}</p>`)} ${rows.length > 0 && renderParts(t, rows)}
    ${hardwareItems.length > 0 && renderHardware(t, hardwareItems)}
  </section>`;
}
