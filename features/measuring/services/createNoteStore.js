import difference from 'lodash/difference';
import without from 'lodash/without';
import { FILE_TYPES } from '../../../constants/storage';
import { createDocumentStore } from '../../../contexts/createDocumentStore';
import * as notes from '../../../lib/measuring/notes';
import { getPhotoPage, MAX_PHOTO_SIZE_PX } from '../../../lib/measuring/page';
import { deleteNote, getNote, saveNote } from '../../../repositories/notes';
import { getProject } from '../../../repositories/projects';
import { discardFiles } from '../../../utils/discardFiles';

// The camera and the picker name a file after its format.
const OPAQUE_IMAGE_URI = /\.(jpe?g|hei[cf])$|^data:image\/jpeg/i;

/**
 * Stores the image at sourceUri, and resolves to the note's { photoPath, page }. One that may be
 * transparent stays a PNG, because the JPEG encoders turn transparency black.
 */
async function importPhoto({ files, images }, sourceUri) {
  const isOpaque = OPAQUE_IMAGE_URI.test(sourceUri);
  const image = await images.normalizeImage(sourceUri, {
    maxSizePx: MAX_PHOTO_SIZE_PX,
    format: isOpaque ? 'jpeg' : 'png',
  });
  const photoPath = await files.importFile(
    image.uri,
    isOpaque ? FILE_TYPES.photo : FILE_TYPES.transparentPhoto,
  );
  return { photoPath, page: getPhotoPage(image) };
}

/** If no note has noteId yet, starts one titled newTitle, which is stored with its first change. */
export async function readNoteDocument(connection, { projectId, noteId, newTitle }) {
  const storedNote = await getNote(connection, noteId);
  if (storedNote) return { content: storedNote, isStored: true };
  if (!newTitle || !(await getProject(connection, projectId))) return null;
  return { content: notes.createNote({ id: noteId, projectId, title: newTitle }), isStored: false };
}

/** Writes photo into the note as it is stored now. A note that has been deleted stays deleted. */
async function savePhoto(connection, { note, isNew, photo }) {
  const storedNote = await getNote(connection, note.id);
  if (storedNote || isNew)
    await saveNote(connection, { storedNote, note: { ...(storedNote ?? note), ...photo } });
}

function createEditorState(services, isStored, set, get) {
  const { createId, database, files } = services;
  // Undo needs the file of a replaced photo, so it is deleted only when the note closes.
  const photoPaths = new Set();

  function applyEdit(editNote, ...parameters) {
    return get().commitContent(editNote(get().content, ...parameters));
  }

  function changePhoto(changes) {
    photoPaths.add(get().content.photoPath).add(changes.photoPath);
    return applyEdit((note) => ({ ...note, ...changes }));
  }

  async function discardUnusedPhotos() {
    if (photoPaths.size === 0) return;
    await get().waitForWrites();
    const storedNote = await database.runQuery(getNote, get().content.id);
    await discardFiles(files, without([...photoPaths], storedNote?.photoPath));
  }

  return {
    // The dimension that a reading or a typed value fills.
    activeId: null,

    discardUnusedPhotos,
    renameNote: (title) => applyEdit((note) => ({ ...note, title })),
    changeRoom: (roomId) => applyEdit((note) => ({ ...note, roomId })),
    removePhoto: () => changePhoto({ photoPath: null }),
    activateDimension: (dimension) => set({ activeId: dimension?.id ?? null }),
    changeDimension: (id, changes) => applyEdit(notes.changeDimension, id, changes),
    removeDimension: (id) => applyEdit(notes.removeDimension, id),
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

    /** The import outlives the editor, whose content is stale once the note has been reopened. */
    async replacePhoto(sourceUri, { isEditorFocused = () => true } = {}) {
      const photo = await importPhoto(services, sourceUri);
      if (isEditorFocused()) return changePhoto(photo);
      const { content: note, undoSteps } = get();
      await database.runTransaction(savePhoto, {
        note,
        isNew: !isStored && undoSteps.length === 0,
        photo,
      });
    },

    async removeNote() {
      const { content: note, waitForWrites } = get();
      await waitForWrites();
      await database.runTransaction(deleteNote, note.id);
      set({ saveError: null });
      await discardFiles(files, [...photoPaths, note.photoPath]);
    },
  };
}

/** Returns the document store of a note, with the state of its editor. */
export function createNoteStore(services, { content, isStored }) {
  const store = createDocumentStore({
    initialContent: content,
    isStored,
    writeContent: (note, storedNote) =>
      services.database.runTransaction(saveNote, { storedNote, note }),
    createEditorState: (set, get) => createEditorState(services, isStored, set, get),
  });
  // An undo activates the dimension that it changes, so that the joiner sees its value.
  store.subscribe((state, previous) => {
    if (state.content !== previous.undoSteps[0]) return;
    const [dimension] = difference(state.content.dimensions, previous.content.dimensions);
    if (dimension) state.activateDimension(dimension);
  });
  return store;
}
