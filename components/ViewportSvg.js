import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { expandRect } from '../lib/drawing/shapes';
import { convertToContentPoint, convertToScreenRect, isOnScreen } from '../lib/drawing/viewport';

// Points drawn beyond each edge of the view, which a pan reveals before the next render.
const OVERSCAN = 120;

/** Returns whether any of rect, in content units, lies in the area that a ViewportSvg draws. */
export function isInDrawnArea({ viewport, size }, rect) {
  return isOnScreen(expandRect(convertToScreenRect(viewport, rect), OVERSCAN), size);
}

/** The drawing of a PanZoomView. children are SVG elements in content units. */
export default function ViewportSvg({ panZoom: { viewport, size }, children }) {
  const width = size.width + 2 * OVERSCAN;
  const height = size.height + 2 * OVERSCAN;
  const { x, y } = convertToContentPoint(viewport, { x: -OVERSCAN, y: -OVERSCAN });
  return (
    <View style={styles.frame}>
      <Svg
        width={width}
        height={height}
        viewBox={`${x} ${y} ${width / viewport.scale} ${height / viewport.scale}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: -OVERSCAN, pointerEvents: 'none' },
});
