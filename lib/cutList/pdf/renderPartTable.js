import { html } from '../../../utils/html';
import { getPartName } from '../../furniture/labels';
import {
  formatBandedEdges,
  formatFaceSize,
  formatModuleNames,
  formatPartSize,
  formatRowNotes,
  hasBandDeduction,
} from '../labels';
import { renderBandingMark } from './renderBandingMark';
import { renderTable } from './renderTable';

function renderName(t, row) {
  const notes = formatRowNotes(t, row);
  return html`${getPartName(t, row.part)}${notes && html`<br /><small>${notes}</small>`}`;
}

/** section is an entry of listPartSections. */
export function renderPartTable(section, { t }) {
  const hasCutSizes = section.rows.some(hasBandDeduction);
  return renderTable({
    heading: section.title,
    items: section.rows,
    columns: [
      {
        title: t('cutting.columns.number'),
        widthPct: 6,
        renderCell: ({ number }) => html`<b>${number}</b>`,
      },
      {
        title: t('cutting.columns.part'),
        widthPct: 24,
        renderCell: (row) => renderName(t, row),
      },
      {
        title: t('cutting.columns.modules'),
        widthPct: hasCutSizes ? 15 : 28,
        renderCell: ({ modules }) => html`<small>${formatModuleNames(t, modules)}</small>`,
      },
      {
        title: t('cutting.columns.size'),
        widthPct: 16,
        isNumeric: true,
        renderCell: ({ part }) =>
          hasCutSizes ? formatPartSize(part) : html`<b>${formatPartSize(part)}</b>`,
      },
      hasCutSizes && {
        title: t('cutting.columns.cutSize'),
        widthPct: 13,
        isNumeric: true,
        renderCell: ({ cutSize }) => html`<b>${formatFaceSize(cutSize)}</b>`,
      },
      {
        title: t('cutting.columns.qty'),
        widthPct: 6,
        isNumeric: true,
        renderCell: ({ qty }) => qty,
      },
      {
        title: t('cutting.columns.banding'),
        widthPct: 20,
        isNumeric: true,
        renderCell: ({ part }) =>
          html`<small>${formatBandedEdges(part)}</small> ${renderBandingMark(part.bandEdges)}`,
      },
    ].filter(Boolean),
  });
}
