import times from 'lodash/times';
import { buildBack } from '../builders/buildBack';
import { buildBlindCorner } from '../builders/buildBlindCorner';
import { buildCarcass, MIN_OPENING_MM } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildDoors } from '../builders/buildDoors';
import { buildShelves, getShelfCount } from '../builders/buildShelves';
import { divideByDoors, listHingeEdgesByBay } from '../builders/divideByDoors';
import { getThicknessMm, requireSpace, STRIP_WIDTH_MM } from '../builders/drafts';

/** One rail runs behind a grooved back. An applied back leaves no room, so each bay has one inside. */
function buildHangingRails(module, carcass) {
  const isInside = module.constructionOptions.backStyle === 'applied';
  const sections = isInside && carcass.sections ? carcass.sections : [{ opening: carcass.opening }];
  return sections.map(({ keyPrefix = '', opening }) => {
    const key = `${keyPrefix}hangingRail`;
    const minZ = isInside ? opening.minZ : 0;
    const maxZ = minZ + getThicknessMm(module, key);
    if (isInside) requireSpace(opening.maxZ - maxZ, MIN_OPENING_MM);
    const box = { ...opening, minY: opening.maxY - STRIP_WIDTH_MM, minZ, maxZ };
    const bandedEdges = isInside ? ['bottom'] : [];
    return { key, role: 'stretcher', plane: 'front', grainAxis: 'width', box, bandedEdges };
  });
}

function divideWall(module, carcass) {
  const { variant, doorCount } = module.constructionOptions;
  if (variant === 'hinged') return divideByDoors(module, carcass, listHingeEdgesByBay(module));
  if (variant === 'flap')
    return divideByDoors(
      module,
      carcass,
      times(doorCount ?? 1, () => ['top']),
    );
  return carcass;
}

function buildContents(module, { opening, sections }) {
  const { variant, shelfStyle } = module.constructionOptions;
  if (variant === 'blindCorner') {
    return buildBlindCorner(module, { opening, grooveEdge: 'bottom', shelfStyle });
  }
  const shelfLayout = { count: getShelfCount(module), style: shelfStyle };
  if (variant === 'open') return buildShelves(module, { ...shelfLayout, opening });
  return sections.flatMap((section) => [
    ...buildShelves(module, { ...section, ...shelfLayout }),
    ...buildDoors(module, { ...section, grooveEdge: 'bottom' }),
  ]);
}

export function buildWall(module) {
  const carcass = divideWall(module, buildCarcass(module));
  return [
    ...carcass.drafts,
    buildBack(module, carcass),
    ...buildHangingRails(module, carcass),
    ...buildContents(module, carcass),
    ...buildCovers(module),
  ];
}
