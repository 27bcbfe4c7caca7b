import range from 'lodash/range';
import { GROOVE_INSERT_MM, GROOVE_OFFSET_MM } from './buildCarcass';
import { createPart } from './createPart';

const HINGE_HEIGHT_LIMITS_MM = [900, 1600, 2000, 2400];
const DRAWER_COUNT = 4;
const ALL_EDGES = ['top', 'right', 'bottom', 'left'];
const HANDLE = { type: 'handle', qty: 1 };

export function buildDoors({ widthMm, heightMm, depthMm, constructionOptions }) {
  const { doorGapMm, frontThicknessMm } = constructionOptions;
  const doorCount = widthMm > 600 ? 2 : 1;
  const pitchMm = Math.floor(widthMm / doorCount);
  const marginMm = Math.floor(doorGapMm / 2);
  const hingeCount =
    2 + HINGE_HEIGHT_LIMITS_MM.filter((limitMm) => heightMm - doorGapMm > limitMm).length;
  return range(doorCount).map((index) =>
    createPart({
      key: `door${index + 1}`,
      groupKey: `door${index + 1}`,
      role: 'door',
      plane: 'front',
      xMm: index * pitchMm + marginMm,
      yMm: marginMm,
      zMm: depthMm,
      widthMm: pitchMm - doorGapMm,
      heightMm: heightMm - doorGapMm,
      thicknessMm: frontThicknessMm,
      bandedEdges: ALL_EDGES,
      motion: { type: 'hinge', edge: index === 0 ? 'left' : 'right' },
      hardwareItems: [{ type: 'hinge', qty: hingeCount }, HANDLE],
    }),
  );
}

export function buildDrawers({ widthMm, heightMm, depthMm, constructionOptions }) {
  const {
    carcassThicknessMm: thicknessMm,
    backThicknessMm,
    frontThicknessMm,
    doorGapMm,
    slideClearanceMm,
  } = constructionOptions;
  const pitchMm = Math.floor(heightMm / DRAWER_COUNT);
  const marginMm = Math.floor(doorGapMm / 2);
  const slideMm = Math.min(
    650,
    Math.floor((depthMm - GROOVE_OFFSET_MM - backThicknessMm - 10) / 50) * 50,
  );
  const xMm = thicknessMm + slideClearanceMm;
  const zMm = depthMm - slideMm;
  const boxWidthMm = widthMm - 2 * xMm;
  const insetMm = thicknessMm - GROOVE_INSERT_MM;

  return range(DRAWER_COUNT).flatMap((index) => {
    const groupKey = `drawer${index + 1}`;
    const yMm = index * pitchMm + marginMm;
    const wall = {
      role: 'drawerBox',
      yMm: yMm + 20,
      zMm,
      heightMm: pitchMm - doorGapMm - 40,
      thicknessMm,
    };
    const side = { ...wall, plane: 'side', widthMm: slideMm, bandedEdges: ['top', 'bottom'] };
    const end = {
      ...wall,
      plane: 'front',
      xMm: xMm + thicknessMm,
      widthMm: boxWidthMm - 2 * thicknessMm,
      bandedEdges: ['top'],
    };
    return [
      {
        key: 'front',
        role: 'drawerFront',
        plane: 'front',
        xMm: marginMm,
        yMm,
        zMm: depthMm,
        widthMm: widthMm - doorGapMm,
        heightMm: pitchMm - doorGapMm,
        thicknessMm: frontThicknessMm,
        bandedEdges: ALL_EDGES,
        motion: { type: 'slide', axis: 'z', travelMm: slideMm },
        hardwareItems: [{ type: 'slide', lengthMm: slideMm, qty: 1 }, HANDLE],
      },
      { ...side, key: 'leftSide', xMm },
      { ...side, key: 'rightSide', xMm: xMm + boxWidthMm - thicknessMm },
      { ...end, key: 'rearEnd' },
      { ...end, key: 'frontEnd', zMm: depthMm - thicknessMm },
      {
        key: 'bottom',
        role: 'drawerBottom',
        plane: 'horizontal',
        xMm: xMm + insetMm,
        yMm: wall.yMm + 10,
        zMm: zMm + insetMm,
        widthMm: boxWidthMm - 2 * insetMm,
        heightMm: slideMm - 2 * insetMm,
        thicknessMm: backThicknessMm,
      },
    ].map((fields) =>
      createPart({ ...fields, key: `${groupKey}.${fields.key}`, groupKey, grainAxis: 'width' }),
    );
  });
}
