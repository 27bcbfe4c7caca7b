import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import AppText from '../../../components/common/AppText';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { HANDLE_RADIUS, listHandles } from '../../../lib/drawing/handles';
import { convertToScreenPoint } from '../../../lib/drawing/viewport';
import { getFieldLabel } from '../services/itemFields';
import CanvasLabel from './CanvasLabel';

function Handle({ handle: { face, point }, liveViewport }) {
  const { t } = useTranslation();
  const position = useAnimatedStyle(() => {
    const { x, y } = convertToScreenPoint(liveViewport.get(), point);
    return { transform: [{ translateX: x - HANDLE_RADIUS }, { translateY: y - HANDLE_RADIUS }] };
  });
  const label = t(`design.handles.${face.axis}.${face.direction > 0 ? 'max' : 'min'}`);
  return <Animated.View role="img" aria-label={label} style={[styles.handle, position]} />;
}

function DragReadout({ dragStore }) {
  const { t } = useTranslation();
  const step = useStore(dragStore, (state) => state.step);
  if (!step) return null;
  const texts = Object.entries(step.values)
    .filter(([, valueMm]) => Number.isFinite(valueMm))
    .map(([field, valueMm]) => `${getFieldLabel(t, field, step.item)} ${valueMm} mm`);
  return (
    <View style={styles.readout}>
      <AppText variant="secondary" weight="medium" color={COLORS.onPrimary}>
        {texts.join(' · ')}
      </AppText>
    </View>
  );
}

/**
 * What a canvas shows at a constant size: width labels, handles and the values of a drag. onSelect
 * serves screen readers, and is null while the Edit part sheet is open.
 */
export default function CanvasOverlay({
  canvas,
  labels,
  panZoom: { liveViewport, size },
  dragStore,
  onSelect,
}) {
  const draggedItemId = useStore(dragStore, ({ drag }) => drag?.item.id);
  const handles = draggedItemId ? [] : listHandles(canvas);
  return (
    <View style={styles.overlay}>
      {handles.map((handle, index) => (
        <Handle key={index} handle={handle} liveViewport={liveViewport} />
      ))}
      {labels
        .filter((label) => label.key !== draggedItemId)
        .map((label) => (
          <CanvasLabel
            key={label.key}
            label={label}
            liveViewport={liveViewport}
            size={size}
            isSelected={label.key === canvas.selected?.item.id}
            onSelect={onSelect}
          />
        ))}
      <DragReadout dragStore={dragStore} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderWidth: 2,
    borderColor: COLORS.selection,
    borderRadius: HANDLE_RADIUS,
    backgroundColor: COLORS.card,
  },
  readout: {
    alignSelf: 'center',
    marginHorizontal: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: COLORS.selection,
  },
});
