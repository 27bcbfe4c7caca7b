import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS } from '../../../constants/theme';
import { getSelectedRect } from '../../../lib/drawing/handles';
import { convertToScreenRect, isOnScreen } from '../../../lib/drawing/viewport';
import { getItemBox } from '../../../lib/placement/moduleBox';
import ItemShapes, { OutlinedSvg } from './ItemShapes';

const FRAME_WIDTH = 2;

function Frame({ rect: { minX, minY, maxX, maxY }, style }) {
  const frame = {
    left: minX - FRAME_WIDTH / 2,
    top: minY - FRAME_WIDTH / 2,
    width: maxX - minX + FRAME_WIDTH,
    height: maxY - minY + FRAME_WIDTH,
  };
  return <View style={[styles.frame, frame, style]} />;
}

// Android redraws a whole SVG when a child changes, so a drag only transforms this one.
const DraggedItem = memo(function DraggedItem({ panZoom, ...shapeProps }) {
  return (
    <OutlinedSvg panZoom={panZoom}>
      <ItemShapes {...shapeProps} />
    </OutlinedSvg>
  );
});

/** Returns the transform that maps the screen rect source onto target. */
function getStretchTransform(source, target) {
  return [
    { translateX: target.minX },
    { translateY: target.minY },
    { scaleX: (target.maxX - target.minX) / (source.maxX - source.minX) },
    { scaleY: (target.maxY - target.minY) / (source.maxY - source.minY) },
    { translateX: -source.minX },
    { translateY: -source.minY },
  ];
}

/** Marks the selection or, during a drag, shows its current step and the modules that it pushes. */
export default function SelectionLayer({
  canvas: { view, selected, showsInteriors },
  panZoom,
  dragStore,
}) {
  const { viewport, size } = panZoom;
  const step = useStore(dragStore, (state) => state.step);
  const getScreenRect = (box) => convertToScreenRect(viewport, view.projection.projectBox(box));

  if (!step) {
    return (
      selected && (
        <Frame rect={convertToScreenRect(viewport, getSelectedRect(view.projection, selected))} />
      )
    );
  }
  const { item, box, pushedBoxes = [] } = step;
  const pushedRects = pushedBoxes.map(getScreenRect).filter((rect) => isOnScreen(rect, size));
  return (
    <>
      {pushedRects.map((rect, index) => (
        <Frame key={index} rect={rect} style={styles.pushed} />
      ))}
      {item && (
        <View
          style={[
            styles.dragged,
            {
              transform: getStretchTransform(getScreenRect(getItemBox(item)), getScreenRect(box)),
            },
          ]}
        >
          <DraggedItem
            panZoom={panZoom}
            item={item}
            isPlan={!view.wall}
            showsInteriors={showsInteriors}
          />
        </View>
      )}
      <Frame rect={getScreenRect(box)} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: FRAME_WIDTH,
    borderColor: COLORS.selection,
    backgroundColor: DRAWING_COLORS.selectionFill,
    pointerEvents: 'none',
  },
  pushed: { borderWidth: 1, borderStyle: 'dashed', backgroundColor: DRAWING_COLORS.pushedFill },
  dragged: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
