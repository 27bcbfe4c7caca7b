import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DIMENSION_LINE_WIDTH } from '../../../constants/noteDrawing';
import { COLORS } from '../../../constants/theme';
import { getDistance } from '../../../lib/measuring/geometry';

const UNSCALED_LENGTH = 100;

/** Shows the shared value drag of useLineDrag by transforming a view, with no render per frame. */
export default function DraggedLine({ drag }) {
  const animatedStyle = useAnimatedStyle(() => {
    if (!drag.get()) return { opacity: 0 };
    const { anchor, point } = drag.get();
    return {
      opacity: 1,
      transform: [
        { translateX: (anchor.x + point.x) / 2 },
        { translateY: (anchor.y + point.y) / 2 },
        { rotate: `${Math.atan2(point.y - anchor.y, point.x - anchor.x)}rad` },
        { scaleX: getDistance(anchor, point) / UNSCALED_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, animatedStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH / 2,
    top: -DIMENSION_LINE_WIDTH / 2,
    width: UNSCALED_LENGTH,
    height: DIMENSION_LINE_WIDTH,
    backgroundColor: COLORS.selection,
    pointerEvents: 'none',
  },
});
