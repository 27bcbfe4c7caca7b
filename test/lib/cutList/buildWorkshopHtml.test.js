import { listLabelPages } from '../../../lib/cutList/pdf/labelPages';
import { buildCutPlan } from '../../support/buildCutPlan';
import {
  buildModuleWithParts,
  buildPlanOfParts,
  buildTestDecor,
  buildTestWorkshopHtml,
  CUTTING_SETTINGS,
} from '../../support/cutListFixtures';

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

test('prints the warnings', async () => {
  const warnings = ['Part 1 does not fit.'];

  expect(await buildTestWorkshopHtml(await buildPlanOfParts([{}]), { warnings })).toContain(
    warnings[0],
  );
});

test('has no labels by default', async () => {
  expect(countElements(await buildTestWorkshopHtml(await buildPlanOfParts([{}])), 'label')).toBe(0);
});

test('has one label for each board part when hasLabels is set', async () => {
  const cutPlan = await buildPlanOfParts([{ qty: 30 }, { role: 'foot', finish: 'metal' }]);

  expect(countElements(await buildTestWorkshopHtml(cutPlan, { hasLabels: true }), 'label')).toBe(
    30,
  );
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
    hasLabels: true,
  });

  expect(source).toContain('&lt;i&gt;A &amp; B&lt;/i&gt;');
  expect(source).not.toContain('<i>');
});
