import chunk from 'lodash/chunk';
import { CONTENT_WIDTH_PT, html } from '../../../utils/html';
import { renderShape } from '../../drawing/shapes';
import { getPartName } from '../../furniture/labels';
import {
  formatFaceSize,
  formatOffcuts,
  formatPartNumbers,
  formatPieceSize,
  formatSawSetup,
  getSheetTitle,
} from '../labels';
import { buildSheetDiagram, listPlacedRows } from '../sheetDiagram';
import { buildSheetDrawing } from '../sheetDrawing';
import { renderTexts } from './renderAssemblyPage';
import { renderTable } from './renderTable';

// A block is a row of tables that no page break divides, so its cuts always read in order.
const TABLES_PER_BLOCK = 3;
const CUTS_PER_BLOCK = 57;

const MAX_DIAGRAM_HEIGHT_PT = 360;
const LABEL_FONT_SIZE_PT = 8;

function listColumns(t) {
  return [
    {
      title: t('cutting.columns.cut'),
      widthPct: 41,
      renderCell: (cut) => `${cut.number}. ${t(`cutting.cut.directions.${cut.direction}`)}`,
    },
    {
      title: t('cutting.columns.piece'),
      widthPct: 28,
      renderCell: (cut) => formatPieceSize(cut.piece),
    },
    {
      title: t('cutting.columns.fence'),
      widthPct: 15,
      isNumeric: true,
      renderCell: (cut) => html`<b>${cut.fenceMm}</b>`,
    },
    {
      title: t('cutting.columns.part'),
      widthPct: 16,
      isNumeric: true,
      renderCell: (cut) => formatPartNumbers(cut.finishedParts),
    },
  ];
}

function renderCutTables(cuts, { t, sheetTitle }) {
  const columns = listColumns(t);
  const numberedCuts = cuts.map((cut, cutIndex) => ({ ...cut, number: cutIndex + 1 }));
  return chunk(numberedCuts, CUTS_PER_BLOCK).map((blockCuts) => {
    const tables = chunk(blockCuts, Math.ceil(blockCuts.length / TABLES_PER_BLOCK));
    return html`<div class="cuts">
      <h3>${t('cutting.pdf.cutOrder')} · ${sheetTitle}</h3>
      <div class="columns">${tables.map((items) => renderTable({ columns, items }))}</div>
    </div>`;
  });
}

function renderLabel({ x, y, rotationDeg, fontSize, lines }) {
  const renderLine = ({ text, isBold, baselineY }) =>
    html`<text y="${baselineY.toFixed(1)}" font-weight="${isBold ? 700 : 400}">${text}</text>`;
  return html`<g
    transform="translate(${x} ${y}) rotate(${rotationDeg})"
    font-size="${fontSize.toFixed(1)}"
  >
    ${lines.map(renderLine)}
  </g>`;
}

function renderDiagram(diagram, t) {
  const { lengthMm, widthMm } = diagram;
  const pointsPerMm = Math.min(CONTENT_WIDTH_PT / lengthMm, MAX_DIAGRAM_HEIGHT_PT / widthMm);
  const drawing = buildSheetDrawing(diagram, {
    pointsPerMm,
    fontSizePt: LABEL_FONT_SIZE_PT,
    offcutTitle: t('cutting.sheet.offcut'),
  });
  return html`<svg
    class="diagram"
    height="${widthMm * pointsPerMm}pt"
    viewBox="0 0 ${lengthMm} ${widthMm}"
    stroke-width="${0.5 / pointsPerMm}"
    text-anchor="middle"
  >
    <rect width="${lengthMm}" height="${widthMm}" fill="#bbb" stroke="#000" />
    <path
      d="${drawing.offcutsPath}"
      fill="#e8e8e8"
      stroke="#000"
      stroke-dasharray="${3 / pointsPerMm}"
    />
    <path d="${drawing.partsPath}" fill="#fff" stroke="#000" />
    <path d="${drawing.grainPath}" stroke="#ccc" />
    <path d="${drawing.bandingPath}" />
    ${drawing.labels.map(renderLabel)}
    <g stroke="#000">${drawing.callouts.shapes.map(renderShape)}</g>
    ${renderTexts(drawing.callouts.labels, LABEL_FONT_SIZE_PT / pointsPerMm)}
  </svg>`;
}

function renderLegendEntry({ number, part, cutSize, qty }, t) {
  const description = `${getPartName(t, part)}, ${formatFaceSize(cutSize)} (×${qty})`;
  return html`<span class="legend"><b>${number}</b> ${description}</span>`;
}

/** Returns the page of an entry of listSheets: its diagram, its parts and its cuts in order. */
export function renderSheetPage(sheet, { t, jobName }) {
  const diagram = buildSheetDiagram(sheet);
  const sheetTitle = getSheetTitle(t, sheet);
  return html`<section class="page">
    <h2 class="split">
      <span>${sheetTitle}</span>
      <span>${t('cutting.sheet.used', { percent: diagram.usedPercent })}</span>
    </h2>
    <p>${jobName} · ${formatSawSetup(t, sheet)}</p>
    ${renderDiagram(diagram, t)}
    <p><small>${t('cutting.pdf.diagramKey')}</small></p>
    <p>${listPlacedRows(diagram.parts).map((row) => renderLegendEntry(row, t))}</p>
    <p>${formatOffcuts(t, diagram.offcuts)}</p>
    ${renderCutTables(diagram.cuts, { t, sheetTitle })}
  </section>`;
}
