import { memo } from 'react';
import { G } from 'react-native-svg';
import Shapes from '../../../components/Shapes';
import { listFrontShapes, listPlanShapes } from '../../../lib/drawing/moduleShapes';
import { PLAN_PROJECTION, WALL_PROJECTIONS } from '../../../lib/drawing/projections';
import { getModuleWall } from '../../../lib/placement/walls';

// The props are a module's fields without xMm and zMm, so a pushed module does not render again.
const ShapesAtOrigin = memo(function ShapesAtOrigin({ isPlan, showsInteriors, ...fields }) {
  const module = { ...fields, xMm: 0, zMm: 0 };
  return (
    <Shapes
      shapes={isPlan ? listPlanShapes(module) : listFrontShapes(module, { showsInteriors })}
    />
  );
});

function ModuleShapes({ module, isPlan, showsInteriors }) {
  const { xMm, zMm, ...fields } = module;
  const { projectVector } = isPlan ? PLAN_PROJECTION : WALL_PROJECTIONS[getModuleWall(module)];
  const { x, y } = projectVector({ x: xMm, y: 0, z: zMm });
  return (
    <G transform={[1, 0, 0, 1, x, y]}>
      <ShapesAtOrigin {...fields} isPlan={isPlan} showsInteriors={showsInteriors} />
    </G>
  );
}

// An edit keeps the identity of the modules that it does not affect, so those do not render again.
export default memo(ModuleShapes);
