// Each function returns what makes a module impossible to build or to use, so [] is sound.
import sumBy from 'lodash/sumBy';
import { getPartBox } from '../../../../lib/furniture/partGeometry';
import { hasInnerPullOut, listLayouts } from '../../../../lib/furniture/zones/layOutZones';
import { hasPullOut } from '../../../../lib/furniture/zones/zoneTree';
import {
  getLength,
  getOverlapLength,
  isOverlapping,
  mergeBoxes,
  translateBox,
} from '../../../../lib/geometry/boxes';

const GROOVE_INSERT_MM = 7;
const FINGER_GAP_MM = 25;
// The axes along which a part may enter a groove.
const GROOVE_AXES = { back: ['x', 'y'], drawerBottom: ['x', 'z'] };

export function listIntersections({ parts }) {
  const boxes = parts.map((part) => ({
    ...getPartBox(part),
    label: part.label,
    grooveAxes: GROOVE_AXES[part.type] ?? [],
  }));
  const isGrooved = (a, b) =>
    [...a.grooveAxes, ...b.grooveAxes].some(
      (axis) => getOverlapLength(a, b, axis) <= GROOVE_INSERT_MM,
    );
  return boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter((b) => isOverlapping(a, b) && !isGrooved(a, b))
      .map((b) => [a.label, b.label]),
  );
}

export function listInvalidParts({ parts }) {
  return parts.filter(({ widthMm, heightMm, thicknessMm, xMm, yMm, zMm }) => {
    const sizesMm = [widthMm, heightMm, thicknessMm];
    return Math.min(...sizesMm) < 1 || ![...sizesMm, xMm, yMm, zMm].every(Number.isInteger);
  });
}

function getOpenDoorBox(door) {
  const box = getPartBox(door);
  const { edge, travelMm } = door.motion;
  if (!edge) return translateBox(box, { x: travelMm });
  const minX = edge === 'left' ? box.minX : box.maxX - door.thicknessMm;
  return { ...box, minX, maxX: minX + door.thicknessMm, maxZ: box.minZ + door.widthMm };
}

/** A pull-out may need every hinged door open, and any one of the sliding doors. */
export function listBlockedPullOuts({ parts }) {
  const arrangements = [null, ...parts.filter(({ type }) => type === 'slidingDoor')].map(
    (slidDoor) =>
      parts.map((part) => ({
        groupKey: part.groupKey,
        box: part === slidDoor || part.type === 'door' ? getOpenDoorBox(part) : getPartBox(part),
      })),
  );
  const isBlocked = ({ groupKey, motion }) => {
    const paths = parts
      .filter((part) => part.groupKey === groupKey)
      .map(getPartBox)
      .map((box) => ({ ...box, maxZ: box.maxZ + motion.travelMm }));
    return arrangements.every((obstacles) =>
      obstacles.some(
        (obstacle) =>
          obstacle.groupKey !== groupKey && paths.some((path) => isOverlapping(path, obstacle.box)),
      ),
    );
  };
  return parts
    .filter((part) => part.type === 'drawerFront' && isBlocked(part))
    .map(({ label }) => label);
}

/** Only the door gaps, and the finger gaps of handle grooves, may show a zone that has a front. */
export function listUncoveredZones(module) {
  const { doorGapMm, handleStyle } = module.constructionOptions;
  // Equal fronts leave up to 1 mm each of their row's width in the gaps.
  const gapXMm = doorGapMm + 6;
  const gapYMm = doorGapMm + 3 + (handleStyle === 'groove' ? FINGER_GAP_MM : 0);

  function isUncovered(layout) {
    const { zone, opening, face } = layout;
    const node = hasPullOut(zone) && !hasInnerPullOut(layout) ? zone.contents : zone.front;
    if (!node) return false;
    const boxes = module.parts
      .filter(({ key, zMm }) => key.startsWith(`${node.id}.`) && zMm >= module.depthMm)
      .map(getPartBox);
    const whole = boxes.reduce(mergeBoxes);
    // A blind panel covers the rest of its zone.
    const { minX, maxX } = layout.isBlind
      ? { minX: Math.max(opening.minX, face.minX), maxX: Math.min(opening.maxX, face.maxX) }
      : opening;
    const hasSlot = boxes
      .slice(1)
      .some(
        (box, index) =>
          box.minX - boxes[index].maxX > gapXMm || boxes[index].minY - box.maxY > gapYMm,
      );
    return (
      hasSlot ||
      Math.max(whole.minX - minX, maxX - whole.maxX) > gapXMm ||
      Math.max(whole.minY - opening.minY, opening.maxY - whole.maxY) > gapYMm
    );
  }
  return listLayouts(module)
    .filter(isUncovered)
    .map(({ zone }) => zone);
}

/** The openings of a split and the boards between them must fill it, and the root its carcass. */
export function listSizeMismatches(module) {
  const getThicknessMm = (key) => module.parts.find((part) => part.key === key)?.thicknessMm ?? 0;
  const layouts = listLayouts(module);
  const outerWidthMm =
    getThicknessMm('leftSide') + getLength(layouts[0].opening, 'x') + getThicknessMm('rightSide');
  const totals = layouts
    .filter(({ zone }) => zone.split)
    .map(({ zone: { split }, opening, children, dividers }) => [
      sumBy(children, (child) => getLength(child.opening, split.axis)) +
        sumBy(dividers, ({ key }) => getThicknessMm(key)),
      getLength(opening, split.axis),
    ]);
  return [[outerWidthMm, module.widthMm], ...totals].filter(
    ([sumMm, expectedMm]) => sumMm !== expectedMm,
  );
}
