import range from 'lodash/range';
import { buildBack } from '../builders/buildBack';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildPullOut, listSlideItems } from '../builders/buildDrawers';
import { buildSupport } from '../builders/buildSupport';
import { getThicknessMm, getWholeFace, requireSpace } from '../builders/drafts';
import { EDGES } from '../partGeometry';
import { LENGTH_RANGES } from '../schemas';

const GROUP_KEY = 'rack';
const UPRIGHT_CLEARANCE_MM = 15;
const RAIL_HEIGHT_MM = 50;
const MIN_WIDTH_BETWEEN_RAILS_MM = 40;

/** Returns the tray on the floor of space, and its two rails. */
function buildTray(module, key, space) {
  const trayMaxY = space.minY + getThicknessMm(module, key);
  const railBox = { ...space, minY: trayMaxY, maxY: trayMaxY + RAIL_HEIGHT_MM };
  const leftMaxX = space.minX + getThicknessMm(module, `${key}.leftRail`);
  const rightMinX = space.maxX - getThicknessMm(module, `${key}.rightRail`);
  requireSpace(rightMinX - leftMaxX, MIN_WIDTH_BETWEEN_RAILS_MM);
  // There is room for any rail clearance, so that the clearance never affects the parts.
  requireSpace(space.maxY - railBox.maxY, LENGTH_RANGES.railClearanceMm.maxMm);

  const tray = { role: 'drawerBottom', plane: 'horizontal', grainAxis: 'height' };
  const rail = { role: 'rail', plane: 'side', grainAxis: 'width', bandedEdges: ['top', 'bottom'] };
  return [
    { ...tray, key, box: { ...space, maxY: trayMaxY }, bandedEdges: ['left', 'right'] },
    { ...rail, key: `${key}.leftRail`, box: { ...railBox, maxX: leftMaxX } },
    { ...rail, key: `${key}.rightRail`, box: { ...railBox, minX: rightMinX } },
  ];
}

function buildRack(module, box) {
  const { trayCount } = module.constructionOptions;
  const minY = box.minY + UPRIGHT_CLEARANCE_MM;
  const maxY = box.maxY - UPRIGHT_CLEARANCE_MM;
  const minZ = box.minZ + getThicknessMm(module, 'rearUpright');
  const maxZ = box.maxZ - getThicknessMm(module, 'frontUpright');
  const pitchMm = Math.floor((maxY - minY) / trayCount);
  const upright = { role: 'drawerBox', plane: 'front', bandedEdges: EDGES };
  return [
    {
      ...upright,
      key: 'frontUpright',
      box: { ...box, minY, maxY, minZ: maxZ },
      hardwareItems: listSlideItems(box),
    },
    { ...upright, key: 'rearUpright', box: { ...box, minY, maxY, maxZ: minZ } },
    ...range(trayCount).flatMap((index) => {
      const trayMinY = minY + (trayCount - 1 - index) * pitchMm;
      const space = { ...box, minY: trayMinY, maxY: trayMinY + pitchMm, minZ, maxZ };
      return buildTray(module, `tray${index + 1}`, space);
    }),
  ].map((draft) => ({ ...draft, groupKey: GROUP_KEY }));
}

export function buildSpiceRack(module) {
  const carcass = buildCarcass(module, { topStyle: 'stretchers' });
  const { front, box } = buildPullOut(module, carcass.opening, {
    key: 'front',
    groupKey: GROUP_KEY,
    face: getWholeFace(module),
  });
  return [
    ...carcass.drafts,
    buildBack(module, carcass),
    front,
    ...buildRack(module, box),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
