import * as fc from 'fast-check';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import Papa from 'papaparse';
import { BOARD_FINISHES, DEFAULT_SHEET_SIZE } from '../../../constants/materials';
import { buildSpreadsheetCsv } from '../../../lib/cutList/exports/spreadsheet';
import {
  buildCortecloudText,
  buildCutListOptimizerCsv,
  buildLeoMadeirasCsv,
} from '../../../lib/cutList/exports/suppliers';
import { PDF_SECTIONS } from '../../../lib/cutList/pdf/buildWorkshopHtml';
import { buildSheetDiagram, listSheets } from '../../../lib/cutList/sheetDiagram';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import { calculateCosts } from '../../../lib/pricing/calculateCosts';
import { buildCutPlan } from '../../support/buildCutPlan';
import {
  buildTestDecor,
  buildTestWorkshopHtml,
  CUTTING_SETTINGS,
  t,
} from '../../support/cutListFixtures';
import { buildPreset } from '../furniture/support/inspectParts';

// A doubled part is cut as two unbanded blanks, which these properties do not model.
const SINGLE_BOARD_PRESETS = MODULE_PRESETS.filter(
  ({ key }) => !buildPreset(key).parts.some(({ isDoubled }) => isDoubled),
);

const moduleFieldsArbitrary = fc.record({
  preset: fc.constantFrom(...SINGLE_BOARD_PRESETS),
  frontFinish: fc.constantFrom(...BOARD_FINISHES),
  frontDecor: fc.constantFrom(
    null,
    buildTestDecor('Freijó'),
    buildTestDecor('Cinza; "Sagrado",\n2', { finish: 'coloured' }),
  ),
  frontStyle: fc.constant('board'),
  handleStyle: fc.constantFrom('bar', 'groove'),
  carcassThicknessMm: fc.constantFrom(15, 18),
});
// A trim of 200 mm makes the tall parts oversize.
const sawArbitrary = fc.record({
  kerfMm: fc.integer({ min: 0, max: 5 }),
  trimMm: fc.constantFrom(0, 10, 200),
});
const inputsArbitrary = fc.record({
  moduleFields: fc.array(moduleFieldsArbitrary, { minLength: 1, maxLength: 5 }),
  saw: sawArbitrary,
});

// The seed is fixed, so every property draws the same inputs, and each is laid out once.
const buildCase = memoize(async ({ moduleFields, saw }) => {
  const modules = moduleFields.map(({ preset, ...constructionOptions }, index) =>
    buildPreset(preset.key, { number: index + 1, constructionOptions }),
  );
  const settings = { ...CUTTING_SETTINGS, ...saw };
  return { modules, settings, cutPlan: await buildCutPlan(modules, settings) };
}, JSON.stringify);

function assertForCutPlans(checkCutPlan) {
  const property = fc.asyncProperty(inputsArbitrary, async (inputs) => {
    const { cutPlan, modules, settings } = await buildCase(inputs);
    await checkCutPlan(cutPlan, { modules, settings });
  });
  return fc.assert(property, { numRuns: 15 });
}

/**
 * Returns a sorted string for each unit of boards, the same in any orientation. A board is
 * [qty, [edgeMm, bandCount], [edgeMm, bandCount]].
 */
function listBoardKeys(boards) {
  return boards
    .flatMap(([qty, ...edges]) => Array(qty).fill(edges.map(String).sort().join(' ')))
    .sort();
}

function countBands(...bands) {
  return bands.filter(Boolean).length;
}

function convertToBoard(qty, horizontalMm, verticalMm, { top, right, bottom, left }) {
  return [qty, [horizontalMm, countBands(top, bottom)], [verticalMm, countBands(left, right)]];
}

function convertRowToBoard({ qty, part }) {
  return convertToBoard(qty, part.widthMm, part.heightMm, part.bandEdges);
}

function listDesignBoards(modules) {
  return modules
    .flatMap(({ parts }) => parts.filter(({ finish }) => finish !== 'metal'))
    .map((part) => convertRowToBoard({ qty: part.qty, part }));
}

function parseRecords(text, delimiter) {
  return Papa.parse(text, { delimiter, dynamicTyping: true }).data.slice(1);
}

test('the part table holds every board of the design once', () =>
  assertForCutPlans(({ materials }, { modules }) => {
    const boards = materials.flatMap(({ rows }) => rows.map(convertRowToBoard));

    expect(listBoardKeys(boards)).toEqual(listBoardKeys(listDesignBoards(modules)));
  }));

test('the diagrams and the oversize rows hold every board of the design once', () =>
  assertForCutPlans((cutPlan, { modules }) => {
    const placedBoards = listSheets(cutPlan)
      .flatMap((sheet) => buildSheetDiagram(sheet).parts)
      .map(({ lengthMm, widthMm, bandEdges }) => convertToBoard(1, lengthMm, widthMm, bandEdges));
    const oversizeBoards = cutPlan.materials.flatMap(({ oversizeRows }) =>
      oversizeRows.map(convertRowToBoard),
    );

    expect(listBoardKeys([...placedBoards, ...oversizeBoards])).toEqual(
      listBoardKeys(listDesignBoards(modules)),
    );
  }));

test('the cuts of a diagram release each of its parts once', () =>
  assertForCutPlans((cutPlan) => {
    for (const { cuts, parts } of listSheets(cutPlan).map(buildSheetDiagram)) {
      const partIndexes = cuts.flatMap((cut) =>
        cut.finishedParts.map((part) => parts.indexOf(part)),
      );

      expect(partIndexes.sort((first, second) => first - second)).toEqual([...parts.keys()]);
    }
  }));

test('the spreadsheet holds every board of the design once', () =>
  assertForCutPlans((cutPlan, { modules }) => {
    const csv = buildSpreadsheetCsv(cutPlan, { t });
    const boards = Papa.parse(csv, { delimiter: ';', header: true, dynamicTyping: true })
      .data.filter((record) => record.Finish !== 'Metal')
      .map((record) => [
        record.Quantity,
        [record['Width (mm)'], record['Banded width edges']],
        [record['Height (mm)'], record['Banded height edges']],
      ]);

    expect(listBoardKeys(boards)).toEqual(listBoardKeys(listDesignBoards(modules)));
  }));

// columnIndexes locates the quantity, length and width, and the top, bottom, left and right bands.
test.each([
  ['Cortecloud', buildCortecloudText, '\t', [0, 1, 2, 4, 5, 6, 7]],
  ['Leo Madeiras', buildLeoMadeirasCsv, ';', [0, 1, 2, 5, 6, 7, 8]],
  ['CutList Optimizer', buildCutListOptimizerCsv, ',', [2, 0, 1, 7, 9, 8, 10]],
])('the %s file holds every board of the design once', (_, buildText, delimiter, columnIndexes) =>
  assertForCutPlans((cutPlan, { modules }) => {
    const text = buildText(cutPlan, { t, projectName: 'Kitchen' });
    const boards = parseRecords(text, delimiter).map((cells) => {
      const [qty, lengthMm, widthMm, top, bottom, left, right] = columnIndexes.map(
        (index) => cells[index],
      );
      return convertToBoard(qty, lengthMm, widthMm, { top, bottom, left, right });
    });

    expect(listBoardKeys(boards)).toEqual(listBoardKeys(listDesignBoards(modules)));
  }),
);

test('the material cost is that of the diagrams and the banded edges', () =>
  assertForCutPlans((cutPlan, { modules }) => {
    const sheetPrices = cutPlan.materials.map(({ thicknessMm, finish }) => ({
      ...DEFAULT_SHEET_SIZE,
      thicknessMm,
      finish,
      priceCents: 20000,
    }));
    const edges = listDesignBoards(modules).flatMap(([, ...boardEdges]) => boardEdges);
    const bandingMm = sumBy(edges, ([edgeMm, bandCount]) => edgeMm * bandCount);

    // At 1000 cents a metre, banding costs one cent a millimetre.
    const costs = calculateCosts(cutPlan, {
      sheetPrices,
      bandPriceCentsPerM: 1000,
      hardwarePrices: {},
    });

    expect(costs.materialCents).toBe(listSheets(cutPlan).length * 20000 + bandingMm);
  }));

test('the printed lists and labels do not depend on the order, ids or positions of modules and parts', () =>
  assertForCutPlans(async (cutPlan, { modules, settings }) => {
    const reorderedModules = modules
      .map((module, index) => ({
        ...module,
        id: `other-${index}`,
        xMm: 1000 * index,
        parts: [...module.parts].reverse(),
      }))
      .reverse();

    const sections = without(PDF_SECTIONS, 'assembly');
    const reorderedPlan = await buildCutPlan(reorderedModules, settings);

    expect(await buildTestWorkshopHtml(reorderedPlan, { sections })).toBe(
      await buildTestWorkshopHtml(cutPlan, { sections }),
    );
  }));

test('the sheets do not depend on the order in which the modules were added', () =>
  assertForCutPlans(async (cutPlan, { modules, settings }) => {
    const renumberedModules = modules.map((module, index) => ({
      ...module,
      number: modules.length - index,
    }));

    const renumberedPlan = await buildCutPlan(renumberedModules, settings);

    const listPlacements = (plan) =>
      listSheets(plan).map(({ placements }) =>
        placements.map(({ row, ...piece }) => ({ ...piece, number: row.number })),
      );
    expect(listPlacements(renumberedPlan)).toEqual(listPlacements(cutPlan));
  }));
