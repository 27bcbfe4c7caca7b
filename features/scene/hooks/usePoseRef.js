import { useLayoutEffect, useRef } from 'react';
import { getGroupPose, getOpenFraction } from '../../../lib/scene/frontStates';
import { getPoseMatrix } from '../../../lib/scene/motion';

/**
 * Returns the ref for a three object that stands where a rigid group of module does. The object
 * follows the group's animation without a React render.
 */
export default function usePoseRef(store, module, groupKey) {
  const objectRef = useRef(null);

  useLayoutEffect(() => {
    const object = objectRef.current;
    let pose = getGroupPose(store.getState().frontStates, module, groupKey);
    object.matrixAutoUpdate = false;
    object.matrix.fromArray(getPoseMatrix(pose));
    if (!pose.front) return undefined;

    return store.subscribe(({ frontStates }, previousState) => {
      if (frontStates === previousState.frontStates) return;
      const openFraction = getOpenFraction(frontStates, module, groupKey);
      if (openFraction === pose.openFraction) return;
      pose = { ...pose, openFraction };
      object.matrix.fromArray(getPoseMatrix(pose));
    });
  }, [store, module, groupKey]);

  return objectRef;
}
