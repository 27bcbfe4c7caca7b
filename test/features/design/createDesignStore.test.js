import * as fc from 'fast-check';
import times from 'lodash/times';
import { createDesignStore } from '../../../features/design/services/createDesignStore';
import { getDesign, saveDesign } from '../../../repositories/designs';
import { SQUARE_ROOM } from '../../support/buildDesigns';
import { createTestDatabase } from '../../support/createTestDatabase';
import { applyEdit, designEditArbitrary } from '../../support/designEditArbitrary';
import { seedProject } from '../../support/seedRecords';

const INITIAL_DESIGN = { room: SQUARE_ROOM, modules: [] };
const editsArbitrary = fc.array(designEditArbitrary, { maxLength: 15, size: 'max' });

function buildRoomDesign(widthMm) {
  return { ...INITIAL_DESIGN, room: { ...SQUARE_ROOM, widthMm } };
}

/** Commits edits and returns the design after each step, starting with the initial one. */
function commitEdits({ getState }, edits) {
  const designs = [getState().design];
  for (const edit of edits) {
    getState().commitDesign(applyEdit(getState().design, edit));
    if (getState().design !== designs.at(-1)) designs.push(getState().design);
  }
  return designs;
}

test('undo passes through every earlier design, and redo back to the last', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const store = createDesignStore(INITIAL_DESIGN, jest.fn());
      const designs = commitEdits(store, edits);

      for (const expectedDesign of designs.slice(0, -1).reverse()) {
        store.getState().undoStep();
        expect(store.getState().design).toBe(expectedDesign);
      }
      for (const expectedDesign of designs.slice(1)) {
        store.getState().redoStep();
        expect(store.getState().design).toBe(expectedDesign);
      }
    }),
    { numRuns: 40 },
  );
});

test('the database holds the current design after any edits and undos', async () => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, fc.nat(8), async (edits, undoCount) => {
      const database = await createTestDatabase();
      const { id } = await seedProject(database, INITIAL_DESIGN);
      const store = createDesignStore(INITIAL_DESIGN, (designs) =>
        database.runTransaction(saveDesign, id, designs),
      );
      const { saveChanges, undoStep } = store.getState();

      commitEdits(store, edits);
      await saveChanges();
      times(undoCount, undoStep);
      await saveChanges();

      expect(await database.runQuery(getDesign, id)).toEqual(store.getState().design);
      await database.closeConnection();
    }),
    { numRuns: 15 },
  );
});

test('keeps the last 100 steps', () => {
  const { getState } = createDesignStore(INITIAL_DESIGN, jest.fn());
  times(105, (index) => getState().commitDesign(buildRoomDesign(index + 1)));

  times(105, getState().undoStep);

  expect(getState().design.room.widthMm).toBe(5);
});

test('makes no step for a design that equals the current one', () => {
  const { getState } = createDesignStore(INITIAL_DESIGN, jest.fn());

  getState().commitDesign(buildRoomDesign(SQUARE_ROOM.widthMm));

  expect(getState().undoSteps).toEqual([]);
});

test('drops the redo steps on a new edit', () => {
  const { getState } = createDesignStore(INITIAL_DESIGN, jest.fn());
  getState().commitDesign(buildRoomDesign(1));
  getState().undoStep();

  getState().commitDesign(buildRoomDesign(2));

  expect(getState().redoSteps).toEqual([]);
});

test('includes the changes of a failed write in the next one', async () => {
  const writeDesign = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  const { getState } = createDesignStore(INITIAL_DESIGN, writeDesign);
  getState().commitDesign(buildRoomDesign(1));
  await jest.advanceTimersByTimeAsync(0);

  getState().commitDesign(buildRoomDesign(2));
  await jest.advanceTimersByTimeAsync(0);

  expect(writeDesign).toHaveBeenLastCalledWith({
    storedDesign: INITIAL_DESIGN,
    design: buildRoomDesign(2),
  });
});
