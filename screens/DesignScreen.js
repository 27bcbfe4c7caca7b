import { useTranslation } from 'react-i18next';
import DiscardSheet from '../components/common/DiscardSheet';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import EditorLayout from '../features/design/components/EditorLayout';
import PaletteSheet from '../features/design/components/PaletteSheet';
import RoomSheet from '../features/design/components/RoomSheet';
import SaveFailure from '../features/design/components/SaveFailure';
import UndoButtons from '../features/design/components/UndoButtons';
import WarningsSheet from '../features/design/components/WarningsSheet';
import useDesignEditor from '../features/design/hooks/useDesignEditor';
import useDesignStore from '../features/design/hooks/useDesignStore';
import EditPartSheet from '../features/furniture/components/EditPartSheet';
import ModuleOptionsSheet from '../features/furniture/components/ModuleOptionsSheet';
import PartListSheet from '../features/furniture/components/PartListSheet';
import SceneView from '../features/scene/components/SceneView';
import { changePart } from '../lib/placement/partDrags';
import { replaceModules } from '../lib/placement/replaceModule';

function FurnitureSheet({ editor }) {
  const { design, selected, sheetName, closeSheet } = editor;
  const { module } = selected;
  const { partKey } = editor.selection;
  const sheetProps = { module, onSave: (modules) => editor.editDesign(replaceModules, modules) };

  function selectPart(key) {
    closeSheet();
    editor.setSelection({ moduleId: module.id, partKey: key });
  }

  if (sheetName === 'options') {
    return <ModuleOptionsSheet {...sheetProps} modules={design.modules} onClose={closeSheet} />;
  }
  if (sheetName === 'parts') {
    return <PartListSheet {...sheetProps} onSelectPart={selectPart} onClose={closeSheet} />;
  }
  return (
    partKey && (
      <EditPartSheet
        {...sheetProps}
        partKey={partKey}
        onDirtyChange={editor.partEditGuard.setIsDirty}
        onClose={() => selectPart(null)}
      />
    )
  );
}

function Editor({ projectId, store }) {
  const editor = useDesignEditor(store);
  const { design, selection, partEditGuard, sheetName } = editor;
  const sceneView = (
    <SceneView
      design={design}
      selection={selection}
      onSelect={partEditGuard.requestSelection}
      onResizePart={(size) => editor.tryEdit(changePart, selection, size)}
    />
  );

  return (
    <>
      <SaveFailure store={store} />
      <EditorLayout editor={editor} sceneView={sceneView} />
      {sheetName === 'palette' && <PaletteSheet editor={editor} />}
      {sheetName === 'room' && <RoomSheet projectId={projectId} editor={editor} />}
      {sheetName === 'warnings' && <WarningsSheet editor={editor} />}
      {selection && <FurnitureSheet editor={editor} />}
      {partEditGuard.isConfirming && (
        <DiscardSheet
          onDiscard={partEditGuard.confirmDiscard}
          onClose={partEditGuard.cancelDiscard}
        />
      )}
    </>
  );
}

export default function DesignScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const result = useDesignStore(projectId);
  return (
    <ProjectFrame
      projectId={projectId}
      title={t('design.title')}
      actions={result.data && <UndoButtons store={result.data} />}
    >
      <QueryResult result={result}>
        {(store) => <Editor projectId={projectId} store={store} />}
      </QueryResult>
    </ProjectFrame>
  );
}
