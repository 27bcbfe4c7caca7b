import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Path } from 'react-native-svg';
import PanZoomView from '../../../components/PanZoomView';
import ViewportSvg from '../../../components/ViewportSvg';
import { DIAGRAM_COLORS } from '../../../constants/drawing';
import { COLORS, FONT_SIZES } from '../../../constants/theme';
import usePanZoom from '../../../hooks/usePanZoom';
import { findPartAt } from '../../../lib/cutList/sheetDiagram';
import {
  buildPiecePath,
  buildSheetDrawing,
  getCutLines,
  getSheetBounds,
} from '../../../lib/cutList/sheetDrawing';
import { convertToContentPoint } from '../../../lib/drawing/viewport';
import SheetShapes from './SheetShapes';

const TAP_TOLERANCE = 12;

/** Dims all but the piece that cut divides, and marks the fence and the blade on it. */
function CutHighlight({ diagram: { lengthMm, widthMm }, cut, pointsPerMm }) {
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

function getVisibleArea(viewport, { width, height }) {
  const { x: minX, y: minY } = convertToContentPoint(viewport, { x: 0, y: 0 });
  const { x: maxX, y: maxY } = convertToContentPoint(viewport, { x: width, y: height });
  return { minX, minY, maxX, maxY };
}

/** onSelectNumber receives the number of the tapped part, or null for a tap beside the parts. */
export default function ZoomableDiagram({ diagram, cut, selectedNumber, onSelectNumber }) {
  const { t } = useTranslation();
  const panZoom = usePanZoom({ bounds: getSheetBounds(diagram), onTap: selectPartAt });
  const { viewport, size } = panZoom;

  function selectPartAt(point) {
    const part = findPartAt(diagram, point, TAP_TOLERANCE / viewport.scale);
    onSelectNumber(part?.row.number ?? null);
  }

  const drawing = useMemo(
    () =>
      buildSheetDrawing(diagram, {
        pointsPerMm: viewport.scale,
        fontSizePt: FONT_SIZES.caption,
        offcutTitle: t('cutting.sheet.offcut'),
        visibleArea: getVisibleArea(viewport, size),
      }),
    [diagram, viewport, size, t],
  );
  const selectedParts = diagram.parts.filter(({ row }) => row.number === selectedNumber);

  return (
    <PanZoomView panZoom={panZoom} label={t('cutting.sheet.diagram')}>
      <ViewportSvg panZoom={panZoom}>
        <SheetShapes diagram={diagram} drawing={drawing} pointsPerMm={viewport.scale} />
        {cut && <CutHighlight diagram={diagram} cut={cut} pointsPerMm={viewport.scale} />}
        <Path
          d={selectedParts.map(buildPiecePath).join('')}
          fill={DIAGRAM_COLORS.highlight}
          stroke={COLORS.selection}
          strokeWidth={2 / viewport.scale}
        />
      </ViewportSvg>
    </PanZoomView>
  );
}
