import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/common/Banner';
import BottomSheet from '../components/common/BottomSheet';
import DiscardSheet from '../components/common/DiscardSheet';
import QueryResult from '../components/common/QueryResult';
import ScrollBody from '../components/common/ScrollBody';
import { SaveFailure, UndoButtons, UnsavedChangesGuard } from '../components/DocumentControls';
import ProjectFrame from '../components/ProjectFrame';
import {
  DocumentContext,
  useDocumentState,
  useDocumentStore,
  useOpenDocument,
} from '../contexts/DocumentContext';
import EditorLayout from '../features/design/components/EditorLayout';
import PaletteSheet from '../features/design/components/PaletteSheet';
import RoomSheet from '../features/design/components/RoomSheet';
import WarningsSheet from '../features/design/components/WarningsSheet';
import useDesignEdits from '../features/design/hooks/useDesignEdits';
import {
  createDesignStore,
  readDesignDocument,
  selectModule,
  selectPartKey,
  selectShownDesign,
} from '../features/design/services/createDesignStore';
import EditPartSheet from '../features/furniture/components/EditPartSheet';
import ModuleOptionsSheet from '../features/furniture/components/ModuleOptionsSheet';
import PartListSheet from '../features/furniture/components/PartListSheet';
import SceneView from '../features/scene/components/SceneView';
import { listDamageWarnings } from '../lib/furniture/damage';
import { getModuleName } from '../lib/furniture/labels';
import { changePart } from '../lib/placement/partDrags';
import { replaceModules } from '../lib/placement/replaceModule';

const DESIGN_DOCUMENT = { readDocument: readDesignDocument, createStore: createDesignStore };

/** The Options, Parts or Edit part sheet of the selected module, if one is open. */
function FurnitureSheet() {
  const { t } = useTranslation();
  const modules = useDocumentState((state) => state.content.modules);
  const module = useDocumentState(selectModule);
  const partKey = useDocumentState(selectPartKey);
  const bottomSheetName = useDocumentState((state) => state.bottomSheetName);
  const { closeBottomSheet, setSelection, setHasUnsavedPartEdit } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();
  if (!module || !(partKey || ['options', 'parts'].includes(bottomSheetName))) return null;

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

function EditorSheets({ projectId }) {
  const bottomSheetName = useDocumentState((state) => state.bottomSheetName);
  return (
    <>
      {bottomSheetName === 'palette' && <PaletteSheet />}
      {bottomSheetName === 'room' && <RoomSheet projectId={projectId} />}
      {bottomSheetName === 'warnings' && <WarningsSheet />}
      <FurnitureSheet />
      <PartEditGuard />
    </>
  );
}

function DesignScene() {
  const design = useDocumentState(selectShownDesign);
  const moduleId = useDocumentState((state) => selectModule(state)?.id);
  const partKey = useDocumentState(selectPartKey);
  const selection = useMemo(() => (moduleId ? { moduleId, partKey } : null), [moduleId, partKey]);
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

/** route.params is { projectId, roomId? }. Without roomId it opens the first room. */
export default function DesignScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const result = useOpenDocument(DESIGN_DOCUMENT, route.params);
  return (
    <DocumentContext value={result.data}>
      <ProjectFrame
        projectId={projectId}
        title={t('design.title')}
        actions={result.data && <UndoButtons />}
      >
        <QueryResult result={result}>
          {() => (
            <>
              <SaveFailure />
              <EditorLayout sceneView={<DesignScene />} />
              <EditorSheets projectId={projectId} />
              <UnsavedChangesGuard />
            </>
          )}
        </QueryResult>
      </ProjectFrame>
    </DocumentContext>
  );
}
