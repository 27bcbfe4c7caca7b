import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import { isInside, isOverlapping } from '../../../lib/geometry/boxes';
import { getModuleBox } from '../../../lib/placement/moduleBox';
import { getRoomBox } from '../../../lib/placement/walls';
import { applyEdit, designEditArbitrary } from '../../support/designEditArbitrary';

// Every preset fits the depth and height of these rooms; one that does not gets a warning instead.
const roomArbitrary = fc.record({
  widthMm: fc.option(fc.integer({ min: 1000, max: 5000 })),
  depthMm: fc.option(fc.integer({ min: 1000, max: 5000 })),
  heightMm: fc.option(fc.integer({ min: 2700, max: 3000 })),
});
const editsArbitrary = fc.array(designEditArbitrary, { maxLength: 40, size: 'max' });

/** Asserts that listFaults(design) is empty after every step of random editing sessions. */
function assertNoFaults(listFaults) {
  const acceptedEditNames = [];
  fc.assert(
    fc.property(roomArbitrary, editsArbitrary, (room, edits) => {
      let design = { room, modules: [] };
      for (const edit of edits) {
        const editedDesign = applyEdit(design, edit);
        if (editedDesign !== design && design.modules.length > 0) acceptedEditNames.push(edit.name);
        design = editedDesign;
        expect(listFaults(design)).toEqual([]);
      }
    }),
    { numRuns: 60 },
  );
  // Refused edits alone would satisfy every property.
  const acceptedCounts = countBy(acceptedEditNames);
  for (const name of ['add', 'addBeside', 'duplicate', 'resize', 'dragOnFloor', 'dragHandle']) {
    expect(acceptedCounts[name]).toBeGreaterThanOrEqual(10);
  }
}

test('no sequence of edits makes two modules overlap', () => {
  assertNoFaults(({ modules }) =>
    modules
      .map(getModuleBox)
      .filter((box, index, boxes) =>
        boxes.slice(0, index).some((other) => isOverlapping(box, other)),
      ),
  );
});

test('no sequence of edits puts a module through a wall or the floor', () => {
  assertNoFaults(({ room, modules }) =>
    modules
      .map(getModuleBox)
      .filter((box) => !isInside(box, getRoomBox({ ...room, heightMm: null }))),
  );
});

test('every position stays a whole number of millimetres', () => {
  assertNoFaults(({ modules }) =>
    modules
      .flatMap(({ xMm, yMm, zMm }) => [xMm, yMm, zMm])
      .filter((value) => !Number.isInteger(value)),
  );
});
