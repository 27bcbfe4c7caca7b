// An edit returns a new note, or the same one if it changes nothing.
import difference from 'lodash/difference';
import isMatch from 'lodash/isMatch';
import { BLANK_PAGE } from './page';

const EMPTY_VALUE = { valueMm: null, source: 'manual', capturedAt: null };
// Where lines that are added without a drag go in turn, as fractions of the page's height.
const DEFAULT_LINE_OFFSETS = [-0.36, -0.18, 0, 0.18, 0.36, -0.27, -0.09, 0.09, 0.27];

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

function buildDefaultLine(page, number) {
  const offset = DEFAULT_LINE_OFFSETS[(number - 1) % DEFAULT_LINE_OFFSETS.length];
  const x = Math.round(page.width / 3);
  const y = Math.round(page.height * offset);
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
    line: line ?? buildDefaultLine(note.page, number),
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
