import * as fc from 'fast-check';
import { buildCutSequence } from '../../../lib/cutList/cutSequence';
import { formatPieceSize } from '../../../lib/cutList/labels';
import { layoutSheets } from '../../../lib/cutting/layoutSheets';

const SHEET = { lengthMm: 2750, widthMm: 1840 };
const JOB = { sheet: SHEET, kerfMm: 3 };

function createPlacement(xMm, yMm, lengthMm, widthMm) {
  return { xMm, yMm, lengthMm, widthMm };
}

/** Removes one piece with the size of piece from pieces, and returns whether there was one. */
function removePiece(pieces, piece) {
  const index = pieces.findIndex((other) => formatPieceSize(other) === formatPieceSize(piece));
  if (index >= 0) pieces.splice(index, 1);
  return index >= 0;
}

/** Saws a sheet from what the joiner is told, without positions. Returns the resulting sizes. */
function replayCuts(cuts, kerfMm) {
  const pieces = [SHEET];
  for (const { direction, piece, fenceMm } of cuts) {
    const field = direction === 'rip' ? 'widthMm' : 'lengthMm';
    if (!removePiece(pieces, piece) || fenceMm >= piece[field]) {
      throw new Error(`Cannot cut ${formatPieceSize(piece)} at fenceMm ${fenceMm}`);
    }
    pieces.push(
      { ...piece, [field]: fenceMm },
      { ...piece, [field]: piece[field] - fenceMm - kerfMm },
    );
  }
  return pieces;
}

function listMissingPieces(placements, job) {
  const { cuts, offcuts } = buildCutSequence(placements, job);
  const pieces = replayCuts(cuts, job.kerfMm);
  return [...placements, ...offcuts].filter((piece) => !removePiece(pieces, piece));
}

test('rips every strip before it crosscuts the first', () => {
  const { cuts } = buildCutSequence(
    [
      createPlacement(0, 0, 2000, 550),
      createPlacement(2003, 0, 700, 550),
      createPlacement(0, 553, 2600, 300),
    ],
    JOB,
  );

  expect(cuts.map(({ direction, fenceMm }) => `${direction} ${fenceMm}`)).toEqual([
    'rip 550',
    'rip 300',
    'cross 2000',
    'cross 700',
    'cross 2600',
  ]);
});

test('starts in the direction that leaves the largest offcut', () => {
  const { offcuts } = buildCutSequence([createPlacement(0, 0, 500, 1200)], JOB);

  expect(offcuts.map(formatPieceSize)).toEqual(['2247 × 1840', '500 × 637']);
});

test('does not list a leftover under 100 mm wide as an offcut', () => {
  expect(buildCutSequence([createPlacement(0, 0, 2750, 1738)], JOB).offcuts).toEqual([]);
});

test('lists no cut for a part that is the whole sheet', () => {
  expect(buildCutSequence([createPlacement(0, 0, 2750, 1840)], JOB).cuts).toEqual([]);
});

test('lists the cut of a leftover narrower than the kerf', () => {
  const { cuts } = buildCutSequence([createPlacement(0, 0, 2749, 1840)], JOB);

  expect(cuts).toMatchObject([{ direction: 'cross', fenceMm: 2749 }]);
});

test('cuts away waste that precedes a part', () => {
  const placements = [createPlacement(400, 1, 500, 300), createPlacement(1500, 700, 600, 600)];

  expect(listMissingPieces(placements, JOB)).toEqual([]);
});

test('throws for placements that no guillotine cut separates', () => {
  const placements = [createPlacement(0, 0, 500, 300), createPlacement(501, 0, 500, 300)];

  expect(() => buildCutSequence(placements, JOB)).toThrow('No guillotine cut');
});

test('yields every part and offcut of 40 mixed parts once when the cuts are replayed', () => {
  const partArbitrary = fc.record({
    lengthMm: fc.integer({ min: 30, max: 2400 }),
    widthMm: fc.integer({ min: 30, max: 900 }),
    qty: fc.constant(1),
    grainLocked: fc.boolean(),
  });
  const jobArbitrary = fc.record({
    sheet: fc.constant(SHEET),
    kerfMm: fc.integer({ min: 0, max: 5 }),
    parts: fc.array(partArbitrary, { minLength: 40, maxLength: 40 }),
  });

  return fc.assert(
    fc.asyncProperty(jobArbitrary, async (job) => {
      const { sheets } = await layoutSheets(job);

      expect(sheets.flatMap(({ placements }) => placements)).toHaveLength(40);
      expect(sheets.flatMap(({ placements }) => listMissingPieces(placements, job))).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
