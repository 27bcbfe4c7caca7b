import { useMemo, useState } from 'react';
import { listFurnishedWalls } from '../../../lib/drawing/frontView';
import { findModule } from '../../../lib/placement/designModules';
import { findDrawnPart } from '../../../lib/placement/partDrags';
import { getModuleWall, listRoomWalls, WALLS } from '../../../lib/placement/walls';

/**
 * The selected module or part, and the current wall, which follows the selection. selection is
 * { moduleId, partKey }. selected is { module, part }, without a part that is not drawn. Both are
 * null once the module is gone.
 */
export default function useSelection(design) {
  const [chosen, setSelection] = useState(null);
  const furnishedWalls = useMemo(() => listFurnishedWalls(design), [design]);
  const [lastWall, setLastWall] = useState(furnishedWalls[0]);

  const module = findModule(design, chosen?.moduleId);
  const partKey = chosen?.partKey;
  const { selected, selection } = useMemo(() => {
    if (!module) return { selected: null, selection: null };
    const hasPart = !module.damagedColumns && module.parts.some(({ key }) => key === partKey);
    return {
      selected: { module, part: hasPart ? findDrawnPart(module, partKey) : undefined },
      selection: { moduleId: module.id, partKey: hasPart ? partKey : null },
    };
  }, [module, partKey]);

  const roomWalls = listRoomWalls(design.room);
  const walls = WALLS.filter((wall) => roomWalls.includes(wall) || furnishedWalls.includes(wall));
  const wall = module
    ? getModuleWall(module)
    : (walls.find((other) => other === lastWall) ?? walls[0]);
  if (wall !== lastWall) setLastWall(wall);

  /** Faces the next wall: clockwise for step 1, anticlockwise for -1. */
  function turnToWall(step) {
    setSelection(null);
    setLastWall(walls.at((walls.indexOf(wall) + step) % walls.length));
  }

  return { selected, selection, setSelection, wall, turnToWall };
}
