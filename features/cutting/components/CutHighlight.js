import { Line, Path } from 'react-native-svg';
import { DIAGRAM_COLORS } from '../../../constants/diagramColors';
import { buildPiecePath, getCutLines } from '../../../lib/cutList/sheetDrawing';

/** Dims all but the piece that cut divides, and marks the fence and the blade on it. */
export default function CutHighlight({ diagram: { lengthMm, widthMm }, cut, pointsPerMm }) {
  const { fenceLine, bladeLine } = getCutLines(cut);
  const sheetPath = buildPiecePath({ xMm: 0, yMm: 0, lengthMm, widthMm });
  return (
    <>
      <Path
        d={sheetPath + buildPiecePath(cut.piece)}
        fillRule="evenodd"
        fill={DIAGRAM_COLORS.dimmed}
      />
      <Path d={buildPiecePath(cut.fencePiece)} fill={DIAGRAM_COLORS.highlight} />
      <Line {...fenceLine} stroke={DIAGRAM_COLORS.fence} strokeWidth={3 / pointsPerMm} />
      <Line
        {...bladeLine}
        stroke={DIAGRAM_COLORS.blade}
        strokeWidth={3 / pointsPerMm}
        strokeDasharray={[8 / pointsPerMm, 3 / pointsPerMm]}
      />
    </>
  );
}
