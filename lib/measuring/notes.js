// An edit returns a new note, or the same one if it changes nothing.
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import times from 'lodash/times';
import { BLANK_PAGE } from './page';

const EMPTY_VALUE = { valueMm: null, source: 'manual', capturedAt: null };
// Lines that are added without a drag span this fraction of the page's height, in this many gaps.
const DEFAULT_LINES_SPAN = 0.72;
const INITIAL_GAP_COUNT = 4;

export function createNote({ id, projectId, title }) {
  return {
    id,
    projectId,
    title,
    roomId: null,
    photoPath: null,
    page: BLANK_PAGE,
    strokes: [],
    dimensions: [],
    isSketchDamaged: false,
  };
}

export function isFilled(dimension) {
  return dimension.valueMm !== null;
}

export function getDimensionName(t, { label, number }) {
  return label || t('measuring.dimensionName', { number });
}

export function findDimension(note, dimensionId) {
  return note.dimensions.find(({ id }) => id === dimensionId);
}

/** Returns the first empty dimension after activeId, wrapping round, or undefined. */
export function findNextEmptyDimension({ dimensions }, activeId) {
  const activeIndex = dimensions.findIndex(({ id }) => id === activeId);
  return [...dimensions.slice(activeIndex + 1), ...dimensions].find(
    (dimension) => !isFilled(dimension) && dimension.id !== activeId,
  );
}

/** Returns the dimension whose line joins the same two points as line, or undefined. */
export function findDimensionByLine({ dimensions }, { start, end }) {
  return dimensions.find(
    ({ line }) => isEqual(line, { start, end }) || isEqual(line, { start: end, end: start }),
  );
}

/** Tries evenly spaced heights from the top, and halves their spacing whenever all are taken. */
function findFreeLineY({ page, dimensions }) {
  const lines = dimensions.map(({ line }) => line);
  const span = page.height * DEFAULT_LINES_SPAN;
  for (let gapCount = INITIAL_GAP_COUNT; gapCount <= span; gapCount *= 2) {
    const gap = span / gapCount;
    const isTaken = (y) =>
      lines.some(
        ({ start, end }) => Math.abs(start.y - y) < gap / 2 && Math.abs(end.y - y) < gap / 2,
      );
    const freeY = times(gapCount + 1, (index) => Math.round(index * gap - span / 2)).find(
      (y) => !isTaken(y),
    );
    if (freeY !== undefined) return freeY;
  }
  return Math.max(0, ...lines.map(({ start }) => start.y + 1));
}

function buildDefaultLine(note) {
  const x = Math.round(note.page.width / 3);
  const y = findFreeLineY(note);
  return { start: { x: -x, y }, end: { x, y } };
}

/** Adds an empty dimension. Without line, it gets a horizontal one across the page. */
export function addDimension(note, { id, line }) {
  const number = (note.dimensions.at(-1)?.number ?? 0) + 1;
  const dimension = {
    id,
    number,
    label: '',
    ...EMPTY_VALUE,
    line: line ?? buildDefaultLine(note),
  };
  return { ...note, dimensions: [...note.dimensions, dimension] };
}

export function changeDimension(note, dimensionId, changes) {
  const dimension = findDimension(note, dimensionId);
  if (!dimension || isMatch(dimension, changes)) return note;
  return {
    ...note,
    dimensions: note.dimensions.map((entry) =>
      entry === dimension ? { ...dimension, ...changes } : entry,
    ),
  };
}

/** value is { valueMm, source, capturedAt }; a null valueMm empties the dimension. */
export function fillDimension(note, dimensionId, value) {
  // Retyping a laser value does not make it a manual one.
  const isRetyped =
    value.source === 'manual' && value.valueMm === findDimension(note, dimensionId)?.valueMm;
  if (isRetyped) return note;
  return changeDimension(note, dimensionId, value.valueMm === null ? EMPTY_VALUE : value);
}

export function removeDimension(note, dimensionId) {
  return { ...note, dimensions: note.dimensions.filter(({ id }) => id !== dimensionId) };
}

export function addStroke(note, stroke) {
  return { ...note, strokes: [...note.strokes, stroke] };
}

export function removeStrokes(note, strokes) {
  return strokes.length === 0 ? note : { ...note, strokes: difference(note.strokes, strokes) };
}
