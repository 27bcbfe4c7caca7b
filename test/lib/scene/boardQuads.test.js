import * as fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { enclosePoints } from '../../../lib/geometry/points';
import { buildBoardQuads } from '../../../lib/scene/boardQuads';
import { bandEdgesArbitrary } from './support/sceneArbitraries';

const BOARD = {
  plane: 'front',
  xMm: 0,
  yMm: 0,
  zMm: 0,
  widthMm: 400,
  heightMm: 700,
  thicknessMm: 18,
  finish: 'coloured',
  decor: { color: '#FF0000' },
  grainAxis: 'height',
  grooveEdge: null,
  bandEdges: { top: true, right: true, bottom: true, left: true },
};
const EDGE_NORMALS_BY_PLANE = {
  front: { top: [0, 1, 0], right: [1, 0, 0], bottom: [0, -1, 0], left: [-1, 0, 0] },
  side: { top: [0, 1, 0], right: [0, 0, 1], bottom: [0, -1, 0], left: [0, 0, -1] },
  horizontal: { top: [0, 0, 1], right: [1, 0, 0], bottom: [0, 0, -1], left: [-1, 0, 0] },
};

function buildQuads(fields, intersectingBoards = []) {
  const part = { ...BOARD, ...fields };
  return buildBoardQuads(part, part, intersectingBoards);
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

  test('has the colour of a band that differs from the board', () => {
    const quads = buildBoardQuads(BOARD, { finish: 'coloured', decor: { color: '#0000FF' } }, []);

    expect(findQuad(quads, [0, 1, 0]).surface.color).toEqual([0, 0, 1]);
  });

  test('adds no face that could z-fight with the board', () => {
    expect(buildQuads({})).toHaveLength(6);
  });

  test('stops where the edge enters another part', () => {
    const otherBoard = {
      box: { minX: 300, maxX: 500, minY: -50, maxY: 800, minZ: -50, maxZ: 50 },
      hasPriority: false,
    };

    const topEdge = findQuad(buildQuads({}, [otherBoard]), [0, 1, 0]);

    expect(enclosePoints(topEdge.corners)).toEqual({
      minX: 0,
      maxX: 300,
      minY: 700,
      maxY: 700,
      minZ: 0,
      maxZ: 18,
    });
  });

  test.each([
    [true, 300],
    [false, 400],
  ])('beside a coplanar face with hasPriority %s ends at x = %i', (hasPriority, expectedXMm) => {
    const otherBoard = {
      box: { minX: 300, maxX: 500, minY: -50, maxY: 700, minZ: -50, maxZ: 50 },
      hasPriority,
    };

    const topEdge = findQuad(buildQuads({}, [otherBoard]), [0, 1, 0]);

    expect(enclosePoints(topEdge.corners).maxX).toBe(expectedXMm);
  });
});

describe('handle groove', () => {
  test.each([
    ['top', { minX: 0, maxX: 400, minY: 682, maxY: 700, minZ: 0, maxZ: 18 }],
    ['bottom', { minX: 0, maxX: 400, minY: 0, maxY: 18, minZ: 0, maxZ: 18 }],
    ['left', { minX: 0, maxX: 18, minY: 0, maxY: 700, minZ: 0, maxZ: 18 }],
    ['right', { minX: 382, maxX: 400, minY: 0, maxY: 700, minZ: 0, maxZ: 18 }],
  ])('slopes the %s edge at 45°', (grooveEdge, expectedBox) => {
    expect(enclosePoints(findSlope(buildQuads({ grooveEdge })).corners)).toEqual(expectedBox);
  });

  test('keeps the outer face at full size', () => {
    const outerFace = findQuad(buildQuads({ grooveEdge: 'top' }), [0, 0, 1]);

    expect(enclosePoints(outerFace.corners)).toEqual({
      minX: 0,
      maxX: 400,
      minY: 0,
      maxY: 700,
      minZ: 18,
      maxZ: 18,
    });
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
