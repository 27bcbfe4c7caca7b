import { useMemo } from 'react';
import { buildRoomVertexArrays, buildShadowVertexArrays } from '../../../lib/scene/roomMeshes';
import SurfaceMaterial from './SurfaceMaterial';
import VertexGeometry from './VertexGeometry';

const EDGE_OPACITY = 0.09;

/** The room is drawn first and writes no depth, so nothing that touches it can z-fight with it. */
export default function RoomMeshes({ design, hasShadows }) {
  const roomVertexArrays = useMemo(() => buildRoomVertexArrays(design), [design]);
  const shadowVertexArrays = useMemo(() => buildShadowVertexArrays(design), [design]);
  return (
    <>
      <mesh renderOrder={-1}>
        <VertexGeometry vertexArrays={roomVertexArrays} />
        <SurfaceMaterial edgeOpacity={EDGE_OPACITY} depthWrite={false} />
      </mesh>
      <mesh visible={hasShadows}>
        <VertexGeometry vertexArrays={shadowVertexArrays} />
        <meshBasicMaterial vertexColors transparent depthWrite={false} />
      </mesh>
    </>
  );
}
