import Papa from 'papaparse';
import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { buildSpreadsheetCsv } from '../../../lib/cutList/exports/spreadsheet';
import {
  buildCortecloudText,
  buildCutListOptimizerCsv,
  buildLeoMadeirasCsv,
} from '../../../lib/cutList/exports/suppliers';
import { formatGlazierList } from '../../../lib/cutList/labels';
import { formatPurchaseList } from '../../../lib/cutList/purchaseList';
import { createI18n } from '../../../locales';
import { createFormatters } from '../../../utils/formatters';
import {
  buildModuleWithParts,
  buildPlanData,
  buildPlanOfParts,
  buildTestDecor,
  CUTTING_SETTINGS,
} from '../../support/cutListFixtures';
import { buildTestModule } from '../../support/seedRecords';

const { t } = createI18n('pt-BR');
const SIDES = {
  role: 'side',
  grainAxis: 'height',
  widthMm: 550,
  heightMm: 720,
  qty: 2,
  bandedEdges: ['left'],
};
const FOOT = { role: 'foot', finish: 'metal' };

function exportParts(buildText, partFields, bandThicknesses) {
  const settings = { ...CUTTING_SETTINGS, ...bandThicknesses };
  const cutList = buildWorkshopCutList([buildModuleWithParts(partFields)], settings);
  return buildText(cutList, { t, projectName: 'Cozinha' });
}

function parseRecords(text, delimiter) {
  return Papa.parse(text, { delimiter, header: true }).data;
}

describe('spreadsheet', () => {
  test('has a byte order mark, semicolons and CRLF', () => {
    expect(exportParts(buildSpreadsheetCsv, [SIDES]).split('\r\n')).toEqual([
      '\uFEFFNº;Peça;Módulos;Largura (mm);Altura (mm);Espessura (mm);Quantidade;Material;Acabamento;Fitas na largura;Fitas na altura;Observações;Fita de borda;Largura de corte (mm);Altura de corte (mm);Usinagem',
      '1;Lateral;1 Balcão;550;720;15;2;Branco 15 mm;Branco;0;1;;Branco 22 × 0,45 mm;550;720;',
    ]);
  });

  test('gives the machining of each variant in the one row of its part', () => {
    const cutList = buildWorkshopCutList([buildTestModule('drawerBank')], CUTTING_SETTINGS);

    const records = parseRecords(buildSpreadsheetCsv(cutList, { t }), ';');

    expect(records.find((record) => record.Peça === 'Lateral').Usinagem).toMatch(
      /^2A ×1: Lateral esquerda.*rasgo 6,7 × 8.*90 \/ 270 \/ 450 \/ 630 \| 2B ×1: Lateral direita/,
    );
  });

  test('includes metal parts', () => {
    const records = parseRecords(exportParts(buildSpreadsheetCsv, [SIDES, FOOT]), ';');

    expect(records.map((record) => record.Acabamento)).toEqual(['Branco', 'Metal']);
  });

  test.each(['Nicho; TV', 'Nicho\nTV', 'TV 55"'])('keeps the name %j in one cell', (name) => {
    const records = parseRecords(exportParts(buildSpreadsheetCsv, [{ name }]), ';');

    expect(records).toMatchObject([{ Peça: name, Quantidade: '1' }]);
  });

  test.each(['=2+2', '+ nicho', '- nicho', '@nicho', '=2\n+2'])(
    'marks the name %j as text',
    (name) => {
      const records = parseRecords(exportParts(buildSpreadsheetCsv, [{ name }]), ';');

      expect(records[0].Peça).toBe(`'${name}`);
    },
  );
});

test('writes the Cortecloud columns', () => {
  expect(exportParts(buildCortecloudText, [SIDES]).split('\r\n')).toEqual([
    'Quantidade\tComprimento\tLargura\tFunção\tFita C1\tFita C2\tFita L1\tFita L2\tMaterial\tComplemento\tGirar',
    '2\t720\t550\tLateral (1)\tBranco 22x0.45\t\t\t\tBranco 15\tCozinha: 1 Balcão\tS',
  ]);
});

test('writes the Leo Madeiras columns', () => {
  expect(exportParts(buildLeoMadeirasCsv, [SIDES]).split('\r\n')).toEqual([
    'QUANTIDADE;COMPRIMENTO;LARGURA;DESCRICAO_PECA;MATERIAL;FITA_COMPRIMENTO_CIMA;FITA_COMPRIMENTO_BAIXO;FITA_LARGURA_ESQUERDA;FITA_LARGURA_DIREITA;NOME_AMBIENTE',
    '2;720;550;Lateral (1);Branco 15;Branco 22x0.45;;;;Cozinha',
  ]);
});

test('writes the CutList Optimizer columns', () => {
  expect(exportParts(buildCutListOptimizerCsv, [SIDES]).split('\r\n')).toEqual([
    'Length,Width,Qty,Material,Label,Enabled,Grain direction,Top band,Left band,Bottom band,Right band',
    '720,550,2,Branco 15,Lateral (1) - Cozinha,true,,Branco 22x0.45,,,',
  ]);
});

test('gives a grain-locked part its length along the grain, even on the shorter side', () => {
  const front = {
    widthMm: 800,
    heightMm: 200,
    grainAxis: 'height',
    grainLocked: true,
    bandedEdges: ['top'],
  };

  expect(parseRecords(exportParts(buildCortecloudText, [front]), '\t')).toMatchObject([
    { Comprimento: '200', Largura: '800', 'Fita C1': '', 'Fita L2': 'Branco 22x0.45', Girar: '' },
  ]);
});

test('sends the finished size and names a 1 mm band', () => {
  const text = exportParts(buildCortecloudText, [SIDES], { otherBandThicknessMm: 1 });

  expect(parseRecords(text, '\t')).toMatchObject([{ Largura: '550', 'Fita C1': 'Branco 22x1' }]);
});

test('orders a doubled board as two bare blanks', () => {
  const top = { thicknessMm: 36, isDoubled: true, bandedEdges: ['top'] };

  expect(parseRecords(exportParts(buildCortecloudText, [top]), '\t')).toMatchObject([
    { Quantidade: '2', Material: 'Branco 18', 'Fita C1': '' },
  ]);
});

test('gives materials of the same name different ones', () => {
  const parts = [
    { finish: 'coloured', decor: buildTestDecor('Cinza', { finish: 'coloured' }) },
    { finish: 'woodgrain', decor: buildTestDecor('"cinza"') },
  ];

  expect(parseRecords(exportParts(buildCortecloudText, parts), '\t')).toMatchObject([
    { Material: 'Cinza 15' },
    { Material: 'cinza (Amadeirado 2) 15' },
  ]);
});

test('lists a mirror for the glazier', () => {
  const cutList = buildWorkshopCutList(
    [buildModuleWithParts([{ role: 'door', widthMm: 600, heightMm: 2000, hasMirror: true }])],
    CUTTING_SETTINGS,
  );

  expect(formatGlazierList(t, cutList, { name: 'Quarto' }).split('\n')).toEqual([
    'Vidros e espelhos para Quarto (largura × altura × espessura)',
    '1 × Espelho 600 × 2000 × 4 mm · Porta · Para colar no MDF',
  ]);
});

test('writes the purchase list as a message', async () => {
  const cutPlan = await buildPlanOfParts([
    { ...SIDES, hardwareItems: [{ type: 'shelfPin', qty: 4 }] },
  ]);
  const formatters = createFormatters({ locale: 'pt-BR', currency: 'BRL' });

  expect(formatPurchaseList(buildPlanData(cutPlan), { t, formatters }).split('\n\n')).toEqual([
    '*Lista de compras*\nKitchen',
    '*1 chapa*\n- 1 × Branco 15 mm 2750 × 1840',
    '*Fita de borda · Metragem exata das bordas, sem sobra.*\n- 1,44 m Branco 22 × 0,45 mm',
    '*Ferragens*\n- 4 × Suporte de prateleira',
  ]);
});

describe.each([
  { format: 'Cortecloud', buildText: buildCortecloudText, delimiter: '\t' },
  { format: 'Leo Madeiras', buildText: buildLeoMadeirasCsv, delimiter: ';' },
  { format: 'CutList Optimizer', buildText: buildCutListOptimizerCsv, delimiter: ',' },
])('$format', ({ buildText, delimiter }) => {
  function exportCells(partFields) {
    return exportParts(buildText, partFields)
      .split(/\r?\n/)
      .map((line) => line.split(delimiter));
  }

  function exportModules(modules) {
    return buildText(buildWorkshopCutList(modules, CUTTING_SETTINGS), { t }).split('\r\n');
  }

  test('names the groove of a left and a right side on one line', () => {
    const lines = exportModules([buildTestModule('base')]);

    expect(lines.filter((line) => line.includes('Lateral'))).toEqual([
      expect.stringMatching(/Lateral \(2\) rasgo 6\.7x8 a 15 de (C2|BAIXO|Bottom)/),
    ]);
  });

  test('names a handle groove', () => {
    const module = buildTestModule('base', { constructionOptions: { handleStyle: 'groove' } });

    expect(exportModules([module])[1]).toMatch(/Porta \(1\) cava em (L2|DIREITA|Right)/);
  });

  test('gives each room its own line of a shared row', () => {
    const modules = ['Suíte', 'Sala'].map((roomName, index) => ({
      ...buildModuleWithParts([{}], { number: index + 1 }),
      roomId: roomName,
      roomName,
    }));

    expect(exportModules(modules).slice(1)).toEqual([
      expect.stringContaining('Suíte'),
      expect.stringContaining('Sala'),
    ]);
  });

  test('omits metal and glass parts', () => {
    expect(exportCells([SIDES, FOOT, { finish: 'glass' }])).toEqual(exportCells([SIDES]));
  });

  test('keeps a name with the delimiter, a quote and a line break in one unquoted cell', () => {
    const [, cells] = exportCells([{ name: `Nicho${delimiter}TV\n55"` }]);

    expect(cells).toContainEqual(expect.stringMatching(/^Nicho TV 55 \(1\)/));
  });

  test('marks a decor name with a leading = as text', () => {
    const [, cells] = exportCells([{ finish: 'woodgrain', decor: buildTestDecor('=Freijó') }]);

    expect(cells).toContain("'=Freijó 15");
  });
});
