import { centerSpan, getFrontThicknessMm, getThicknessMm, requireSpace } from './partSpecs';

const FRONT_SETBACK_MM = 60;
const FOOT_SIZE_MM = 40;
const FOOT_INSET_MM = 30;
const MAX_WIDTH_ON_FOUR_FEET_MM = 900;
const MIN_CROSS_MEMBER_MM = 50;

function buildFeet(module) {
  const { widthMm, depthMm, constructionOptions } = module;
  const rightXMm = widthMm - FOOT_INSET_MM - FOOT_SIZE_MM;
  const frontZMm = depthMm - FRONT_SETBACK_MM - FOOT_SIZE_MM;
  requireSpace(rightXMm - FOOT_INSET_MM, FOOT_SIZE_MM);
  const columnsMm = [FOOT_INSET_MM, rightXMm];
  if (widthMm > MAX_WIDTH_ON_FOUR_FEET_MM) columnsMm.push(Math.floor((widthMm - FOOT_SIZE_MM) / 2));

  return columnsMm
    .flatMap((minX) => [frontZMm, FOOT_INSET_MM].map((minZ) => ({ minX, minZ })))
    .map(({ minX, minZ }, index) => {
      const key = `foot${index + 1}`;
      const thicknessMm = getThicknessMm(module, key, FOOT_SIZE_MM);
      requireSpace(frontZMm - FOOT_INSET_MM, thicknessMm);
      const box = {
        minX,
        maxX: minX + FOOT_SIZE_MM,
        minY: -constructionOptions.supportHeightMm,
        maxY: 0,
        minZ,
        maxZ: minZ + thicknessMm,
      };
      return { key, type: 'foot', plane: 'front', material: 'metal', box };
    });
}

function buildPlinth(module, innerBays) {
  const { widthMm, depthMm, constructionOptions: options } = module;
  const inner = {
    minX: 0,
    maxX: widthMm,
    minY: -options.supportHeightMm,
    maxY: 0,
    minZ: getThicknessMm(module, 'rearPlinth'),
    maxZ: depthMm - FRONT_SETBACK_MM - options.carcassThicknessMm,
  };
  requireSpace(inner.maxZ - inner.minZ, MIN_CROSS_MEMBER_MM);

  const board = { type: 'plinth', plane: 'front', grainAxis: 'width' };
  const crossMembers = [
    { key: 'leftCrossMember', xMm: 0 },
    ...innerBays.map(({ dividerId, maxX }) => ({ key: `${dividerId}.crossMember`, xMm: maxX })),
    { key: 'rightCrossMember', xMm: widthMm },
  ].map(({ key, xMm }, index) => {
    const thicknessMm = getThicknessMm(module, key);
    // The end members are flush with the sides; the others are centred under their dividers.
    const span = {
      minX: Math.max(0, xMm - thicknessMm),
      maxX: Math.min(widthMm, xMm + thicknessMm),
    };
    const box = { ...inner, ...centerSpan(span, thicknessMm) };
    const label = `crossMember${index + 1}`;
    return { ...board, key, label, type: 'crossMember', plane: 'side', box };
  });
  crossMembers
    .slice(1)
    .forEach(({ box }, index) => requireSpace(box.minX - crossMembers[index].box.maxX, 0));

  const frontMaxZ = inner.maxZ + getFrontThicknessMm(module, 'frontPlinth');
  return [
    {
      ...board,
      key: 'frontPlinth',
      material: 'front',
      box: { ...inner, minZ: inner.maxZ, maxZ: frontMaxZ },
      bandedEdges: ['bottom'],
    },
    { ...board, key: 'rearPlinth', box: { ...inner, minZ: 0, maxZ: inner.minZ } },
    ...crossMembers,
  ];
}

/** Feet and plinths need a bottom to stand under, and a wall cabinet has neither. */
export function canHaveSupport({ body, hasBottom, hasHangingRail }) {
  return body === 'cabinet' && hasBottom && !hasHangingRail;
}

/** Returns the feet or the board plinth. innerBays are the bays that end at a divider. */
export function buildSupport(module, innerBays) {
  const { support } = module.constructionOptions;
  if (support === 'none' || !canHaveSupport(module.constructionOptions)) return [];
  return support === 'feet' ? buildFeet(module) : buildPlinth(module, innerBays);
}
