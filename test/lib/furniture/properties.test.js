import { sample } from 'fast-check';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { isFrontPart } from '../../../lib/furniture/drawnParts';
import { getPartName, getPartTitle } from '../../../lib/furniture/labels';
import { findMinimumMm, SIZE_FIELDS } from '../../../lib/furniture/minimumSize';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { VARIANTS_BY_KIND } from '../../../lib/furniture/schemas';
import { createI18n } from '../../../locales';
import { listRoleParts, matchMinimum } from './support/inspectParts';
import { createModuleArbitrary } from './support/moduleArbitraries';

const SAMPLE_COUNT = 100;
const MINIMUM_SIZE_SAMPLE_COUNT = 24;
const GROOVE_INSERT_MM = 7;
// The axes along which a part may enter a groove.
const GROOVE_AXES = { back: ['X', 'Y'], drawerBottom: ['X', 'Z'] };

// Generating a module costs more than checking it, so the properties share seeded samples.
function sampleModules(kind, variants) {
  return sample(createModuleArbitrary(kind, variants), SAMPLE_COUNT);
}

function getOverlapMm(a, b, axis) {
  return Math.min(a[`max${axis}`], b[`max${axis}`]) - Math.max(a[`min${axis}`], b[`min${axis}`]);
}

function doBoxesIntersect(a, b) {
  return (
    a.minX < b.maxX &&
    b.minX < a.maxX &&
    a.minY < b.maxY &&
    b.minY < a.maxY &&
    a.minZ < b.maxZ &&
    b.minZ < a.maxZ
  );
}

function listIntersections({ parts }) {
  const boxes = parts.map((part) => ({
    ...getPartBox(part),
    key: part.key,
    grooveAxes: part.key.startsWith('tray') ? [] : (GROOVE_AXES[part.role] ?? []),
  }));
  const isGrooved = (a, b) =>
    [...a.grooveAxes, ...b.grooveAxes].some((axis) => getOverlapMm(a, b, axis) <= GROOVE_INSERT_MM);
  return boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter((b) => doBoxesIntersect(a, b) && !isGrooved(a, b))
      .map((b) => [a.key, b.key]),
  );
}

function listInvalidParts({ parts }) {
  return parts.filter(({ widthMm, heightMm, thicknessMm, xMm, yMm, zMm }) => {
    const sizesMm = [widthMm, heightMm, thicknessMm];
    return Math.min(...sizesMm) < 1 || ![...sizesMm, xMm, yMm, zMm].every(Number.isInteger);
  });
}

describe.each(Object.keys(VARIANTS_BY_KIND))('any %s', (kind) => {
  const modules = sampleModules(kind);
  const smallestModules = modules.slice(0, MINIMUM_SIZE_SAMPLE_COUNT).flatMap((module) =>
    SIZE_FIELDS.map((field) => ({
      field,
      module: rebuildModule(module, { [field]: findMinimumMm(module, field) }),
    })),
  );

  test('has parts of whole positive millimetres', () => {
    modules.forEach((module) => expect(listInvalidParts(module)).toEqual([]));
  });

  test('has no intersecting parts, grooves aside', () => {
    modules.forEach((module) => expect(listIntersections(module)).toEqual([]));
  });

  test('has valid, separate parts at its minimum size', () => {
    smallestModules.forEach(({ module }) =>
      expect([...listInvalidParts(module), ...listIntersections(module)]).toEqual([]),
    );
  });

  test('is refused 1 mm under its minimum size, with the minimum named', () => {
    smallestModules.forEach(({ module, field }) =>
      expect(() => rebuildModule(module, { [field]: module[field] - 1 })).toThrow(
        matchMinimum(field, module[field]),
      ),
    );
  });

  test('has a distinct translated title and name for each part', () => {
    const { t } = createI18n('pt-BR');
    modules.forEach(({ parts }) => {
      const labels = parts.map((part) => `${getPartTitle(t, part)} ${getPartName(t, part)}`);
      expect(new Set(labels.filter((label) => !label.includes('furniture.'))).size).toBe(
        parts.length,
      );
    });
  });

  test('has no back, panel or cover that exceeds a sheet', () => {
    modules.forEach(({ parts }) => {
      const oversizeParts = parts.filter(({ role, widthMm, heightMm, grainLocked }) => {
        const fitsUpright = widthMm <= 1840 && heightMm <= 2750;
        const fitsRotated = !grainLocked && widthMm <= 2750 && heightMm <= 1840;
        return ['back', 'cover', 'slat'].includes(role) && !fitsUpright && !fitsRotated;
      });
      expect(oversizeParts).toEqual([]);
    });
  });

  test('has its closed fronts outside the carcass, drawers behind doors aside', () => {
    modules.forEach(({ parts, depthMm }) => {
      const fronts = parts.filter((part) =>
        kind === 'wardrobe' ? part.role === 'door' : isFrontPart(part),
      );
      expect(fronts.filter((front) => front.zMm < depthMm)).toEqual([]);
    });
  });
});

function listDrawerBoxes({ parts }) {
  return parts.filter((part) => part.groupKey?.includes('drawer')).map(getPartBox);
}

test('the bays of a wardrobe are equal to 1 mm, and sum with its uprights to the width', () => {
  sampleModules('wardrobe').forEach(({ parts, widthMm }) => {
    const uprights = sortBy(
      parts.filter(({ key }) => /^(leftSide|rightSide|divider\d)$/.test(key)),
      'xMm',
    );
    const bayWidthsMm = uprights
      .slice(1)
      .map((upright, index) => upright.xMm - getPartBox(uprights[index]).maxX);
    expect(Math.max(...bayWidthsMm) - Math.min(...bayWidthsMm)).toBeLessThanOrEqual(1);
    expect(sum(bayWidthsMm) + sumBy(uprights, 'thicknessMm')).toBe(widthMm);
  });
});

test('the drawers of a wardrobe clear its open hinged doors', () => {
  sampleModules('wardrobe', ['hinged']).forEach((module) => {
    const openDoors = listRoleParts(module, 'door').map(({ xMm, widthMm, thicknessMm, motion }) => {
      const minX = motion.edge === 'left' ? xMm : xMm + widthMm - thicknessMm;
      return { minX, maxX: minX + thicknessMm };
    });
    const blockedBoxes = listDrawerBoxes(module).filter((box) =>
      openDoors.some((door) => getOverlapMm(box, door, 'X') > 0),
    );
    expect(blockedBoxes).toEqual([]);
  });
});

test('each drawer of a wardrobe is uncovered by opening one sliding door', () => {
  sampleModules('wardrobe', ['sliding']).forEach((module) => {
    const doors = listRoleParts(module, 'door');
    const arrangements = doors.map((openDoor) =>
      doors.map((door) =>
        getPartBox(door === openDoor ? { ...door, xMm: door.xMm + door.motion.travelMm } : door),
      ),
    );
    const blockedBoxes = listDrawerBoxes(module).filter((box) =>
      arrangements.every((doorBoxes) => doorBoxes.some((door) => getOverlapMm(box, door, 'X') > 0)),
    );
    expect(blockedBoxes).toEqual([]);
  });
});
