import { G, Path, Text } from 'react-native-svg';
import { DRAWING_COLORS } from '../constants/drawing';
import { COLORS, FONTS } from '../constants/theme';
import { createLineShape } from '../lib/drawing/shapes';

const LINE_WIDTH_EM = 0.07;

/** The SVG elements of a result of lib/drawing/dimensionChains.js, built at the same fontSizeMm. */
export default function DimensionMarks({ marks: { lines, labels }, fontSizeMm, isHighlighted }) {
  return (
    <G>
      <Path
        d={createLineShape(lines).path}
        fill="none"
        stroke={DRAWING_COLORS.outline}
        strokeWidth={LINE_WIDTH_EM * fontSizeMm}
      />
      {labels.map((label, index) => (
        <Text
          key={index}
          x={label.x}
          y={label.y}
          textAnchor={label.textAnchor}
          fontFamily={FONTS.regular}
          fontSize={fontSizeMm}
          fill={isHighlighted?.(label) ? COLORS.selection : COLORS.sectionText}
          stroke="none"
        >
          {label.text}
        </Text>
      ))}
    </G>
  );
}
