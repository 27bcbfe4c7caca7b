import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { isInside, isOverlapping } from '../../../lib/geometry/boxes';
import { listItems } from '../../../lib/placement/designItems';
import { canCollide } from '../../../lib/placement/hollows';
import { convertToRoomBox, getItemBox } from '../../../lib/placement/moduleBox';
import { getRoomBox } from '../../../lib/placement/walls';
import { isObstacle } from '../../../lib/rooms/obstacleTypes';
import { createDesign } from '../../support/buildDesigns';
import { applyEdit, designEditArbitrary } from '../../support/designEditArbitrary';

const roomArbitrary = fc.record({
  widthMm: fc.option(fc.integer({ min: 1000, max: 5000 })),
  depthMm: fc.option(fc.integer({ min: 1000, max: 5000 })),
  heightMm: fc.option(fc.integer({ min: 2700, max: 3000 })),
});
const editsArbitrary = fc.array(designEditArbitrary, { maxLength: 40, size: 'max' });

/** Returns the boxes that are really filled, which the placement rules do not use. */
function listMaterialBoxes(item) {
  if (isObstacle(item)) return [getItemBox(item)];
  return listDrawnParts(item).map((part) => convertToRoomBox(item, getPartBox(part)));
}

function isIntersecting(item, other) {
  return (
    canCollide(item, other) &&
    isOverlapping(getItemBox(item), getItemBox(other)) &&
    listMaterialBoxes(item).some((box) =>
      listMaterialBoxes(other).some((otherBox) => isOverlapping(box, otherBox)),
    )
  );
}

function describeFaults(design) {
  const items = listItems(design);
  const roomBox = getRoomBox({ ...design.room, heightMm: null });
  const listBoxes = (isFaulty) => items.filter(isFaulty).map(getItemBox);
  return {
    intersecting: listBoxes((item, index) =>
      items.slice(0, index).some((other) => isIntersecting(item, other)),
    ),
    outside: listBoxes((item) => !isInside(getItemBox(item), roomBox)),
    fractional: listBoxes(({ xMm, yMm, zMm }) => ![xMm, yMm, zMm].every(Number.isInteger)),
  };
}

test('any sequence of edits leaves each item at a free, whole position inside the room', () => {
  const acceptedEditNames = [];

  fc.assert(
    fc.property(roomArbitrary, editsArbitrary, (room, edits) => {
      let design = createDesign({ room });
      for (const edit of edits) {
        const editedDesign = applyEdit(design, edit);
        if (editedDesign !== design && design.modules.length > 0) acceptedEditNames.push(edit.name);
        design = editedDesign;
        expect(describeFaults(design)).toEqual({ intersecting: [], outside: [], fractional: [] });
      }
    }),
    { numRuns: 120 },
  );

  // Refused edits alone would satisfy the property.
  const acceptedCounts = countBy(acceptedEditNames);
  for (const name of [
    'add',
    'addBeside',
    'addObstacle',
    'duplicate',
    'resize',
    'dragOnFloor',
    'dragHandle',
  ]) {
    expect(acceptedCounts[name]).toBeGreaterThanOrEqual(10);
  }
});
