import { COLORS } from '../../../constants/theme';
import { getCenter, getModuleBounds, getPartBounds, getSize } from '../../../lib/scene/bounds';
import useDraftPart from '../hooks/useDraftPart';
import usePoseRef from '../hooks/usePoseRef';
import OutlineMaterial from './OutlineMaterial';

const EDGE_WIDTH = 1.25;
const PART_FILL_OPACITY = 0.3;

/** Marks part, or all of module if there is no part. It shows through whatever is in front. */
export default function SelectionHighlight({ store, module, part }) {
  const poseRef = usePoseRef(store, module, part?.groupKey);
  const draftPart = useDraftPart(store, module, part);
  const bounds = part ? getPartBounds(draftPart) : getModuleBounds(module);
  return (
    <group ref={poseRef}>
      <mesh name="selection" position={getCenter(bounds)} scale={getSize(bounds)} renderOrder={1}>
        <boxGeometry />
        <OutlineMaterial
          color={COLORS.selection}
          edgeWidth={EDGE_WIDTH}
          edgeOpacity={1}
          fillOpacity={part ? PART_FILL_OPACITY : 0}
          depthTest={false}
        />
      </mesh>
    </group>
  );
}
