import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import Shapes from '../../../components/Shapes';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS } from '../../../constants/theme';
import { createShape } from '../../../lib/drawing/shapes';
import { isInside } from '../../../lib/geometry/boxes';
import { getModuleBox } from '../../../lib/placement/moduleBox';
import { getRoomBox } from '../../../lib/placement/walls';
import ModuleShapes from './ModuleShapes';
import OutlinedSvg from './OutlinedSvg';

const OUTSIDE_MARK_WIDTH = 2;
const JOINT_MARK_WIDTH = 6;

/** The room and its modules, except the one being dragged. jointRect marks a cover to remove. */
export default function RoomDrawing({ room, canvas, panZoom, dragStore, jointRect }) {
  const { view, showsInteriors, scale } = canvas;
  const draggedModuleId = useStore(dragStore, ({ step }) => step?.module?.id);
  const items = view.items.filter(({ module }) => module.id !== draggedModuleId);
  const roomBox = getRoomBox(room);
  const outsideItems = items.filter(({ module }) => !isInside(getModuleBox(module), roomBox));

  return (
    <OutlinedSvg panZoom={panZoom}>
      <Shapes shapes={view.roomShapes} />
      {items.map(({ module }) => (
        <ModuleShapes
          key={module.id}
          module={module}
          isPlan={!view.wall}
          showsInteriors={showsInteriors}
        />
      ))}
      <G stroke={COLORS.danger} strokeWidth={OUTSIDE_MARK_WIDTH / scale}>
        <Shapes
          shapes={outsideItems.map(({ rect }) => createShape(rect, DRAWING_COLORS.outsideFill))}
        />
      </G>
      {jointRect && (
        <G stroke={DRAWING_COLORS.joint} strokeWidth={JOINT_MARK_WIDTH / scale}>
          <Shapes shapes={[createShape(jointRect, DRAWING_COLORS.joint)]} />
        </G>
      )}
    </OutlinedSvg>
  );
}
