// The formats that board suppliers import: finished sizes of the board parts, length along the grain.
import { memoizeTranslations } from '../../../utils/memoize';
import { getModuleName, getPartName } from '../../furniture/labels';
import { listOrderLines } from './orderLines';
import { createSurfaceNamer, FORMULA_PATTERN } from './spreadsheet';

// Each format maps its column titles, which the importer fixes, to a value of listRecords.
const CORTECLOUD_COLUMNS = {
  Quantidade: (record) => record.qty,
  Comprimento: (record) => record.lengthMm,
  Largura: (record) => record.widthMm,
  Função: (record) => record.name,
  'Fita C1': (record) => record.topBand,
  'Fita C2': (record) => record.bottomBand,
  'Fita L1': (record) => record.leftBand,
  'Fita L2': (record) => record.rightBand,
  Material: (record) => record.materialName,
  Complemento: (record) => record.moduleNames,
  Girar: (record) => (record.grainLocked ? '' : 'S'),
};

const LEO_MADEIRAS_COLUMNS = {
  QUANTIDADE: (record) => record.qty,
  COMPRIMENTO: (record) => record.lengthMm,
  LARGURA: (record) => record.widthMm,
  DESCRICAO_PECA: (record) => record.name,
  MATERIAL: (record) => record.materialName,
  FITA_COMPRIMENTO_CIMA: (record) => record.topBand,
  FITA_COMPRIMENTO_BAIXO: (record) => record.bottomBand,
  FITA_LARGURA_ESQUERDA: (record) => record.leftBand,
  FITA_LARGURA_DIREITA: (record) => record.rightBand,
  NOME_AMBIENTE: (record) => record.roomName,
};

const CUTLIST_OPTIMIZER_COLUMNS = {
  Length: (record) => record.lengthMm,
  Width: (record) => record.widthMm,
  Qty: (record) => record.qty,
  Material: (record) => record.materialName,
  Label: (record) => `${record.name} - ${record.roomName}`,
  Enabled: () => true,
  'Grain direction': (record) => (record.grainLocked ? 'h' : ''),
  'Top band': (record) => record.topBand,
  'Left band': (record) => record.leftBand,
  'Bottom band': (record) => record.bottomBand,
  'Right band': (record) => record.rightBand,
};

// Each format's names for the edges of a panel, after its banding columns.
export const CORTECLOUD_EDGES = { top: 'C1', bottom: 'C2', left: 'L1', right: 'L2' };
const LEO_MADEIRAS_EDGES = { top: 'CIMA', bottom: 'BAIXO', left: 'ESQUERDA', right: 'DIREITA' };
const CUTLIST_OPTIMIZER_EDGES = { top: 'Top', bottom: 'Bottom', left: 'Left', right: 'Right' };

/** Returns what is routed along the edges of panel: ["groove 6.7x8 at 15 from C2"]. */
function listGrooveTexts(t, panel, edgeNames) {
  return Object.entries(panel.edges).flatMap(([edge, { grooves, hasHandleGroove }]) => [
    ...grooves.map(({ isOnUpperFace, ...sizes }) =>
      t(`cutting.order.${isOnUpperFace ? 'groove' : 'oppositeGroove'}`, {
        ...sizes,
        edge: edgeNames[edge],
      }),
    ),
    ...(hasHandleGroove ? [t('cutting.order.handleGroove', { edge: edgeNames[edge] })] : []),
  ]);
}

/** Returns the values of each order line. edgeNames are what the format calls a panel's edges. */
export function listRecords(cutList, { t, projectName }, { edgeNames, operationTypes }) {
  const translate = memoizeTranslations(t);
  const getUniqueName = createSurfaceNamer(t, cutList);
  return listOrderLines(cutList, operationTypes).map((line) => {
    const { material, part, band, panel, label, qty, modules } = line;
    const getEdgeBand = (edge) =>
      panel.edges[edge].isBanded
        ? `${getUniqueName(band)} ${band.widthMm}x${band.thicknessMm}`
        : '';
    const roomName = modules[0].roomName ?? projectName;
    const moduleNames = modules.map((module) => getModuleName(translate, module)).join(', ');
    return {
      qty,
      panel,
      lengthMm: panel.lengthMm,
      widthMm: panel.widthMm,
      thicknessMm: material.thicknessMm,
      grainLocked: part.grainLocked,
      // The label lets the joiner find a delivered part in the part table.
      name: [
        `${getPartName(translate, part)} (${label})`,
        ...listGrooveTexts(translate, panel, edgeNames),
      ].join(' '),
      materialName: `${getUniqueName(material)} ${material.thicknessMm}`,
      roomName,
      moduleNames: `${roomName}: ${moduleNames}`,
      topBand: getEdgeBand('top'),
      rightBand: getEdgeBand('right'),
      bottomBand: getEdgeBand('bottom'),
      leftBand: getEdgeBand('left'),
    };
  });
}

// These importers are not known to read quoted fields, so what would need quoting becomes a space.
function formatCell(value, delimiter) {
  const text = String(value)
    .replaceAll(delimiter, ' ')
    .replace(/[\s"]+/g, ' ')
    .trim();
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function createTextBuilder(columns, edgeNames, delimiter) {
  const formatRecord = (record) =>
    Object.values(columns).map((getValue) => formatCell(getValue(record), delimiter));

  return (cutList, options) => {
    const records = listRecords(cutList, options, { edgeNames, operationTypes: ['groove'] });
    const lines = [Object.keys(columns), ...records.map(formatRecord)];
    return lines.map((cells) => cells.join(delimiter)).join('\r\n');
  };
}

// Each takes (cutList, { t, projectName }) and returns the text of the file.
export const buildCortecloudText = createTextBuilder(CORTECLOUD_COLUMNS, CORTECLOUD_EDGES, '\t');
export const buildLeoMadeirasCsv = createTextBuilder(LEO_MADEIRAS_COLUMNS, LEO_MADEIRAS_EDGES, ';');
export const buildCutListOptimizerCsv = createTextBuilder(
  CUTLIST_OPTIMIZER_COLUMNS,
  CUTLIST_OPTIMIZER_EDGES,
  ',',
);
