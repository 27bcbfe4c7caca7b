import { html } from '../../../utils/html';
import { getPartName } from '../../furniture/labels';
import { formatBandedEdges, formatModuleNames, formatPartNotes, formatPartSize } from '../labels';
import { renderBandingMark } from './renderBandingMark';
import { renderTable } from './renderTable';

function renderName(t, part) {
  const notes = formatPartNotes(t, part);
  return html`${getPartName(t, part)}${notes && html`<br /><small>${notes}</small>`}`;
}

/** section is an entry of listPartSections. */
export function renderPartTable(section, { t }) {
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
        renderCell: ({ part }) => renderName(t, part),
      },
      {
        title: t('cutting.columns.modules'),
        widthPct: 24,
        renderCell: ({ modules }) => html`<small>${formatModuleNames(t, modules)}</small>`,
      },
      {
        title: t('cutting.columns.size'),
        widthPct: 19,
        isNumeric: true,
        renderCell: ({ part }) => html`<b>${formatPartSize(part)}</b>`,
      },
      {
        title: t('cutting.columns.qty'),
        widthPct: 6,
        isNumeric: true,
        renderCell: ({ qty }) => qty,
      },
      {
        title: t('cutting.columns.banding'),
        widthPct: 21,
        isNumeric: true,
        renderCell: ({ part }) =>
          html`<small>${formatBandedEdges(part)}</small> ${renderBandingMark(part.bandEdges)}`,
      },
    ],
  });
}
