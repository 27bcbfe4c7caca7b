import { getPartBox } from '../furniture/partGeometry';

export const HINGE_ARMS = ['straight', 'cranked', 'inset', 'blindCorner'];

// A straight arm suits an overlay of 12 to 18 mm and a cranked one 4 to 10, before adjustment.
const MIN_STRAIGHT_OVERLAY_MM = 11;
const MIN_CRANKED_OVERLAY_MM = 2;
// An upright that covers more of its door than this lies over the hinge cups.
const MAX_UPRIGHT_OVERLAY_MM = 18;
// No hinge reaches a board that is further than this from the door's edge.
const MAX_REACH_MM = 20;

const CARRIER_ROLES = ['side', 'divider', 'top', 'bottom', 'stretcher', 'shelf'];

// For each hinged edge: the box fields at that edge and opposite it, and the axis along it.
const HINGED_EDGES = {
  left: { near: 'minX', far: 'maxX', direction: 1, axis: 'Y', carrierPlane: 'side' },
  right: { near: 'maxX', far: 'minX', direction: -1, axis: 'Y', carrierPlane: 'side' },
  bottom: { near: 'minY', far: 'maxY', direction: 1, axis: 'X', carrierPlane: 'horizontal' },
  top: { near: 'maxY', far: 'minY', direction: -1, axis: 'X', carrierPlane: 'horizontal' },
};

/** Returns the [{ part, box, overlayMm }] of the boards in plane nearest to the door's hinged edge. */
function listNearestBoards(module, door, plane) {
  const { near, far, direction, axis } = HINGED_EDGES[door.motion.edge];
  const doorBox = getPartBox(door);
  const candidates = module.parts
    .filter((part) => part.plane === plane && CARRIER_ROLES.includes(part.role))
    .map((part) => ({ part, box: getPartBox(part) }))
    .filter(({ box }) => plane !== 'front' || doorBox.minZ - box.maxZ <= MAX_REACH_MM)
    .filter(
      ({ box }) =>
        box[`min${axis}`] < doorBox[`max${axis}`] && box[`max${axis}`] > doorBox[`min${axis}`],
    )
    .map(({ part, box }) => {
      const overlayMm = direction * (box[far] - doorBox[near]);
      const distanceMm = Math.max(0, -overlayMm, direction * (box[near] - doorBox[near]));
      return { part, box, overlayMm, distanceMm };
    })
    .filter(({ distanceMm }) => distanceMm <= MAX_REACH_MM);
  const minDistanceMm = Math.min(...candidates.map(({ distanceMm }) => distanceMm));
  return candidates.filter(({ distanceMm }) => distanceMm === minDistanceMm);
}

/** Returns the [{ part, box, overlayMm }] of the boards that can take the hinge plates of door. */
export function listHingeCarriers(module, door) {
  const carriers = listNearestBoards(module, door, HINGED_EDGES[door.motion.edge].carrierPlane);
  return carriers.length > 0 ? carriers : listNearestBoards(module, door, 'front');
}

/** Returns the entry of HINGE_ARMS that a hinged door needs, from how much of its carrier it covers. */
export function getHingeArm(module, door) {
  const [carrier] = listHingeCarriers(module, door);
  if (!carrier) return 'straight';
  // The upright of a blind corner is parallel to its door, and takes a hinge of its own.
  if (carrier.part.plane === 'front') return 'blindCorner';
  if (carrier.overlayMm >= MIN_STRAIGHT_OVERLAY_MM) return 'straight';
  return carrier.overlayMm >= MIN_CRANKED_OVERLAY_MM ? 'cranked' : 'inset';
}

/** Returns the doors of module whose hinge cups the upright of its blind corner covers. */
export function listDoorsWithCoveredCups(module) {
  if (!module.constructionOptions.blindSide) return [];
  const coversCups = ({ part, overlayMm }) =>
    part.type === 'upright' && overlayMm > MAX_UPRIGHT_OVERLAY_MM;
  return module.parts.filter(
    (part) => part.motion?.type === 'hinge' && listHingeCarriers(module, part).some(coversCups),
  );
}
