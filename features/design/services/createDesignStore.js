import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { MAX_UNDO_STEP_COUNT } from '../../../constants/limits';

/**
 * Returns the zustand store of one design. Designs are immutable and share their unchanged modules,
 * so an undo step is the previous design itself.
 *
 * Every step is passed to writeDesign({ storedDesign, design }) at once. After a failed write,
 * saveError is set and storedDesign stays as it was, so the next write includes the lost changes.
 */
export function createDesignStore(initialDesign, writeDesign) {
  const writeMutex = new Mutex();
  let storedDesign = initialDesign;

  return createStore((set, get) => {
    function saveChanges() {
      return writeMutex.runExclusive(async () => {
        const { design } = get();
        try {
          if (design !== storedDesign) await writeDesign({ storedDesign, design });
          storedDesign = design;
          set({ saveError: null });
        } catch (saveError) {
          set({ saveError });
        }
      });
    }

    function setAndSave(state) {
      set(state);
      saveChanges();
    }

    return {
      design: initialDesign,
      undoSteps: [],
      redoSteps: [],
      saveError: null,
      saveChanges,

      /** Restarts from design if another editor of the same project has changed the stored one. */
      adoptStoredDesign(design) {
        if (isEqual(design, storedDesign)) return;
        storedDesign = design;
        set({ design, undoSteps: [], redoSteps: [], saveError: null });
      },

      /** Makes nextDesign one undo step, unless it equals the current design. */
      commitDesign(nextDesign) {
        const { design, undoSteps } = get();
        if (isEqual(nextDesign, design)) return;
        setAndSave({
          design: nextDesign,
          undoSteps: [design, ...undoSteps].slice(0, MAX_UNDO_STEP_COUNT),
          redoSteps: [],
        });
      },

      undoStep() {
        const { design, undoSteps, redoSteps } = get();
        if (undoSteps.length === 0) return;
        setAndSave({
          design: undoSteps[0],
          undoSteps: undoSteps.slice(1),
          redoSteps: [design, ...redoSteps],
        });
      },

      redoStep() {
        const { design, undoSteps, redoSteps } = get();
        if (redoSteps.length === 0) return;
        setAndSave({
          design: redoSteps[0],
          undoSteps: [design, ...undoSteps],
          redoSteps: redoSteps.slice(1),
        });
      },
    };
  });
}
