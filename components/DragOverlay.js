// What a PanZoomView's overlay shows of a drag, at a constant size.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { HANDLE_RADIUS } from '../lib/drawing/handles';
import { convertToScreenPoint } from '../lib/drawing/viewport';
import AppText from './common/AppText';

/** A disc that follows point, in content units, through pans and zooms. */
export function DragHandle({ label, point, liveViewport }) {
  const position = useAnimatedStyle(() => {
    const { x, y } = convertToScreenPoint(liveViewport.get(), point);
    return { transform: [{ translateX: x - HANDLE_RADIUS }, { translateY: y - HANDLE_RADIUS }] };
  });
  return <Animated.View role="img" aria-label={label} style={[styles.handle, position]} />;
}

export function DragReadout({ text }) {
  return (
    <View style={styles.readout}>
      <AppText variant="secondary" weight="medium" color={COLORS.onPrimary}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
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
