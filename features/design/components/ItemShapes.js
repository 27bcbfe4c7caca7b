import { memo } from 'react';
import { G } from 'react-native-svg';
import Shapes from '../../../components/Shapes';
import ViewportSvg from '../../../components/ViewportSvg';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { listFrontShapes, listPlanShapes } from '../../../lib/drawing/moduleShapes';
import {
  listObstacleFrontShapes,
  listObstaclePlanShapes,
} from '../../../lib/drawing/obstacleShapes';
import { PLAN_PROJECTION, WALL_PROJECTIONS } from '../../../lib/drawing/projections';
import { createShape } from '../../../lib/drawing/shapes';
import { getItemBox } from '../../../lib/placement/moduleBox';
import { getItemWall } from '../../../lib/placement/walls';
import { isObstacle } from '../../../lib/rooms/obstacleTypes';

const OUTLINE_WIDTH = 0.75;

/** A ViewportSvg whose children inherit an outline of the same width on screen at any zoom. */
export function OutlinedSvg({ panZoom, children }) {
  return (
    <ViewportSvg panZoom={panZoom}>
      <G stroke={DRAWING_COLORS.outline} strokeWidth={OUTLINE_WIDTH / panZoom.viewport.scale}>
        {children}
      </G>
    </ViewportSvg>
  );
}

function listItemShapes(item, { isPlan, ...options }) {
  if (isObstacle(item))
    return isPlan ? listObstaclePlanShapes(item) : listObstacleFrontShapes(item);
  return isPlan ? listPlanShapes(item) : listFrontShapes(item, options);
}

// The props are an item's fields without xMm and zMm, so a pushed module does not render again.
const ShapesAtOrigin = memo(function ShapesAtOrigin(props) {
  const { isPlan, showsInteriors, hasOwnFridge, ...fields } = props;
  const item = { ...fields, xMm: 0, zMm: 0 };
  return <Shapes shapes={listItemShapes(item, { isPlan, showsInteriors, hasOwnFridge })} />;
});

/** With isDistant, a module in the front view is only its outline. */
function ItemShapes({ item, isDistant, ...options }) {
  const { projectBox, projectVector } = options.isPlan
    ? PLAN_PROJECTION
    : WALL_PROJECTIONS[getItemWall(item)];
  if (isDistant && !options.isPlan && !isObstacle(item))
    return (
      <Shapes shapes={[createShape(projectBox(getItemBox(item)), DRAWING_COLORS.footprint)]} />
    );

  const { xMm, zMm, ...fields } = item;
  const { x, y } = projectVector({ x: xMm, y: 0, z: zMm });
  return (
    <G transform={[1, 0, 0, 1, x, y]}>
      <ShapesAtOrigin {...fields} {...options} />
    </G>
  );
}

// An edit keeps the identity of the items that it does not affect, so those do not render again.
export default memo(ItemShapes);
