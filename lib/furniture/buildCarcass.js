import { createPart } from './createPart';

// A grooved panel enters an 8 mm groove with 1 mm of play.
export const GROOVE_INSERT_MM = 7;
export const GROOVE_OFFSET_MM = 15;
const STRETCHER_WIDTH_MM = 80;
const FOOT = { widthMm: 40, heightMm: 150, thicknessMm: 40 };
const FOOT_INSET_MM = 30;

export function buildCarcass({ kind, widthMm, heightMm, depthMm, constructionOptions }) {
  const { carcassThicknessMm: thicknessMm, backThicknessMm } = constructionOptions;
  const isWall = kind === 'wall';
  const side = {
    role: 'side',
    plane: 'side',
    widthMm: depthMm,
    heightMm,
    thicknessMm,
    bandedEdges: isWall ? ['right', 'top', 'bottom'] : ['right'],
  };
  const panel = {
    plane: 'horizontal',
    xMm: thicknessMm,
    widthMm: widthMm - 2 * thicknessMm,
    heightMm: depthMm,
    thicknessMm,
    bandedEdges: ['top'],
  };
  const topYMm = heightMm - thicknessMm;
  const stretcher = { ...panel, role: 'stretcher', yMm: topYMm, heightMm: STRETCHER_WIDTH_MM };
  const backInsetMm = thicknessMm - GROOVE_INSERT_MM;
  const upperParts = isWall
    ? [
        { ...panel, key: 'top', role: 'top', yMm: topYMm },
        {
          ...stretcher,
          key: 'hangingRail',
          plane: 'front',
          yMm: topYMm - STRETCHER_WIDTH_MM,
          bandedEdges: [],
        },
      ]
    : [
        { ...stretcher, key: 'frontStretcher', zMm: depthMm - STRETCHER_WIDTH_MM },
        { ...stretcher, key: 'rearStretcher', bandedEdges: [] },
      ];
  return [
    { ...side, key: 'leftSide' },
    { ...side, key: 'rightSide', xMm: widthMm - thicknessMm },
    { ...panel, key: 'bottom', role: 'bottom' },
    ...upperParts,
    {
      key: 'back',
      role: 'back',
      plane: 'front',
      xMm: backInsetMm,
      yMm: backInsetMm,
      zMm: GROOVE_OFFSET_MM,
      widthMm: widthMm - 2 * backInsetMm,
      heightMm: heightMm - 2 * backInsetMm,
      thicknessMm: backThicknessMm,
    },
  ].map(createPart);
}

export function buildShelves({ widthMm, heightMm, depthMm, constructionOptions }) {
  const { carcassThicknessMm: thicknessMm, backThicknessMm } = constructionOptions;
  const zMm = GROOVE_OFFSET_MM + backThicknessMm;
  return [
    createPart({
      key: 'shelf1',
      role: 'shelf',
      plane: 'horizontal',
      xMm: thicknessMm,
      yMm: Math.floor((heightMm - thicknessMm) / 2),
      zMm,
      widthMm: widthMm - 2 * thicknessMm - 1,
      heightMm: depthMm - zMm - 20,
      thicknessMm,
      bandedEdges: ['top'],
      hardwareItems: [{ type: 'shelfPin', qty: 4 }],
    }),
  ];
}

export function buildFeet({ widthMm, depthMm }) {
  const farInsetMm = FOOT_INSET_MM + FOOT.widthMm;
  const columnsMm = [FOOT_INSET_MM, widthMm - farInsetMm];
  if (widthMm > 900) columnsMm.push(Math.floor((widthMm - FOOT.widthMm) / 2));
  return columnsMm
    .flatMap((xMm) => [FOOT_INSET_MM, depthMm - farInsetMm].map((zMm) => ({ xMm, zMm })))
    .map((position, index) =>
      createPart({
        ...FOOT,
        ...position,
        key: `foot${index + 1}`,
        role: 'foot',
        plane: 'front',
        finish: 'metal',
        yMm: -FOOT.heightMm,
        hardwareItems: [{ type: 'foot', qty: 1 }],
      }),
    );
}
