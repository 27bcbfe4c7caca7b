import { html } from '../../../utils/html';
import { getPartName } from '../../furniture/labels';
import { listMachiningLines, summarizeRowMachining } from '../../machining/labels';
import { isMachined, splitByVariant } from '../../machining/variants';
import {
  formatBandedEdges,
  formatFaceSize,
  formatModuleNames,
  formatPartSize,
  formatRowNotes,
  hasBandDeduction,
} from '../labels';
import { listBandedEdges } from '../partOrientation';
import { renderTable } from './renderTable';

const EDGE_PATHS = { top: 'M0 1h12', right: 'M11 0v12', bottom: 'M0 11h12', left: 'M1 0v12' };

/** Returns a square whose thick sides are the banded edges. */
export function renderBandingMark(bandEdges) {
  const bandingPath = listBandedEdges(bandEdges).map((edge) => EDGE_PATHS[edge]);
  return html`<svg width="11pt" height="11pt" viewBox="0 0 12 12" fill="none" stroke="#000">
    <path d="M1 1h10v10H1z" stroke="#888" stroke-width="0.4" />
    <path d="${bandingPath}" stroke-width="2" />
  </svg>`;
}

function renderName(t, row) {
  const notes = [formatRowNotes(t, row), summarizeRowMachining(t, row)].filter(Boolean).join(' · ');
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
        widthPct: 5,
        renderCell: ({ number }) => html`<b>${number}</b>`,
      },
      {
        title: t('cutting.columns.part'),
        widthPct: hasCutSizes ? 27 : 30,
        renderCell: (row) => renderName(t, row),
      },
      {
        title: t('cutting.columns.modules'),
        widthPct: hasCutSizes ? 14 : 24,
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
        widthPct: 19,
        isNumeric: true,
        renderCell: ({ part }) =>
          html`<small>${formatBandedEdges(part)}</small> ${renderBandingMark(part.bandEdges)}`,
      },
    ].filter(Boolean),
  });
}

/** Returns the table of every machined variant in section, or false if it has none. */
export function renderMachiningTable(section, { t }) {
  const variantRows = section.rows.flatMap(splitByVariant).filter(isMachined);
  return (
    variantRows.length > 0 &&
    renderTable({
      heading: `${t('cutting.columns.machining')} · ${section.name}`,
      items: variantRows,
      columns: [
        {
          title: t('cutting.columns.number'),
          widthPct: 7,
          renderCell: ({ variant }) => html`<b>${variant.label}</b>`,
        },
        {
          title: t('cutting.columns.part'),
          widthPct: 16,
          renderCell: ({ part }) =>
            html`${getPartName(t, part)}<br /><small>${formatFaceSize(part)}</small>`,
        },
        {
          title: t('cutting.columns.modules'),
          widthPct: 19,
          renderCell: ({ modules }) => html`<small>${formatModuleNames(t, modules)}</small>`,
        },
        {
          title: t('cutting.columns.qty'),
          widthPct: 6,
          isNumeric: true,
          renderCell: ({ qty }) => qty,
        },
        {
          title: t('cutting.columns.machining'),
          widthPct: 52,
          renderCell: ({ variant }) =>
            listMachiningLines(t, variant).map((line) => html`<div>${line}</div>`),
        },
      ],
    })
  );
}
