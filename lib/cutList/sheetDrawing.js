import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { placeCallouts } from './callouts';
import { formatPieceSize } from './labels';
import { listBandedEdges } from './partOrientation';
import { fitLabel } from './pieceLabels';

const BAND_THICKNESS_PT = 1.6;
// Limits the band of a narrow part, so that the banded side stays recognisable.
const MAX_BAND_SHARE = 0.08;
// The gap between a band and the outline, as a share of the band's thickness.
const BAND_GAP_SHARE = 0.75;
const ALL_EDGES = { top: true, right: true, bottom: true, left: true };
const GRAIN_LINE_SPACING_MM = 60;
// A part number that stands alone may shrink to this share of the font size. Below that it is a callout.
const MIN_NUMBER_FONT_SHARE = 0.85;
// One callout labels the parts of one number within this many font sizes of it.
const CALLOUT_REACH_EM = 3;
const ANCHOR_SHARES = [0.5, 0.3, 0.7, 0.1, 0.9];

export function buildPiecePath({ xMm, yMm, lengthMm, widthMm }) {
  return `M${xMm} ${yMm}h${lengthMm}v${widthMm}h${-lengthMm}z`;
}

/** Returns piece with each edge that the second argument marks moved inwards by insetMm. */
function insetPiece({ xMm, yMm, lengthMm, widthMm }, { top, right, bottom, left }, insetMm) {
  const getInsetMm = (isMarked) => (isMarked ? insetMm : 0);
  return {
    xMm: xMm + getInsetMm(left),
    yMm: yMm + getInsetMm(top),
    lengthMm: lengthMm - getInsetMm(left) - getInsetMm(right),
    widthMm: widthMm - getInsetMm(top) - getInsetMm(bottom),
  };
}

/**
 * Returns { bands, innerArea }: a piece for each banded edge of part, and the area between them.
 * Bands stand off the outline, so that they cannot be read as the neighbouring part's.
 */
function layoutBands(part, pointsPerMm) {
  const maxThicknessMm = Math.min(part.lengthMm, part.widthMm) * MAX_BAND_SHARE;
  const thicknessMm = Math.ceil(Math.min(BAND_THICKNESS_PT / pointsPerMm, maxThicknessMm));
  const gapMm = thicknessMm * BAND_GAP_SHARE;
  const { xMm, yMm, lengthMm, widthMm } = insetPiece(part, ALL_EDGES, gapMm);
  const bandsByEdge = {
    top: { xMm, yMm, lengthMm, widthMm: thicknessMm },
    right: { xMm: xMm + lengthMm - thicknessMm, yMm, lengthMm: thicknessMm, widthMm },
    bottom: { xMm, yMm: yMm + widthMm - thicknessMm, lengthMm, widthMm: thicknessMm },
    left: { xMm, yMm, lengthMm: thicknessMm, widthMm },
  };
  return {
    bands: listBandedEdges(part.bandEdges).map((edge) => bandsByEdge[edge]),
    innerArea: insetPiece(part, part.bandEdges, gapMm + thicknessMm),
  };
}

function buildGrainPath({ row, xMm, yMm, lengthMm, widthMm }) {
  if (!row.part.grainLocked) return '';
  const lineCount = Math.ceil(widthMm / GRAIN_LINE_SPACING_MM);
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const lineYMm = Math.round(yMm + (widthMm * (lineIndex + 1)) / (lineCount + 1));
    return `M${xMm} ${lineYMm}h${lengthMm}`;
  }).join('');
}

/** Returns the region of piece inside visibleArea. Its size is negative if there is none. */
function clipPiece(piece, { minX, minY, maxX, maxY }) {
  const xMm = Math.max(piece.xMm, minX);
  const yMm = Math.max(piece.yMm, minY);
  return {
    xMm,
    yMm,
    lengthMm: Math.min(piece.xMm + piece.lengthMm, maxX) - xMm,
    widthMm: Math.min(piece.yMm + piece.widthMm, maxY) - yMm,
  };
}

/** Returns the label of a title and the size of piece, on two lines or one in region, or null. */
function fitSizeLabel(piece, titleLine, { region, fontSize }) {
  const size = formatPieceSize(piece);
  return (
    fitLabel(region, [titleLine, { text: size }], { fontSize }) ??
    fitLabel(region, [{ text: `${titleLine.text} · ${size}` }], { fontSize })
  );
}

/** Returns points along the centre line of piece, from its middle outwards. */
function listAnchors({ xMm, yMm, lengthMm, widthMm }) {
  return ANCHOR_SHARES.map((share) => ({
    x: xMm + lengthMm * (lengthMm > widthMm ? share : 0.5),
    y: yMm + widthMm * (lengthMm > widthMm ? 0.5 : share),
  }));
}

/** Returns the callouts of parts, which are clipped to area. Each number gets one before any repeats. */
function buildCallouts(parts, { fontSize, labels, area }) {
  const requests = [];
  for (const part of parts) {
    const piece = clipPiece(part, area);
    const text = String(part.row.number);
    const anchors = listAnchors(piece);
    const isNear = ([{ x, y }]) =>
      Math.hypot(x - anchors[0].x, y - anchors[0].y) < CALLOUT_REACH_EM * fontSize;
    const hasCallout = requests.some((other) => other.text === text && isNear(other.anchors));
    if (piece.lengthMm > 0 && piece.widthMm > 0 && !hasCallout) requests.push({ text, anchors });
  }
  return placeCallouts(union(uniqBy(requests, 'text'), requests), {
    fontSizeMm: fontSize,
    takenRects: labels.map(({ rect }) => rect),
    area,
  });
}

export function getSheetBounds({ lengthMm, widthMm }) {
  return { minX: 0, minY: 0, maxX: lengthMm, maxY: widthMm };
}

/**
 * Returns diagram as SVG path data and labels in sheet millimetres, for a view that shows
 * visibleArea at pointsPerMm: { partsPath, grainPath, bandingPath, offcutsPath, labels,
 * callouts, legendParts }. legendParts are too small for their number and size at fontSizePt, and
 * callouts number those that are too small for their number alone.
 */
export function buildSheetDrawing(
  diagram,
  { pointsPerMm, fontSizePt, offcutTitle, visibleArea = getSheetBounds(diagram) },
) {
  const { parts, offcuts } = diagram;
  const fontSize = fontSizePt / pointsPerMm;
  const minFontSize = fontSize * MIN_NUMBER_FONT_SHARE;
  const bandLayouts = parts.map((part) => layoutBands(part, pointsPerMm));
  const legendParts = [];

  const partLabels = parts.map((part, partIndex) => {
    const region = clipPiece(bandLayouts[partIndex].innerArea, visibleArea);
    const numberLine = { text: String(part.row.number), isBold: true };
    const sizeLabel = fitSizeLabel(part, numberLine, { region, fontSize });
    if (sizeLabel) return sizeLabel;
    legendParts.push(part);
    return fitLabel(clipPiece(part, visibleArea), [numberLine], { fontSize, minFontSize });
  });
  const offcutLabels = offcuts.map((offcut) =>
    fitSizeLabel(
      offcut,
      { text: offcutTitle },
      { region: clipPiece(offcut, visibleArea), fontSize },
    ),
  );

  const labels = [...partLabels, ...offcutLabels].filter(Boolean);
  const unlabelledParts = parts.filter((_, partIndex) => !partLabels[partIndex]);
  const sheet = clipPiece({ ...diagram, xMm: 0, yMm: 0 }, visibleArea);
  const area = {
    minX: sheet.xMm,
    minY: sheet.yMm,
    maxX: sheet.xMm + sheet.lengthMm,
    maxY: sheet.yMm + sheet.widthMm,
  };

  return {
    partsPath: parts.map(buildPiecePath).join(''),
    grainPath: parts.map(buildGrainPath).join(''),
    bandingPath: bandLayouts.flatMap(({ bands }) => bands.map(buildPiecePath)).join(''),
    offcutsPath: offcuts.map(buildPiecePath).join(''),
    labels,
    callouts: buildCallouts(unlabelledParts, { fontSize, labels, area }),
    legendParts,
  };
}

/** Returns { fenceLine, bladeLine }, two opposite edges of cut.fencePiece, as { x1, y1, x2, y2 }. */
export function getCutLines({ direction, piece, fencePiece }) {
  const { xMm: x1, yMm: y1 } = fencePiece;
  const x2 = x1 + fencePiece.lengthMm;
  const y2 = y1 + fencePiece.widthMm;
  const nearLine = direction === 'rip' ? { x1, y1, x2, y2: y1 } : { x1, y1, x2: x1, y2 };
  const farLine = direction === 'rip' ? { x1, y1: y2, x2, y2 } : { x1: x2, y1, x2, y2 };
  const isFenceNear = x1 === piece.xMm && y1 === piece.yMm;
  return isFenceNear
    ? { fenceLine: nearLine, bladeLine: farLine }
    : { fenceLine: farLine, bladeLine: nearLine };
}
