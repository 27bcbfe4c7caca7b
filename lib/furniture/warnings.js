import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import { getBlankThicknessMm, isBoard } from '../materials/surfaces';
import { MAX_DOOR_WIDTH_MM } from './builders/buildDoors';
import { listOvenOpenings } from './builders/buildOvenOpenings';
import { listDamageWarnings } from './damage';
import { findCollidingPart } from './partCollisions';
import { isPartEdited } from './partEdits';
import { getBoardKey, getPartType } from './partKeys';

const MAX_SHELF_SPAN_MM = 900;
const MIN_SLIDING_DOOR_WIDTH_MM = 500;
const USUAL_OVEN_OPENING_MM = 560;
const SHELF_ROLES = ['shelf', 'shoeShelf', 'dishShelf'];

const DOOR_WIDTH_RULES = [
  {
    name: 'wideDoor',
    limitMm: MAX_DOOR_WIDTH_MM,
    isViolatedBy: (part) =>
      part.widthMm > MAX_DOOR_WIDTH_MM && part.role === 'door' && getPartType(part) === 'door',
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
  const leftSpanMm = upright.xMm + Math.floor(upright.widthMm / 2) - shelf.xMm;
  return Math.min(shelf.widthMm, Math.max(leftSpanMm, shelf.widthMm - leftSpanMm));
}

function listShelfWarnings({ parts }) {
  const upright = parts.find(({ key }) => key === 'upright');
  const spansMm = parts
    .filter((part) => SHELF_ROLES.includes(part.role) && part.finish !== 'metal')
    .map((shelf) => getShelfSpanMm(shelf, upright));
  const widthMm = Math.max(0, ...spansMm);
  if (widthMm <= MAX_SHELF_SPAN_MM) return [];
  return [createWarning('longShelf', { widthMm, limitMm: MAX_SHELF_SPAN_MM })];
}

/** A typed oven width comes from the oven's manual, so only an automatic one is checked. */
function listOvenWarnings(module) {
  const { variant, ovenWidthMm } = module.constructionOptions;
  if (variant !== 'oven' || ovenWidthMm !== null) return [];
  const [{ face }] = listOvenOpenings(module);
  const widthMm = face.maxX - face.minX;
  if (widthMm >= USUAL_OVEN_OPENING_MM) return [];
  return [createWarning('narrowOven', { widthMm, limitMm: USUAL_OVEN_OPENING_MM })];
}

/** Only boards have a standard thickness. That of a doubled board is the one of its blanks. */
export function hasNonStandardThickness(part, { standardThicknesses }) {
  return isBoard(part) && !standardThicknesses.includes(getBlankThicknessMm(part));
}

function hasEditedThickness(module, part) {
  const boardKey = getBoardKey(part.key);
  if (boardKey === 'panel') return part.thicknessMm !== module.constructionOptions.frontThicknessMm;
  return [part.key, boardKey].some((key) => module.partOverrides[key]?.thicknessMm !== undefined);
}

export function listThicknessWarnings(module, settings) {
  return module.parts
    .filter((part) => hasNonStandardThickness(part, settings) && hasEditedThickness(module, part))
    .map((part) =>
      createWarning(part.name === null ? 'editedThickness' : 'customThickness', {
        partType: getPartType(part),
        partName: part.name,
        thicknessMm: part.thicknessMm,
        standardThicknesses: settings.standardThicknesses.join(', '),
      }),
    );
}

/** The builders leave no collisions, so only the edited parts are checked. */
function listCollisionWarnings(module) {
  if (Object.keys(module.partOverrides).length === 0) return [];
  return module.parts
    .filter((part) => isPartEdited(module, part))
    .flatMap((part) => {
      const otherPart = findCollidingPart(module, part);
      if (!otherPart) return [];
      return [
        createWarning('collision', {
          partType: getPartType(part),
          otherPartType: getPartType(otherPart),
        }),
      ];
    });
}

/** Returns [{ messageKey, messageValues }] for what the joiner should check in module. */
export function listModuleWarnings(module, settings) {
  return uniqBy(
    [
      ...listDamageWarnings(module),
      ...listCollisionWarnings(module),
      ...listThicknessWarnings(module, settings),
      ...listDoorWarnings(module),
      ...listShelfWarnings(module),
      ...listOvenWarnings(module),
    ],
    (warning) => JSON.stringify(warning),
  );
}
