import { useLayoutEffect, useMemo, useState } from 'react';
import useForeground from '../../../hooks/useForeground';
import { getPartBounds, listCorners } from '../../../lib/scene/bounds';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { getGroupPose } from '../../../lib/scene/frontStates';
import { convertToRoomPoint } from '../../../lib/scene/motion';
import { createSceneStore } from '../services/createSceneStore';

/** Returns a scene store that follows design, and frames the module of a selected part. */
export default function useSceneStore(design, { module, part }) {
  const focusModuleId = part && module.id;
  const framedPoints = useMemo(
    () => listFramedPoints(design, focusModuleId),
    [design, focusModuleId],
  );
  const [store] = useState(() => createSceneStore(getInitialAngles(design.modules), framedPoints));

  useLayoutEffect(() => {
    store.getState().setFramedPoints(framedPoints);
  }, [store, framedPoints]);

  useLayoutEffect(() => {
    store.getState().reconcileFronts(design.modules);
  }, [store, design.modules]);

  useLayoutEffect(() => {
    if (!part) return;
    const { frontStates, revealPoints } = store.getState();
    const pose = getGroupPose(frontStates, module, part.groupKey);
    revealPoints(
      listCorners(getPartBounds(part)).map((corner) => convertToRoomPoint(pose, corner)),
    );
  }, [store, module, part]);

  // The system may discard the last frame while the app is in the background.
  useForeground(() => store.getState().refreshCamera());

  return store;
}
