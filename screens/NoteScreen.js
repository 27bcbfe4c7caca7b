import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Toolbar from '../components/common/Toolbar';
import { SaveFailure, UndoButtons, UnsavedChangesGuard } from '../components/DocumentControls';
import ProjectFrame from '../components/ProjectFrame';
import { COLORS } from '../constants/theme';
import { useCommitFields } from '../contexts/CommitFieldsContext';
import {
  DocumentContext,
  useDocumentState,
  useDocumentStore,
  useOpenDocument,
  useStepMessage,
} from '../contexts/DocumentContext';
import { useMeter, useMeterReadings, useMeterReconnection } from '../contexts/MeterContext';
import { useToast } from '../contexts/ToastContext';
import DimensionList from '../features/measuring/components/DimensionList';
import DimensionPanel, { NotePanel } from '../features/measuring/components/DimensionPanel';
import MeterBar from '../features/measuring/components/MeterBar';
import NoteBottomSheets from '../features/measuring/components/NoteBottomSheets';
import NoteCanvas from '../features/measuring/components/NoteCanvas';
import usePhotoUri from '../features/measuring/hooks/usePhotoUri';
import { createNoteStore, readNoteDocument } from '../features/measuring/services/createNoteStore';
import useQuery from '../hooks/useQuery';
import {
  findDimension,
  findNextEmptyDimension,
  getDimensionName,
  isFilled,
} from '../lib/measuring/notes';
import { getNotePhotoPath } from '../repositories/notes';

const NOTE_DOCUMENT = { readDocument: readNoteDocument, createStore: createNoteStore };

/** Fills the dimension activeId, if any, with each reading. Returns placeReading(waitingReading). */
function useReadingPlacement(activeId) {
  const { t } = useTranslation();
  const { getState } = useDocumentStore();
  const commitFields = useCommitFields();
  const showStepMessage = useStepMessage();
  const { showMessage } = useToast();
  const { removeReading } = useMeter();

  async function fillActiveDimension(valueMm) {
    // A value that is still being typed becomes a step of its own, so that Undo restores it.
    await commitFields();
    const dimension = findDimension(getState().content, activeId);
    getState().fillDimension(activeId, { valueMm, source: 'laser' });
    if (isFilled(dimension) && dimension.valueMm !== valueMm) {
      const name = getDimensionName(t, dimension);
      showStepMessage(
        t('measuring.meter.replaced', { name, previousMm: dimension.valueMm, valueMm }),
      );
    }
  }

  useMeterReadings(Boolean(activeId), fillActiveDimension);

  return function placeReading(reading) {
    if (!activeId) return showMessage(t('measuring.meter.placementHint'));
    fillActiveDimension(reading.valueMm);
    removeReading(reading);
  };
}

function NoteToolbar({ tool, canSketch, onSelectTool, onOpenPhoto }) {
  const { t } = useTranslation();
  const buildTool = (name, icon) => ({
    icon,
    label: t(`measuring.tools.${name}`),
    isSelected: name === tool,
    onPress: () => onSelectTool(name),
  });
  const tools = [
    buildTool('dimension', 'resize-outline'),
    { ...buildTool('sketch', 'pencil-outline'), disabled: !canSketch },
    { ...buildTool('erase', 'backspace-outline'), disabled: !canSketch },
    { icon: 'camera-outline', label: t('measuring.tools.photo'), onPress: onOpenPhoto },
    buildTool('list', 'list-outline'),
  ];
  return <Toolbar tools={tools} style={styles.toolbar} />;
}

/** Replaces DimensionPanel while no dimension is active. onAdd and onNext may be null. */
function HintPanel({ tool, onAdd, onNext }) {
  const { t } = useTranslation();
  return (
    <>
      <NotePanel>
        <AppText variant="secondary" style={styles.hint}>
          {t(`measuring.hints.${tool}`)}
        </AppText>
      </NotePanel>
      <ActionBar>
        <Button
          variant={onNext ? 'secondary' : 'primary'}
          label={t('measuring.addDimension')}
          disabled={!onAdd}
          onPress={onAdd}
        />
        {onNext && <Button label={t('measuring.next')} onPress={onNext} />}
      </ActionBar>
    </>
  );
}

/** The screen of one open note. */
function NoteEditor() {
  const { t } = useTranslation();
  const note = useDocumentState((state) => state.content);
  const activeId = useDocumentState((state) => state.activeId);
  const { activateDimension, addDimension, discardUnusedPhotos } = useDocumentStore().getState();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [tool, setTool] = useState(note.isSketchDamaged ? 'list' : 'dimension');
  const [bottomSheetName, setBottomSheetName] = useState(null);
  const valueInputRef = useRef(null);
  const commitFields = useCommitFields();

  const activeDimension = findDimension(note, activeId);
  const photoUri = usePhotoUri(note.photoPath);
  const placeReading = useReadingPlacement(activeDimension?.id);
  useMeterReconnection(bottomSheetName !== 'meter');
  useEffect(
    () => () => {
      // After a failure, the next start deletes them.
      discardUnusedPhotos().catch(console.warn);
    },
    [discardUnusedPhotos],
  );

  const nextDimension = findNextEmptyDimension(note, activeId);
  const activateNextDimension = () => activateDimension(nextDimension);

  function selectTool(selectedTool) {
    if (['sketch', 'erase'].includes(selectedTool)) activateDimension(null);
    setTool(selectedTool);
  }

  function addDefaultDimension() {
    if (tool !== 'list') setTool('dimension');
    addDimension();
  }

  // The shared picture must show a value that is still being typed.
  function openMenu() {
    commitFields();
    setBottomSheetName('menu');
  }

  function startManualEntry() {
    setBottomSheetName(null);
    if (activeDimension) valueInputRef.current.focus();
    else if (nextDimension) activateNextDimension();
    else if (!note.isSketchDamaged) addDefaultDimension();
  }

  const headerActions = (
    <>
      <UndoButtons />
      <IconButton icon="ellipsis-horizontal" label={t('measuring.menu')} onPress={openMenu} />
    </>
  );

  // The keyboard takes half of a small screen, so the bars give their space to the canvas.
  return (
    <ProjectFrame projectId={note.projectId} title={note.title} actions={headerActions}>
      {keyboardHeight === 0 && (
        <MeterBar onOpenPairing={() => setBottomSheetName('meter')} onPlaceReading={placeReading} />
      )}
      <SaveFailure />
      {note.isSketchDamaged && <Banner message={t('measuring.damagedSketch')} />}
      {note.photoPath !== null && !photoUri && <Banner message={t('measuring.photo.missing')} />}
      {tool === 'list' ? (
        <DimensionList
          dimensions={note.dimensions}
          activeDimension={activeDimension}
          onSelect={activateDimension}
        />
      ) : (
        <NoteCanvas note={note} photoUri={photoUri} activeDimension={activeDimension} tool={tool} />
      )}
      {keyboardHeight === 0 && (
        <NoteToolbar
          tool={tool}
          canSketch={!note.isSketchDamaged}
          onSelectTool={selectTool}
          onOpenPhoto={() => setBottomSheetName('photo')}
        />
      )}
      {activeDimension ? (
        <DimensionPanel
          key={activeId}
          dimension={activeDimension}
          keyboardHeight={keyboardHeight}
          valueInputRef={valueInputRef}
          onNext={activateNextDimension}
        />
      ) : (
        <HintPanel
          tool={tool}
          onAdd={note.isSketchDamaged ? null : addDefaultDimension}
          onNext={nextDimension ? activateNextDimension : null}
        />
      )}
      <NoteBottomSheets
        note={note}
        bottomSheetName={bottomSheetName}
        onChangeBottomSheet={setBottomSheetName}
        onManualEntry={startManualEntry}
      />
      <UnsavedChangesGuard />
    </ProjectFrame>
  );
}

/** route.params is { projectId, noteId }, with newTitle for a note that is not stored yet. */
export default function NoteScreen({ route }) {
  const { t } = useTranslation();
  const result = useOpenDocument(NOTE_DOCUMENT, route.params);

  // A photo that was still being imported when the note was last left arrives after it reopens.
  const { data: store, reloadData } = result;
  const { data: storedPhotoPath } = useQuery(getNotePhotoPath, route.params.noteId);
  useEffect(() => {
    if (store && storedPhotoPath && storedPhotoPath !== store.getState().content.photoPath)
      reloadData();
  }, [store, storedPhotoPath, reloadData]);

  if (store) {
    return (
      <DocumentContext value={store}>
        <NoteEditor />
      </DocumentContext>
    );
  }
  return (
    <ProjectFrame projectId={route.params.projectId} title={t('measuring.measure')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderTopWidth: 1, borderColor: COLORS.border },
  hint: { flex: 1, alignSelf: 'center', textAlign: 'center' },
});
