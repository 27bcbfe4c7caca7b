import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { MAX_UNDO_STEP_COUNT } from '../../../constants/limits';
import { FILE_TYPES } from '../../../constants/storage';
import * as notes from '../../../lib/measuring/notes';
import { getPhotoPage } from '../../../lib/measuring/page';
import { deleteNote, saveNote } from '../../../repositories/notes';
import { discardFiles } from '../../../utils/discardFiles';

const PHOTO_OPTIONS = { maxSizePx: 2048, format: 'jpeg' };

/**
 * Returns the zustand store of one open note. Each change is written at once; a new note
 * (isStored false) is first written with its first change. A failed write sets saveError and keeps
 * the change, which the next write includes.
 */
export function createNoteStore({ createId, database, files, images }, { initialNote, isStored }) {
  const saveMutex = new Mutex();
  let storedNote = isStored ? initialNote : null;

  return createStore((set, get) => {
    async function writeNote() {
      const { note } = get();
      if (note === storedNote) return;
      const previousPhotoPath = storedNote?.photoPath;
      await database.runTransaction(saveNote, { storedNote, note });
      storedNote = note;
      if (previousPhotoPath !== note.photoPath) await discardFiles(files, [previousPhotoPath]);
    }

    async function saveChanges() {
      try {
        await saveMutex.runExclusive(writeNote);
        set({ saveError: null });
      } catch (saveError) {
        set({ saveError });
      }
    }

    // The title and the photo are outside the undo history: a replaced photo's file is deleted.
    function changeNote(changes) {
      set({ note: { ...get().note, ...changes } });
      return saveChanges();
    }

    /** Applies editNote(note, ...parameters) as one undo step. */
    function applyEdit(editNote, ...parameters) {
      const { note, activeId, undoSteps } = get();
      const editedNote = editNote(note, ...parameters);
      if (editedNote === note) return;
      const undoStep = { strokes: note.strokes, dimensions: note.dimensions, activeId };
      set({ note: editedNote, undoSteps: [...undoSteps, undoStep].slice(-MAX_UNDO_STEP_COUNT) });
      saveChanges();
    }

    const actions = {
      saveChanges,
      renameNote: (title) => changeNote({ title }),
      removePhoto: () => changeNote({ photoPath: null }),
      activateDimension: (dimension) => set({ activeId: dimension?.id ?? null }),
      changeDimension: (id, changes) => applyEdit(notes.changeDimension, id, changes),
      addStroke: (stroke) => applyEdit(notes.addStroke, stroke),
      removeStrokes: (strokes) => applyEdit(notes.removeStrokes, strokes),

      addDimension(line) {
        const id = createId();
        applyEdit(notes.addDimension, { id, line });
        set({ activeId: id });
      },

      fillDimension(id, { valueMm, source }) {
        const capturedAt = new Date().toISOString();
        applyEdit(notes.fillDimension, id, { valueMm, source, capturedAt });
      },

      removeDimension(id) {
        applyEdit(notes.removeDimension, id);
        set({ activeId: null });
      },

      undoEdit() {
        const { undoSteps } = get();
        if (undoSteps.length === 0) return;
        const { activeId, ...drawing } = undoSteps.at(-1);
        set({ activeId, undoSteps: undoSteps.slice(0, -1) });
        changeNote(drawing);
      },

      async replacePhoto(sourceUri) {
        const image = await images.normalizeImage(sourceUri, PHOTO_OPTIONS);
        const photoPath = await files.importFile(image.uri, FILE_TYPES.photo);
        await changeNote({ photoPath, page: getPhotoPage(image) });
      },

      async removeNote() {
        await saveMutex.runExclusive(() => database.runTransaction(deleteNote, initialNote.id));
        set({ saveError: null });
        await discardFiles(files, [storedNote?.photoPath, get().note.photoPath]);
      },
    };

    return { note: initialNote, activeId: null, undoSteps: [], saveError: null, actions };
  });
}
