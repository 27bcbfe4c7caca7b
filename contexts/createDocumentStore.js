import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { MAX_UNDO_STEP_COUNT } from '../constants/limits';

/**
 * Returns the zustand store of one open document: a design or a note. Its content is immutable and
 * shares what an edit leaves unchanged, so an undo step is the previous content itself.
 *
 * Every step goes to writeContent(content, storedContent) at once; storedContent is null for a new
 * document. After a failed write, saveError is set and the next write includes the lost changes.
 * createEditorState(set, get) adds the state and actions of one kind of editor.
 */
export function createDocumentStore({
  initialContent,
  isStored = true,
  writeContent,
  createEditorState,
}) {
  const writeMutex = new Mutex();
  let storedContent = isStored ? initialContent : null;

  return createStore((set, get) => {
    function saveChanges() {
      return writeMutex.runExclusive(async () => {
        const { content } = get();
        try {
          if (content !== storedContent) await writeContent(content, storedContent);
          storedContent = content;
          set({ saveError: null });
        } catch (saveError) {
          set({ saveError });
        }
      });
    }

    function setAndSave(state) {
      set(state);
      return saveChanges();
    }

    return {
      content: initialContent,
      undoSteps: [],
      redoSteps: [],
      saveError: null,
      saveChanges,
      waitForWrites: () => writeMutex.waitForUnlock(),

      /** Restarts from content if another editor has changed the stored document. */
      adoptStoredContent(content) {
        if (writeMutex.isLocked() || isEqual(content, storedContent)) return;
        storedContent = content;
        set({ content, undoSteps: [], redoSteps: [], saveError: null });
      },

      /** Makes nextContent one undo step, unless it equals the current content. */
      async commitContent(nextContent) {
        const { content, undoSteps } = get();
        if (isEqual(nextContent, content)) return;
        await setAndSave({
          content: nextContent,
          undoSteps: [content, ...undoSteps].slice(0, MAX_UNDO_STEP_COUNT),
          redoSteps: [],
        });
      },

      async undoStep() {
        const { content, undoSteps, redoSteps } = get();
        if (undoSteps.length === 0) return;
        await setAndSave({
          content: undoSteps[0],
          undoSteps: undoSteps.slice(1),
          redoSteps: [content, ...redoSteps],
        });
      },

      async redoStep() {
        const { content, undoSteps, redoSteps } = get();
        if (redoSteps.length === 0) return;
        await setAndSave({
          content: redoSteps[0],
          undoSteps: [content, ...undoSteps],
          redoSteps: redoSteps.slice(1),
        });
      },

      ...createEditorState?.(set, get),
    };
  });
}
