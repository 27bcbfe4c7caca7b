import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import DimensionMarks from '../../../components/DimensionMarks';
import Shapes from '../../../components/Shapes';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS } from '../../../constants/theme';
import { hasOwnFridge } from '../../../lib/drawing/frontView';
import { createShape } from '../../../lib/drawing/shapes';
import { isInside } from '../../../lib/geometry/boxes';
import { getItemBox } from '../../../lib/placement/moduleBox';
import { getRoomBox } from '../../../lib/placement/walls';
import ItemShapes, { OutlinedSvg } from './ItemShapes';

const OUTSIDE_MARK_WIDTH = 2;
const JOINT_MARK_WIDTH = 6;

/**
 * The room and its items, except the one being dragged. marks is the { lines, labels } of its
 * dimensions and leader lines, and jointRect marks a cover to remove.
 */
export default function RoomDrawing({
  design,
  canvas,
  panZoom,
  dragStore,
  marks,
  fontSizeMm,
  jointRect,
}) {
  const { view, showsInteriors, scale } = canvas;
  const draggedItemId = useStore(dragStore, ({ step }) => step?.item?.id);
  const entries = view.entries.filter(({ item }) => item.id !== draggedItemId);
  const roomBox = getRoomBox(design.room);
  const outsideEntries = entries.filter(({ item }) => !isInside(getItemBox(item), roomBox));

  return (
    <OutlinedSvg panZoom={panZoom}>
      <Shapes shapes={view.roomShapes} />
      {entries.map(({ item }) => (
        <ItemShapes
          key={item.id}
          item={item}
          isPlan={!view.wall}
          showsInteriors={showsInteriors}
          hasOwnFridge={hasOwnFridge(design, item)}
        />
      ))}
      <G stroke={COLORS.danger} strokeWidth={OUTSIDE_MARK_WIDTH / scale}>
        <Shapes
          shapes={outsideEntries.map(({ rect }) => createShape(rect, DRAWING_COLORS.outsideFill))}
        />
      </G>
      {jointRect && (
        <G stroke={DRAWING_COLORS.joint} strokeWidth={JOINT_MARK_WIDTH / scale}>
          <Shapes shapes={[createShape(jointRect, DRAWING_COLORS.joint)]} />
        </G>
      )}
      <DimensionMarks
        marks={marks}
        fontSizeMm={fontSizeMm}
        isHighlighted={(label) => label.isSelected}
      />
    </OutlinedSvg>
  );
}
