import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { fitWallDrawing } from '../../../lib/pricing/wallDrawing';
import { quoteSnapshotSchema } from '../../../lib/records/quote';
import { buildTestDocument } from '../../support/buildTestDocument';
import { buildTestDecor } from '../../support/cutListFixtures';
import { buildTestModule } from '../../support/seedRecords';

const DRAWING_FRAME = { width: 500, maxHeight: 240, fontSize: 8 };

function listLabelTexts(drawing) {
  return fitWallDrawing(drawing, DRAWING_FRAME).labels.map((label) => label.text);
}

test('lists a module with its size, contents and finishes', async () => {
  const modules = [buildTestModule('base', { number: 3, widthMm: 800 })];

  const { furniture } = await buildTestDocument({ modules });

  expect(furniture).toEqual([
    {
      number: 3,
      name: 'Base cabinet',
      contents: '2 doors, 1 shelf',
      size: '800 × 720 × 550',
      finishes: ['Fronts: White 18 mm', 'Carcass: White 15 mm'],
    },
  ]);
});

test.each([
  ['spiceRack', { trayCount: 3 }, '3 trays'],
  ['wall', { shelfStyle: 'steelDishRack', shelfCount: 1 }, '2 doors, 1 dish rack'],
  ['drawerBank', { handleStyle: 'groove' }, '4 drawers, handle groove'],
  ['fridge', { shelfCount: 0 }, '2 doors'],
])('describes a %s with %j as "%s"', async (kind, constructionOptions, expectedContents) => {
  const modules = [buildTestModule(kind, { constructionOptions })];

  const { furniture } = await buildTestDocument({ modules });

  expect(furniture[0].contents).toBe(expectedContents);
});

test('names no handle groove for the inner drawers of a wardrobe with bar handles', async () => {
  const modules = [buildTestModule('wardrobe', { constructionOptions: { handleStyle: 'bar' } })];

  const { furniture } = await buildTestDocument({ modules });

  expect(furniture[0].contents).not.toContain('groove');
});

test("leaves a wardrobe's inner drawers out of its front finish", async () => {
  const { furniture } = await buildTestDocument({ modules: [buildTestModule('wardrobe')] });

  expect(furniture[0].finishes).toContain('Fronts: White 18 mm');
});

test('draws a wardrobe a second time, without its doors', async () => {
  const wardrobe = buildTestModule('wardrobe');
  const door = wardrobe.parts.find((part) => part.role === 'door');
  const isDoorShape = ({ width, height }) => width === door.widthMm && height === door.heightMm;

  const { drawings } = await buildTestDocument({ modules: [wardrobe] });

  expect(drawings.map(({ title, shapes }) => [title, shapes.some(isDoorShape)])).toEqual([
    ['Back wall', true],
    ['Back wall, without doors', false],
  ]);
});

test('draws each furnished wall', async () => {
  const modules = [
    buildTestModule('base', { number: 1 }),
    buildTestModule('base', { number: 2, rotationDeg: 90, zMm: 2000 }),
  ];

  const { drawings } = await buildTestDocument({ modules });

  expect(drawings.map((drawing) => drawing.title)).toEqual(['Back wall', 'Left wall']);
});

test('labels a drawing with its overall width and height and the module numbers', async () => {
  const modules = [
    buildTestModule('base', { number: 1, widthMm: 800 }),
    buildTestModule('base', { number: 2, widthMm: 600, xMm: 800 }),
  ];

  const { drawings } = await buildTestDocument({ modules });

  expect(listLabelTexts(drawings[0])).toEqual(['1400', '870', '1', '2']);
});

test('is valid for 10 days by default', async () => {
  const { dates } = await buildTestDocument({ language: 'pt-BR' });

  expect(dates).toEqual(['Emitido em 11/01/2027', 'Válido até 21/01/2027']);
});

test('prints the delivery date on its own day west of UTC', async () => {
  const { terms } = await buildTestDocument({
    language: 'pt-BR',
    terms: { deliveryDate: '2027-03-01' },
  });

  expect(terms).toContainEqual({ label: 'Data de entrega', text: '01/03/2027' });
});

test('prints markup in every typed text as typed', async () => {
  const text = '<b>Silva & Filhos</b>';
  const module = buildTestModule('base');
  const clientDocument = await buildTestDocument({
    modules: [
      { ...module, parts: module.parts.map((part) => ({ ...part, decor: buildTestDecor(text) })) },
    ],
    client: { name: text, address: text, city: text, phone: text },
    projectName: text,
    workshop: { workshopName: text, address: text, phone: text, taxId: text },
    terms: { paymentTerms: text, notes: text },
  });

  const html = buildQuoteHtml(clientDocument, null);

  expect(html).toContain('&lt;b&gt;Silva &amp; Filhos&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('prints the same HTML after it is stored and read back', async () => {
  const clientDocument = await buildTestDocument();
  const json = JSON.stringify({ currency: 'BRL', materialLines: [], clientDocument });

  const snapshot = quoteSnapshotSchema.parse(JSON.parse(json));

  expect(buildQuoteHtml(snapshot.clientDocument, null)).toBe(buildQuoteHtml(clientDocument, null));
});
