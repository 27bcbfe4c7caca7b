import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { COLORS, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { getResizeHandle } from '../../../lib/scene/resizeHandles';
import useDraftPart from '../hooks/useDraftPart';
import useResizeGesture from '../hooks/useResizeGesture';

const KNOB_SIZE = 18;

/** The handle that stretches field of part. It is a view over the canvas, so its size is constant. */
export default function ResizeHandle({ store, module, part, field, onResize }) {
  const { t } = useTranslation();
  const gesture = useResizeGesture({ store, module, part, field, onResize });
  const viewState = useStore(store);
  const draftPart = useDraftPart(store, module, part);
  const { x, y, isUsable } = getResizeHandle(viewState, module, draftPart, field);

  if (!isUsable && viewState.resizeDrag?.field !== field) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`scene.stretch.${field}`)}
        aria-valuetext={`${draftPart[field]} mm`}
        style={[styles.target, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderRadius: KNOB_SIZE / 2,
    borderColor: COLORS.selection,
    backgroundColor: COLORS.card,
  },
});
