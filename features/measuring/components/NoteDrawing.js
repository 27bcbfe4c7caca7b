import range from 'lodash/range';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import ViewportSvg from '../../../components/ViewportSvg';
import { DIMENSION_LINE_WIDTH, PEN } from '../../../constants/noteDrawing';
import { COLORS } from '../../../constants/theme';
import { buildDimensionPath } from '../../../lib/measuring/geometry';
import { isFilled } from '../../../lib/measuring/notes';
import { MAX_PHOTO_SIZE_PX, PAGE_LENGTH } from '../../../lib/measuring/page';

const TEXT_COLORS = { active: COLORS.onPrimary, filled: COLORS.text, empty: COLORS.statusAmber };

// In screen points.
const HANDLE_SIZE = 20;
const TICK_LENGTH = 12;
const OUTLINE_WIDTH = DIMENSION_LINE_WIDTH + 2.5;

const GRID_EXTENT = 3 * PAGE_LENGTH;
const GRID_PATH = range(-GRID_EXTENT, GRID_EXTENT, PAGE_LENGTH / 16)
  .map(
    (offset) =>
      `M${offset} ${-GRID_EXTENT}V${GRID_EXTENT}M${-GRID_EXTENT} ${offset}H${GRID_EXTENT}`,
  )
  .join('');

/**
 * iOS decodes an image once, at its first layout size. The photo is therefore laid out at its full
 * resolution and scaled by a transform, about its centre, which is the page's origin.
 */
function NotePhoto({ uri, page, viewport: { scale, offsetX, offsetY }, onLoadEnd }) {
  const { t } = useTranslation();
  const layoutScale = MAX_PHOTO_SIZE_PX / PixelRatio.get() / PAGE_LENGTH;
  const width = page.width * layoutScale;
  const height = page.height * layoutScale;
  const frame = {
    left: offsetX - width / 2,
    top: offsetY - height / 2,
    width,
    height,
    transform: [{ scale: scale / layoutScale }],
  };
  return (
    <Image
      alt={t('measuring.photo.description')}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="scale"
      fadeDuration={0}
      style={[styles.photo, frame]}
      onLoadEnd={onLoadEnd}
    />
  );
}

/** Draws the strokes and dimension lines with one path each, however many there are. */
function NoteLines({ panZoom, hasGrid, strokes, lines, activeLine }) {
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

function DimensionLabel({ layout: { dimension, text, name, labelBox }, isActive }) {
  const inactiveTone = isFilled(dimension) ? 'filled' : 'empty';
  const tone = isActive ? 'active' : inactiveTone;
  return (
    <View style={[styles.label, styles[tone], labelBox]}>
      {name !== '' && (
        <AppText variant="caption" color={TEXT_COLORS[tone]} numberOfLines={1}>
          {name}
        </AppText>
      )}
      <AppText variant="secondary" weight="medium" color={TEXT_COLORS[tone]} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

function Handle({ point: { x, y } }) {
  return <View style={[styles.handle, { left: x - HANDLE_SIZE / 2, top: y - HANDLE_SIZE / 2 }]} />;
}

/**
 * Fills its parent with a note's photo, strokes and dimensions. view is { viewport, size }, and
 * layouts is the result of layoutDimensions for it. activeLayout is optional.
 */
export default function NoteDrawing({
  view,
  page,
  photoUri,
  strokes,
  layouts,
  activeLayout,
  hasHandles = false,
  onPhotoLoadEnd,
}) {
  return (
    <>
      {photoUri && (
        <NotePhoto uri={photoUri} page={page} viewport={view.viewport} onLoadEnd={onPhotoLoadEnd} />
      )}
      <NoteLines
        panZoom={view}
        hasGrid={!photoUri}
        strokes={strokes}
        lines={layouts.map(({ dimension }) => dimension.line)}
        activeLine={activeLayout?.dimension.line}
      />
      <View style={styles.layer}>
        {layouts.map((layout) => (
          <DimensionLabel
            key={layout.dimension.id}
            layout={layout}
            isActive={layout === activeLayout}
          />
        ))}
        {hasHandles && <Handle point={activeLayout.line.start} />}
        {hasHandles && <Handle point={activeLayout.line.end} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  photo: { position: 'absolute', backgroundColor: COLORS.card },
  label: {
    position: 'absolute',
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
  filled: { borderColor: COLORS.controlBorder, backgroundColor: COLORS.card },
  empty: { borderColor: COLORS.warningBorder, backgroundColor: COLORS.warningSurface },
  active: { zIndex: 1, borderColor: COLORS.selection, backgroundColor: COLORS.selection },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: DIMENSION_LINE_WIDTH,
    borderRadius: HANDLE_SIZE / 2,
    borderColor: COLORS.selection,
    backgroundColor: COLORS.card,
  },
});
