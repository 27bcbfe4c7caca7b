import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DragHandle, DragReadout } from '../../../components/DragOverlay';
import { listHandles } from '../../../lib/drawing/handles';
import { WithoutDraggedItem } from '../hooks/useCanvasDrag';
import { getFieldLabel } from '../services/itemFields';
import CanvasLabel from './CanvasLabel';

function StepReadout({ dragStore }) {
  const { t } = useTranslation();
  const step = useStore(dragStore, (state) => state.step);
  if (!step) return null;
  const texts = Object.entries(step.values)
    .filter(([, valueMm]) => Number.isFinite(valueMm))
    .map(([field, valueMm]) => `${getFieldLabel(t, field, step.item)} ${valueMm} mm`);
  return <DragReadout text={texts.join(' · ')} />;
}

function Handles({ canvas, liveViewport, dragStore }) {
  const { t } = useTranslation();
  const isDragging = useStore(dragStore, ({ drag }) => drag !== null);
  if (isDragging) return null;
  return listHandles(canvas).map(({ face, point }, index) => (
    <DragHandle
      key={index}
      label={t(`design.handles.${face.axis}.${face.direction > 0 ? 'max' : 'min'}`)}
      point={point}
      liveViewport={liveViewport}
    />
  ));
}

/**
 * What a canvas shows at a constant size: width labels, handles and the values of a drag. onSelect
 * serves screen readers, and is null while the Edit part bottom sheet is open.
 */
export default function CanvasOverlay({
  canvas,
  labels,
  panZoom: { liveViewport, size },
  dragStore,
  onSelect,
}) {
  return (
    <View style={styles.overlay}>
      <Handles canvas={canvas} liveViewport={liveViewport} dragStore={dragStore} />
      <WithoutDraggedItem dragStore={dragStore}>
        {labels.map((label) => (
          <CanvasLabel
            key={label.key}
            label={label}
            liveViewport={liveViewport}
            size={size}
            isSelected={label.key === canvas.selected?.item.id}
            onSelect={onSelect}
          />
        ))}
      </WithoutDraggedItem>
      <StepReadout dragStore={dragStore} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
