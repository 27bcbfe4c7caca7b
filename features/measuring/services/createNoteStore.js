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

    /** Replaces the note as one undo step. photoBytes is the content of a photo that it drops. */
    async function commitNote(editedNote, photoBytes = null) {
      const { note, activeId, undoSteps } = get();
      if (editedNote === note) return;
      const undoStep = { note, activeId, photoBytes };
      set({ note: editedNote, undoSteps: [...undoSteps, undoStep].slice(-MAX_UNDO_STEP_COUNT) });
      await saveChanges();
    }

    function applyEdit(editNote, ...parameters) {
      commitNote(editNote(get().note, ...parameters));
    }

    // Saving deletes the previous photo's file, so the undo step keeps its bytes.
    async function changePhoto(changes) {
      const { photoPath } = get().note;
      const hasPhoto = photoPath !== null && files.hasFile(photoPath);
      const photoBytes = hasPhoto ? await files.readBytes(photoPath) : null;
      await commitNote({ ...get().note, ...changes }, photoBytes);
    }

    async function revertLastStep() {
      const { undoSteps } = get();
      if (undoSteps.length === 0) return;
      const { note, activeId, photoBytes } = undoSteps.at(-1);
      if (photoBytes && !files.hasFile(note.photoPath)) {
        await files.writeBytes(note.photoPath, photoBytes);
      }
      set({ note, activeId, undoSteps: undoSteps.slice(0, -1) });
    }

    const actions = {
      saveChanges,
      renameNote: (title) => commitNote({ ...get().note, title }),
      removePhoto: () => changePhoto({ photoPath: null }),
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

      async undoEdit() {
        // The mutex orders this after a save that is still deleting the photo.
        await saveMutex.runExclusive(revertLastStep);
        await saveChanges();
      },

      async replacePhoto(sourceUri) {
        const image = await images.normalizeImage(sourceUri, PHOTO_OPTIONS);
        const photoPath = await files.importFile(image.uri, FILE_TYPES.photo);
        await changePhoto({ photoPath, page: getPhotoPage(image) });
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
