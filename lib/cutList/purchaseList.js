import sumBy from 'lodash/sumBy';
import { getHardwareName } from '../furniture/labels';
import { getBandName } from '../materials/labels';
import {
  describePane,
  formatJobName,
  formatOverlength,
  formatPieceSize,
  getMaterialTitle,
} from './labels';

function describeBoard(t, material, trimMm) {
  const { lengthMm, widthMm } = material.job.sheet;
  const size = formatPieceSize({ lengthMm: lengthMm + 2 * trimMm, widthMm: widthMm + 2 * trimMm });
  return `${getMaterialTitle(t, material)} ${size}`;
}

/**
 * Returns what cutPlan needs as [{ title, lines }], where a line is { name, qty } or { name, length }.
 * Sheets that are marked as cut have been bought, and are left out.
 */
export function listPurchases(cutPlan, { t, formatters }) {
  const boardLines = cutPlan.materials.map((material) => ({
    name: describeBoard(t, material, cutPlan.trimMm),
    qty: material.sheets.filter(({ cutAt }) => !cutAt).length,
  }));
  const sheetCount = sumBy(boardLines, 'qty');
  const boardTitles = [
    t('cutting.sheetCount', { count: sheetCount }),
    sheetCount < cutPlan.sheetCount &&
      t('cutting.purchases.alreadyCut', { count: cutPlan.sheetCount - sheetCount }),
  ];
  return [
    {
      title: boardTitles.filter(Boolean).join(' · '),
      lines: boardLines.filter(({ qty }) => qty > 0),
    },
    {
      title: `${t('cutting.columns.banding')} · ${formatOverlength(t, cutPlan.bandOverlengthMm)}`,
      lines: cutPlan.bands.map((band) => ({
        name: getBandName(t, band),
        length: formatters.formatMetres(band.lengthMm),
      })),
    },
    {
      title: t('cutting.glassParts'),
      lines: cutPlan.glassRows.map((row) => ({ name: describePane(t, row), qty: row.qty })),
    },
    {
      title: t('cutting.tabs.hardware'),
      lines: cutPlan.hardwareItems.map((item) => ({
        name: getHardwareName(t, item),
        qty: item.qty,
      })),
    },
  ].filter(({ lines }) => lines.length > 0);
}

/** Returns the purchases of a result of loadCutPlan as a message. WhatsApp shows *this* in bold. */
export function formatPurchaseList(data, context) {
  const formatLine = ({ name, qty, length }) => `- ${length ?? `${qty} ×`} ${name}`;
  return [
    `*${context.t('cutting.purchases.title')}*\n${formatJobName(data)}`,
    ...listPurchases(data.cutPlan, context).map(({ title, lines }) =>
      [`*${title}*`, ...lines.map(formatLine)].join('\n'),
    ),
  ].join('\n\n');
}
