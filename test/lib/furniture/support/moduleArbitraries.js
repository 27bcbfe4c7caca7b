import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { BOARD_FINISHES } from '../../../../constants/materials';
import { editPart } from '../../../../lib/furniture/partEdits';
import { BAY_FRONTS, OPTION_CHOICES, VARIANTS_BY_KIND } from '../../../../lib/furniture/schemas';
import { UserError } from '../../../../utils/UserError';
import { buildTestModule } from '../../../support/seedRecords';

const createRange = (min, max) => fc.integer({ min, max });
const createOptionalRange = (min, max) => fc.option(createRange(min, max), { freq: 2 });

const bayArbitrary = fc.record({
  hangerCount: createRange(0, 2),
  shelfCount: createRange(0, 3),
  drawerCount: createRange(0, 4),
  shoeShelfCount: createRange(0, 2),
});

const OPTION_ARBITRARIES = {
  ...mapValues(OPTION_CHOICES, (choices) => fc.constantFrom(...choices)),
  carcassThicknessMm: fc.constantFrom(15, 18, 25),
  frontThicknessMm: fc.constantFrom(18, 15, 25),
  backThicknessMm: fc.constantFrom(6, 3, 15),
  carcassFinish: fc.constantFrom(...BOARD_FINISHES),
  frontFinish: fc.constantFrom(...BOARD_FINISHES),
  doorGapMm: createRange(0, 10),
  slideClearanceMm: createRange(0, 30),
  doorCount: createOptionalRange(1, 4),
  shelfCount: createOptionalRange(0, 4),
  drawerCount: createRange(1, 6),
  trayCount: createRange(2, 3),
  hasTopDrawer: fc.boolean(),
  hasBattens: fc.boolean(),
  bays: fc.option(fc.array(bayArbitrary, { minLength: 1, maxLength: 6 })),
  bayFronts: fc.array(fc.constantFrom(...BAY_FRONTS), { minLength: 1, maxLength: 6 }),
  leftFillerMm: createRange(0, 80),
  rightFillerMm: createRange(0, 80),
  supportHeightMm: createRange(20, 200),
  adjoiningDepthMm: createRange(100, 700),
  drawerSectionHeightMm: createRange(200, 900),
  ovenWidthMm: createOptionalRange(400, 700),
  microwaveWidthMm: createOptionalRange(400, 700),
  microwaveHeightMm: createOptionalRange(200, 500),
  fridgeHeightMm: createRange(500, 2200),
  slatWidthMm: createRange(25, 120),
  slatGapMm: createRange(1, 40),
};

const thicknessEditsArbitrary = fc.array(
  fc.record({ partIndex: createRange(0, 500), thicknessMm: createRange(3, 40) }),
  { maxLength: 8 },
);

function applyThicknessEdit(module, { partIndex, thicknessMm }) {
  return editPart(module, module.parts[partIndex % module.parts.length].key, { thicknessMm });
}

function buildUnlessRefused({ kind, thicknessEdits, ...properties }) {
  try {
    return thicknessEdits.reduce(applyThicknessEdit, buildTestModule(kind, properties));
  } catch (error) {
    if (error instanceof UserError) return null;
    throw error;
  }
}

/** Returns an arbitrary of built modules of kind, over sizes, options and thickness edits. */
export function createModuleArbitrary(kind, variants = VARIANTS_BY_KIND[kind]) {
  return fc
    .record({
      kind: fc.constant(kind),
      widthMm: fc.oneof(createRange(100, 1200), createRange(100, 5000)),
      heightMm: createRange(100, 3000),
      depthMm: kind === 'panel' ? createRange(6, 36) : createRange(80, 900),
      leftCover: fc.boolean(),
      rightCover: fc.boolean(),
      constructionOptions: fc.record({
        ...OPTION_ARBITRARIES,
        variant: fc.constantFrom(...variants),
      }),
      thicknessEdits: thicknessEditsArbitrary,
    })
    .map(buildUnlessRefused)
    .filter(Boolean);
}
