import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import DimensionMarks from '../../../components/DimensionMarks';
import Shapes from '../../../components/Shapes';
import { DIAGRAM_COLORS } from '../../../constants/drawing';
import { COLORS, FONT_SIZES, FONTS } from '../../../constants/theme';

function PieceLabel({ label: { x, y, rotationDeg, fontSize, lines } }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDeg})`}>
      {lines.map(({ text, isBold, baselineY }) => (
        <Text
          key={text}
          y={baselineY}
          textAnchor="middle"
          fontSize={fontSize}
          fontFamily={isBold ? FONTS.semibold : FONTS.regular}
          fill={isBold ? COLORS.text : COLORS.sectionText}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}

/** The SVG elements, in sheet millimetres, of a result of buildSheetDrawing. */
function SheetShapes({ diagram, drawing, pointsPerMm }) {
  return (
    <G strokeWidth={0.75 / pointsPerMm}>
      <Rect width={diagram.lengthMm} height={diagram.widthMm} fill={DIAGRAM_COLORS.waste} />
      <Path
        d={drawing.offcutsPath}
        fill={DIAGRAM_COLORS.offcut}
        stroke={DIAGRAM_COLORS.outline}
        strokeDasharray={3 / pointsPerMm}
      />
      <Path d={drawing.partsPath} fill={DIAGRAM_COLORS.part} stroke={DIAGRAM_COLORS.outline} />
      <Path d={drawing.grainPath} stroke={DIAGRAM_COLORS.grain} />
      <Path d={drawing.bandingPath} fill={DIAGRAM_COLORS.banding} />
      {drawing.labels.map((label, labelIndex) => (
        <PieceLabel key={labelIndex} label={label} />
      ))}
      <G stroke={COLORS.text}>
        <Shapes shapes={drawing.callouts.shapes} />
      </G>
      <DimensionMarks
        marks={{ lines: [], labels: drawing.callouts.labels }}
        fontSizeMm={FONT_SIZES.caption / pointsPerMm}
      />
    </G>
  );
}

export default memo(SheetShapes);
