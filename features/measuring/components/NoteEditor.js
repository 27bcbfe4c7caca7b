import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Banner from '../../../components/common/Banner';
import IconButton from '../../../components/common/IconButton';
import {
  SaveFailure,
  UndoButtons,
  UnsavedChangesGuard,
} from '../../../components/DocumentControls';
import ProjectFrame from '../../../components/ProjectFrame';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { findDimension, findNextEmptyDimension } from '../../../lib/measuring/notes';
import useMeterReconnection from '../hooks/useMeterReconnection';
import usePhotoUri from '../hooks/usePhotoUri';
import useReadingPlacement from '../hooks/useReadingPlacement';
import DimensionList from './DimensionList';
import DimensionPanel from './DimensionPanel';
import HintPanel from './HintPanel';
import MeterBar from './MeterBar';
import NoteCanvas from './NoteCanvas';
import NoteSheets from './NoteSheets';
import NoteToolbar from './NoteToolbar';

/** The screen of one open note. */
export default function NoteEditor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const note = useDocumentState((state) => state.content);
  const activeId = useDocumentState((state) => state.activeId);
  const { activateDimension, addDimension, discardUnusedPhotos } = useDocumentStore().getState();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [tool, setTool] = useState(note.isSketchDamaged ? 'list' : 'dimension');
  const [sheetName, setSheetName] = useState(null);
  const valueInputRef = useRef(null);

  const activeDimension = findDimension(note, activeId);
  const photoUri = usePhotoUri(note.photoPath);
  const placeLastReading = useReadingPlacement(activeDimension?.id);
  useMeterReconnection(sheetName !== 'meter');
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

  function startManualEntry() {
    setSheetName(null);
    if (activeDimension) valueInputRef.current.focus();
    else if (nextDimension) activateNextDimension();
    else if (!note.isSketchDamaged) addDefaultDimension();
  }

  const headerActions = (
    <>
      <UndoButtons />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('measuring.menu')}
        onPress={() => setSheetName('menu')}
      />
    </>
  );

  // The keyboard takes half of a small screen, so the bars give their room to the canvas.
  return (
    <ProjectFrame projectId={note.projectId} title={note.title} actions={headerActions}>
      {keyboardHeight === 0 && (
        <MeterBar onOpenPairing={() => setSheetName('meter')} onPlaceReading={placeLastReading} />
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
          onOpenPhoto={() => setSheetName('photo')}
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
      <NoteSheets
        note={note}

        sheetName={sheetName}
        onChangeSheet={setSheetName}
        onManualEntry={startManualEntry}
      />
      <UnsavedChangesGuard />
    </ProjectFrame>
  );
}
