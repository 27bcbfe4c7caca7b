import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { DRAWING_COLORS } from '../constants/drawing';
import { expandRect } from '../lib/drawing/shapes';
import Shapes from './Shapes';

const OUTLINE_WIDTH = 0.6;
// The parent's width is not measured; a drawing wider than this ratio is assumed to fill it.
const USUAL_ASPECT_RATIO = 1.8;

/** Draws { bounds, shapes }, such as a front view, centred in the parent's width and in height. */
export default function ShapeDrawing({ drawing: { bounds, shapes }, height, label }) {
  const spanMm = Math.max(
    bounds.maxY - bounds.minY,
    (bounds.maxX - bounds.minX) / USUAL_ASPECT_RATIO,
  );
  const strokeWidthMm = (OUTLINE_WIDTH * spanMm) / height;
  const { minX, minY, maxX, maxY } = expandRect(bounds, strokeWidthMm);
  return (
    <View role="img" accessible={Boolean(label)} aria-label={label} aria-hidden={!label}>
      <Svg width="100%" height={height} viewBox={`${minX} ${minY} ${maxX - minX} ${maxY - minY}`}>
        <G stroke={DRAWING_COLORS.outline} strokeWidth={strokeWidthMm}>
          <Shapes shapes={shapes} />
        </G>
      </Svg>
    </View>
  );
}
