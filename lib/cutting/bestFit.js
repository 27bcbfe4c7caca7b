import { createPattern, createStack, createStrip } from './patterns';

// An index one past the last strip or stack selects a new, empty one.
const EMPTY_STACK = createStack([]);
const EMPTY_STRIP = createStrip([]);

/** Sums the squared areas, so that one large offcut scores more than several small ones. */
function scoreOffcuts(sheetOffcutMm2, stripOffcutMm2, stackOffcutMm2) {
  return (
    sheetOffcutMm2 * sheetOffcutMm2 +
    stripOffcutMm2 * stripOffcutMm2 +
    stackOffcutMm2 * stackOffcutMm2
  );
}

/** Returns the offcut score that is lost when piece joins stack. The stack and strip may grow. */
function getInsertionCost({ frame, freeWidthMm }, strip, stack, piece) {
  const freeLengthMm = frame.lengthMm - strip.lengthMm;
  const gapMm = strip.widthMm - stack.widthMm;
  const addedLengthMm = Math.max(0, piece.lengthMm - stack.lengthMm);
  const addedWidthMm = Math.max(0, piece.widthMm - gapMm);
  const scoreBefore = scoreOffcuts(
    frame.lengthMm * freeWidthMm,
    freeLengthMm * strip.widthMm,
    stack.lengthMm * gapMm,
  );
  const scoreAfter = scoreOffcuts(
    frame.lengthMm * (freeWidthMm - addedWidthMm),
    (freeLengthMm - addedLengthMm) * (strip.widthMm + addedWidthMm),
    (stack.lengthMm + addedLengthMm) * (gapMm + addedWidthMm - piece.widthMm),
  );
  return scoreBefore - scoreAfter;
}

/** Returns the cheapest insertion of piece into pattern, or bestInsertion if none costs less. */
function findCheaperInsertion(pattern, piece, bestInsertion) {
  const { frame, strips, freeWidthMm } = pattern;
  const minGapMm = piece.widthMm - freeWidthMm;
  const maxStripLengthMm = frame.lengthMm - piece.lengthMm;
  let insertion = bestInsertion;
  for (let stripIndex = 0; stripIndex <= strips.length; stripIndex += 1) {
    const strip = strips[stripIndex] ?? EMPTY_STRIP;
    const maxStackWidthMm = strip.widthMm - minGapMm;
    if (maxStackWidthMm < 0) continue;
    const minStackLengthMm = strip.lengthMm - maxStripLengthMm;
    const { stacks } = strip;
    const startIndex = strip.maxGapMm < minGapMm ? stacks.length : 0;
    const endIndex = minStackLengthMm > 0 ? stacks.length : stacks.length + 1;
    for (let stackIndex = startIndex; stackIndex < endIndex; stackIndex += 1) {
      const stack = stacks[stackIndex] ?? EMPTY_STACK;
      if (stack.widthMm > maxStackWidthMm || stack.lengthMm < minStackLengthMm) continue;
      const cost = getInsertionCost(pattern, strip, stack, piece);
      if (!insertion || cost < insertion.cost) {
        insertion = { cost, pattern, stripIndex, stackIndex, piece };
      }
    }
  }
  return insertion;
}

function findBestInsertion(patterns, { areaMm2, piecesByFrame }, orientationIndex) {
  let insertion = null;
  for (let patternIndex = 0; patternIndex < patterns.length; patternIndex += 1) {
    const pattern = patterns[patternIndex];
    if (pattern.freeAreaMm2 < areaMm2) continue;
    const pieces = piecesByFrame[pattern.frame.index];
    for (let pieceIndex = 0; pieceIndex < pieces.length; pieceIndex += 1) {
      if (orientationIndex !== undefined && pieceIndex !== orientationIndex) continue;
      const piece = pieces[pieceIndex];
      if (piece.lengthMm > pattern.maxEndGapMm && piece.widthMm > pattern.maxSideGapMm) continue;
      insertion = findCheaperInsertion(pattern, piece, insertion);
    }
  }
  return insertion;
}

function applyInsertion({ pattern, stripIndex, stackIndex, piece }) {
  const strips = [...pattern.strips];
  const stacks = [...(strips[stripIndex] ?? EMPTY_STRIP).stacks];
  stacks[stackIndex] = createStack([...(stacks[stackIndex] ?? EMPTY_STACK).pieces, piece]);
  strips[stripIndex] = createStrip(stacks);
  return createPattern(pattern.frame, strips);
}

/**
 * Adds one copy of type where it costs least, replacing that element of patterns. Returns false if
 * no pattern has space. The optional orientationIndex allows only that piece of type.
 */
export function insertBestFit(patterns, type, orientationIndex) {
  const insertion = findBestInsertion(patterns, type, orientationIndex);
  if (!insertion) return false;
  patterns[patterns.indexOf(insertion.pattern)] = applyInsertion(insertion);
  return true;
}
