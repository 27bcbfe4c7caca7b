import { memo } from 'react';
import Shapes from '../../../components/Shapes';
import { listFrontShapes, listPlanShapes } from '../../../lib/drawing/moduleShapes';

function ModuleShapes({ module, isPlan, showsInteriors }) {
  return (
    <Shapes
      shapes={isPlan ? listPlanShapes(module) : listFrontShapes(module, { showsInteriors })}
    />
  );
}

// An edit keeps the identity of the modules that it does not affect, so those do not render again.
export default memo(ModuleShapes);
