// The props in and on a module, in its coordinates. A space is a free box whose base can carry props.
import sumBy from 'lodash/sumBy';
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import { extendBox, getCenter, getGap, getLength, isOverlapping } from '../geometry/boxes';
import { getDiagonal } from '../geometry/points';
import { convertToItemBox, getCarcassBox, getItemBox } from '../placement/moduleBox';
import { getWallBox } from '../placement/walls';
import { OBSTACLE_TYPES } from '../rooms/obstacleTypes';
import { WORKTOP_THICKNESS_MM } from '../rooms/worktops';
import { buildFixtureQuads, listFixtures } from '../scene/fixtureQuads';
import { buildSolidQuads } from '../scene/solids';
import { buildHangingClothesQuads, PROPS } from './propShapes';

const MARGIN_MM = 25;
const MAX_SPACE_HEIGHT_MM = 600;
const MAX_PROP_BASE_HEIGHT_MM = 1950;
const CLOTHES = { minHeightMm: 450, maxHeightMm: 880, maxDepthMm: 440 };
const DESK = { minHeightMm: 680, maxHeightMm: 820, minWidthMm: 800, minDepthMm: 400 };
const TV_CENTER_HEIGHT_MM = 1300;
const TV_MARGIN_MM = 100;

function isClear(box, solidBoxes) {
  return !solidBoxes.some((solidBox) => isOverlapping(box, solidBox));
}

/** Returns the flat box base, grown along y in direction by up to maxHeightMm while it is clear. */
function growSpace(base, direction, maxHeightMm, solidBoxes) {
  const fullSpace = extendBox(base, 'y', direction, maxHeightMm);
  const gapsMm = solidBoxes
    .filter((solidBox) => isOverlapping(fullSpace, solidBox))
    .map((solidBox) => getGap(base, solidBox, 'y', direction) - MARGIN_MM);
  return extendBox(base, 'y', direction, Math.min(maxHeightMm, ...gapsMm));
}

function getSpaceAbove({ minX, maxX, maxY, minZ, maxZ }, solidBoxes) {
  const base = {
    minX: minX + MARGIN_MM,
    maxX: maxX - MARGIN_MM,
    minY: maxY,
    maxY,
    minZ: minZ + MARGIN_MM,
    maxZ: maxZ - MARGIN_MM,
  };
  return growSpace(base, 1, MAX_SPACE_HEIGHT_MM, solidBoxes);
}

/**
 * Stands as many of props as fit in space, from left to right, and returns [{ box, quads }]. The
 * free width goes between them, or to one side of a single prop, by the parity of variation.
 */
function arrangeProps(space, props, variation = 0) {
  const [widthMm, heightMm, depthMm] = getDiagonal(space);
  const fittingProps = [];
  const getFreeWidthMm = () => widthMm - sumBy(fittingProps, ({ size }) => size[0]);
  for (const prop of props) {
    const [width, height, depth] = prop.size;
    if (width <= getFreeWidthMm() && height <= heightMm && depth <= depthMm)
      fittingProps.push(prop);
  }
  if (variation % 2 === 1) fittingProps.reverse();

  const isSingleOnRight = fittingProps.length === 1 && variation % 2 === 1;
  const gapMm = (0.7 * getFreeWidthMm()) / Math.max(fittingProps.length - 1, 1);
  let minX = space.minX + (isSingleOnRight ? 0.85 : 0.15) * getFreeWidthMm();
  return fittingProps.map(({ size: [width, height, depth], solids }) => {
    const minZ = space.minZ + (depthMm - depth) / 2;
    const box = {
      minX,
      maxX: minX + width,
      minY: space.minY,
      maxY: space.minY + height,
      minZ,
      maxZ: minZ + depth,
    };
    minX += width + gapMm;
    return { box, quads: buildSolidQuads(box, solids) };
  });
}

function listHangingClothes(module, rod, solidBoxes) {
  const rodBox = getPartBox(rod);
  const centerZ = getCenter(rodBox, 'z');
  const radiusMm = Math.min(
    CLOTHES.maxDepthMm / 2,
    Math.min(centerZ, module.depthMm - centerZ) - 2 * MARGIN_MM,
  );
  const base = { ...rodBox, maxY: rodBox.minY, minZ: centerZ - radiusMm, maxZ: centerZ + radiusMm };
  const box = growSpace(base, -1, CLOTHES.maxHeightMm, solidBoxes);
  const hasSpace = radiusMm > 0 && getLength(box, 'y') >= CLOTHES.minHeightMm;
  return hasSpace ? [{ box, quads: buildHangingClothesQuads(box) }] : [];
}

function chooseTopProps(module, space) {
  const heightMm = module.yMm + space.minY;
  const isDesk =
    heightMm >= DESK.minHeightMm &&
    heightMm <= DESK.maxHeightMm &&
    getLength(space, 'z') >= DESK.minDepthMm;
  if (heightMm <= DESK.maxHeightMm && module.widthMm < DESK.minWidthMm) return [PROPS.lamp];
  if (isDesk) return [PROPS.lamp, PROPS.laptop, PROPS.bookStack];
  return [PROPS.bookStack, PROPS.tallVase];
}

function chooseShelfProps(module, shelfIndex) {
  const { runGroup, hasWorktop } = getModuleTraits(module);
  if (runGroup) return [shelfIndex % 2 === 0 ? PROPS.bowls : PROPS.smallVase];
  if (hasWorktop || module.parts.some(({ role }) => role === 'hanger')) {
    return [PROPS.foldedShirts, PROPS.foldedTowels].slice(shelfIndex % 2);
  }
  if (module.depthMm < PROPS.bookRow.size[2] + 2 * MARGIN_MM) return [PROPS.bottle];
  return [[PROPS.bookRow, PROPS.smallVase], [PROPS.bookStack], [PROPS.tallVase, PROPS.bookRow]][
    shelfIndex % 3
  ];
}

function listShelfProps(module, parts, solidBoxes) {
  return parts
    .filter((part) => part.plane === 'horizontal' && !part.groupKey && part.finish !== 'metal')
    .map((part) => getSpaceAbove(getPartBox(part), solidBoxes))
    .filter((space) => module.yMm + space.minY <= MAX_PROP_BASE_HEIGHT_MM)
    .flatMap((space, index) =>
      space.minY >= module.heightMm
        ? arrangeProps(space, chooseTopProps(module, space))
        : arrangeProps(space, chooseShelfProps(module, index), index),
    );
}

/** The first bare stretches of a worktop get one prop each. A basin gets a bottle beside it. */
function listWorktopProps(module, modules, solidBoxes) {
  const slab = { ...getCarcassBox(module), maxY: module.heightMm + WORKTOP_THICKNESS_MM };
  const [fixture] = listFixtures(module);
  if (fixture) {
    const space = getSpaceAbove({ ...slab, minX: fixture.box.maxX - MARGIN_MM }, solidBoxes);
    return fixture.type === 'cooktop' ? [] : arrangeProps(space, [PROPS.bottle]);
  }
  const modulesWithoutFixtures = modules
    .filter((other) => getModuleTraits(other).hasWorktop && listFixtures(other).length === 0)
    .sort((a, b) => b.widthMm - a.widthMm);
  const prop = [PROPS.fruitBowl, PROPS.sprigs, PROPS.bowls][modulesWithoutFixtures.indexOf(module)];
  return prop ? arrangeProps(getSpaceAbove(slab, solidBoxes), [prop], 1) : [];
}

/** A wide panel gets a TV, unless it is a headboard or the room has one. */
function listPanelProps(module, obstacles, solidBoxes) {
  const { widthMm, heightMm, depthMm } = OBSTACLE_TYPES.tv.size;
  const minX = (module.widthMm - widthMm) / 2;
  const minY = TV_CENTER_HEIGHT_MM - heightMm / 2 - module.yMm;
  const minZ = getLength(getWallBox(module), 'z');
  const box = {
    minX,
    maxX: minX + widthMm,
    minY,
    maxY: minY + heightMm,
    minZ,
    maxZ: minZ + depthMm,
  };
  const isTaken = obstacles.some(
    ({ type, rotationDeg }) =>
      type === 'tv' || (type === 'bed' && rotationDeg === module.rotationDeg),
  );
  const hasSpace =
    minX >= TV_MARGIN_MM && minY >= 0 && box.maxY <= module.heightMm && isClear(box, solidBoxes);
  return hasSpace && !isTaken ? [{ box, quads: buildFixtureQuads({ type: 'tv', box }) }] : [];
}

/** Returns the boxes that a prop must stay out of, in the coordinates of module. */
function listSolidBoxes(module, { modules, obstacles }) {
  const neighbourBoxes = [...modules, ...obstacles]
    .filter((item) => item !== module)
    .map((item) => convertToItemBox(module, getItemBox(item)));
  return [
    ...listDrawnParts(module).map(getPartBox),
    ...listFixtures(module).map(({ box }) => box),
    ...neighbourBoxes,
  ];
}

/** Returns [{ box, quads }] for the props of module, which stands in design. */
export function listModuleProps(module, design) {
  const { body, hasWorktop } = getModuleTraits(module);
  const solidBoxes = listSolidBoxes(module, design);
  if (body === 'panel') return listPanelProps(module, design.obstacles, solidBoxes);

  const parts = listDrawnParts(module);
  const shelfProps = listShelfProps(module, parts, solidBoxes).filter(
    ({ box }) => !hasWorktop || box.maxY <= module.heightMm,
  );
  const clothes = parts
    .filter(({ role }) => role === 'hanger')
    .flatMap((rod) => listHangingClothes(module, rod, solidBoxes));
  const clothesBoxes = clothes.map(({ box }) => box);
  return [
    ...clothes,
    ...shelfProps.filter(({ box }) => isClear(box, clothesBoxes)),
    ...(hasWorktop ? listWorktopProps(module, design.modules, solidBoxes) : []),
  ];
}
