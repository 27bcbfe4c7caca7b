import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import Shapes from '../../../components/Shapes';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS, FONT_SIZES, FONTS, SPACING } from '../../../constants/theme';
import { fitWallDrawing } from '../../../lib/pricing/wallDrawing';

const MAX_HEIGHT = 240;

/** A drawing of the client document, as wide as the padded content of a bottom sheet. */
export default memo(function WallDrawing({ drawing }) {
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const { viewBox, height, shapes, labels, fontSizeMm, strokeWidthMm } = fitWallDrawing(drawing, {
    width,
    maxHeight: MAX_HEIGHT,
    fontSize: FONT_SIZES.caption,
  });
  return (
    <View accessible role="img" aria-label={drawing.title}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <G stroke={DRAWING_COLORS.outline} strokeWidth={strokeWidthMm}>
          <Shapes shapes={shapes} />
        </G>
        {labels.map(({ text, transform }, index) => (
          <Text
            key={index}
            transform={transform}
            fill={COLORS.sectionText}
            fontFamily={FONTS.regular}
            fontSize={fontSizeMm}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});
