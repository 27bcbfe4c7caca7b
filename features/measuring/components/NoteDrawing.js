import range from 'lodash/range';
import { useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import ViewportSvg from '../../../components/ViewportSvg';
import { DIMENSION_LINE_WIDTH, PEN } from '../../../constants/noteDrawing';
import { COLORS } from '../../../constants/theme';
import { buildDimensionPath } from '../../../lib/measuring/geometry';
import { PAGE_LENGTH } from '../../../lib/measuring/page';

// In screen points.
const TICK_LENGTH = 12;
const OUTLINE_WIDTH = DIMENSION_LINE_WIDTH + 2.5;

const GRID_EXTENT = 3 * PAGE_LENGTH;
const GRID_PATH = range(-GRID_EXTENT, GRID_EXTENT, PAGE_LENGTH / 16)
  .map(
    (offset) =>
      `M${offset} ${-GRID_EXTENT}V${GRID_EXTENT}M${-GRID_EXTENT} ${offset}H${GRID_EXTENT}`,
  )
  .join('');

/** Draws the strokes and dimension lines with one path each, however many there are. */
export default function NoteDrawing({ panZoom, hasGrid, strokes, lines, activeLine }) {
  const { scale } = panZoom.viewport;
  const strokesPath = useMemo(() => strokes.map((stroke) => stroke.path).join(''), [strokes]);
  const buildPath = (line) => buildDimensionPath(line, TICK_LENGTH / scale);
  const linesPath = lines.map(buildPath).join('');

  const renderPath = (path, color, width) =>
    path ? <Path d={path} stroke={color} strokeWidth={width / scale} /> : null;

  // The white outline keeps the lines visible on a dark photo.
  return (
    <ViewportSvg panZoom={panZoom}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {hasGrid && renderPath(GRID_PATH, COLORS.border, 1)}
        {renderPath(strokesPath, PEN.color, PEN.width)}
        {renderPath(linesPath, COLORS.card, OUTLINE_WIDTH)}
        {renderPath(linesPath, COLORS.text, DIMENSION_LINE_WIDTH)}
        {activeLine &&
          renderPath(buildPath(activeLine), COLORS.selection, DIMENSION_LINE_WIDTH + 1)}
      </G>
    </ViewportSvg>
  );
}
