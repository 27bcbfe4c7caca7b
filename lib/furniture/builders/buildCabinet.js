import {
  findBayRow,
  flattenLayout,
  hasInnerPullOut,
  layOutCabinet,
  listDividerStyles,
} from '../zones/layOutZones';
import { hasAppliance, hasPullOut } from '../zones/zoneTree';
import { buildBacks, hasOpenRear } from './buildBacks';
import { buildHangingRail } from './buildCarcass';
import { buildLooseShelf, CONTENTS_BUILDERS } from './buildContents';
import { buildCovers } from './buildCovers';
import { FRONT_BUILDERS } from './buildFronts';
import { buildSupport } from './buildSupport';
import { MIN_OPENING_MM, requireSpace, SETBACK_MM, SpaceError } from './partSpecs';

/** Kept free below the stretchers, for the body of a cooktop. */
export const COOKTOP_CLEARANCE_MM = 60;

// These are numbered even when a bay has only one. Other names are numbered from the second.
const COUNTED_NAMES = new Set(
  [
    ['door', 'slidingDoor', 'drawer', 'hanger', 'divider'],
    ['shelf', 'fixedShelf', 'shoeShelf', 'dishShelf', 'dishRack'],
  ].flat(),
);

/** Returns a function that gives the next label of a name: shelf1, then shelf2. */
function createLabeller(prefix = '') {
  const countsByName = {};
  return (name) => {
    const count = (countsByName[name] ?? 0) + 1;
    countsByName[name] = count;
    return `${prefix}${name}${count > 1 || COUNTED_NAMES.has(name) ? count : ''}`;
  };
}

function buildFixedShelf({ module, carcass }, { key, box, above, below, createLabel }) {
  const shelf = { key, plane: 'horizontal', bandedEdges: ['top'], box: { ...box } };
  // Over inner drawers it ends at their fronts, unless it meets a front or carries a structure.
  const isSetBack =
    hasInnerPullOut(below) &&
    !above.zone.front &&
    !below.zone.front &&
    listDividerStyles([above.zone]).includes('none');
  if (isSetBack) shelf.box.maxZ -= SETBACK_MM;
  if (below.isBlind) shelf.box.maxZ = carcass.uprightBox.minZ;

  const isRaisedBottom =
    !module.constructionOptions.hasBottom && below.zone.contents?.type === 'fridge';
  const type = isRaisedBottom ? 'bottom' : 'fixedShelf';
  return { ...shelf, type, label: createLabel(type) };
}

/** Returns the board, if any, between the children index and index + 1 of layout. */
function buildDivider(cabinet, layout, index, createLabel) {
  const { frame, uprightBox } = cabinet.carcass;
  const { key, style, box: innerBox } = layout.dividers[index];
  if (style === 'none') return [];
  if (style !== 'fixed') {
    const shelf = { key, style, box: innerBox, createLabel };
    return [buildLooseShelf(layout.isBlind ? { ...shelf, uprightBox } : shelf)];
  }

  const [before, after] = layout.children.slice(index, index + 2);
  // The backs end in the boards around an oven or a fridge, so those are as deep as the bottom.
  const endsBack = hasOpenRear(before.zone) || hasOpenRear(after.zone);
  const box = endsBack ? { ...innerBox, minZ: frame.bottom.minZ } : innerBox;
  if (layout.zone.split.axis === 'y') {
    return [buildFixedShelf(cabinet, { key, box, above: before, below: after, createLabel })];
  }
  const label = createLabel('divider');
  return [{ key, label, type: 'divider', plane: 'side', box, bandedEdges: ['right'] }];
}

function buildInnerRail(module, { zone, opening }, createLabel) {
  const names = { key: `${zone.id}.hangingRail`, label: createLabel('hangingRail') };
  const rail = buildHangingRail(module, names, opening);
  requireSpace(opening.maxZ - rail.box.maxZ, MIN_OPENING_MM, 'depth');
  return { ...rail, bandedEdges: ['bottom'] };
}

/** Returns what stands in a zone that is not split. */
function buildLeaf({ module, carcass }, layout, { cover, createLabel }) {
  const { zone, face, isBlind } = layout;
  const isAtTop = layout.opening.maxY === carcass.opening.maxY;
  const rails =
    isAtTop && carcass.hasRailsInside ? [buildInnerRail(module, layout, createLabel)] : [];
  if (!zone.contents) return rails;
  if (isBlind && (hasPullOut(zone) || hasAppliance(zone))) {
    throw new SpaceError('contentsBehindBlindPanel');
  }

  const isUnderCooktop = isAtTop && module.constructionOptions.fixtureType === 'cooktop';
  const opening = isUnderCooktop
    ? { ...layout.opening, maxY: layout.opening.maxY - COOKTOP_CLEARANCE_MM }
    : layout.opening;
  const compartment = {
    contents: zone.contents,
    opening,
    space: rails[0] ? { ...opening, minZ: rails[0].box.maxZ } : opening,
    face,
    uprightBox: isBlind ? carcass.uprightBox : null,
    isInner: hasInnerPullOut(layout),
    cover,
    createLabel,
  };
  return [...rails, ...CONTENTS_BUILDERS[zone.contents.type](module, compartment)];
}

/** Appends the specs of layout to specs. scope is the { cover, createLabel } of its parent. */
function appendZoneSpecs(specs, cabinet, layout, scope) {
  const { front } = layout.zone;
  const { createLabel } = scope;
  const fronts = front ? FRONT_BUILDERS[front.type](cabinet.module, layout, createLabel) : [];
  const cover = front ? { layout, specs: fronts } : scope.cover;
  specs.push(...fronts);
  if (!layout.zone.split) specs.push(...buildLeaf(cabinet, layout, { cover, createLabel }));

  const namesBays = layout === cabinet.bayRow && layout.children.length > 1;
  layout.children.forEach((child, index) => {
    if (index > 0) specs.push(...buildDivider(cabinet, layout, index - 1, createLabel));
    appendZoneSpecs(specs, cabinet, child, {
      cover,
      createLabel: namesBays ? createLabeller(`bay${index + 1}.`) : createLabel,
    });
  });
}

/** Returns the [{ id, dividerId, maxX }] of the bays. Each ends at the centre of its divider. */
function listBays({ children, dividers }) {
  return children.map(({ zone }, index) => {
    const { id: dividerId, box } = dividers[index] ?? {};
    return { id: zone.id, dividerId, maxX: box ? Math.ceil((box.minX + box.maxX) / 2) : Infinity };
  });
}

/** Returns the specs of a cabinet: its carcass, what its zones hold, and what stands around it. */
export function buildCabinet(module) {
  const { carcass, rootLayout } = layOutCabinet(module);
  const bayRow = findBayRow(rootLayout);
  const bays = bayRow && listBays(bayRow);
  // A top or bottom can have a joint only where a divider carries it.
  const topBays = bayRow?.opening.maxY === carcass.opening.maxY ? bays : undefined;
  const bottomBays = bayRow?.opening.minY === carcass.opening.minY ? bays : undefined;
  const baysByType = { top: topBays, stretcher: topBays, bottom: bottomBays };
  const isSplitPerBay = module.constructionOptions.hasBackPerBay;

  const specs = [
    ...carcass.specs.map((spec) => ({ ...spec, bays: baysByType[spec.type] })),
    ...buildBacks(module, flattenLayout(rootLayout)).map((spec) => ({
      ...spec,
      bays,
      isSplitPerBay,
    })),
  ];
  const scope = { cover: null, createLabel: createLabeller() };
  appendZoneSpecs(specs, { module, carcass, bayRow }, rootLayout, scope);
  return [...specs, ...buildCovers(module), ...buildSupport(module, bays?.slice(0, -1) ?? [])];
}
