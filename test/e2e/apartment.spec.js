// One home in Portuguese, from an empty install to the last payment. The expected values are worked
// out from the formulas in docs/furniture.md and docs/quotes.md, with the arithmetic beside them.
import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import {
  addMeasuredRoom,
  designBathroom,
  designBedroom,
  designKitchen,
  designOffice,
} from './support/apartmentRooms';
import { tapAndShare } from './support/jobActions';
import {
  fillField,
  fillFields,
  findControl,
  findText,
  goBack,
  startTapCounter,
  tapButton,
  tapButtons,
  tapCheckbox,
  tapRadio,
  tapTab,
} from './support/previewActions';
import { readPdfText } from './support/printLastDocument';

const MAX_TAP_COUNT = 160;

// The sheet counts and the band's length are those of the cut list, without the office.
//   Sheets    (4 + 8) × 250 + 4 × 170 + 2 × 450                    4580.00
//   Band      267.635 m × 2                                         535.27
//   Mirror    (0.397 × 2.397 + 2 × 0.397 × 0.697) m² × 300          451.51
//   Glass     2 × 0.432 × 0.497 m² × 220                             94.47
//   Labour    4500 + 900 + 4200                                    9600.00
//   Hardware  1200 + 150 + 1600                                    2950.00
//   Items     (1.72 + 0.44 + 0.8) m × 650 + 3 m × 65               2119.00
// 20330.25 × 1.35 = 27445.84, less 5%, which is 1372.29.
const EXPECTED_TOTAL = 'R$ 26.073,55';
const EXPECTED_HALF = 'R$ 13.036,78';

// "Quantity, part, cut size" of every part. A front with 1 mm band is cut 2 smaller each way.
const EXPECTED_ROWS_BY_MODULE = {
  // The 1700 between the column and the stove's air gap takes four fronts of 425. Wi = 395, and
  // Di = 529, so the slides are 500 and the boxes 369 wide.
  '2 Gaveteiro': [
    '8 Lateral 550 × 720 × 15', // with those of the three other bases
    '1 Base 395 × 550 × 15',
    '1 Travessa 395 × 80 × 15', // the front one is banded
    '1 Travessa 395 × 80 × 15',
    '1 Fundo 409 × 704 × 6', // 395 + 14, 690 + 14
    '4 Frente de gaveta 420 × 175 × 18', // 425 − 3 − 2, 720 / 4 − 3 − 2
    '8 Lateral de gaveta 500 × 137 × 15', // 177 − 40
    '8 Cabeceira de gaveta 339 × 137 × 15', // 369 − 30
    '4 Fundo de gaveta 353 × 484 × 6', // 339 + 14, 500 − 30 + 14
    '16 Pé 40 × 150 × 40',
  ],
  // 800 × 500 × 460 without a back, so the slides are 450. The drawer is 770 − 26 = 744 wide: two
  // boxes of 292, and 160 for the siphon.
  '13 Gabinete suspenso': [
    '2 Lateral 460 × 500 × 15',
    '1 Base 770 × 460 × 15',
    '1 Travessa 770 × 80 × 15',
    '1 Travessa 770 × 80 × 15',
    '1 Frente fixa 795 × 175 × 18', // 800 − 3 − 2, 180 − 3 − 2
    '1 Frente de gaveta 795 × 315 × 18', // 500 − 180 − 3 − 2
    '2 Lateral de gaveta 450 × 277 × 15', // 317 − 40
    '2 Lateral de gaveta 435 × 277 × 15', // behind the front end
    '1 Cabeceira de gaveta 714 × 277 × 15', // 744 − 30
    '2 Cabeceira de gaveta 262 × 277 × 15', // 292 − 30
    '2 Fundo de gaveta 276 × 434 × 6', // 262 + 14, 450 − 30 + 14
  ],
  // 2400 × 2400 × 580. The panel is 580 + 68 = 648, which leaves 1752 for four doors. The two bays
  // share 2385 − 663 − 15 = 1707, and the first continues behind the panel: 854 + 648, and 853.
  '15 Guarda-roupa de canto': [
    '4 Lateral 580 × 2400 × 15', // with those of the other wardrobe, as in the next three rows
    '2 Divisória 559 × 2370 × 15',
    '2 Tamponamento 598 × 2500 × 18', // 580 + 18, down to the floor
    '6 Travessa do rodapé 490 × 100 × 15', // 580 − 60 − 30
    '1 Base 2370 × 580 × 15',
    '1 Tampo 2370 × 580 × 15',
    '1 Montante do canto 80 × 2370 × 15',
    '1 Painel cego 648 × 2397 × 18',
    '4 Porta 433 × 2395 × 18', // 1752 / 4 − 3 − 2
    '1 Prateleira 1501 × 539 × 15', // 1502 − 1, 559 − 20
    '1 Prateleira 852 × 539 × 15',
    '1 Cabideiro 1497 × 30 × 15', // 1502 − 5
    '1 Cabideiro 848 × 30 × 15',
    '1 Fundo 1517 × 2384 × 6', // 7 + 1502 + 8, 2370 + 14
    '1 Fundo 867 × 2384 × 6', // 7 + 853 + 7
    '1 Rodapé 2400 × 100 × 18',
    '1 Rodapé 2400 × 100 × 15',
  ],
  // 1600 × 750 × 600.
  '20 Escrivaninha': [
    '2 Tampo 1600 × 600 × 15', // the two blanks of a 30 top
    '2 Lateral 600 × 720 × 15', // 750 − 30
    '1 Saia 1570 × 300 × 15',
  ],
};

const COSTS_BY_ROOM = {
  Cozinha: ['4.500', '1.200'],
  Banheiro: ['900', '150'],
  Quarto: ['4.200', '1.600'],
  Escritório: ['1.600', '300'],
};
const OFFCUT_SIZES = [
  ['1830', '900'],
  ['2750', '620'],
  ['1200', '700'],
];

async function exportText(page, formatName) {
  await tapButton(page, 'Exportar');
  const { uri } = await tapAndShare(page, formatName);
  return (await fetch(uri)).text();
}

function listModuleRows(spreadsheet, moduleName) {
  const { data: rows } = Papa.parse(spreadsheet, { header: true, skipEmptyLines: true });
  const sizeColumns = ['Largura de corte (mm)', 'Altura de corte (mm)', 'Espessura (mm)'];
  return rows
    .filter((row) => row['Módulos'].split(/[:,;] /).includes(moduleName))
    .map(
      (row) =>
        `${row.Quantidade} ${row['Peça']} ${sizeColumns.map((column) => row[column]).join(' × ')}`,
    );
}

test.use({ locale: 'pt-BR' });

test(`quotes an apartment in at most ${MAX_TAP_COUNT} taps, makes it and is paid for it`, async ({
  page,
}) => {
  await page.goto('/');
  const countTaps = await startTapCounter(page);

  await test.step('first visit', async () => {
    await tapButton(page, 'Configure sua marcenaria');
    await fillFields(page, {
      'Nome da marcenaria': 'Marcenaria Cedro',
      Margem: '35',
      'Branco 15 mm': '250',
      'Amadeirado 15 mm': '450',
      'Branco 6 mm': '170',
      'Fita de borda': '2',
    });
    await tapButtons(page, 'Salvar', 'Adicionar cliente');
    await fillField(page, 'Nome', 'Edifício Jacarandá');
    await tapButtons(page, 'Salvar', 'Adicionar projeto');
    await fillField(page, 'Nome do projeto', 'Apartamento 82');
    await tapButton(page, 'Salvar');
  });

  await test.step('design', async () => {
    await addMeasuredRoom(page, 'Cozinha', ['3120', '1850']);
    await designKitchen(page);
    await tapButton(page, /^Cozinha/);
    await addMeasuredRoom(page, 'Banheiro', ['1500', '2200']);
    await designBathroom(page);
    await tapButton(page, /^Banheiro/);
    await addMeasuredRoom(page, 'Quarto', ['4000', '3400']);
    await designBedroom(page);
    await tapButton(page, /^Quarto/);
    await addMeasuredRoom(page, 'Escritório', ['2800', '2400']);
    await designOffice(page);
    await goBack(page);

    // A warning would be part of these names.
    for (const name of ['Cozinha 12', 'Banheiro 2', 'Quarto 5', 'Escritório 5']) {
      await expect(findControl(page, 'button', `${name} módulos`)).toBeVisible();
    }
  });

  await test.step('price', async () => {
    await tapButton(page, 'Orçamento');
    await tapTab(page, 'Custos');
    for (const [name, [labour, hardware]] of Object.entries(COSTS_BY_ROOM)) {
      await fillFields(page, {
        [`Mão de obra, ${name}`]: labour,
        [`Ferragens, ${name}`]: hardware,
      });
    }
    await tapButton(page, 'Definir preço');
    await fillFields(page, { 'Espelho, por m²': '300', 'Vidro, por m²': '220' });
    await tapButtons(page, 'Salvar', 'Adicionar item');
    await fillFields(page, { Descrição: 'Granito', 'Custo unitário': '650' });
    await tapButtons(page, /^Bancada/, 'Salvar', 'Adicionar item');
    await fillFields(page, { Descrição: 'Fita de LED', Quantidade: '3', 'Custo unitário': '65' });
    await tapRadio(page, 'm');
    await tapButton(page, 'Salvar');
    await tapTab(page, 'Preço');
  });

  await test.step('the client sees the pictures, drops the office and gets 5% off', async () => {
    await expect(findText(page, /^Gerando a imagem/)).toBeHidden({ timeout: 120000 });
    await tapButton(page, 'Visualizar');
    await expect(page.getByRole('dialog').locator('img').first()).toBeAttached();
    await tapButton(page, 'Fechar');
    await tapCheckbox(page, /^Escritório/);
    await tapButton(page, /^Desconto/);
    await fillField(page, 'Porcentagem ou valor', '5');
    await tapButton(page, 'Salvar');
    await expect(findText(page, EXPECTED_TOTAL)).toBeVisible();
    const file = await tapAndShare(page, 'Exportar PDF');

    const { tapCount, typedFieldCount } = await countTaps();
    console.log(`The apartment took ${tapCount} taps and ${typedFieldCount} typed fields.`);
    expect(tapCount + typedFieldCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
    const text = await readPdfText(page, file);
    expect(text).toContain(EXPECTED_TOTAL);
    expect(text.match(/Imagem ilustrativa/g)).toHaveLength(3);
    expect(text).not.toContain('Escrivaninha');
  });

  await test.step('half by Pix', async () => {
    await tapButtons(
      page,
      'Marcar como enviado',
      /^Situação.*Enviado/,
      'Aceito',
      'Pagamentos',
      'Código Pix',
    );
    await fillFields(page, { Chave: '111.444.777-35', Cidade: 'Campinas' });
    await tapButton(page, 'Salvar');
    // Field 54, of 8 characters, is the amount.
    await expect(findText(page, /540813036\.78/)).toBeVisible();
    await tapButtons(page, 'Já recebi', 'Salvar');
    await expect(findText(page, `${EXPECTED_HALF} recebidos de ${EXPECTED_TOTAL}`)).toBeVisible();
  });

  await test.step('three offcuts and 1 mm band on the fronts', async () => {
    while (await findControl(page, 'button', 'Voltar').isVisible()) await goBack(page);
    await tapTab(page, 'Ajustes');
    await tapButton(page, /^Sobras/);
    for (const [length, width] of OFFCUT_SIZES) {
      await tapButton(page, 'Adicionar sobra');
      await fillFields(page, { Comprimento: length, Largura: width });
      await tapButton(page, 'Salvar');
      await findText(page, `${length} × ${width}`).waitFor();
    }
    await goBack(page);
    await tapTab(page, 'Projetos');
    await tapButtons(page, /^Apartamento 82/, 'Plano de corte', /de fita$/);
    await tapRadio(findControl(page, 'radiogroup', /^Fita das portas/), '1 mm');
    await tapButtons(page, 'Salvar', 'Usar sobras', 'Salvar');
    await expect(findText(page, '3 sobras reservadas, poupando 1 chapa.')).toBeVisible();
  });

  await test.step('order and assemble', async () => {
    const order = await exportText(page, /^Arquivo do Cortecloud/);
    expect(order).toMatch(/^4\t2397\t435\tPorta.*Branco 22x1\t/m);
    expect(order).not.toMatch(/Escritório|Vidro/);
    await tapTab(page, 'Montagem');
    await tapButton(page, /^13 Gabinete suspenso/);
    await expect(page.getByLabel(/^Desenho: /)).toBeVisible();
    await goBack(page);
  });

  await test.step('one module of each room has the parts that the formulas give', async () => {
    await tapButton(page, /^3 de 4 ambientes/);
    await tapCheckbox(page, 'Escritório');
    await tapButton(page, 'Salvar');
    await findControl(page, 'button', 'Todos os 4 ambientes').waitFor();
    const spreadsheet = await exportText(page, /^Planilha/);
    for (const [moduleName, expectedRows] of Object.entries(EXPECTED_ROWS_BY_MODULE)) {
      expect(listModuleRows(spreadsheet, moduleName).sort()).toEqual([...expectedRows].sort());
    }
    await goBack(page);
  });

  await test.step('deliver, and receive the balance', async () => {
    // The thicker band came after the acceptance.
    await tapButtons(page, 'Orçamento', 'Manter o preço');
    await goBack(page);
    await tapButtons(page, /^Situação/, 'Entregue', /^Pagamentos/, 'Registrar pagamento', 'Salvar');
    await expect(findText(page, `${EXPECTED_TOTAL} recebidos de ${EXPECTED_TOTAL}`)).toBeVisible();
  });
});
