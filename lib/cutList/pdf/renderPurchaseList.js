import { html } from '../../../utils/html';
import { getHardwareName } from '../../furniture/labels';
import { formatPieceSize, getMaterialTitle } from '../labels';
import { renderTable } from './renderTable';

function formatUntrimmedSize({ lengthMm, widthMm }, trimMm) {
  return formatPieceSize({ lengthMm: lengthMm + 2 * trimMm, widthMm: widthMm + 2 * trimMm });
}

function renderBoards(cutPlan, { t, formatters }) {
  const lines = cutPlan.materials.map((material) => ({
    name: getMaterialTitle(t, material),
    sheetSize: formatUntrimmedSize(material.job.sheet, cutPlan.trimMm),
    sheetCount: material.sheets.length,
    bandingMm: material.bandingMm,
  }));
  const { sheetCount, bandingMm } = cutPlan;
  return renderTable({
    items: [...lines, { name: html`<b>${t('cutting.pdf.total')}</b>`, sheetCount, bandingMm }],
    columns: [
      { title: t('cutting.columns.material'), widthPct: 46, renderCell: (line) => line.name },
      { title: t('cutting.columns.sheetSize'), widthPct: 22, renderCell: (line) => line.sheetSize },
      {
        title: t('cutting.tabs.sheets'),
        widthPct: 12,
        isNumeric: true,
        renderCell: (line) => html`<b>${line.sheetCount}</b>`,
      },
      {
        title: t('cutting.columns.banding'),
        widthPct: 20,
        isNumeric: true,
        renderCell: (line) => formatters.formatMetres(line.bandingMm),
      },
    ],
  });
}

function renderHardware(hardwareItems, { t }) {
  return renderTable({
    items: hardwareItems,
    columns: [
      {
        title: t('cutting.tabs.hardware'),
        widthPct: 80,
        renderCell: (item) => getHardwareName(t, item),
      },
      {
        title: t('cutting.columns.quantity'),
        widthPct: 20,
        isNumeric: true,
        renderCell: (item) => html`<b>${item.qty}</b>`,
      },
    ],
  });
}

export function renderPurchaseList(cutPlan, context) {
  return html`<h2>${context.t('cutting.pdf.purchaseList')}</h2>
    <p>${context.t('cutting.pdf.bandingNote')}</p>
    ${renderBoards(cutPlan, context)}
    ${cutPlan.hardwareItems.length > 0 && renderHardware(cutPlan.hardwareItems, context)}`;
}
