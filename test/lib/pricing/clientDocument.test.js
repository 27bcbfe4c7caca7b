import { createShelves } from '../../../lib/furniture/zones/zoneTree';
import { buildQuoteHtml } from '../../../lib/pricing/buildQuoteHtml';
import { fitWallDrawing } from '../../../lib/pricing/wallDrawing';
import { quoteSnapshotSchema } from '../../../lib/records/quote';
import { buildTestDocument } from '../../support/buildTestDocument';
import { buildTestDecor } from '../../support/cutListFixtures';
import {
  buildOnePartModule,
  HALF_AND_HALF_PLAN,
  PIX_ACCOUNT,
} from '../../support/seedQuoteRecords';
import { buildTestModule } from '../../support/seedRecords';
import { buildWithOptions, buildWithZone } from '../furniture/support/inspectParts';

const DRAWING_FRAME = { width: 500, maxHeight: 240, fontSize: 8 };

/** The kitchen costs 100.00 of a shared sheet, 20.00 of hinges and 700.00 of labour. */
function buildApartmentDocument({ quote, ...options } = {}) {
  const hardwareItems = [{ type: 'hinge', qty: 4 }];
  return buildTestDocument({
    projectName: 'Apartment',
    rooms: [
      { name: 'Kitchen', modules: [buildOnePartModule({ hardwareItems })], labourCents: 70000 },
      { name: 'Bedroom', modules: [buildOnePartModule()], labourCents: 30000 },
      { name: 'Office', modules: [buildOnePartModule()], isIncluded: false },
    ],
    items: [
      { description: 'Granite', quantity: 2.5, unit: 'metre', unitCostCents: 60000, roomIndex: 0 },
      { description: 'Desk lamp', roomIndex: 2 },
      { description: 'Freight', unitCostCents: 35000, hasMargin: false },
    ],
    workshop: { pixAccount: PIX_ACCOUNT, clauses: '1. First.\n\n 2. Second. ' },
    quote: { discountPct: 5, discountNote: 'for Pix', paymentPlan: HALF_AND_HALF_PLAN, ...quote },
    ...options,
  });
}

function describeLines(lines) {
  return lines.map(({ label, amount }) => `${label} ${amount}`);
}

async function buildRoomSection(options) {
  return (await buildTestDocument(options)).rooms[0];
}

function listLabelTexts(drawing) {
  return fitWallDrawing(drawing, DRAWING_FRAME).labels.map((label) => label.text);
}

test('lists a module with its size, contents and finishes', async () => {
  const modules = [buildTestModule('base', { number: 3, widthMm: 800 })];

  const { furniture } = await buildRoomSection({ modules });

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

test('lists the fixed front of a vanity with its fronts, not as a filler', async () => {
  const { furniture } = await buildRoomSection({
    modules: [buildTestModule('base', { presetKey: 'vanity' })],
  });

  expect(furniture[0].finishes).toEqual(['Fronts: White 18 mm', 'Carcass: White 15 mm']);
});

test.each([
  ['3 trays', buildTestModule('spiceRack')],
  [
    '1 dish rack',
    buildWithZone('wall', { contents: { ...createShelves(1), style: 'steelDishRack' } }),
  ],
  ['4 drawers, handle groove', buildWithOptions('drawerBank', { handleStyle: 'groove' })],
  ['2 doors', buildTestModule('fridge')],
])('describes a module as "%s"', async (expectedContents, module) => {
  const { furniture } = await buildRoomSection({ modules: [module] });

  expect(furniture[0].contents).toBe(expectedContents);
});

test('names no handle groove for the inner drawers of a wardrobe with bar handles', async () => {
  const modules = [buildTestModule('wardrobe', { constructionOptions: { handleStyle: 'bar' } })];

  const { furniture } = await buildRoomSection({ modules });

  expect(furniture[0].contents).not.toContain('groove');
});

test("leaves a wardrobe's inner drawers, spacers and plinth frame out of its finishes", async () => {
  const modules = [buildWithOptions('wardrobe', { frontFinish: 'woodgrain' })];

  const { furniture } = await buildRoomSection({ modules });

  expect(furniture[0].finishes.filter((text) => text.includes('White'))).toEqual([
    'Carcass: White 15 mm',
  ]);
});

test('draws a wardrobe a second time, without its doors', async () => {
  const wardrobe = buildTestModule('wardrobe');
  const door = wardrobe.parts.find((part) => part.role === 'door');
  const isDoorShape = ({ width, height }) => width === door.widthMm && height === door.heightMm;

  const { drawings } = await buildRoomSection({ modules: [wardrobe] });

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

  const { drawings } = await buildRoomSection({ modules });

  expect(drawings.map((drawing) => drawing.title)).toEqual(['Back wall', 'Left wall']);
});

test('labels a drawing with its overall width and height and the module numbers', async () => {
  const modules = [
    buildTestModule('base', { number: 1, widthMm: 800 }),
    buildTestModule('base', { number: 2, widthMm: 600, xMm: 800 }),
  ];

  const { drawings } = await buildRoomSection({ modules });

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
    client: { name: text, address: text, city: text, phone: text, taxId: text },
    items: [{ description: text }],
    quote: { discountPct: 5, discountNote: text, paymentPlan: HALF_AND_HALF_PLAN },
    projectName: text,
    workshop: {
      workshopName: text,
      address: text,
      phone: text,
      taxId: text,
      clauses: text,
      pixAccount: { ...PIX_ACCOUNT, payeeName: text },
    },
    terms: { paymentTerms: text, notes: text },
  });

  const html = buildQuoteHtml(clientDocument, null);

  expect(html).toContain('&lt;b&gt;Silva &amp; Filhos&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('prints the same HTML after it is stored and read back', async () => {
  const clientDocument = await buildApartmentDocument();
  const json = JSON.stringify({
    materialLines: [],
    prices: { rooms: [], items: [] },
    clientDocument,
  });

  const snapshot = quoteSnapshotSchema.parse(JSON.parse(json));

  expect(buildQuoteHtml(snapshot.clientDocument, null)).toBe(buildQuoteHtml(clientDocument, null));
});

test('lists a part that the joiner added', async () => {
  const module = buildTestModule('base');
  const addedPart = {
    ...module.parts[0],
    key: 'custom1',
    role: 'custom',
    type: 'custom',
    name: 'Wine rack',
    widthMm: 500,
    heightMm: 300,
  };

  const { furniture } = await buildRoomSection({
    modules: [{ ...module, parts: [...module.parts, addedPart] }],
  });

  expect(furniture[0].finishes).toContain('Added part: Wine rack 500 × 300, White 15 mm');
});

test("prints the client's CNPJ with its punctuation", async () => {
  const { client } = await buildTestDocument({ client: { taxId: '12abc34501de35' } });

  expect(client.contacts).toEqual(['Tax ID 12.ABC.345/01DE-35']);
});

describe('an apartment', () => {
  test('has a section for each included room, with its price and items', async () => {
    const { rooms } = await buildApartmentDocument();

    expect(rooms.map(({ title, priceLines }) => [title, ...describeLines(priceLines)])).toEqual([
      ['Kitchen', 'Kitchen: furniture R$1,066.00', 'Granite R$1,950.00'],
      ['Bedroom', 'Bedroom: furniture R$520.00'],
    ]);
  });

  test.each([
    [true, ['Material R$260.00', 'Hardware R$26.00', 'Labour R$1,300.00']],
    [false, ['Kitchen R$1,066.00', 'Bedroom R$520.00']],
  ])('with isItemised %s prices %j and then the items', async (isItemised, expectedLines) => {
    const { priceLines } = await buildApartmentDocument({ terms: { isItemised } });

    expect(describeLines(priceLines)).toEqual([
      ...expectedLines,
      'Granite R$1,950.00',
      'Freight R$350.00',
    ]);
  });

  test('prints the discount with its reason', async () => {
    const { discountLines } = await buildApartmentDocument();

    expect(discountLines).toEqual([
      { label: 'Subtotal', detail: '', amount: 'R$3,886.00' },
      { label: 'Discount', detail: '5% for Pix', amount: '− R$194.30' },
    ]);
  });

  test('prints one clause for each typed line', async () => {
    expect((await buildApartmentDocument()).clauses).toEqual(['1. First.', '2. Second.']);
  });

  test.each([true, false])(
    'with isItemised %s reveals no cost, margin or profit',
    async (isItemised) => {
      const text = JSON.stringify(await buildApartmentDocument({ terms: { isItemised } }));

      // The sheet and its half, the hinges, each labour and their sum, the granite, and the profit.
      const secretAmounts = [
        '200.00',
        '100.00',
        '5.00',
        '20.00',
        '700.00',
        '300.00',
        '1,000.00',
        '600.00',
        '1,500.00',
        '621.70',
      ];
      expect(secretAmounts.filter((amount) => text.includes(`R$${amount}`))).toEqual([]);
      expect(text).not.toMatch(/margin|cost|profit|30%/i);
    },
  );

  test.each([
    ['the deposit', 0, '1845.85'],
    ['the rest of a partly paid deposit', 50000, '1345.85'],
  ])('has a Pix code for %s', async (_, receivedCents, expectedAmount) => {
    const { pix } = await buildApartmentDocument({ receivedCents });

    expect(pix.payload).toContain(`5407${expectedAmount}`);
  });

  test.each([
    ['the deposit is paid', { receivedCents: 184585 }],
    ['there is no deposit', { quote: { paymentPlan: { ...HALF_AND_HALF_PLAN, depositPct: 0 } } }],
    ['it is priced in euros', { workshop: { pixAccount: PIX_ACCOUNT, currency: 'EUR' } }],
  ])('has no Pix code when %s', async (_, options) => {
    expect((await buildApartmentDocument(options)).pix).toBeNull();
  });
});
