import { html } from '../../../utils/html';
import { getHardwareName } from '../../furniture/labels';
import { getBandName } from '../../materials/labels';
import { describePane, formatOverlength, formatPieceSize, getMaterialTitle } from '../labels';
import { renderTable } from './renderTable';

function formatUntrimmedSize({ lengthMm, widthMm }, trimMm) {
  return formatPieceSize({ lengthMm: lengthMm + 2 * trimMm, widthMm: widthMm + 2 * trimMm });
}

function renderBoards(cutPlan, { t }) {
  const lines = cutPlan.materials.map((material) => ({
    name: getMaterialTitle(t, material),
    sheetSize: formatUntrimmedSize(material.job.sheet, cutPlan.trimMm),
    sheetCount: material.sheets.length,
  }));
  return renderTable({
    items: [
      ...lines,
      { name: html`<b>${t('cutting.pdf.total')}</b>`, sheetCount: cutPlan.sheetCount },
    ],
    columns: [
      { title: t('cutting.columns.material'), widthPct: 58, renderCell: (line) => line.name },
      { title: t('cutting.columns.sheetSize'), widthPct: 22, renderCell: (line) => line.sheetSize },
      {
        title: t('cutting.tabs.sheets'),
        widthPct: 20,
        isNumeric: true,
        renderCell: (line) => html`<b>${line.sheetCount}</b>`,
      },
    ],
  });
}

/** Returns a table of lines, which are [{ name, quantity }], or false if there are none. */
function renderQuantities(t, title, lines) {
  return (
    lines.length > 0 &&
    renderTable({
      items: lines,
      columns: [
        { title, widthPct: 80, renderCell: (line) => line.name },
        {
          title: t('cutting.columns.quantity'),
          widthPct: 20,
          isNumeric: true,
          renderCell: (line) => html`<b>${line.quantity}</b>`,
        },
      ],
    })
  );
}

export function renderPurchaseList(cutPlan, { t, formatters }) {
  const bandLines = cutPlan.bands.map((band) => ({
    name: getBandName(t, band),
    quantity: formatters.formatMetres(band.lengthMm),
  }));
  const bandTitle = `${t('cutting.columns.banding')} · ${formatOverlength(t, cutPlan.bandOverlengthMm)}`;
  const paneLines = cutPlan.glassRows.map((row) => ({
    name: describePane(t, row),
    quantity: row.qty,
  }));
  const hardwareLines = cutPlan.hardwareItems.map((item) => ({
    name: getHardwareName(t, item),
    quantity: item.qty,
  }));
  return html`<h2>${t('cutting.pdf.purchaseList')}</h2>
    ${renderBoards(cutPlan, { t })} ${renderQuantities(t, bandTitle, bandLines)}
    ${renderQuantities(t, t('cutting.glassParts'), paneLines)}
    ${renderQuantities(t, t('cutting.tabs.hardware'), hardwareLines)}`;
}
