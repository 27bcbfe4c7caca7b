import {
  addDimension,
  fillDimension,
  findNextEmptyDimension,
  removeDimension,
} from '../../../lib/measuring/notes';
import { buildTestNote } from '../../support/seedNote';

const LASER_VALUE = { valueMm: 900, source: 'laser', capturedAt: '2027-01-11T11:00:00.000Z' };

describe('findNextEmptyDimension', () => {
  const note = buildTestNote({ dimensions: [{}, LASER_VALUE, {}] });
  const [first, , third] = note.dimensions;

  test('starts at the first when none is active', () => {
    expect(findNextEmptyDimension(note, null)).toBe(first);
  });

  test('skips a filled dimension', () => {
    expect(findNextEmptyDimension(note, first.id)).toBe(third);
  });

  test('wraps round after the last', () => {
    expect(findNextEmptyDimension(note, third.id)).toBe(first);
  });

  test('does not return the active dimension', () => {
    expect(findNextEmptyDimension({ dimensions: [first] }, first.id)).toBeUndefined();
  });
});

describe('fillDimension', () => {
  const note = buildTestNote({ dimensions: [LASER_VALUE] });
  const [{ id }] = note.dimensions;

  test('keeps the source when the same value is typed', () => {
    expect(fillDimension(note, id, { ...LASER_VALUE, source: 'manual' })).toBe(note);
  });

  test('clears capturedAt with the value', () => {
    const { dimensions } = fillDimension(note, id, {
      ...LASER_VALUE,
      valueMm: null,
      source: 'manual',
    });

    expect(dimensions).toMatchObject([{ valueMm: null, capturedAt: null }]);
  });

  test('ignores a dimension that has been deleted', () => {
    expect(fillDimension(note, 'deleted', LASER_VALUE)).toBe(note);
  });
});

describe('a dimension that is added without a line', () => {
  const listHeights = (note) => note.dimensions.map(({ line }) => line.start.y);

  test.each([3000, 40])('never lies on another, on a page %i high', (height) => {
    const note = buildTestNote({ page: { width: 4000, height }, dimensions: Array(60).fill({}) });

    expect(new Set(listHeights(note)).size).toBe(60);
  });

  test('takes the position of a deleted one', () => {
    const note = buildTestNote({ dimensions: [{}, {}, {}] });

    const { dimensions } = addDimension(removeDimension(note, note.dimensions[1].id), {
      id: 'new',
    });

    expect(dimensions.at(-1).line).toEqual(note.dimensions[1].line);
  });
});
