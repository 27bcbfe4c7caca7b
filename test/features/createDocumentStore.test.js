import * as fc from 'fast-check';
import times from 'lodash/times';
import { createDocumentStore } from '../../contexts/createDocumentStore';
import { createDesignStore } from '../../features/design/services/createDesignStore';
import { getDesign } from '../../repositories/designs';
import { createDesign, SQUARE_ROOM } from '../support/buildDesigns';
import { createTestDatabase } from '../support/createTestDatabase';
import { applyEdit, designEditArbitrary } from '../support/designEditArbitrary';
import { seedProject } from '../support/seedRecords';

const INITIAL_DESIGN = createDesign({ room: SQUARE_ROOM });
const editsArbitrary = fc.array(designEditArbitrary, { maxLength: 15, size: 'max' });

function createTestStore(writeContent = jest.fn()) {
  return createDocumentStore({ initialContent: INITIAL_DESIGN, writeContent });
}

function buildRoomDesign(widthMm) {
  return { ...INITIAL_DESIGN, room: { ...SQUARE_ROOM, widthMm } };
}

/** Commits edits and returns the design after each step, starting with the initial one. */
function commitEdits({ getState }, edits) {
  const designs = [getState().content];
  for (const edit of edits) {
    getState().commitContent(applyEdit(getState().content, edit));
    if (getState().content !== designs.at(-1)) designs.push(getState().content);
  }
  return designs;
}

test('undo passes through every earlier design, and redo back to the last', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const store = createTestStore();
      const designs = commitEdits(store, edits);

      for (const expectedDesign of designs.slice(0, -1).reverse()) {
        store.getState().undoStep();
        expect(store.getState().content).toBe(expectedDesign);
      }
      for (const expectedDesign of designs.slice(1)) {
        store.getState().redoStep();
        expect(store.getState().content).toBe(expectedDesign);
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
      const store = createDesignStore(
        { database },
        { content: await database.runQuery(getDesign, id) },
      );
      const { saveChanges, undoStep } = store.getState();

      commitEdits(store, edits);
      await saveChanges();
      times(undoCount, undoStep);
      await saveChanges();

      expect(await database.runQuery(getDesign, id)).toEqual(store.getState().content);
      await database.closeConnection();
    }),
    { numRuns: 15 },
  );
});

test('keeps the last 100 steps', () => {
  const { getState } = createTestStore();
  times(105, (index) => getState().commitContent(buildRoomDesign(index + 1)));

  times(105, getState().undoStep);

  expect(getState().content.room.widthMm).toBe(5);
});

test('makes no step for a design that equals the current one', () => {
  const { getState } = createTestStore();

  getState().commitContent(buildRoomDesign(SQUARE_ROOM.widthMm));

  expect(getState().undoSteps).toEqual([]);
});

test('drops the redo steps on a new edit', () => {
  const { getState } = createTestStore();
  getState().commitContent(buildRoomDesign(1));
  getState().undoStep();

  getState().commitContent(buildRoomDesign(2));

  expect(getState().redoSteps).toEqual([]);
});

test('includes the changes of a failed write in the next one', async () => {
  const writeDesign = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  const { getState } = createTestStore(writeDesign);
  getState().commitContent(buildRoomDesign(1));
  await jest.advanceTimersByTimeAsync(0);

  getState().commitContent(buildRoomDesign(2));
  await jest.advanceTimersByTimeAsync(0);

  expect(writeDesign).toHaveBeenLastCalledWith(buildRoomDesign(2), INITIAL_DESIGN);
});
