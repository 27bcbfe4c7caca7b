import Papa from 'papaparse';
import { memoizeTranslations } from '../../../utils/memoizeTranslations';
import { getMaterialName, getPartName } from '../../furniture/labels';
import { formatModuleNames, formatPartNotes } from '../labels';
import { countBandedEdges } from '../partOrientation';

// Without the byte order mark, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';

/** Matches text that a spreadsheet would evaluate as a formula. */
export const FORMULA_PATTERN = /^\s*[=+\-@]/;

const COLUMNS = [
  'number',
  'part',
  'modules',
  'widthMm',
  'heightMm',
  'thicknessMm',
  'quantity',
  'material',
  'finish',
  'bandedWidthEdges',
  'bandedHeightEdges',
  'notes',
];

function buildCells(t, { number, part, modules, qty }, materialName) {
  const { widthEdgeCount, heightEdgeCount } = countBandedEdges(part.bandEdges);
  return [
    number,
    getPartName(t, part),
    formatModuleNames(t, modules),
    part.widthMm,
    part.heightMm,
    part.thicknessMm,
    qty,
    materialName,
    t(`common.finishes.${part.finish}`),
    widthEdgeCount,
    heightEdgeCount,
    formatPartNotes(t, part),
  ];
}

/** Returns the whole part table as CSV with semicolons, the list separator of Excel in Brazil. */
export function buildSpreadsheetCsv({ materials, metalRows }, options) {
  const t = memoizeTranslations(options.t);
  const records = [
    COLUMNS.map((column) => t(`cutting.columns.${column}`)),
    ...materials.flatMap((material) => {
      const materialName = getMaterialName(t, material);
      return material.rows.map((row) => buildCells(t, row, materialName));
    }),
    ...metalRows.map((row) => buildCells(t, row, t('common.finishes.metal'))),
  ];
  const csv = Papa.unparse(records, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
