// The formats that board suppliers import: finished sizes of the board parts, length along the grain.
import { memoizeTranslations } from '../../../utils/memoizeTranslations';
import { getPartName } from '../../furniture/labels';
import { formatModuleNames } from '../labels';
import { orientPart } from '../partOrientation';
import { createSurfaceNamer, FORMULA_PATTERN } from './spreadsheet';

// Each format maps its column titles, which the importer fixes, to a value of buildRecord.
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
  NOME_AMBIENTE: (record) => record.projectName,
};

const CUTLIST_OPTIMIZER_COLUMNS = {
  Length: (record) => record.lengthMm,
  Width: (record) => record.widthMm,
  Qty: (record) => record.qty,
  Material: (record) => record.materialName,
  Label: (record) => record.name,
  Enabled: () => true,
  'Grain direction': (record) => (record.grainLocked ? 'h' : ''),
  'Top band': (record) => record.topBand,
  'Left band': (record) => record.leftBand,
  'Bottom band': (record) => record.bottomBand,
  'Right band': (record) => record.rightBand,
};

function buildRecord(material, row, { t, projectName, getUniqueName }) {
  const { number, part, band, cutSize, qty, modules } = row;
  // A doubled part is banded in the workshop, after gluing, so its blanks are ordered bare and to size.
  const orderedPart = part.isDoubled ? { ...cutSize, bandEdges: {} } : part;
  const { lengthMm, widthMm, bandEdges } = orientPart(orderedPart, part.grainAxis);
  const getEdgeBand = (edge) =>
    bandEdges[edge] ? `${getUniqueName(band)} ${band.widthMm}x${band.thicknessMm}` : '';
  return {
    qty,
    lengthMm,
    widthMm,
    grainLocked: part.grainLocked,
    // The number lets the joiner find a delivered part in the part table.
    name: `${getPartName(t, part)} (${number})`,
    materialName: `${getUniqueName(material)} ${material.thicknessMm}`,
    moduleNames: formatModuleNames(t, modules),
    projectName,
    topBand: getEdgeBand('top'),
    rightBand: getEdgeBand('right'),
    bottomBand: getEdgeBand('bottom'),
    leftBand: getEdgeBand('left'),
  };
}

// These importers are not known to read quoted fields, so what would need quoting becomes a space.
function formatCell(value, delimiter) {
  const text = String(value)
    .replaceAll(delimiter, ' ')
    .replace(/[\s"]+/g, ' ')
    .trim();
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function createTextBuilder(columns, delimiter) {
  const formatRecord = (record) =>
    Object.values(columns).map((getValue) => formatCell(getValue(record), delimiter));

  return (cutList, { t, projectName }) => {
    const context = {
      t: memoizeTranslations(t),
      projectName,
      getUniqueName: createSurfaceNamer(t, cutList),
    };
    const records = cutList.materials.flatMap((material) =>
      material.rows.map((row) => buildRecord(material, row, context)),
    );
    const lines = [Object.keys(columns), ...records.map(formatRecord)];
    return lines.map((cells) => cells.join(delimiter)).join('\r\n');
  };
}

// Each takes (cutList, { t, projectName }) and returns the text of the file.
export const buildCortecloudText = createTextBuilder(CORTECLOUD_COLUMNS, '\t');
export const buildLeoMadeirasCsv = createTextBuilder(LEO_MADEIRAS_COLUMNS, ';');
export const buildCutListOptimizerCsv = createTextBuilder(CUTLIST_OPTIMIZER_COLUMNS, ',');
