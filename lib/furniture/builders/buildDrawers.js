import range from 'lodash/range';
import { buildFront } from './buildFront';
import { getBackThicknessMm, getGrooveInsertMm, getThicknessMm, requireSpace } from './drafts';

const SLIDE = { minMm: 250, maxMm: 650, stepMm: 50, rearClearanceMm: 10 };
// The box stops this far short of its front, above and below.
const BOX_MARGIN_MM = 20;
const CARCASS_CLEARANCE_MM = 3;
const BOTTOM_OFFSET_MM = 10;
const MIN_INNER_WIDTH_MM = 50;
const MIN_INNER_HEIGHT_MM = 25;

/**
 * Returns { front, box } for anything on slides: its front, and the bounds of what runs in opening.
 * frontFields are those of buildFront.
 */
export function buildPullOut(module, opening, frontFields) {
  const { slideClearanceMm } = module.constructionOptions;
  const availableMm = opening.maxZ - opening.minZ - SLIDE.rearClearanceMm;
  requireSpace(availableMm, SLIDE.minMm);
  const slideMm = Math.min(SLIDE.maxMm, availableMm - (availableMm % SLIDE.stepMm));
  const front = buildFront(module, {
    ...frontFields,
    role: 'drawerFront',
    motion: { type: 'slide', axis: 'z', travelMm: slideMm },
    grooveEdge: 'top',
  });
  const box = {
    ...opening,
    minX: opening.minX + slideClearanceMm,
    maxX: opening.maxX - slideClearanceMm,
    minZ: opening.maxZ - slideMm,
  };
  return { front, box };
}

export function listSlideItems(box) {
  return [{ type: 'slide', lengthMm: box.maxZ - box.minZ, qty: 1 }];
}

function buildDrawerBox(module, groupKey, box) {
  const [leftMm, rightMm, rearMm, frontMm] = ['leftSide', 'rightSide', 'rearEnd', 'frontEnd'].map(
    (name) => getThicknessMm(module, `${groupKey}.${name}`),
  );
  const minX = box.minX + leftMm;
  const maxX = box.maxX - rightMm;
  const minZ = box.minZ + rearMm;
  const maxZ = box.maxZ - frontMm;
  const bottomKey = `${groupKey}.bottom`;
  const bottomBox = {
    minX: minX - getGrooveInsertMm(leftMm),
    maxX: maxX + getGrooveInsertMm(rightMm),
    minY: box.minY + BOTTOM_OFFSET_MM,
    maxY: box.minY + BOTTOM_OFFSET_MM + getBackThicknessMm(module, bottomKey),
    minZ: minZ - getGrooveInsertMm(rearMm),
    maxZ: maxZ + getGrooveInsertMm(frontMm),
  };
  requireSpace(maxX - minX, MIN_INNER_WIDTH_MM);
  requireSpace(box.maxY - bottomBox.maxY, MIN_INNER_HEIGHT_MM);

  const buildWall = (name, plane, wallBox, hardwareItems) => ({
    key: `${groupKey}.${name}`,
    role: 'drawerBox',
    plane,
    box: wallBox,
    bandedEdges: plane === 'side' ? ['top', 'bottom'] : ['top'],
    grainAxis: 'width',
    groupKey,
    hardwareItems,
  });
  return [
    buildWall('leftSide', 'side', { ...box, maxX: minX }, listSlideItems(box)),
    buildWall('rightSide', 'side', { ...box, minX: maxX }),
    buildWall('frontEnd', 'front', { ...box, minX, maxX, minZ: maxZ }),
    buildWall('rearEnd', 'front', { ...box, minX, maxX, maxZ: minZ }),
    {
      key: bottomKey,
      role: 'drawerBottom',
      plane: 'horizontal',
      material: 'back',
      box: bottomBox,
      groupKey,
    },
  ];
}

/**
 * Returns count drawers, numbered from the top, whose fronts share face and whose boxes run in
 * opening. With isInner the fronts stand at the front of opening, inside the carcass.
 */
export function buildDrawers(module, { keyPrefix = '', opening, face, count, isInner = false }) {
  const heightMm = face.maxY - face.minY;
  return range(count).flatMap((index) => {
    const groupKey = `${keyPrefix}drawer${index + 1}`;
    const maxY = face.maxY - Math.ceil((index * heightMm) / count);
    const { front, box } = buildPullOut(module, opening, {
      key: `${groupKey}.front`,
      groupKey,
      face: { ...face, minY: maxY - Math.floor(heightMm / count), maxY },
      innerZMm: isInner ? opening.maxZ : undefined,
    });
    return [
      { ...front, grainAxis: 'width' },
      ...buildDrawerBox(module, groupKey, {
        ...box,
        minY: Math.max(front.box.minY + BOX_MARGIN_MM, opening.minY + CARCASS_CLEARANCE_MM),
        maxY: Math.min(front.box.maxY - BOX_MARGIN_MM, opening.maxY - CARCASS_CLEARANCE_MM),
      }),
    ];
  });
}
