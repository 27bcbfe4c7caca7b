import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useAccessibilityImportance } from '../contexts/ScreenCoverContext';
import CanvasButton from './CanvasButton';

/** Returns the corner of a view of this size that the Fit to screen button covers. */
export function getFitButtonRect({ width, height }) {
  const extent = TOUCH_TARGET_SIZE + SPACING.sm;
  return { minX: width - extent, minY: height - extent, maxX: width, maxY: height };
}

/**
 * Fills its parent with a canvas that pans and zooms. panZoom is the result of usePanZoom, and
 * gesture is an optional extra gesture that runs beside its own.
 *
 * children are laid out in screen points for panZoom.viewport, usually by a ViewportSvg. During a
 * gesture they are only transformed; they are rendered again when it ends. overlay is never
 * transformed: its labels and handles follow panZoom.liveViewport.
 */
export default function PanZoomView({ panZoom, label, gesture, overlay, style, children }) {
  const { t } = useTranslation();
  const importance = useAccessibilityImportance();
  const { size, viewport, liveViewport, gestures } = panZoom;

  // The inner transform inverts the outer one at rest. It changes in the same commit as children,
  // so the drawing does not jump when it is rendered for a new viewport.
  const liveTransform = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveViewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });
  const inverseTransform = {
    transform: [
      { scale: 1 / viewport.scale },
      { translateX: -viewport.offsetX },
      { translateY: -viewport.offsetY },
    ],
  };
  const hasLayout = size.width > 0;

  return (
    <View importantForAccessibility={importance} style={[styles.frame, style]}>
      <GestureDetector gesture={Gesture.Simultaneous(...gestures, ...(gesture ? [gesture] : []))}>
        <View
          role="group"
          aria-label={label}
          collapsable={false}
          style={styles.frame}
          onLayout={panZoom.handleLayout}
        >
          <Animated.View style={[styles.layer, liveTransform]}>
            <View style={[styles.layer, inverseTransform]}>{hasLayout && children}</View>
          </Animated.View>
          {hasLayout && overlay}
        </View>
      </GestureDetector>
      {!panZoom.isFitted && (
        <CanvasButton
          icon="scan-outline"
          label={t('design.fitToView')}
          style={styles.fitButton}
          onPress={panZoom.fitToView}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  fitButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
