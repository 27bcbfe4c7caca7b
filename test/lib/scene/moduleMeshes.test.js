import * as fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { getHandleBox, isFrontPart, listDrawnParts } from '../../../lib/furniture/drawnParts';
import { addCustomPart } from '../../../lib/furniture/partEdits';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { extendBox, isInside, isOverlapping, mergeBoxes } from '../../../lib/geometry/boxes';
import { enclosePoints } from '../../../lib/geometry/points';
import { buildFixtureQuads, listFixtures } from '../../../lib/scene/fixtureQuads';
import {
  buildGroupQuads,
  buildModuleMesh,
  FIXTURE_GROUP_KEY,
  getModuleMesh,
} from '../../../lib/scene/moduleMeshes';
import { buildTestDecor } from '../../support/cutListFixtures';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  buildWithOptions,
  findPart,
  listRoleParts,
} from '../furniture/support/inspectParts';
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
  const partQuads = Object.values(groupBy(listDrawnParts(module), 'groupKey'))
    .reverse()
    .flatMap((parts) => buildGroupQuads(module, parts));
  const quads = sortBy(
    [...listFixtures(module).flatMap(buildFixtureQuads), ...partQuads],
    ({ surface }) => surface.material === 'glass',
  );
  return range(mesh.vertexArrays.indices.length / 3).map((faceIndex) => ({
    partKey: quads[Math.floor(faceIndex / 2)]?.partKey ?? null,
    corners: readTriangle(mesh, faceIndex),
    normal: readTriangle(mesh, faceIndex, 'normal')[0],
    color: readTriangle(mesh, faceIndex, 'baseColor')[0],
  }));
}

function getDrawnBox(triangles, partKey) {
  return enclosePoints(
    triangles.filter((triangle) => triangle.partKey === partKey).flatMap(({ corners }) => corners),
  );
}

function getMirrorThicknessMm(part) {
  return part.hasMirror ? 4 : 0;
}

function isWoundClockwise({ corners, normal }) {
  const [a, b] = [1, 2].map((index) => vec3.subtract([], corners[index], corners[0]));
  return vec3.dot(vec3.cross([], a, b), normal) < 0;
}

function listGroupKeys(module) {
  return buildModuleMesh(module).ranges.map(({ groupKey }) => groupKey);
}

test('returns one range for each door, and then one for the carcass', () => {
  expect(listGroupKeys(buildTestModule('wall'))).toEqual(['door2', 'door1', null]);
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
        const { minZ, maxZ } = getDrawnBox(triangles, front.key);
        expect(minZ).toBeGreaterThanOrEqual(module.depthMm);
        expect(maxZ - minZ).toBe(front.thicknessMm + getMirrorThicknessMm(front));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws no board face, banded or not, inside another board', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const boards = listDrawnParts(module).filter((part) => part.finish !== 'metal');
      const solids = boards.map((part) => ({ key: part.key, ...getPartBox(part) }));
      const quads = Object.values(groupBy(boards, 'groupKey')).flatMap((parts) =>
        buildGroupQuads(module, parts),
      );

      const buriedQuads = quads.filter((quad) =>
        solids.some(
          (solid) =>
            solid.key !== quad.partKey && isOverlapping(enclosePoints(quad.corners), solid),
        ),
      );

      expect(buriedQuads).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws each part inside its own box and that of its handle', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const trianglesByKey = groupBy(listTriangles(module), 'partKey');

      for (const part of listDrawnParts(module)) {
        const expectedBox = mergeBoxes(
          extendBox(getPartBox(part), 'z', 1, getMirrorThicknessMm(part)),
          getHandleBox(module, part) ?? getPartBox(part),
        );
        const drawnBox = getDrawnBox(trianglesByKey[part.key], part.key);
        expect(
          isInside(
            mapValues(drawnBox, (levelMm) => round(levelMm, 2)),
            expectedBox,
          ),
        ).toBe(true);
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
        .filter((corner) => vec3.distance(corner, center) > radius + FLOAT32_TOLERANCE_MM);

      expect(outsideCorners).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws a coloured front in the colour of its decor', () => {
  const module = buildWithOptions('wall', {
    frontFinish: 'coloured',
    frontDecor: buildTestDecor('Blue', { finish: 'coloured', color: '#0000FF' }),
  });

  expect(
    listTriangles(module).find(({ partKey }) => partKey === findPart(module, 'door1').key).color,
  ).toEqual([0, 0, 1]);
});

test('raises a spice rack rail by railClearanceMm', () => {
  const module = buildTestModule('spiceRack', { railClearanceMm: 40 });
  const [rail] = listRoleParts(module, 'rail');

  expect(getDrawnBox(listTriangles(module), rail.key).minY).toBe(rail.yMm + 40);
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

  expect(quads).toMatchObject([
    { partKey: findPart(module, 'door1').key, gapMm: 4, normals: Array(4).fill([0, 0, 1]) },
  ]);
});

test('does not draw a custom part', () => {
  const fields = { name: 'Spare', widthMm: 300, heightMm: 300, thicknessMm: 15 };
  const module = buildTestModule('base');

  expect(listTriangles(addCustomPart(module, fields))).toEqual(listTriangles(module));
});

describe('glazed doors', () => {
  function listDoorMaterials(frontStyle) {
    const module = buildWithOptions('wall', { frontStyle });
    const quads = buildGroupQuads(module, [findPart(module, 'door1')]);
    return new Set(quads.map(({ surface }) => surface.material));
  }

  test.each(['glass', 'mirror'])('a %s door has a pane of that material', (frontStyle) => {
    expect(listDoorMaterials(frontStyle)).toEqual(new Set(['plain', frontStyle]));
  });

  test('the glass of each door has its own range', () => {
    const { ranges } = buildModuleMesh(buildWithOptions('wall', { frontStyle: 'glass' }));

    expect(ranges.filter(({ isGlass }) => isGlass)).toMatchObject([
      { groupKey: 'door2' },
      { groupKey: 'door1' },
    ]);
  });
});

describe('fixtures', () => {
  test('stands a sink on the worktop', () => {
    expect(getDrawnBox(listTriangles(buildPreset('sinkBase')), null).minY).toBe(740);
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

  test('rebuilds the mesh when railClearanceMm changes', () => {
    const module = buildTestModule('spiceRack');

    expect(getModuleMesh({ ...module, railClearanceMm: 0 })).not.toBe(getModuleMesh(module));
  });
});
