// Warnings never move or change anything. Each is { type, item, messageKey, messageValues }. One
// that involves a second item has it as other; one about a side has its direction; one about fronts
// has their parts; one about a hob has the minY that clears it. fixes.js resolves them.
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { hasSiphon } from '../furniture/builders/buildPullOuts';
import { getPartBox } from '../furniture/partGeometry';
import { isInside, isOverlapping } from '../geometry/boxes';
import { indexByColumn } from '../geometry/boxSets';
import { listDoorsWithCoveredCups } from '../materials/hinges';
import { isObstacle, isStructure } from '../rooms/obstacleTypes';
import {
  findMergedFrontClearance,
  HOB_CLEARANCE_MM,
  isInClearance,
  listClearances,
  listFrontClearances,
} from './clearances';
import { describeBlocker, listItems } from './designItems';
import { isColliding, listSolidBoxes } from './hollows';
import { convertToRoomBox, getCarcassBox } from './moduleBox';
import { FILLER_MM, needsCover, needsFiller } from './sideParts';
import { getWallSpace } from './space';
import { getItemWall, getSide, getWallBox } from './walls';

const INDEX_COLUMN_MM = 1000;
// How far to each side of an item anything can concern it.
const NEAR_DISTANCE_MM = 150;
// How far a valve or the bend of a siphon stands out from its point.
const PIPE_DEPTH_MM = 80;

function createWarning(type, item, { messageValues, ...details } = {}) {
  const side = details.direction ? `.${getSide(details.direction)}` : '';
  return { type, item, messageKey: `design.warnings.${type}${side}`, messageValues, ...details };
}

function createPairWarning(type, item, other, details) {
  const messageValues = { ...describeBlocker(other), ...details?.messageValues };
  return createWarning(type, item, { ...details, other, messageValues });
}

function listRoomWarnings({ roomBox, occupants }, item) {
  const box = getWallBox(item);
  // Each collision is reported once: by the module, or by the later of two.
  const isReporting = (other) =>
    isObstacle(item) === isObstacle(other)
      ? (item.number ?? item.id) > (other.number ?? other.id)
      : isObstacle(other);
  return [
    ...(isInside(box, roomBox) ? [] : [createWarning('outsideRoom', item)]),
    ...occupants
      .filter((other) => isOverlapping(box, other.box) && isReporting(other.item))
      .filter((other) => isColliding(item, other.item))
      .map((other) => createPairWarning('overlap', item, other.item)),
  ];
}

function listOccupantsIn({ wall, occupants }, clearance) {
  return occupants.filter(
    (occupant) =>
      isOverlapping(occupant.box, clearance.box) &&
      listSolidBoxes(occupant, wall).some((box) => isInClearance(box, clearance)),
  );
}

/** Returns a warning for whatever stands in a clearance of item. Columns and beams cannot move. */
function listClearanceWarnings(space, item) {
  const warnings = listClearances(item, space.wall).flatMap((clearance) =>
    listOccupantsIn(space, clearance)
      .filter((occupant) => !isStructure(occupant.item))
      .map((occupant) =>
        createPairWarning(clearance.type, occupant.item, item, {
          minY: clearance.box.maxY,
          messageValues: {
            gapMm: Math.max(0, occupant.box.minY - clearance.box.minY),
            minGapMm: HOB_CLEARANCE_MM,
          },
        }),
      ),
  );
  return uniqBy(warnings, ({ type, item: { id } }) => `${type} ${id}`);
}

/** Returns one warning for each item, and for the opposite wall, that stops fronts of module. */
function listFrontWarnings(space, module) {
  const merged = findMergedFrontClearance(module, space.wall);
  const isPastWall = ({ box }) => box.maxZ > space.roomBox.maxZ;
  if (!merged || (!isPastWall(merged) && listOccupantsIn(space, merged).length === 0)) return [];

  const stops = listFrontClearances(module, space.wall).flatMap((clearance) => [
    ...(isPastWall(clearance) ? [{ part: clearance.part }] : []),
    ...listOccupantsIn(space, clearance).map(({ item }) => ({ part: clearance.part, other: item })),
  ]);
  return Object.values(groupBy(stops, 'other.id')).map((group) =>
    createPairWarning('blockedFront', module, group[0].other, {
      parts: group.map(({ part }) => part),
      messageValues: { count: group.length },
    }),
  );
}

function listModulePlacementWarnings(space, module) {
  const diagonalMm = Math.hypot(module.heightMm, module.depthMm);
  const warnings = listFrontWarnings(space, module);
  const parts = listDoorsWithCoveredCups(module);
  if (parts.length > 0) warnings.push(createWarning('coveredCups', module, { parts }));
  if (diagonalMm >= space.roomBox.maxY) {
    const messageValues = { diagonalMm: Math.round(diagonalMm), ceilingMm: space.roomBox.maxY };
    warnings.push(createWarning('tooTall', module, { messageValues }));
  }
  for (const direction of [-1, 1]) {
    const details = { direction, messageValues: { fillerMm: FILLER_MM } };
    if (needsFiller(space, module, direction))
      warnings.push(createWarning('filler', module, details));
    if (needsCover(space, module, direction))
      warnings.push(createWarning('cover', module, details));
  }
  return warnings;
}

/** Returns a warning for each water or drain point among items that a drawer of module runs into. */
function listPipeWarnings(module, items) {
  if (!hasSiphon(module.constructionOptions)) return [];
  const drawerBoxes = module.parts
    .filter(({ type }) => type === 'drawerSide' || type === 'drawerEnd')
    .map((part) => convertToRoomBox(module, getPartBox(part)));
  return items
    .filter(({ type }) => type === 'water' || type === 'drain')
    .filter((point) => {
      const pipeBox = convertToRoomBox(point, { ...getCarcassBox(point), maxZ: PIPE_DEPTH_MM });
      return drawerBoxes.some((box) => isOverlapping(box, pipeBox));
    })
    .map((point) => createPairWarning('pipe', module, point));
}

function listWallWarnings(design, wall, items) {
  const wallSpace = getWallSpace(design, wall);
  const listNearOccupants = indexByColumn(wallSpace.occupants, INDEX_COLUMN_MM);
  return items.flatMap((item) => {
    const { minX, maxX } = getWallBox(item);
    const range = { minX: minX - NEAR_DISTANCE_MM, maxX: maxX + NEAR_DISTANCE_MM };
    const occupants = listNearOccupants(range).filter((occupant) => occupant.item !== item);
    const space = { ...wallSpace, occupants };
    return [
      ...listRoomWarnings(space, item),
      ...listClearanceWarnings(space, item),
      ...(isObstacle(item) ? [] : listModulePlacementWarnings(space, item)),
      ...(isObstacle(item) ? [] : listPipeWarnings(item, items)),
    ];
  });
}

export function listPlacementWarnings(design) {
  return Object.entries(groupBy(listItems(design), getItemWall)).flatMap(([wall, items]) =>
    listWallWarnings(design, wall, items),
  );
}

/** Returns a text that is the same for the same warning in any version of a design. */
export function getWarningKey({ type, item, other, direction }) {
  return [type, item.id, other?.id, direction].join();
}
