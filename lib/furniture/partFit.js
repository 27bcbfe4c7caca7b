// Finds what the joiner's edits broke. The builders leave no such problem, so only edited and added
// parts are checked. A problem is { name, part, otherPart?, gapMm? }.
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import { mergeBoxes } from '../geometry/boxes';
import { buildModuleParts } from './buildModuleParts';
import { isDamaged } from './damage';
import { isFrontPart } from './drawnParts';
import { isPartEdited } from './partEdits';
import { getPartBox, PLANE_AXES } from './partGeometry';
import { isWithinKey } from './partKeys';

const GROOVED_TYPES = ['back', 'drawerBottom'];
// The largest clearance that the builders leave between a part and what carries it.
const MAX_CLEARANCE_MM = 3;
// A hook needs this much above a rod, and the shortest clothes this much below it.
const HANGER_CLEARANCE = { aboveMm: 30, belowMm: 500 };

/** Returns the { x, y, z } distances between two boxes. An overlap is negative. */
function getGaps(a, b) {
  return {
    x: Math.max(a.minX, b.minX) - Math.min(a.maxX, b.maxX),
    y: Math.max(a.minY, b.minY) - Math.min(a.maxY, b.maxY),
    z: Math.max(a.minZ, b.minZ) - Math.min(a.maxZ, b.maxZ),
  };
}

function getGapMm(a, b) {
  return Math.max(...Object.values(getGaps(a, b)));
}

function isInGroove({ constructionOptions: { grooveDepthMm } }, part, gaps) {
  const { width, height } = PLANE_AXES[part.plane];
  return GROOVED_TYPES.includes(part.type) && Math.max(gaps[width], gaps[height]) >= -grooveDepthMm;
}

function findCollision(module, parts, part) {
  const box = getPartBox(part);
  const otherPart = parts.find((other) => {
    const gaps = getGaps(box, getPartBox(other));
    const intersects = other !== part && gaps.x < 0 && gaps.y < 0 && gaps.z < 0;
    return intersects && !isInGroove(module, part, gaps) && !isInGroove(module, other, gaps);
  });
  return otherPart && { name: 'collision', part, otherPart };
}

function findHangerObstruction(parts, hanger) {
  const box = getPartBox(hanger);
  const clearBox = {
    ...box,
    minY: box.minY - HANGER_CLEARANCE.belowMm,
    maxY: box.maxY + HANGER_CLEARANCE.aboveMm,
  };
  const otherPart = parts.find(
    (other) => other !== hanger && getGapMm(clearBox, getPartBox(other)) < 0,
  );
  return otherPart && { name: 'blockedHanger', part: hanger, otherPart };
}

/** Returns a function from a part to its box without any typed width or height, if it has one. */
function calculateBoxes(module) {
  const partOverrides = mapValues(module.partOverrides, (override) =>
    omit(override, ['widthMm', 'heightMm']),
  );
  const calculatedParts = buildModuleParts({ ...module, partOverrides });
  const boxesByKey = new Map(calculatedParts.map((part) => [part.key, getPartBox(part)]));
  return ({ key }) => {
    if (boxesByKey.has(key)) return boxesByKey.get(key);
    const pieces = calculatedParts.filter((piece) => isWithinKey(piece.key, key));
    return pieces.length > 0 ? pieces.map(getPartBox).reduce(mergeBoxes) : undefined;
  };
}

/** Parts that only pass each other, such as a shelf and a door, may stand at any distance. */
function canBeJoined(part, other) {
  if (part.groupKey === other.groupKey || isFrontPart(part)) return true;
  return isFrontPart(other) && part.groupKey === null && part.role !== 'shelf';
}

/** Returns the widest gap between part and one that it would touch at its calculated size. */
function findLostContact(module, { parts, getCalculatedBox }, part) {
  const [box, calculatedBox] = [getPartBox(part), getCalculatedBox(part)];
  if (!calculatedBox) return undefined;
  if (calculatedBox.minY < 0 && box.minY > calculatedBox.minY) {
    return { name: 'aboveFloor', part, gapMm: box.minY - calculatedBox.minY };
  }

  const clearanceMm = Math.max(MAX_CLEARANCE_MM, module.constructionOptions.doorGapMm + 1);
  const problems = parts.flatMap((otherPart) => {
    const otherBox = otherPart !== part && getCalculatedBox(otherPart);
    if (!otherBox || !canBeJoined(part, otherPart)) return [];
    const gapsMm = Object.values(getGaps(calculatedBox, otherBox));
    const calculatedGapMm = Math.max(...gapsMm);
    const sharesFace = calculatedGapMm <= clearanceMm && gapsMm.filter((mm) => mm >= 0).length <= 1;
    const gapMm = getGapMm(box, getPartBox(otherPart));
    const isApart = gapMm >= 0 && gapMm > calculatedGapMm + 1;
    return sharesFace && isApart ? [{ name: 'gap', part, otherPart, gapMm }] : [];
  });
  return maxBy(problems, 'gapMm');
}

function listLostContacts(module, parts) {
  const resizedParts = parts.filter(({ key, role }) => {
    const { widthMm, heightMm } = module.partOverrides[key] ?? {};
    return role !== 'custom' && Boolean(widthMm || heightMm);
  });
  if (resizedParts.length === 0 || isDamaged(module)) return [];
  const context = { parts, getCalculatedBox: calculateBoxes(module) };
  return resizedParts.map((part) => findLostContact(module, context, part));
}

/** An added part keeps its position, so a resize can leave it with no other part to hold it. */
function findDetachment(parts, part) {
  const box = getPartBox(part);
  const isHeld = parts.some(
    (other) => other !== part && getGapMm(box, getPartBox(other)) <= MAX_CLEARANCE_MM,
  );
  return isHeld ? undefined : { name: 'detached', part };
}

export function listFitProblems(module) {
  if (Object.keys(module.partOverrides).length === 0) return [];
  const parts = module.parts.filter((part) => part.type !== 'custom');
  const changedParts = parts.filter((part) => part.role === 'custom' || isPartEdited(module, part));
  const collisions = changedParts.map((part) => findCollision(module, parts, part)).filter(Boolean);
  const hangers = parts.filter(
    (part) =>
      part.type === 'hanger' &&
      !collisions.some((collision) => [collision.part, collision.otherPart].includes(part)),
  );
  return [
    ...collisions,
    ...hangers.map((hanger) => findHangerObstruction(parts, hanger)),
    ...listLostContacts(module, parts),
    ...parts.filter(({ role }) => role === 'custom').map((part) => findDetachment(parts, part)),
  ].filter(Boolean);
}
