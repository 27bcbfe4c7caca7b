import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import { getBlankThicknessMm, isBoard } from '../materials/surfaces';
import { listApplianceLayouts } from './appliances';
import { hasSiphon } from './builders/buildPullOuts';
import { listDamageWarnings } from './damage';
import { listFitProblems } from './partFit';
import { getBoardKey } from './partKeys';
import { MAX_DOOR_WIDTH_MM } from './zones/automaticCounts';

const MAX_SHELF_SPAN_MM = 900;
const PIN_EDGE_DISTANCE_MM = 15;
const MIN_SLIDING_DOOR_WIDTH_MM = 500;
const USUAL_OVEN_OPENING_MM = 560;
const SHELF_TYPES = ['shelf', 'fixedShelf', 'shoeShelf', 'dishShelf'];

const DOOR_WIDTH_RULES = [
  {
    name: 'wideDoor',
    limitMm: MAX_DOOR_WIDTH_MM,
    isViolatedBy: (part) => part.widthMm > MAX_DOOR_WIDTH_MM && part.type === 'door',
  },
  {
    name: 'narrowSlidingDoor',
    limitMm: MIN_SLIDING_DOOR_WIDTH_MM,
    isViolatedBy: (part) => part.widthMm < MIN_SLIDING_DOOR_WIDTH_MM && part.motion?.axis === 'x',
  },
];

function createWarning(name, messageValues) {
  return { messageKey: `furniture.warnings.${name}`, messageValues };
}

function listDoorWarnings({ parts }) {
  return DOOR_WIDTH_RULES.flatMap(({ name, limitMm, isViolatedBy }) => {
    const part = maxBy(parts.filter(isViolatedBy), 'widthMm');
    return part ? [createWarning(name, { widthMm: part.widthMm, limitMm })] : [];
  });
}

/** Returns the longest unsupported length of shelf. upright is that of a blind corner, if any. */
function getShelfSpanMm(shelf, upright) {
  if (!upright) return shelf.widthMm;
  // The pin goes as near to the middle of the shelf as the upright allows.
  const leftSpanMm = clamp(
    Math.floor(shelf.widthMm / 2),
    upright.xMm + PIN_EDGE_DISTANCE_MM - shelf.xMm,
    upright.xMm + upright.widthMm - PIN_EDGE_DISTANCE_MM - shelf.xMm,
  );
  return Math.min(shelf.widthMm, Math.max(leftSpanMm, shelf.widthMm - leftSpanMm));
}

function listShelfWarnings({ parts }) {
  const upright = parts.find(({ type }) => type === 'upright');
  const spansMm = parts
    .filter((part) => SHELF_TYPES.includes(part.type) && part.finish !== 'metal')
    .map((shelf) => getShelfSpanMm(shelf, upright));
  const widthMm = Math.max(0, ...spansMm);
  if (widthMm <= MAX_SHELF_SPAN_MM) return [];
  return [createWarning('longShelf', { widthMm, limitMm: MAX_SHELF_SPAN_MM })];
}

/** A typed oven width comes from the oven's manual, so only an automatic one is checked. */
function listOvenWarnings(module) {
  return listApplianceLayouts(module)
    .filter(({ zone: { contents } }) => contents.type === 'oven' && contents.widthMm === null)
    .map(({ opening }) => opening.maxX - opening.minX)
    .filter((widthMm) => widthMm < USUAL_OVEN_OPENING_MM)
    .map((widthMm) => createWarning('narrowOven', { widthMm, limitMm: USUAL_OVEN_OPENING_MM }));
}

/** A drawer that is too narrow for two boxes is built as one, in the way of the siphon. */
function listSiphonWarnings({ widthMm, parts, constructionOptions }) {
  const crossesMiddle = (part) =>
    part.type === 'drawerBottom' && part.xMm < widthMm / 2 && part.xMm + part.widthMm > widthMm / 2;
  return hasSiphon(constructionOptions) && parts.some(crossesMiddle)
    ? [createWarning('drawerAtSiphon')]
    : [];
}

/** Only boards have a standard thickness. That of a doubled board is the one of its blanks. */
export function hasNonStandardThickness(part, { standardThicknesses }) {
  return isBoard(part) && !standardThicknesses.includes(getBlankThicknessMm(part));
}

function hasEditedThickness(module, part) {
  const boardKey = getBoardKey(part.key);
  const { body, frontThicknessMm } = module.constructionOptions;
  if (boardKey === body) return part.thicknessMm !== frontThicknessMm;
  return module.partOverrides[boardKey]?.thicknessMm !== undefined;
}

export function listThicknessWarnings(module, settings) {
  return module.parts
    .filter((part) => hasNonStandardThickness(part, settings) && hasEditedThickness(module, part))
    .map((part) =>
      createWarning(part.name === null ? 'editedThickness' : 'customThickness', {
        partType: part.type,
        partName: part.name,
        thicknessMm: part.thicknessMm,
        standardThicknesses: settings.standardThicknesses.join(', '),
      }),
    );
}

export function describeFitProblem({ name, part, otherPart, gapMm }) {
  return createWarning(name, { partType: part.type, otherPartType: otherPart?.type, gapMm });
}

/** Returns the warnings about edited parts that no longer fit, reach or serve. */
export function listFitWarnings(module) {
  return listFitProblems(module).map(describeFitProblem);
}

/** Returns [{ messageKey, messageValues }] for what the joiner should check in module. */
export function listModuleWarnings(module, settings) {
  return uniqBy(
    [
      ...listDamageWarnings(module),
      ...listFitWarnings(module),
      ...listThicknessWarnings(module, settings),
      ...listDoorWarnings(module),
      ...listShelfWarnings(module),
      ...listOvenWarnings(module),
      ...listSiphonWarnings(module),
    ],
    (warning) => JSON.stringify(warning),
  );
}
