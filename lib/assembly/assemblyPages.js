/*
 * The assembly drawings, as both the screen and the PDF show them. A page is
 * { key, type, title, subtitle, roomNames, buildContent }, and its type is plan, wall or module.
 * buildContent() returns { views, notes, rows?, hardwareItems? }, where a view is
 * { type, title, caption?, figure } and rows are results of splitByVariant.
 */
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { NO_BREAK_SPACE } from '../../utils/text';
import { countHardware } from '../cutList/countHardware';
import { formatFaceSize } from '../cutList/labels';
import { listRows, setRowUnits } from '../cutList/partTable';
import { listWallModules } from '../drawing/frontView';
import { hasRails, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getModuleName, getPartTitle } from '../furniture/labels';
import { splitByVariant } from '../machining/variants';
import { convertToWallBox, getItemWall, getRoomBox, getWallBox, WALLS } from '../placement/walls';
import { getItemName } from '../rooms/labels';
import { listCutOuts } from './cutOuts';
import { buildExplodedFigure } from './explodedFigure';
import {
  buildFrontsFigure,
  buildInsideFigure,
  isFacePart,
  listCarcassParts,
} from './moduleFigures';
import { buildPlanFigure, buildWallFigure, listLetteredObstacles } from './roomFigures';

/** Returns a Map from each module of cutList to its rows, one for each variant. */
function indexModuleRows(cutList) {
  const rowsByModule = new Map();
  for (const row of listRows(cutList).flatMap(splitByVariant)) {
    for (const module of row.modules) {
      const units = row.units.filter((unit) => unit.module === module);
      if (!rowsByModule.has(module)) rowsByModule.set(module, []);
      rowsByModule.get(module).push(setRowUnits(row, units));
    }
  }
  return rowsByModule;
}

/** Returns a function from a part of rows to its variant. A mirrored door has that of its board. */
function createVariantLookup(rows) {
  const units = rows.flatMap((row) => row.units).reverse();
  const variantsByKey = new Map(units.map(({ part, variant }) => [part.key, variant]));
  return (part) => variantsByKey.get(part.key);
}

function formatCutOut(t, { module, part, obstacle, ...sizes }, rowsByModule) {
  return t('cutting.assembly.cutOut', {
    ...sizes,
    name: getItemName(t, obstacle),
    moduleNumber: module.number,
    part: `${createVariantLookup(rowsByModule.get(module))(part).label} (${getPartTitle(t, part)})`,
    edge: t(`cutting.machining.edges.${part.plane === 'side' ? 'rear' : 'left'}`),
  });
}

/** Gives the distance from the wall's left end, or from its right end while the left is not measured. */
function formatObstacle(t, { room }, { letter, obstacle }) {
  const roomBox = convertToWallBox(getRoomBox(room), getItemWall(obstacle));
  const box = getWallBox(obstacle);
  const hasLeftEnd = Number.isFinite(roomBox.minX);
  return t(`cutting.assembly.${hasLeftEnd ? 'obstacleFromLeft' : 'obstacleFromRight'}`, {
    letter,
    name: getItemName(t, obstacle),
    size: formatFaceSize(obstacle),
    distanceMm: hasLeftEnd ? box.minX - roomBox.minX : roomBox.maxX - box.maxX,
    heightMm: obstacle.yMm,
  });
}

/** Slats are too many to chain, so a note gives their spacing. */
function listSlatNotes(t, { parts }) {
  const slats = parts.filter(({ role }) => role === 'slat');
  const [first, second] = sortBy(uniqBy(slats, 'xMm'), 'xMm');
  if (!second) return [];
  return [
    t('cutting.assembly.slats', {
      startMm: first.xMm,
      gapMm: second.xMm - first.xMm - first.widthMm,
    }),
  ];
}

function createView(t, type, figure, values) {
  return {
    type,
    title: t(`cutting.assembly.views.${type}.title`, values),
    caption: t(`cutting.assembly.views.${type}.caption`, values),
    figure,
  };
}

/** Returns a view of each different drawer or rack, without its front. */
function listPullOutViews(t, parts, getVariant) {
  const pullOuts = Object.values(
    groupBy(
      parts.filter(({ groupKey }) => groupKey),
      'groupKey',
    ),
  ).filter((group) => !group.every(isFrontPart));
  const identicalGroups = groupBy(pullOuts, (group) =>
    group
      .map((part) => getVariant(part).label)
      .sort()
      .join(),
  );
  return Object.values(identicalGroups).map(([group, ...others]) => {
    const [[front], body] = partition(group, isFrontPart);
    return createView(t, 'pullOut', buildExplodedFigure(body, getVariant), {
      frontLabel: front ? getVariant(front).label : '–',
      qty: others.length + 1,
    });
  });
}

function listModuleViews(t, module, rows) {
  const getVariant = createVariantLookup(rows);
  const parts = listDrawnParts(module);
  const carcassParts = listCarcassParts(module);
  // The front of an inner drawer is named with its box.
  const faceParts = parts.filter((part) => isFacePart(module, part) && part.zMm >= module.depthMm);
  return [
    carcassParts.length > 0 && createView(t, 'inside', buildInsideFigure(module, getVariant)),
    faceParts.length > 0 &&
      createView(t, 'fronts', buildFrontsFigure(module, faceParts, getVariant)),
    carcassParts.length > 1 &&
      createView(t, 'exploded', buildExplodedFigure(carcassParts, getVariant)),
    ...listPullOutViews(t, parts, getVariant),
  ].filter(Boolean);
}

/** Modules with the same key have the same drawings, parts and hardware. */
function getModuleKey(module, rows) {
  const units = rows.flatMap((row) => row.units);
  return JSON.stringify([
    [module.yMm, module.widthMm, module.heightMm, module.depthMm, module.railClearanceMm],
    units.map(({ part, variant }) => [
      variant.label,
      part.xMm,
      part.yMm,
      part.zMm,
      part.hardwareItems,
    ]),
    module.constructionOptions.isSoftClose,
  ]);
}

function listModulePages(t, rooms, { cutOuts, rowsByModule }) {
  const identicalModules = groupBy(sortBy([...rowsByModule.keys()], 'number'), (module) =>
    getModuleKey(module, rowsByModule.get(module)),
  );
  return Object.values(identicalModules).map((modules) => {
    const [module] = modules;
    const rows = rowsByModule.get(module);
    const roomIds = uniq(modules.map(({ roomId }) => roomId));
    const size = `${module.widthMm} × ${module.heightMm} × ${module.depthMm}`;
    return {
      key: `module ${module.number}`,
      type: 'module',
      title: modules.map((groupedModule) => getModuleName(t, groupedModule)).join(', '),
      subtitle: t('cutting.assembly.moduleSize', { size, count: modules.length }),
      roomIds,
      roomNames: rooms
        .filter(({ id }) => roomIds.includes(id))
        .map(({ name }) => name)
        .join(', '),
      buildContent: () => ({
        views: listModuleViews(t, module, rows),
        notes: [
          ...listSlatNotes(t, module),
          ...(hasRails(module)
            ? [t('cutting.assembly.rack', { clearanceMm: module.railClearanceMm ?? 0 })]
            : []),
          ...cutOuts
            .filter((cutOut) => modules.includes(cutOut.module))
            .map((cutOut) => formatCutOut(t, cutOut, rowsByModule)),
        ],
        rows,
        hardwareItems: countHardware([module]),
      }),
    };
  });
}

function createPlanPage(t, design) {
  const { room, modules } = design;
  return {
    key: `plan ${room.id}`,
    type: 'plan',
    title: t('cutting.assembly.views.plan.title'),
    subtitle: t('common.counts.moduleCount', { count: modules.length }),
    roomNames: room.name,
    buildContent: () => ({
      views: [createView(t, 'plan', buildPlanFigure(design))],
      notes: [
        modules.map((module) => getModuleName(t, module).replace(' ', NO_BREAK_SPACE)).join(' · '),
      ],
    }),
  };
}

function listWallPages(t, design, { cutOuts, rowsByModule }) {
  const listObstacleNotes = (entry) => [
    formatObstacle(t, design, entry),
    ...cutOuts
      .filter(({ obstacle }) => obstacle === entry.obstacle)
      .map((cutOut) => `${entry.letter} · ${formatCutOut(t, cutOut, rowsByModule)}`),
  ];
  const cutObstacles = design.obstacles.filter((item) =>
    cutOuts.some(({ obstacle }) => obstacle === item),
  );
  const drawnWalls = [...design.modules, ...cutObstacles].map(getItemWall);
  return intersection(WALLS, drawnWalls).map((wall) => ({
    key: `${wall} ${design.room.id}`,
    type: 'wall',
    title: t(`design.walls.${wall}`),
    subtitle: t('common.counts.moduleCount', { count: listWallModules(design, wall).length }),
    roomNames: design.room.name,
    buildContent: () => ({
      views: [createView(t, 'wall', buildWallFigure(design, wall, cutOuts))],
      notes: listLetteredObstacles(design, wall).flatMap(listObstacleNotes),
    }),
  }));
}

/**
 * Returns [{ room, pages }] for the furnished rooms of a result of readCutList: a plan, each wall and
 * each module. Identical modules share one page, which every room that has one of them lists.
 */
export function listAssemblyRooms(t, { designs, cutList }) {
  const context = { cutOuts: designs.flatMap(listCutOuts), rowsByModule: indexModuleRows(cutList) };
  const modulePages = listModulePages(
    t,
    designs.map(({ room }) => room),
    context,
  );
  return designs
    .filter(({ modules }) => modules.length > 0)
    .map((design) => ({
      room: design.room,
      pages: [
        createPlanPage(t, design),
        ...listWallPages(t, design, context),
        ...modulePages.filter(({ roomIds }) => roomIds.includes(design.room.id)),
      ],
    }));
}
