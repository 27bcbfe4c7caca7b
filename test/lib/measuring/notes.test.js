import { fillDimension, findNextEmptyDimension } from '../../../lib/measuring/notes';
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
