import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { countHardware } from '../../../lib/cutList/countHardware';
import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { buildCortecloudJson } from '../../../lib/cutList/exports/cortecloudJson';
import { listOrderLines } from '../../../lib/cutList/exports/orderLines';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { EDGES, getPartBox, PLANE_AXES } from '../../../lib/furniture/partGeometry';
import { getFace, isInside, isOverlapping, setRange } from '../../../lib/geometry/boxes';
import { deriveMachining } from '../../../lib/machining/operations';
import { isBoard } from '../../../lib/materials/surfaces';
import { CUTTING_SETTINGS, t } from '../../support/cutListFixtures';
import { listCatalogueModules, listRandomModules } from '../../support/machiningSamples';

const SHELF_ROLES = ['shelf', 'shoeShelf', 'dishShelf'];

/** Returns [{ part, box, ...operation }] for the operations of those types in module. */
function listPlacedOperations(module, ...types) {
  return [...deriveMachining(module)].flatMap(([part, operations]) =>
    operations
      .filter(({ type }) => types.includes(type))
      .map((operation) => ({ ...operation, part, box: getPartBox(part) })),
  );
}

function getGrooveBox({ part, box, face, edge, distanceMm, widthMm, depthMm }) {
  const axes = PLANE_AXES[part.plane];
  const createRange = (axis, direction, fromMm, toMm) => {
    const [min, max] = sortBy(
      [fromMm, toMm].map((mm) => getFace(box, axis, direction) - direction * mm),
    );
    return { min, max };
  };
  const crossAxis = edge === 'left' || edge === 'right' ? axes.width : axes.height;
  const direction = edge === 'right' || edge === 'top' ? 1 : -1;
  return setRange(
    setRange(box, crossAxis, createRange(crossAxis, direction, distanceMm, distanceMm + widthMm)),
    axes.thickness,
    createRange(axes.thickness, face, 0, depthMm),
  );
}

function intersectBoxes(a, b) {
  return mapValues(a, (value, key) => (key.startsWith('min') ? Math.max : Math.min)(value, b[key]));
}

function countHardwareOfType(module, type) {
  return sumBy(countHardware([module]), (item) => (item.type === type ? item.qty : 0));
}

function countPositions(module, type) {
  return sumBy(listPlacedOperations(module, type), ({ positionsMm }) => positionsMm.length);
}

/** Returns the { x, y } of each cup hole in module coordinates. */
function listCupPoints({ box, edge, distanceMm, positionsMm }) {
  return positionsMm.map(
    (positionMm) =>
      ({
        left: { x: box.minX + distanceMm, y: box.minY + positionMm },
        right: { x: box.maxX - distanceMm, y: box.minY + positionMm },
        bottom: { x: box.minX + positionMm, y: box.minY + distanceMm },
        top: { x: box.minX + positionMm, y: box.maxY - distanceMm },
      })[edge],
  );
}

/**
 * Hangs a drilled Cortecloud part as a door, with face "i" inwards and its drilled edge on the hinged
 * side. Seen from the room, its corners 0 to 3 then run clockwise. Returns its holes in module coordinates.
 */
function listHungHoles({ machining: { verticalDrills } }, { box, edge, distanceMm }) {
  const clockwiseCorners = [
    { x: box.minX, y: box.maxY, inwardX: 1, inwardY: -1 },
    { x: box.maxX, y: box.maxY, inwardX: -1, inwardY: -1 },
    { x: box.maxX, y: box.minY, inwardX: -1, inwardY: 1 },
    { x: box.minX, y: box.minY, inwardX: 1, inwardY: 1 },
  ];
  // Edge n runs from corner n to the next: C1, L1, C2, L2.
  const isAlongLength = verticalDrills.every(({ y }) => y === distanceMm);
  const drilledEdgeIndex = (isAlongLength ? [0, 0, 2, 2] : [3, 1, 1, 3])[verticalDrills[0].corner];
  const turnCount = (EDGES.indexOf(edge) - drilledEdgeIndex + 4) % 4;
  return verticalDrills.map((drill) => {
    const { x, y, inwardX, inwardY } = clockwiseCorners[(drill.corner + turnCount) % 4];
    const [acrossMm, upMm] = turnCount % 2 === 0 ? [drill.x, drill.y] : [drill.y, drill.x];
    return { x: x + inwardX * acrossMm, y: y + inwardY * upMm };
  });
}

function exportCortecloudParts(module) {
  const cutList = buildWorkshopCutList([module], CUTTING_SETTINGS);
  const { parts } = JSON.parse(buildCortecloudJson(cutList, { t, projectName: 'Kitchen' }));
  return listOrderLines(cutList, ['groove', 'cup']).flatMap(({ units }, index) =>
    units.map(({ part }) => ({ part, exportedPart: parts[index] })),
  );
}

describe.each([
  ['the version 1 catalogue', listCatalogueModules, 95],
  ['random modules', () => listRandomModules(12), 150],
])('%s', (_, listModules, minModuleCount) => {
  let modules;

  beforeAll(async () => {
    modules = await listModules();
  });

  /** Expects no case of listCases(module), which are { isValid, ... }, to fail, and many to exist. */
  function expectValidCases(listCases) {
    const cases = modules.flatMap((module) =>
      listCases(module).map((fields) => ({ presetKey: module.presetKey, ...fields })),
    );
    expect(cases.filter(({ isValid }) => !isValid).slice(0, 3)).toEqual([]);
    expect(cases.length).toBeGreaterThanOrEqual(minModuleCount);
  }

  test('wherever a back or a drawer bottom enters a board, it lies in a groove', () => {
    expectValidCases((module) => {
      const grooves = listPlacedOperations(module, 'groove');
      const [panels, boards] = partition(listDrawnParts(module), ({ type }) =>
        ['back', 'drawerBottom'].includes(type),
      );
      return panels.flatMap((panel) =>
        boards
          .filter((board) => isOverlapping(getPartBox(board), getPartBox(panel)))
          .map((board) => {
            const overlap = intersectBoxes(getPartBox(board), getPartBox(panel));
            const isValid = grooves.some(
              (groove) => groove.part === board && isInside(overlap, getGrooveBox(groove)),
            );
            return { panel: panel.label, board: board.label, overlap, isValid };
          }),
      );
    });
  });

  test('every hinge that is bought has a cup and a plate', () => {
    expectValidCases((module) => {
      const counts = [
        countHardwareOfType(module, 'hinge'),
        countPositions(module, 'cup'),
        countPositions(module, 'plate'),
      ];
      return [{ counts, isValid: uniq(counts).length === 1 }];
    });
  });

  test('every pair of slides has two heights', () => {
    expectValidCases((module) => {
      const counts = [2 * countHardwareOfType(module, 'slide'), countPositions(module, 'slide')];
      return [{ counts, isValid: counts[0] === counts[1] }];
    });
  });

  test('every shelf and rod has its height on the boards beside it', () => {
    expectValidCases((module) => {
      const heightsMm = listPlacedOperations(module, 'shelf', 'fixedShelf', 'rod').flatMap(
        ({ box, positionsMm }) => positionsMm.map((positionMm) => box.minY + positionMm),
      );
      return module.parts
        .filter(
          ({ role, type }) => ['hanger', ...SHELF_ROLES].includes(role) && type !== 'floatingShelf',
        )
        .map(({ label, yMm }) => ({
          label,
          isValid: heightsMm.filter((heightMm) => heightMm === yMm).length >= 2,
        }));
    });
  });

  test('no hinge arm meets a shelf on the same face', () => {
    expectValidCases((module) => {
      const shelfBoxes = module.parts
        .filter(({ role }) => SHELF_ROLES.includes(role))
        .map(getPartBox);
      return listPlacedOperations(module, 'plate')
        .filter(({ part }) => part.plane === 'side')
        .flatMap(({ part, box, face, positionsMm }) =>
          positionsMm.map((positionMm) => {
            const [x, y] = [getFace(box, 'x', face) + 10 * face, box.minY + positionMm];
            const arm = { ...box, minX: x, maxX: x, minY: y - 20, maxY: y + 20 };
            return {
              label: part.label,
              positionMm,
              isValid: !shelfBoxes.some((shelfBox) => isOverlapping(shelfBox, arm)),
            };
          }),
        );
    });
  });

  test('the cups of a door lie inside it and apart', () => {
    expectValidCases((module) =>
      listPlacedOperations(module, 'cup').map(({ part, edge, positionsMm }) => {
        const lengthMm = edge === 'left' || edge === 'right' ? part.heightMm : part.widthMm;
        const centres = [-17.5, ...positionsMm, lengthMm + 17.5];
        return {
          lengthMm,
          positionsMm,
          isValid: centres.slice(1).every((centre, index) => centre - centres[index] > 35),
        };
      }),
    );
  });

  test("each hole of Cortecloud's file maps back to the same point of the module", () => {
    expectValidCases((module) => {
      const exportedParts = exportCortecloudParts(module);
      return listPlacedOperations(module, 'cup')
        .filter(({ part }) => isBoard(part) && !part.isDoubled)
        .map((cup) => {
          const { exportedPart } = exportedParts.find(({ part }) => part === cup.part);
          const points = sortBy(listHungHoles(exportedPart, cup), ['x', 'y']);
          const expectedPoints = listCupPoints(cup);
          return { points, expectedPoints, isValid: isEqual(points, expectedPoints) };
        });
    });
  });
});
