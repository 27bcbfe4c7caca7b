import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/common/Banner';
import BottomSheet from '../components/common/BottomSheet';
import DeferredMount from '../components/common/DeferredMount';
import DiscardSheet from '../components/common/DiscardSheet';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import { SaveFailure, UndoButtons, UnsavedChangesGuard } from '../components/DocumentControls';
import { useCommitFields } from '../contexts/CommitFieldsContext';
import {
  DocumentContext,
  useDocumentState,
  useDocumentStore,
  useOpenDocument,
} from '../contexts/DocumentContext';
import { useMeterReconnection } from '../contexts/MeterContext';
import EditorLayout from '../features/design/components/EditorLayout';
import FillWallSheet from '../features/design/components/FillWallSheet';
import { ItemMeasurementSheet } from '../features/design/components/MeasurementSheet';
import ObstacleSheet from '../features/design/components/ObstacleSheet';
import PaletteSheet from '../features/design/components/PaletteSheet';
import RoomSheet from '../features/design/components/RoomSheet';
import { ModuleMenuSheet } from '../features/design/components/SelectionPanel';
import WarningsSheet from '../features/design/components/WarningsSheet';
import useDesignEdits from '../features/design/hooks/useDesignEdits';
import {
  createDesignStore,
  readDesignDocument,
  selectItem,
  selectModule,
  selectPartKey,
  selectShownDesign,
} from '../features/design/services/createDesignStore';
import EditPartSheet from '../features/furniture/components/EditPartSheet';
import {
  RenameModuleSheet,
  SaveTemplateSheet,
} from '../features/furniture/components/ModuleNameBottomSheets';
import ModuleOptionsSheet from '../features/furniture/components/ModuleOptionsSheet';
import PartListSheet from '../features/furniture/components/PartListSheet';
import InsideEditor from '../features/inside/components/InsideEditor';
import EditorRoomBottomSheets from '../features/rooms/components/EditorRoomBottomSheets';
import SceneView from '../features/scene/components/SceneView';
import useQuery from '../hooks/useQuery';
import { isDamaged, listDamageWarnings } from '../lib/furniture/damage';
import { getModuleName } from '../lib/furniture/labels';
import { changePart } from '../lib/placement/partDrags';
import { replaceModules } from '../lib/placement/replaceItem';
import { isImplicitRoom } from '../lib/records/room';
import { getProject } from '../repositories/projects';
import { listRooms } from '../repositories/rooms';

const DESIGN_DOCUMENT = { readDocument: readDesignDocument, createStore: createDesignStore };
const FURNITURE_BOTTOM_SHEET_NAMES = ['inside', 'options', 'parts', 'renameModule', 'template'];

/** The open bottom sheet, if any, that changes the selected module or one of its parts. */
function FurnitureBottomSheet() {
  const { t } = useTranslation();
  const modules = useDocumentState((state) => state.content.modules);
  const module = useDocumentState(selectModule);
  const partKey = useDocumentState(selectPartKey);
  const bottomSheetName = useDocumentState((state) => state.bottomSheetName);
  const { closeBottomSheet, setSelection, setHasUnsavedPartEdit } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();
  if (!module || !(partKey || FURNITURE_BOTTOM_SHEET_NAMES.includes(bottomSheetName))) return null;

  function selectPart(key) {
    closeBottomSheet();
    setSelection({ moduleId: module.id, partKey: key });
  }

  const sharedProps = {
    module,
    onSave: (changedModules) => editDesign(replaceModules, changedModules),
    onClose: () => selectPart(null),
  };
  const [damageWarning] = listDamageWarnings(module);
  if (damageWarning) {
    return (
      <BottomSheet title={getModuleName(t, module)} onClose={sharedProps.onClose}>
        <ScrollBody>
          <Banner tone="error" message={t(damageWarning.messageKey)} />
        </ScrollBody>
      </BottomSheet>
    );
  }
  if (bottomSheetName === 'renameModule') return <RenameModuleSheet {...sharedProps} />;
  if (bottomSheetName === 'template') return <SaveTemplateSheet {...sharedProps} />;
  if (bottomSheetName === 'options')
    return <ModuleOptionsSheet {...sharedProps} modules={modules} />;
  if (bottomSheetName === 'parts')
    return <PartListSheet {...sharedProps} onSelectPart={selectPart} />;
  return <EditPartSheet {...sharedProps} partKey={partKey} onDirtyChange={setHasUnsavedPartEdit} />;
}

/** Asks before another selection, or leaving the screen, closes Edit part on unsaved changes. */
function PartEditGuard() {
  const navigation = useNavigation();
  const hasUnsavedPartEdit = useDocumentState((state) => state.hasUnsavedPartEdit);
  const blockedAction = useDocumentState((state) => state.blockedAction);
  const { setBlockedAction } = useDocumentStore().getState();
  usePreventRemove(hasUnsavedPartEdit, ({ data }) =>
    setBlockedAction(() => navigation.dispatch(data.action)),
  );

  function discardEdit() {
    setBlockedAction(null);
    blockedAction();
  }

  return (
    blockedAction && <DiscardSheet onDiscard={discardEdit} onClose={() => setBlockedAction(null)} />
  );
}

function EditorBottomSheets(roomProps) {
  const bottomSheetName = useDocumentState((state) => state.bottomSheetName);
  const item = useDocumentState(selectItem);
  const module = useDocumentState(selectModule);
  return (
    <>
      {bottomSheetName === 'palette' && <PaletteSheet />}
      {bottomSheetName === 'obstacles' && <ObstacleSheet />}
      {bottomSheetName === 'fill' && (
        <DeferredMount>
          <FillWallSheet />
        </DeferredMount>
      )}
      {bottomSheetName === 'room' && <RoomSheet />}
      {bottomSheetName === 'measurement' && item && <ItemMeasurementSheet item={item} />}
      {bottomSheetName === 'more' && module && (
        <ModuleMenuSheet module={module} hasOtherRooms={roomProps.rooms.length > 1} />
      )}
      {bottomSheetName === 'warnings' && <WarningsSheet />}
      <EditorRoomBottomSheets module={module} {...roomProps} />
      <FurnitureBottomSheet />
      <PartEditGuard />
    </>
  );
}

function DesignScene() {
  const design = useDocumentState(selectShownDesign);
  const moduleId = useDocumentState((state) => selectModule(state)?.id);
  const partKey = useDocumentState(selectPartKey);
  const obstacleId = useDocumentState((state) => state.selection?.obstacleId);
  const selection = useMemo(() => {
    if (obstacleId) return { obstacleId };
    return moduleId ? { moduleId, partKey } : null;
  }, [moduleId, partKey, obstacleId]);
  const { requestSelection } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();
  return (
    <SceneView
      design={design}
      selection={selection}
      onSelect={requestSelection}
      onResizePart={(size) => tryEdit(changePart, selection, size)}
    />
  );
}

/** Shows the Inside editor while it is open, and otherwise children. Both edit one document. */
function InsideEditorSwitch({ children }) {
  const { t } = useTranslation();
  const isOpen = useDocumentState((state) => state.bottomSheetName === 'inside');
  const module = useDocumentState((state) => (isOpen ? selectModule(state) : undefined));
  const { content, closeBottomSheet } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();

  // An undo can remove the module.
  useEffect(() => {
    if (isOpen && !module) closeBottomSheet();
  }, [isOpen, module, closeBottomSheet]);

  if (!module || isDamaged(module)) return children;
  return (
    <Screen
      key="inside"
      title={getModuleName(t, module)}
      subtitle={`${content.room.name} · ${t('inside.title')}`}
      actions={<UndoButtons />}
    >
      <SaveFailure />
      <DeferredMount>
        <InsideEditor
          module={module}
          onSave={(changedModules) => editDesign(replaceModules, changedModules)}
          onClose={closeBottomSheet}
        />
      </DeferredMount>
    </Screen>
  );
}

// Each save reloads the project and its rooms, which would otherwise render the whole editor again.
const EditorBody = memo(function EditorBody() {
  return (
    <EditorLayout
      sceneView={
        <DeferredMount>
          <DesignScene />
        </DeferredMount>
      }
    />
  );
});

/** previousDesign is the room before a module was copied into it, and becomes its first undo step. */
function RoomEditor({ parameters, previousDesign, onOpenRoom }) {
  const { t } = useTranslation();
  const commitFields = useCommitFields();
  const result = useOpenDocument(DESIGN_DOCUMENT, parameters);
  const { data: project } = useQuery(getProject, parameters.projectId);
  const { data: rooms } = useQuery(listRooms, parameters.projectId);
  const store = result.data;
  const showsRooms = Boolean(store && project && rooms) && !isImplicitRoom(rooms, project);

  async function openRoomMenu() {
    await commitFields();
    store.getState().requestBottomSheet('rooms');
  }

  useEffect(() => {
    if (previousDesign) store?.setState({ undoSteps: [previousDesign] });
  }, [store, previousDesign]);

  const screen = (
    <Screen
      title={showsRooms ? store.getState().content.room.name : t('design.title')}
      subtitle={project?.name}
      actions={store && <UndoButtons />}
      onTitlePress={showsRooms ? openRoomMenu : undefined}
    >
      <QueryResult result={result}>
        {() => (
          <>
            <SaveFailure />
            <EditorBody />
            <EditorBottomSheets project={project} rooms={rooms ?? []} onOpenRoom={onOpenRoom} />
            <UnsavedChangesGuard />
          </>
        )}
      </QueryResult>
    </Screen>
  );
  return (
    <DocumentContext value={store}>
      {store ? <InsideEditorSwitch>{screen}</InsideEditorSwitch> : screen}
    </DocumentContext>
  );
}

/**
 * route.params is { projectId, roomId?, moduleId?, bottomSheetName? }. Without roomId it opens the
 * first room. moduleId starts selected, and bottomSheetName starts open.
 */
export default function DesignScreen({ navigation, route }) {
  const { projectId, roomId } = route.params;
  const [previousDesign, setPreviousDesign] = useState(null);
  useMeterReconnection();

  function openRoom({ previousDesign: design = null, ...parameters }) {
    setPreviousDesign(design);
    navigation.replaceParams({ projectId, ...parameters });
  }

  return (
    <RoomEditor
      key={roomId}
      parameters={route.params}
      previousDesign={previousDesign?.room.id === roomId ? previousDesign : null}
      onOpenRoom={openRoom}
    />
  );
}
