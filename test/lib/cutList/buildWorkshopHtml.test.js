import { PDF_SECTIONS } from '../../../lib/cutList/pdf/buildWorkshopHtml';
import { listLabelPages } from '../../../lib/cutList/pdf/labelPages';
import { buildCutPlan } from '../../support/buildCutPlan';
import {
  buildModuleWithParts,
  buildPlanOfParts,
  buildTestDecor,
  buildTestWorkshopHtml,
  CUTTING_SETTINGS,
} from '../../support/cutListFixtures';
import { buildTestModule } from '../../support/seedRecords';

function extractText(source) {
  return source.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function countElements(source, className) {
  return source.split(`class="${className}"`).length - 1;
}

test('lists the untrimmed sheet size, sheets and banding of each material', async () => {
  const cutPlan = await buildPlanOfParts([{ qty: 4, bandedEdges: ['top'] }], { trimMm: 10 });

  expect(extractText(await buildTestWorkshopHtml(cutPlan))).toMatch(
    /White 15 mm 2750 × 1840 1 .* White 22 × 0.45 mm 2.00 m/,
  );
});

test('lists the hardware to buy', async () => {
  const cutPlan = await buildPlanOfParts([{ hardwareItems: [{ type: 'shelfPin', qty: 4 }] }]);

  expect(extractText(await buildTestWorkshopHtml(cutPlan))).toContain('Shelf pin 4');
});

test('has one diagram for each sheet', async () => {
  const cutPlan = await buildPlanOfParts([{ widthMm: 2000, heightMm: 1500, qty: 3 }]);

  expect(countElements(await buildTestWorkshopHtml(cutPlan), 'diagram')).toBe(3);
});

test('lists each cut with its piece, fence measurement and part', async () => {
  const cutPlan = await buildPlanOfParts([{ widthMm: 2750, heightMm: 400 }]);

  expect(extractText(await buildTestWorkshopHtml(cutPlan))).toContain('1. Rip 2750 × 1840 400 1');
});

test('prints the warnings whichever sections are chosen', async () => {
  const cutPlan = await buildPlanOfParts([{ widthMm: 2800 }]);

  expect(await buildTestWorkshopHtml(cutPlan, { sections: ['labels'] })).toContain('does not fit');
});

test.each(PDF_SECTIONS)('prints only the section %s when it is chosen alone', async (section) => {
  const markers = {
    purchases: 'Purchase list',
    parts: '<h2>Parts</h2>',
    sheets: 'Order of cuts',
    assembly: 'Back wall',
    labels: 'class="label"',
  };

  const source = await buildTestWorkshopHtml(await buildPlanOfParts([{}]), { sections: [section] });

  expect(PDF_SECTIONS.filter((name) => source.includes(markers[name]))).toEqual([section]);
});

test('gives a label its room, module, cut size, bands and machining', async () => {
  const module = { ...buildTestModule('base', { widthMm: 800 }), roomName: 'Laundry' };
  const cutPlan = await buildCutPlan([module], { ...CUTTING_SETTINGS, otherBandThicknessMm: 1 });

  expect(extractText(await buildTestWorkshopHtml(cutPlan, { sections: ['labels'] }))).toContain(
    '2A Left side 549 × 720 White 15 mm 1 Base cabinet Laundry · Kitchen · Casa Ipê ' +
      'Finished 550 × 720 · Banding 1 × 720 · Banding White 22 × 1 mm · Left side, inner face: ' +
      'groove 6.7 × 8, 15 from the rear edge; hinge plates 101 / 618; shelves 352',
  );
});

test('yields before each page', async () => {
  const cutPlan = await buildPlanOfParts([{ widthMm: 2000, heightMm: 1500, qty: 3 }]);
  const yieldControl = jest.fn();

  await buildTestWorkshopHtml(cutPlan, { sections: ['sheets'], yieldControl });

  expect(yieldControl).toHaveBeenCalledTimes(3);
});

test('has no labels by default', async () => {
  expect(countElements(await buildTestWorkshopHtml(await buildPlanOfParts([{}])), 'label')).toBe(0);
});

test('has one label for each board part', async () => {
  const cutPlan = await buildPlanOfParts([{ qty: 30 }, { role: 'foot', finish: 'metal' }]);

  expect(
    countElements(await buildTestWorkshopHtml(cutPlan, { sections: PDF_SECTIONS }), 'label'),
  ).toBe(30);
});

test('gives each label of a merged row its own module', async () => {
  const modules = [
    buildModuleWithParts([{}, {}], { number: 1 }),
    buildModuleWithParts([{}], { number: 2 }),
  ];

  const [labels] = listLabelPages(await buildCutPlan(modules, CUTTING_SETTINGS));

  expect(labels.map(({ module }) => module.number)).toEqual([1, 1, 2]);
});

test('keeps markup in part, decor, project and client names as text', async () => {
  const name = '<i>A & B</i>';
  const cutPlan = await buildPlanOfParts([{ name, decor: buildTestDecor(name) }]);

  const source = await buildTestWorkshopHtml(cutPlan, {
    project: { name, clientName: name },
    sections: PDF_SECTIONS,
  });

  expect(source).toContain('&lt;i&gt;A &amp; B&lt;/i&gt;');
  expect(source).not.toContain('<i>');
});
