import * as fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { buildBoardQuads } from '../../../lib/scene/boardQuads';
import { enclosePoints } from '../../../lib/scene/bounds';
import { bandEdgesArbitrary } from './support/sceneArbitraries';

const DECOR_COLOR = '#FF0000';
const BOARD = {
  plane: 'front',
  xMm: 0,
  yMm: 0,
  zMm: 0,
  widthMm: 400,
  heightMm: 700,
  thicknessMm: 18,
  finish: 'coloured',
  grainAxis: 'height',
  grooveEdge: null,
  bandEdges: { top: true, right: true, bottom: true, left: true },
};
const EDGE_NORMALS_BY_PLANE = {
  front: { top: [0, 1, 0], right: [1, 0, 0], bottom: [0, -1, 0], left: [-1, 0, 0] },
  side: { top: [0, 1, 0], right: [0, 0, 1], bottom: [0, -1, 0], left: [0, 0, -1] },
  horizontal: { top: [0, 0, 1], right: [1, 0, 0], bottom: [0, 0, -1], left: [-1, 0, 0] },
};

function buildQuads(fields, obstacles = []) {
  return buildBoardQuads({ ...BOARD, ...fields }, DECOR_COLOR, obstacles);
}

function findQuad(quads, normal) {
  return quads.find((quad) => isEqual(quad.normals[0], normal));
}

function findSlope(quads) {
  return quads.find((quad) => !quad.normals[0].every(Number.isInteger));
}

function hasDecor(quad) {
  return isEqual(quad.surface.color, [1, 0, 0]);
}

describe('banding', () => {
  test.each(Object.keys(EDGE_NORMALS_BY_PLANE))(
    'is on exactly the banded edges of a %s part',
    (plane) => {
      fc.assert(
        fc.property(bandEdgesArbitrary, (bandEdges) => {
          const quads = buildQuads({ plane, bandEdges });

          expect(
            mapValues(EDGE_NORMALS_BY_PLANE[plane], (normal) => hasDecor(findQuad(quads, normal))),
          ).toEqual(bandEdges);
        }),
      );
    },
  );

  test('adds no face that could z-fight with the board', () => {
    expect(buildQuads({})).toHaveLength(6);
  });

  test('stops where the edge enters another part', () => {
    const obstacle = { bounds: { min: [300, -50, -50], max: [500, 800, 50] }, hasPriority: false };

    const topEdge = findQuad(buildQuads({}, [obstacle]), [0, 1, 0]);

    expect(enclosePoints(topEdge.corners)).toEqual({ min: [0, 700, 0], max: [300, 700, 18] });
  });

  test.each([
    [true, 300],
    [false, 400],
  ])('beside a coplanar face with hasPriority %s ends at x = %i', (hasPriority, expectedXMm) => {
    const obstacle = { bounds: { min: [300, -50, -50], max: [500, 700, 50] }, hasPriority };

    const topEdge = findQuad(buildQuads({}, [obstacle]), [0, 1, 0]);

    expect(enclosePoints(topEdge.corners).max[0]).toBe(expectedXMm);
  });
});

describe('handle groove', () => {
  test.each([
    ['top', { min: [0, 682, 0], max: [400, 700, 18] }],
    ['bottom', { min: [0, 0, 0], max: [400, 18, 18] }],
    ['left', { min: [0, 0, 0], max: [18, 700, 18] }],
    ['right', { min: [382, 0, 0], max: [400, 700, 18] }],
  ])('slopes the %s edge at 45°', (grooveEdge, expectedBounds) => {
    expect(enclosePoints(findSlope(buildQuads({ grooveEdge })).corners)).toEqual(expectedBounds);
  });

  test('keeps the outer face at full size', () => {
    const outerFace = findQuad(buildQuads({ grooveEdge: 'top' }), [0, 0, 1]);

    expect(enclosePoints(outerFace.corners)).toEqual({ min: [0, 0, 18], max: [400, 700, 18] });
  });

  test.each([true, false])('bands the slope if bandEdges.top is true (%s)', (isBanded) => {
    const quads = buildQuads({
      grooveEdge: 'top',
      bandEdges: { ...BOARD.bandEdges, top: isBanded },
    });

    expect(hasDecor(findSlope(quads))).toBe(isBanded);
  });
});

describe('grain', () => {
  test.each([
    ['height', [0, 1, 0]],
    ['width', [1, 0, 0]],
  ])('follows grainAxis %s on the large face', (grainAxis, expectedDirection) => {
    const quads = buildQuads({ finish: 'woodgrain', grainAxis });

    expect(findQuad(quads, [0, 0, 1]).surface.grainDirection).toEqual(expectedDirection);
  });

  test('runs along the length of a band', () => {
    const quads = buildQuads({ finish: 'woodgrain', grainAxis: 'height' });

    expect(findQuad(quads, [0, 1, 0]).surface.grainDirection).toEqual([1, 0, 0]);
  });

  test('is absent from a coloured board', () => {
    expect(findQuad(buildQuads({}), [0, 0, 1]).surface.grainDirection).toBeNull();
  });
});
