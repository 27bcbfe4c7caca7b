// A label is { x, y, rotationDeg, fontSize, lines, rect } in sheet millimetres, centred on x and y.
// A line is { text, isBold, baselineY }, with baselineY relative to that centre.

// Proportions of the font size. They are upper bounds for Inter, Helvetica and Roboto.
const CHARACTER_WIDTH = 0.63;
const SPACE_WIDTH = 0.28;
const DIGIT_HEIGHT = 0.73;
const LINE_HEIGHT = 1.2;
const CLEARANCE = 0.4;

/** Returns the { width, height } of lines, in multiples of the font size. */
function measureLines(lines) {
  const lineWidths = lines.map(({ text }) => {
    const spaceCount = text.split(' ').length - 1;
    return (text.length - spaceCount) * CHARACTER_WIDTH + spaceCount * SPACE_WIDTH;
  });
  return {
    width: Math.max(...lineWidths),
    height: (lines.length - 1) * LINE_HEIGHT + DIGIT_HEIGHT,
  };
}

/** Returns the largest font size at which lines fit in a box of the given width and height. */
function getFittingFontSize(lines, width, height) {
  const text = measureLines(lines);
  return Math.min(width / (text.width + CLEARANCE), height / (text.height + CLEARANCE));
}

function getLabelRect({ x, y, rotationDeg, fontSize, lines }) {
  const { width, height } = measureLines(lines);
  const [halfX, halfY] = (rotationDeg === 0 ? [width, height] : [height, width]).map(
    (size) => (size * fontSize) / 2,
  );
  return { minX: x - halfX, maxX: x + halfX, minY: y - halfY, maxY: y + halfY };
}

/**
 * Returns the label that centres lines in piece, or null if they do not fit. The label shrinks
 * from fontSize to no less than minFontSize. It is rotated only in a tall piece, if that makes it
 * larger. So a single digit never is: a rotated 6 could be read as 9.
 */
export function fitLabel(piece, lines, { fontSize, minFontSize = fontSize }) {
  const { xMm, yMm, lengthMm, widthMm } = piece;
  const horizontalSize = Math.min(fontSize, getFittingFontSize(lines, lengthMm, widthMm));
  const verticalSize =
    widthMm > lengthMm ? Math.min(fontSize, getFittingFontSize(lines, widthMm, lengthMm)) : 0;
  const fittedSize = Math.max(horizontalSize, verticalSize);
  if (fittedSize < minFontSize) return null;

  const firstBaseline = (DIGIT_HEIGHT - (lines.length - 1) * LINE_HEIGHT) / 2;
  const label = {
    x: xMm + lengthMm / 2,
    y: yMm + widthMm / 2,
    rotationDeg: verticalSize > horizontalSize ? -90 : 0,
    fontSize: fittedSize,
    lines: lines.map(({ text, isBold = false }, lineIndex) => ({
      text,
      isBold,
      baselineY: (firstBaseline + lineIndex * LINE_HEIGHT) * fittedSize,
    })),
  };
  return { ...label, rect: getLabelRect(label) };
}
