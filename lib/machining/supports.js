// Where slides, shelves, rods and trays are fixed to the upright boards beside them.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { isFrontPart } from '../furniture/drawnParts';
import { getCenter, getGap, isOverlappingOnAxis, mergeBoxes } from '../geometry/boxes';

const UPRIGHT_ROLES = ['side', 'divider'];
const SHELF_ROLES = ['shelf', 'shoeShelf', 'dishShelf', 'bottom', 'top', 'custom'];
// Neither a slide nor a shelf pin bridges more.
const MAX_GAP_MM = 40;

function hasHardware(part, type) {
  return part.hardwareItems.some((item) => item.type === type);
}

function listUprights(solids) {
  return solids.filter(({ part }) => part.plane === 'side' && UPRIGHT_ROLES.includes(part.role));
}

/** Returns a step at height yMm on the nearest of uprights to each side of box. */
function listFixingSteps(uprights, { box, yMm }, createOperation) {
  const candidates = uprights.filter(
    (upright) =>
      upright.box.minY < yMm &&
      yMm < upright.box.maxY &&
      isOverlappingOnAxis(upright.box, box, 'z'),
  );
  return [-1, 1].flatMap((direction) => {
    const getDistanceMm = (upright) => Math.abs(getGap(box, upright.box, 'x', direction));
    const upright = minBy(candidates, getDistanceMm);
    if (!upright || getDistanceMm(upright) > MAX_GAP_MM) return [];
    return {
      part: upright.part,
      operation: { ...createOperation(upright), face: -direction },
      positionMm: yMm - upright.box.minY,
    };
  });
}

/** A slide runs along the middle of a drawer's side, or along the edge of a rack's lowest tray. */
function getSlideHeightMm(body) {
  const sides = body.filter(({ part }) => part.role === 'drawerBox' && part.plane === 'side');
  const trays = body.filter(({ part }) => part.role === 'drawerBottom');
  const { box } =
    maxBy(sides, ({ part }) => part.heightMm) ?? minBy(trays, ({ part }) => part.yMm) ?? body[0];
  return Math.ceil(getCenter(box, 'y'));
}

export function listSlides(solids) {
  const uprights = listUprights(solids);
  return solids
    .filter(({ part }) => hasHardware(part, 'slide') && !isFrontPart(part))
    .flatMap(({ part: { groupKey } }) => {
      const body = solids.filter(({ part }) => part.groupKey === groupKey && !isFrontPart(part));
      const box = body.map((solid) => solid.box).reduce(mergeBoxes);
      return listFixingSteps(uprights, { box, yMm: getSlideHeightMm(body) }, (upright) => ({
        type: 'slide',
        setbackMm: Math.max(0, upright.box.maxZ - box.maxZ),
      }));
    });
}

function getSupportType(part) {
  if (part.role === 'hanger') return 'rod';
  if (part.plane !== 'horizontal' || !SHELF_ROLES.includes(part.role)) return null;
  return hasHardware(part, 'shelfPin') ? 'shelf' : 'fixedShelf';
}

/** A board that is flush with an end of its upright needs no mark. */
export function listShelfSupports(solids) {
  const uprights = listUprights(solids);
  return solids.flatMap(({ part, box }) => {
    const type = getSupportType(part);
    if (!type) return [];
    const tallerUprights = uprights.filter((upright) => upright.box.maxY > box.maxY);
    return listFixingSteps(tallerUprights, { box, yMm: box.minY }, () => ({ type }));
  });
}

export function listTraySupports(solids) {
  return solids
    .filter(({ part }) => part.type === 'rackUpright')
    .flatMap((upright) =>
      solids
        .filter(({ part }) => part.type === 'tray' && part.groupKey === upright.part.groupKey)
        .map(({ box }) => ({
          part: upright.part,
          operation: { type: 'tray', face: box.minZ > upright.box.minZ ? 1 : -1 },
          positionMm: box.minY - upright.box.minY,
        })),
    );
}
