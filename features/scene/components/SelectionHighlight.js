import { PixelRatio } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { getCenter, getModuleBounds, getPartBounds, getSize } from '../../../lib/scene/bounds';
import { parseColor } from '../../../lib/scene/quads';
import useDraftPart from '../hooks/useDraftPart';
import usePoseRef from '../hooks/usePoseRef';
import { HIGHLIGHT_SHADERS } from '../services/shaders';

const EDGE_WIDTH = 1.25;
const PART_FILL_OPACITY = 0.3;
const MODULE_FILL_OPACITY = 0;

/** Marks part, or all of module if there is no part. It shows through whatever is in front. */
export default function SelectionHighlight({ store, module, part }) {
  const poseRef = usePoseRef(store, module, part?.groupKey);
  const draftPart = useDraftPart(store, module, part);
  const bounds = part ? getPartBounds(draftPart) : getModuleBounds(module);
  const uniforms = {
    highlightColor: { value: parseColor(COLORS.selection) },
    edgeWidthPx: { value: EDGE_WIDTH * PixelRatio.get() },
    fillOpacity: { value: part ? PART_FILL_OPACITY : MODULE_FILL_OPACITY },
  };
  return (
    <group ref={poseRef}>
      <mesh name="selection" position={getCenter(bounds)} scale={getSize(bounds)} renderOrder={1}>
        <boxGeometry />
        <shaderMaterial {...HIGHLIGHT_SHADERS} uniforms={uniforms} transparent depthTest={false} />
      </mesh>
    </group>
  );
}
