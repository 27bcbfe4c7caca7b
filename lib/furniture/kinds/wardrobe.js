import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { UserError } from '../../../utils/UserError';
import { buildBack } from '../builders/buildBack';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildSideHungDoors } from '../builders/buildDoors';
import { buildSlidingDoors } from '../builders/buildSlidingDoors';
import { buildSupport } from '../builders/buildSupport';
import { buildWardrobeBay } from '../builders/buildWardrobeBay';
import { divideCarcassEvenly } from '../builders/divideCarcass';
import { divideFace, getWholeFace } from '../builders/drafts';
import { MAX_BAY_COUNT } from '../schemas';

const DEFAULT_BAY = { hangerCount: 1, shelfCount: 1, drawerCount: 3, shoeShelfCount: 0 };
// A 900 mm shelf span plus one upright.
const MAX_AUTOMATIC_BAY_PITCH_MM = 915;

/** Returns the chosen bays, or as many default ones as suit the module's width. */
export function listWardrobeBays({ widthMm, constructionOptions: { bays, variant } }) {
  const minCount = variant === 'sliding' ? 2 : 1;
  const count = clamp(Math.ceil(widthMm / MAX_AUTOMATIC_BAY_PITCH_MM), minCount, MAX_BAY_COUNT);
  return bays ?? times(count, () => DEFAULT_BAY);
}

function buildHingedFronts(module, bays) {
  const doorsByBay = divideFace(getWholeFace(module), bays.length).map((face, index) =>
    buildSideHungDoors(module, { keyPrefix: `bay${index + 1}.`, face }),
  );
  const openDoorsByBay = doorsByBay.map((doors) =>
    Object.fromEntries(
      doors.map(({ box, motion: { edge } }) => {
        const thicknessMm = box.maxZ - box.minZ;
        return [edge, edge === 'left' ? box.minX + thicknessMm : box.maxX - thicknessMm];
      }),
    ),
  );
  return { doors: doorsByBay.flat(), openDoorsByBay };
}

function buildSlidingFronts(module, bays) {
  if (bays.length === 1 && bays[0].drawerCount > 0) {
    throw new UserError('furniture.errors.drawersBehindSlidingDoors');
  }
  const doors = buildSlidingDoors(module, bays.length);
  const openDoorsByBay = bays.map((_, bayIndex) => {
    const doorIndex = Math.floor((bayIndex * doors.length) / bays.length);
    const { box, motion } = doors[doorIndex];
    const previousMaxX = doors[doorIndex - 1]?.box.maxX ?? 0;
    return motion.travelMm > 0
      ? { left: previousMaxX, right: box.minX + motion.travelMm }
      : { left: box.maxX + motion.travelMm, right: module.widthMm };
  });
  return { doors, openDoorsByBay };
}

// Each returns the doors and, for each bay, the openDoors of buildInnerDrawers.
const FRONT_BUILDERS = {
  hinged: buildHingedFronts,
  sliding: buildSlidingFronts,
  open: (_, bays) => ({ doors: [], openDoorsByBay: bays.map(() => ({})) }),
};

export function buildWardrobe(module) {
  const bays = listWardrobeBays(module);
  const carcass = divideCarcassEvenly(module, buildCarcass(module), bays.length);
  const { doors, openDoorsByBay } = FRONT_BUILDERS[module.constructionOptions.variant](
    module,
    bays,
  );
  return [
    ...carcass.drafts,
    { ...buildBack(module, carcass), isSplitAtEveryJoint: true },
    ...doors,
    ...bays.flatMap((bay, index) =>
      buildWardrobeBay(module, {
        keyPrefix: `bay${index + 1}.`,
        opening: carcass.bays[index],
        bay,
        openDoors: openDoorsByBay[index],
      }),
    ),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
