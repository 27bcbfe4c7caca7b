import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CanvasButton from '../../../components/CanvasButton';
import { getDefaultCamera } from '../../../lib/presentation/defaultCamera';
import { buildPresentationModel } from '../../../lib/presentation/presentationModel';
import { finishFronts } from '../../../lib/scene/frontStates';
import { createSceneStore } from '../services/createSceneStore';
import SceneButtons from './SceneButtons';
import SceneViewport from './SceneViewport';

/**
 * The client's 3D view of design in roomStyle; it fills its parent, and edits nothing. ref receives
 * { getView() }, which returns the { camera, frontStates } at which its animations end.
 */
export default function PresentationView({ ref, design, roomStyle, onToggleProps }) {
  const { t } = useTranslation();
  const { wall, floor, worktop, hasProps } = roomStyle;
  const model = useMemo(
    () => buildPresentationModel(design, { wall, floor, worktop, hasProps }),
    [design, wall, floor, worktop, hasProps],
  );
  const [store] = useState(() => createSceneStore(() => getDefaultCamera(model)));

  useImperativeHandle(ref, () => ({
    getView() {
      const { camera, transition, frontStates } = store.getState();
      return {
        camera: transition?.to ?? camera ?? getDefaultCamera(model),
        frontStates: finishFronts(frontStates),
      };
    },
  }));

  return (
    <SceneViewport store={store} model={model}>
      <SceneButtons store={store} modules={design.modules}>
        <CanvasButton
          icon={hasProps ? 'leaf' : 'leaf-outline'}
          label={t(hasProps ? 'presentation.hideProps' : 'presentation.showProps')}
          onPress={onToggleProps}
        />
      </SceneButtons>
    </SceneViewport>
  );
}
