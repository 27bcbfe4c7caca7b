import chunk from 'lodash/chunk';
import { html } from '../../../utils/html';
import { formatPartNumbers, formatPieceSize } from '../labels';
import { renderTable } from './renderTable';

// A block is a row of tables that no page break divides, so its cuts always read in order.
const TABLES_PER_BLOCK = 3;
const CUTS_PER_BLOCK = 57;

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

export function renderCutTables(cuts, { t, sheetTitle }) {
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
