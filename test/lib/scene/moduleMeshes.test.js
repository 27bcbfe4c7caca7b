import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { getHandleBox, isFrontPart, listDrawnParts } from '../../../lib/furniture/drawnParts';
import { addCustomPart } from '../../../lib/furniture/partEdits';
import {
  convertToBounds,
  encloseBounds,
  enclosePoints,
  getPartBounds,
} from '../../../lib/scene/bounds';
import {
  buildGroupQuads,
  buildModuleMesh,
  findPartKey,
  FIXTURE_GROUP_KEY,
  getModuleMesh,
} from '../../../lib/scene/moduleMeshes';
import { AXES, CROSS_AXES, getDotProduct, subtractVectors, Y, Z } from '../../../lib/scene/vectors';
import { buildTestModule } from '../../support/seedRecords';
import { buildWithOptions, listRoleParts } from '../furniture/support/inspectParts';
import { moduleArbitrary } from './support/sceneArbitraries';

const PROPERTY_OPTIONS = { numRuns: 40 };
const FLOAT32_TOLERANCE_MM = 0.01;

function readTriangle({ vertexArrays: { indices, attributes } }, faceIndex, name = 'position') {
  return range(3).map((cornerIndex) => {
    const offset = indices[faceIndex * 3 + cornerIndex] * 3;
    return [...attributes[name].array.subarray(offset, offset + 3)];
  });
}

/** Returns { partKey, corners, normal, color } for each triangle that is drawn for module. */
function listTriangles(module) {
  const mesh = buildModuleMesh(module);
  return range(mesh.vertexArrays.indices.length / 3).map((faceIndex) => ({
    partKey: findPartKey(mesh, faceIndex),
    corners: readTriangle(mesh, faceIndex),
    normal: readTriangle(mesh, faceIndex, 'normal')[0],
    color: readTriangle(mesh, faceIndex, 'baseColor')[0],
  }));
}

function getDrawnBounds(triangles, partKey) {
  return enclosePoints(
    triangles.filter((triangle) => triangle.partKey === partKey).flatMap(({ corners }) => corners),
  );
}

function isWithin(inner, outer) {
  return AXES.every(
    (axis) =>
      inner.min[axis] >= outer.min[axis] - FLOAT32_TOLERANCE_MM &&
      inner.max[axis] <= outer.max[axis] + FLOAT32_TOLERANCE_MM,
  );
}

function isPenetrating(quad, solid) {
  const { min, max } = enclosePoints(quad.corners);
  return AXES.every((axis) => min[axis] < solid.max[axis] && max[axis] > solid.min[axis]);
}

function isWoundClockwise({ corners, normal }) {
  const a = subtractVectors(corners[1], corners[0]);
  const b = subtractVectors(corners[2], corners[0]);
  return (
    getDotProduct(
      CROSS_AXES.map(([u, v]) => a[u] * b[v] - a[v] * b[u]),
      normal,
    ) < 0
  );
}

function listGroupKeys(module) {
  return buildModuleMesh(module).ranges.map(({ groupKey }) => groupKey);
}

test('returns one range for the carcass and one for each door', () => {
  expect(listGroupKeys(buildTestModule('wall'))).toEqual([null, 'door1', 'door2']);
});

test('draws each closed outer front proud of the carcass at full thickness', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const parts = module.parts.map((part) => ({ ...part, hardwareItems: [] }));
      const outerFronts = parts.filter((part) =>
        module.kind === 'wardrobe' ? part.role === 'door' : isFrontPart(part),
      );
      const triangles = listTriangles({ ...module, parts });

      for (const front of outerFronts) {
        const { min, max } = getDrawnBounds(triangles, front.key);
        expect(min[Z]).toBeGreaterThanOrEqual(module.depthMm);
        expect(max[Z] - min[Z]).toBe(front.thicknessMm);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws no board face, banded or not, inside another board', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const boards = listDrawnParts(module).filter((part) => part.finish !== 'metal');
      const solids = boards.map((part) => ({ key: part.key, ...getPartBounds(part) }));
      const quads = Object.values(groupBy(boards, 'groupKey')).flatMap((parts) =>
        buildGroupQuads(module, parts),
      );

      const buriedQuads = quads.filter((quad) =>
        solids.some((solid) => solid.key !== quad.partKey && isPenetrating(quad, solid)),
      );

      expect(buriedQuads).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('maps each faceIndex to the part that contains the triangle', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const trianglesByKey = groupBy(listTriangles(module), 'partKey');

      for (const part of listDrawnParts(module)) {
        const handleBox = getHandleBox(module, part);
        const expectedBounds = encloseBounds([
          getPartBounds(part),
          ...(handleBox ? [convertToBounds(handleBox)] : []),
        ]);
        expect(isWithin(getDrawnBounds(trianglesByKey[part.key], part.key), expectedBounds)).toBe(
          true,
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('winds each triangle counter-clockwise about its normal', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      expect(listTriangles(module).filter(isWoundClockwise)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('encloses every vertex in the bounding sphere', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const { center, radius } = buildModuleMesh(module).boundingSphere;

      const outsideCorners = listTriangles(module)
        .flatMap(({ corners }) => corners)
        .filter(
          (corner) =>
            Math.hypot(...subtractVectors(corner, center)) > radius + FLOAT32_TOLERANCE_MM,
        );

      expect(outsideCorners).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws a coloured front in the chosen shade', () => {
  const module = buildWithOptions('wall', { frontFinish: 'coloured', frontShade: '#0000FF' });

  expect(listTriangles(module).find(({ partKey }) => partKey === 'door1').color).toEqual([0, 0, 1]);
});

test('raises a spice rack rail by railClearanceMm', () => {
  const module = buildTestModule('spiceRack', { railClearanceMm: 40 });
  const [rail] = listRoleParts(module, 'rail');

  expect(getDrawnBounds(listTriangles(module), rail.key).min[Y]).toBe(rail.yMm + 40);
});

test.each([
  ['base', 'foot'],
  ['wardrobe', 'hanger'],
])('draws the %s module’s %s round', (kind, role) => {
  const module = buildTestModule(kind);

  const quads = buildGroupQuads(module, listRoleParts(module, role));

  expect(quads.some(({ normals }) => normals[0] !== normals[1])).toBe(true);
});

test('gives the door gap to the outer face of a door only', () => {
  const module = buildWithOptions('base', { doorGapMm: 4 });

  const quads = buildGroupQuads(module, module.parts).filter((quad) => quad.gapMm);

  expect(quads).toMatchObject([{ partKey: 'door1', gapMm: 4, normals: Array(4).fill([0, 0, 1]) }]);
});

test('does not draw a custom part', () => {
  const fields = { name: 'Spare', widthMm: 300, heightMm: 300, thicknessMm: 15 };
  const module = buildTestModule('base');

  expect(listTriangles(addCustomPart(module, fields))).toEqual(listTriangles(module));
});

describe('fixtures', () => {
  test('lays a worktop, which is no part, on top of a base', () => {
    expect(getDrawnBounds(listTriangles(buildTestModule('base')), null)).toEqual({
      min: [0, 720, 0],
      max: [600, 740, 580],
    });
  });

  test('gives no worktop to a low unit, which has its own top', () => {
    expect(listGroupKeys(buildWithOptions('base', { variant: 'low' }))).not.toContain(
      FIXTURE_GROUP_KEY,
    );
  });

  test.each(['fridge', 'tower'])('draws the appliances of a %s module', (kind) => {
    expect(listGroupKeys(buildTestModule(kind))).toContain(FIXTURE_GROUP_KEY);
  });
});

describe('getModuleMesh', () => {
  test('reuses the mesh of a module that only moved', () => {
    const module = buildTestModule('base');

    expect(getModuleMesh({ ...module, xMm: 500, rotationDeg: 90 })).toBe(getModuleMesh(module));
  });

  test('rebuilds the mesh when the shade changes', () => {
    const module = buildWithOptions('base', { frontFinish: 'coloured' });
    const constructionOptions = { ...module.constructionOptions, frontShade: '#0000FF' };

    expect(getModuleMesh({ ...module, constructionOptions })).not.toBe(getModuleMesh(module));
  });

  test('rebuilds the mesh when railClearanceMm changes', () => {
    const module = buildTestModule('spiceRack');

    expect(getModuleMesh({ ...module, railClearanceMm: 0 })).not.toBe(getModuleMesh(module));
  });
});
