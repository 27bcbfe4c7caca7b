import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import { createDocumentStore } from '../../../contexts/createDocumentStore';
import { listFurnishedWalls } from '../../../lib/drawing/frontView';
import { findItem, findModule, listItems } from '../../../lib/placement/designItems';
import { getItemWall, listRoomWalls, WALLS } from '../../../lib/placement/walls';
import { getDesign, saveDesign } from '../../../repositories/designs';

/** Returns the design on screen: the stored one or, during a preview, the suggested one. */
export function selectShownDesign({ content, preview }) {
  return preview?.baseDesign === content ? preview.design : content;
}

export function selectModule({ content, selection }) {
  return findModule(content, selection?.moduleId);
}

export function selectItemId({ selection }) {
  return selection?.moduleId ?? selection?.obstacleId;
}

/** Returns the selected module or obstacle, or undefined. */
export function selectItem(state) {
  return findItem(state.content, selectItemId(state));
}

/** Returns the key of the selected part, or null. An undo can remove the part or its module. */
export function selectPartKey(state) {
  const partKey = state.selection?.partKey;
  return partKey && selectModule(state)?.parts.some(({ key }) => key === partKey) ? partKey : null;
}

function listWalls(design) {
  return intersection(WALLS, [
    ...listRoomWalls(design.room),
    ...listItems(design).map(getItemWall),
  ]);
}

function getCurrentWall(state) {
  const item = selectItem(state);
  if (item) return getItemWall(item);
  const walls = listWalls(state.content);
  return walls.includes(state.wall) ? state.wall : walls[0];
}

function createEditorState(set, get) {
  return {
    viewName: 'front',
    showsInteriors: false,
    bottomSheetName: null,
    // { moduleId, partKey? } or { obstacleId }
    selection: null,
    // The module beside which the removal of a cover is offered.
    jointModuleId: null,
    // { baseDesign, design }. It shows while the content is baseDesign, and is never stored.
    preview: null,
    // The proposals of fillWall. They are not stored, so a reopened room keeps all its modules.
    fillProposals: [],
    hasUnsavedPartEdit: false,
    // What the joiner asked for while hasUnsavedPartEdit. It runs if they discard that edit.
    blockedAction: null,

    setViewName: (viewName) => set({ viewName }),
    toggleInteriors: () => set({ showsInteriors: !get().showsInteriors }),
    openBottomSheet: (bottomSheetName) => set({ bottomSheetName, preview: null }),
    closeBottomSheet: () => set({ bottomSheetName: null }),
    setSelection: (selection) => set({ selection }),
    suggestJoint: (jointModuleId) => set({ jointModuleId, preview: null }),
    setPreview: (design) => set({ preview: design && { baseDesign: get().content, design } }),
    addFillProposal: (modules) => set({ fillProposals: [...get().fillProposals, modules] }),
    setHasUnsavedPartEdit: (isDirty = false) => set({ hasUnsavedPartEdit: isDirty }),
    setBlockedAction: (blockedAction) => set({ blockedAction }),

    /** setSelection, which first asks if that would close Edit part on unsaved changes. */
    requestSelection(selection) {
      const { hasUnsavedPartEdit, setBlockedAction } = get();
      if (isEqual(selection, get().selection)) return;
      if (hasUnsavedPartEdit) setBlockedAction(() => set({ selection }));
      else set({ selection });
    },

    /** openBottomSheet, which closes Edit part and first asks if that has unsaved changes. */
    requestBottomSheet(bottomSheetName) {
      const { hasUnsavedPartEdit, setBlockedAction } = get();
      const deselectAndOpen = () => set({ bottomSheetName, preview: null, selection: null });
      if (hasUnsavedPartEdit) setBlockedAction(deselectAndOpen);
      else deselectAndOpen();
    },

    /** Shows the next wall: clockwise for step 1, anticlockwise for -1. */
    showAdjacentWall(step) {
      const walls = listWalls(get().content);
      set({ selection: null, wall: walls.at((walls.indexOf(get().wall) + step) % walls.length) });
    },
  };
}

export async function readDesignDocument(
  connection,
  { projectId, roomId, moduleId, bottomSheetName },
) {
  const content = await getDesign(connection, projectId, roomId);
  return content && { content, isStored: true, moduleId, bottomSheetName };
}

/** Returns the document store of a design, with the state of the Design screen. */
export function createDesignStore({ database }, { content, moduleId, bottomSheetName = null }) {
  const store = createDocumentStore({
    initialContent: content,
    writeContent: (design, storedDesign) =>
      database.runTransaction(saveDesign, { storedDesign, design }),
    createEditorState,
  });
  const selection = moduleId ? { moduleId } : null;
  store.setState({
    selection,
    bottomSheetName,
    wall: getCurrentWall({ content, selection, wall: listFurnishedWalls(content)[0] }),
  });
  // The wall follows the selected item, and stays when that is deselected or deleted.
  store.subscribe((state) => {
    const wall = getCurrentWall(state);
    if (wall !== state.wall) store.setState({ wall });
  });
  return store;
}
