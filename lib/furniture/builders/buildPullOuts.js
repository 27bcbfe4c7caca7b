// Drawers and spice racks. A "group" is the { key, label } of parts that slide out together.
import range from 'lodash/range';
import sum from 'lodash/sum';
import { mergeBoxes } from '../../geometry/boxes';
import { EDGES } from '../partGeometry';
import { LENGTH_RANGES } from '../schemas';
import { buildFront } from './buildFronts';
import { buildSpacers } from './buildSpacers';
import {
  centerSpan,
  findHardwareKey,
  getBackThicknessMm,
  getGrooveInsertMm,
  getThicknessMm,
  getWholeFace,
  nameMember,
  requireSpace,
  SETBACK_MM,
} from './partSpecs';

const SLIDE = { minMm: 250, maxMm: 650, stepMm: 50, rearClearanceMm: 10 };
// The box stops this far short of its front, above and below.
const BOX_MARGIN_MM = 20;
const CARCASS_CLEARANCE_MM = 3;
const BOTTOM_OFFSET_MM = 10;
const MIN_INNER_WIDTH_MM = 50;
const MIN_INNER_HEIGHT_MM = 25;
const SIPHON = { channelWidthMm: 160, minBoxWidthMm: 100 };
const RACK = { clearanceMm: 15, railHeightMm: 50, minWidthBetweenRailsMm: 40 };

/**
 * Returns { specs, opening, face, innerZMm } for the pull-outs of compartment: their spacers, the
 * space in which they run, and where their fronts stand.
 */
function preparePullOuts(module, compartment, groups) {
  const { space, face, isInner } = compartment;
  if (!isInner) return { specs: [], opening: space, face };
  const stack = { ...space, maxZ: space.maxZ - SETBACK_MM };
  const { specs, opening } = buildSpacers(module, compartment, stack);
  const frontThicknessesMm = groups.map(({ key }) => getThicknessMm(module, `${key}.front`));
  const innerZMm = opening.maxZ - Math.max(...frontThicknessesMm);
  return { specs, opening: { ...opening, maxZ: innerZMm }, face: opening, innerZMm };
}

/** Returns { front, box }: the front of group, and the bounds of what runs on its slides. */
function buildPullOut(module, group, { opening, face, innerZMm }, grainAxis) {
  const { slideClearanceMm } = module.constructionOptions;
  const availableMm = opening.maxZ - opening.minZ - SLIDE.rearClearanceMm;
  requireSpace(availableMm, SLIDE.minMm, 'depth');
  const slideMm = Math.min(SLIDE.maxMm, availableMm - (availableMm % SLIDE.stepMm));
  const { key, label } = nameMember(group, 'front');
  const fields = {
    key,
    label,
    type: 'drawerFront',
    grainAxis,
    groupKey: group.label,
    motion: { type: 'slide', axis: 'z', travelMm: slideMm },
    grooveEdge: 'top',
  };
  const box = {
    ...opening,
    minX: opening.minX + slideClearanceMm,
    maxX: opening.maxX - slideClearanceMm,
    minZ: opening.maxZ - slideMm,
  };
  return { front: buildFront(module, fields, face, innerZMm), box };
}

/** Returns the specs of what runs behind front, with its slides. */
function addSlides(module, front, specs) {
  const keys = specs.map(({ key }) => key);
  const hardwareKey = findHardwareKey(module, keys);
  const hardwareItems = [{ type: 'slide', lengthMm: front.motion.travelMm, qty: 1 }];
  return specs.map((spec) => (spec.key === hardwareKey ? { ...spec, hardwareItems } : spec));
}

function buildDrawerWall({ key, label }, groupKey, plane, box) {
  const isSide = plane === 'side';
  const type = isSide ? 'drawerSide' : 'drawerEnd';
  const bandedEdges = isSide ? ['top', 'bottom'] : ['top'];
  return { key, label, type, plane, box, bandedEdges, grainAxis: 'width', groupKey };
}

/**
 * Returns the { leftSide, rightSide, frontEnd, rearEnd, bottom } of a box of group. names is the
 * { key, label } that theirs start with, except for the front end, which all boxes of group share.
 */
function buildDrawerBox(module, group, names, box) {
  const getWallMm = (name) => getThicknessMm(module, `${names.key}.${name}`);
  const frontEnd = nameMember(group, 'frontEnd');
  const leftMm = getWallMm('leftSide');
  const rightMm = getWallMm('rightSide');
  const rearMm = getWallMm('rearEnd');
  const frontMm = getThicknessMm(module, frontEnd.key);
  const minX = box.minX + leftMm;
  const maxX = box.maxX - rightMm;
  const minZ = box.minZ + rearMm;
  const maxZ = box.maxZ - frontMm;
  const { key, label } = nameMember(names, 'drawerBottom');
  const bottomBox = {
    minX: minX - getGrooveInsertMm(module, leftMm),
    maxX: maxX + getGrooveInsertMm(module, rightMm),
    minY: box.minY + BOTTOM_OFFSET_MM,
    maxY: box.minY + BOTTOM_OFFSET_MM + getBackThicknessMm(module, key),
    minZ: minZ - getGrooveInsertMm(module, rearMm),
    maxZ: maxZ + getGrooveInsertMm(module, frontMm),
  };
  requireSpace(maxX - minX, MIN_INNER_WIDTH_MM, 'drawer');
  requireSpace(box.maxY - bottomBox.maxY, MIN_INNER_HEIGHT_MM, 'drawer');

  const buildWall = (name, plane, wallBox) =>
    buildDrawerWall(nameMember(names, name), group.label, plane, wallBox);
  return {
    leftSide: buildWall('leftSide', 'side', { ...box, maxX: minX }),
    rightSide: buildWall('rightSide', 'side', { ...box, minX: maxX }),
    frontEnd: buildDrawerWall(frontEnd, group.label, 'front', { ...box, minX, maxX, minZ: maxZ }),
    rearEnd: buildWall('rearEnd', 'front', { ...box, minX, maxX, maxZ: minZ }),
    bottom: {
      key,
      label,
      type: 'drawerBottom',
      plane: 'horizontal',
      material: 'back',
      box: bottomBox,
      groupKey: group.label,
    },
  };
}

export function hasSiphon({ fixtureType }) {
  return fixtureType === 'sink' || fixtureType === 'basin';
}

/**
 * Under a sink, a drawer is a U: two boxes with a channel for the siphon between them. Each has a
 * slide on one side only, so one front end runs across both and carries their inner sides.
 */
function buildDrawerBody(module, group, box) {
  const channel = centerSpan(getWholeFace(module), SIPHON.channelWidthMm);
  const crossesSiphon =
    hasSiphon(module.constructionOptions) &&
    Math.min(channel.minX - box.minX, box.maxX - channel.maxX) >= SIPHON.minBoxWidthMm;
  if (!crossesSiphon) return Object.values(buildDrawerBox(module, group, group, box));

  const buildHalf = (name, span) =>
    buildDrawerBox(module, group, nameMember(group, name), { ...box, ...span });
  const left = buildHalf('leftBox', { maxX: channel.minX });
  const right = buildHalf('rightBox', { minX: channel.maxX });
  const frontEnd = { ...left.frontEnd, box: mergeBoxes(left.frontEnd.box, right.frontEnd.box) };
  const shortenSide = (side) => ({ ...side, box: { ...side.box, maxZ: frontEnd.box.minZ } });
  return [
    left.leftSide,
    shortenSide(left.rightSide),
    left.rearEnd,
    left.bottom,
    shortenSide(right.leftSide),
    right.rightSide,
    right.rearEnd,
    right.bottom,
    frontEnd,
  ];
}

/** Returns the face of each drawer, from the top. Equal drawers leave the remainder in their gaps. */
export function listDrawerFaces(heightsMm, face) {
  const freeMm = face.maxY - face.minY - sum(heightsMm);
  const unsizedCount = heightsMm.filter((heightMm) => heightMm === null).length;
  let sizedMm = 0;
  let unsizedIndex = 0;
  return heightsMm.map((heightMm) => {
    const maxY = face.maxY - sizedMm - Math.ceil((unsizedIndex * freeMm) / unsizedCount);
    if (heightMm === null) unsizedIndex += 1;
    else sizedMm += heightMm;
    return { ...face, minY: maxY - (heightMm ?? Math.floor(freeMm / unsizedCount)), maxY };
  });
}

/** The lowest of several drawers has a key of its own, so that it keeps its edits at any count. */
function getDrawerKey({ id, heightsMm }, index) {
  const isLowest = index > 0 && index === heightsMm.length - 1;
  return isLowest ? `${id}.lowestDrawer` : `${id}.drawer${index + 1}`;
}

export function buildDrawers(module, compartment) {
  const { contents, createLabel } = compartment;
  const groups = contents.heightsMm.map((_, index) => ({
    key: getDrawerKey(contents, index),
    label: createLabel('drawer'),
  }));
  const { specs: spacers, opening, face, innerZMm } = preparePullOuts(module, compartment, groups);
  const drawers = listDrawerFaces(contents.heightsMm, face).map((drawerFace, index) => {
    const placement = { opening, face: drawerFace, innerZMm };
    const { front, box } = buildPullOut(module, groups[index], placement, 'width');
    const body = buildDrawerBody(module, groups[index], {
      ...box,
      minY: Math.max(front.box.minY + BOX_MARGIN_MM, opening.minY + CARCASS_CLEARANCE_MM),
      maxY: Math.min(front.box.maxY - BOX_MARGIN_MM, opening.maxY - CARCASS_CLEARANCE_MM),
    });
    return [front, ...addSlides(module, front, body)];
  });
  return spacers.concat(...drawers);
}

/** Returns the tray on the floor of space, and its two rails. */
function buildTray(module, tray, space) {
  const [leftRail, rightRail] = [nameMember(tray, 'leftRail'), nameMember(tray, 'rightRail')];
  const trayMaxY = space.minY + getThicknessMm(module, tray.key);
  const railBox = { ...space, minY: trayMaxY, maxY: trayMaxY + RACK.railHeightMm };
  const leftMaxX = space.minX + getThicknessMm(module, leftRail.key);
  const rightMinX = space.maxX - getThicknessMm(module, rightRail.key);
  requireSpace(rightMinX - leftMaxX, RACK.minWidthBetweenRailsMm, 'rack');
  // There is space for any rail clearance, so that the clearance never affects the parts.
  requireSpace(space.maxY - railBox.maxY, LENGTH_RANGES.railClearanceMm.maxMm, 'rack');

  const board = { type: 'tray', plane: 'horizontal', grainAxis: 'height' };
  const rail = { type: 'rail', plane: 'side', grainAxis: 'width', bandedEdges: ['top', 'bottom'] };
  return [
    { ...board, ...tray, box: { ...space, maxY: trayMaxY }, bandedEdges: ['left', 'right'] },
    { ...rail, ...leftRail, box: { ...railBox, maxX: leftMaxX } },
    { ...rail, ...rightRail, box: { ...railBox, minX: rightMinX } },
  ];
}

export function buildRack(module, compartment) {
  const { contents, createLabel } = compartment;
  const group = { key: `${contents.id}.rack`, label: createLabel('rack') };
  const placement = preparePullOuts(module, compartment, [group]);
  const { front, box } = buildPullOut(module, group, placement);
  const frontUpright = nameMember(group, 'frontUpright');
  const rearUpright = nameMember(group, 'rearUpright');
  const minY = box.minY + RACK.clearanceMm;
  const maxY = box.maxY - RACK.clearanceMm;
  const minZ = box.minZ + getThicknessMm(module, rearUpright.key);
  const maxZ = box.maxZ - getThicknessMm(module, frontUpright.key);
  const pitchMm = Math.floor((maxY - minY) / contents.count);
  const upright = { type: 'rackUpright', plane: 'front', bandedEdges: EDGES };
  const body = [
    { ...upright, ...frontUpright, box: { ...box, minY, maxY, minZ: maxZ } },
    { ...upright, ...rearUpright, box: { ...box, minY, maxY, maxZ: minZ } },
    ...range(contents.count).flatMap((index) => {
      const trayMinY = minY + (contents.count - 1 - index) * pitchMm;
      const space = { ...box, minY: trayMinY, maxY: trayMinY + pitchMm, minZ, maxZ };
      return buildTray(module, nameMember(group, `tray${index + 1}`), space);
    }),
  ].map((spec) => ({ ...spec, groupKey: group.label }));
  return [...placement.specs, front, ...addSlides(module, front, body)];
}
