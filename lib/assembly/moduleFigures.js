// The figures of a module seen from the front. x is that of the module, and y is 0 at the floor.
// getVariant(part) gives a part's number and machining.
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { createDotShape, createTextLabel, isRectFree, placeCallouts } from '../cutList/callouts';
import { listHatchedShapes } from '../drawing/obstacleShapes';
import { WALL_PROJECTIONS } from '../drawing/projections';
import { containsRect, createShape, getRectCenter, mergeRects } from '../drawing/shapes';
import { isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import { getFace, getGap, getOverlapLength, translateBox } from '../geometry/boxes';
import { listCupCenters } from '../machining/hinges';
import { BLACK, markHeights, stackWidthChains, WHITE } from './figures';

// Lengths as multiples of the font size.
const SYMBOL_RADIUS_EM = 0.25;
const LABEL_GAP_EM = 0.15;

// More would hide their panel.
const MAX_DRAWN_SLAT_COUNT = 6;
const SHELF_ROLES = ['shelf', 'shoeShelf', 'dishShelf', 'hanger', 'custom'];

/** Returns whether part is a door, a drawer front, or a fixed panel in their plane. */
export function isFacePart(module, part) {
  return isFrontPart(part) || (part.role === 'filler' && part.zMm >= module.depthMm);
}

/** Returns the parts that remain when the fronts are off and the drawers are out. */
export function listCarcassParts(module) {
  const parts = listDrawnParts(module).filter(
    (part) => !part.groupKey && !isFacePart(module, part),
  );
  const [slats, otherParts] = partition(parts, { role: 'slat' });
  return [...otherParts, ...sortBy(slats, 'xMm').slice(0, MAX_DRAWN_SLAT_COUNT)];
}

/** Returns [{ part, box, rect }] for parts, from back to front. */
function listLayers(module, parts) {
  const layers = parts.map((part) => {
    const box = translateBox(getPartBox(part), { y: module.yMm });
    return { part, box, rect: WALL_PROJECTIONS.back.projectBox(box) };
  });
  return sortBy(layers, ({ box }) => box.maxZ);
}

function getBounds(layers) {
  return layers.map(({ rect }) => rect).reduce(mergeRects);
}

function isUpright({ part }) {
  return part.role === 'side' || part.role === 'divider';
}

/** Returns the [minX, maxX] of each opening between two upright boards, the tallest first. */
function listBaySpans(layers) {
  const uprights = layers.filter(isUpright).map(({ box }) => box);
  const findBay = (box, y, direction) => {
    const getGapMm = (other) => getGap(box, other, 'x', direction);
    const neighbour = minBy(
      uprights.filter((other) => getGapMm(other) > 0 && other.minY < y && y < other.maxY),
      getGapMm,
    );
    if (!neighbour) return [];
    const span = sortBy([getFace(box, 'x', direction), getFace(neighbour, 'x', -direction)]);
    return { span, heightMm: getOverlapLength(box, neighbour, 'y') };
  };
  const bays = uprights.flatMap((box) =>
    [box.minY + 1, box.maxY - 1].flatMap((y) => [findBay(box, y, -1), findBay(box, y, 1)].flat()),
  );
  // The ends of the sides reach past every divider, and would give the whole width as a bay.
  const isUndivided = ({ span: [minX, maxX] }) =>
    !uprights.some((box) => box.minX >= minX && box.maxX <= maxX);
  const isWholeWidth = ({ span: [minX, maxX] }) =>
    uprights.every((box) => box.maxX >= minX && box.minX <= maxX);
  return sortBy(
    bays.filter((bay) => isUndivided(bay) || !isWholeWidth(bay)),
    ({ heightMm }) => -heightMm,
  ).map(({ span }) => span);
}

/** Returns [{ type, x, heightMm, direction }] for the hinge plates and slides on upright boards. */
function listFittings(module, layers, getVariant) {
  // The plates of a blind corner are behind its upright, and are drawn on the side of their door.
  const doorDirection = getModuleTraits(module).blindSide === 'right' ? -1 : 1;
  return layers.filter(isUpright).flatMap(({ part, box }) =>
    getVariant(part)
      .operations.filter(({ type }) => type === 'plate' || type === 'slide')
      .flatMap(({ type, face, positionsMm }) => {
        const direction = part.plane === 'side' ? face : doorDirection;
        const x = getFace(box, 'x', direction);
        return positionsMm.map((positionMm) => ({
          type,
          x,
          heightMm: box.minY + positionMm,
          direction,
        }));
      }),
  );
}

/** A hinge is a dot and a slide a square, beside the face that carries it. */
function createFittingShape({ type, x, heightMm, direction }, fontSizeMm) {
  const radius = SYMBOL_RADIUS_EM * fontSizeMm;
  const dot = createDotShape({ x: x + direction * radius, y: -heightMm }, radius, BLACK);
  return type === 'plate' ? dot : { ...dot, fill: WHITE, radius: 0 };
}

/** Returns the labels that can give the height of a fitting: beside it, or a little above or below. */
function listFittingLabels({ x, heightMm, direction }, fontSizeMm) {
  const text = String(heightMm);
  const { maxX: halfWidth } = createTextLabel(text, { x: 0, y: 0 }, fontSizeMm).rect;
  const distance = (2 * SYMBOL_RADIUS_EM + LABEL_GAP_EM) * fontSizeMm + halfWidth;
  return [0, 0.4, -0.4, 0.8].map((shiftEm) =>
    createTextLabel(
      text,
      { x: x + direction * distance, y: shiftEm * fontSizeMm - heightMm },
      fontSizeMm,
    ),
  );
}

/** Returns the labels that can give the height of a shelf, just under it or else just over it. */
function listShelfLabels({ minX, maxX, minY, maxY }, fontSizeMm) {
  const distance = (0.5 + LABEL_GAP_EM) * fontSizeMm;
  return [distance - minY, -distance - maxY].flatMap((y) =>
    [0.5, 0.3, 0.7].map((share) =>
      createTextLabel(String(minY), { x: minX + share * (maxX - minX), y }, fontSizeMm),
    ),
  );
}

/**
 * Takes the first free candidate of each of requests, [{ heightMm, candidates }]. Returns { labels,
 * unplacedHeightsMm }.
 */
function placeHeightLabels(requests, { boardRects, bounds }) {
  const labels = [];
  const takenRects = [...boardRects];
  const unplacedHeightsMm = [];
  for (const { heightMm, candidates } of requests) {
    const label = candidates.find(
      ({ rect }) => containsRect(bounds, rect) && isRectFree(rect, takenRects),
    );
    if (label) {
      labels.push(label);
      takenRects.push(label.rect);
    } else {
      unplacedHeightsMm.push(heightMm);
    }
  }
  return { labels, unplacedHeightsMm };
}

/** Returns whether part is fixed to the wall, behind a panel or a back. */
function isWallFixing(part) {
  return part.role === 'batten' || part.type === 'hangingRail';
}

/**
 * Returns the figure of module without its fronts and drawers: the bay widths, and each shelf, rod,
 * slide and hinge with its height. A height that has no space beside its part stands at the right.
 */
export function buildInsideFigure(module, getVariant) {
  const layers = listLayers(module, listCarcassParts(module));
  const bounds = getBounds(layers);
  const baySpans = listBaySpans(layers);
  const fittings = listFittings(module, layers, getVariant);
  const shelves = layers.filter(({ part }) => SHELF_ROLES.includes(part.role));
  const wallFixings = layers.filter(({ part }) => isWallFixing(part));
  const boardRects = layers
    .filter(({ part }) => part.plane !== 'front' || part.role === 'hanger' || isWallFixing(part))
    .map(({ rect }) => rect);
  const outerHeightsMm = [
    module.yMm,
    module.yMm + module.heightMm,
    ...layers
      .filter(({ part }) => ['bottom', 'modestyPanel'].includes(part.type) || isWallFixing(part))
      .map(({ box }) => box.minY),
  ];

  function listAnnotations(fontSizeMm) {
    const { labels, unplacedHeightsMm } = placeHeightLabels(
      [
        ...shelves.map(({ box }) => ({
          heightMm: box.minY,
          candidates: listShelfLabels(box, fontSizeMm),
        })),
        ...fittings.map((fitting) => ({
          heightMm: fitting.heightMm,
          candidates: listFittingLabels(fitting, fontSizeMm),
        })),
      ],
      { boardRects, bounds },
    );
    const chains = [
      ...stackWidthChains(baySpans, { y: bounds.minY, fontSizeMm }),
      ...stackWidthChains([[0, module.widthMm]], { y: bounds.maxY, isBelow: true, fontSizeMm }),
    ];
    return [
      { labels, shapes: fittings.map((fitting) => createFittingShape(fitting, fontSizeMm)) },
      ...chains,
      markHeights([...outerHeightsMm, ...unplacedHeightsMm], { bounds, chains, fontSizeMm }),
    ];
  }

  return {
    bounds,
    shapes: [
      ...layers.map(({ part, rect }) => createShape(rect, part.role === 'hanger' ? BLACK : WHITE)),
      ...wallFixings.flatMap(({ rect }) => listHatchedShapes(rect, 'none')),
    ],
    listAnnotations,
  };
}

function listCupShapes({ part, rect }, getVariant) {
  const cup = getVariant(part).operations.find(({ type }) => type === 'cup');
  if (!cup) return [];
  return listCupCenters(part, cup).map(({ xMm, yMm }) =>
    createDotShape({ x: rect.minX + xMm, y: rect.maxY - yMm }, cup.diameterMm / 2, BLACK),
  );
}

/** Returns the figure of faceParts in their positions, with their numbers and hinge cups. */
export function buildFrontsFigure(module, faceParts, getVariant) {
  const layers = listLayers(module, faceParts);
  const requests = layers.map(({ part, rect }) => ({
    text: getVariant(part).label,
    anchors: [getRectCenter(rect)],
    mayCoverAnchor: true,
  }));
  return {
    bounds: getBounds(layers),
    shapes: layers.flatMap((layer) => [
      createShape(layer.rect, WHITE),
      ...listCupShapes(layer, getVariant),
    ]),
    listAnnotations: (fontSizeMm) => [placeCallouts(requests, { fontSizeMm })],
  };
}
