import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import DiscardSheet from '../../../components/common/DiscardSheet';
import IconButton from '../../../components/common/IconButton';
import ProjectFrame from '../../../components/ProjectFrame';
import { useToast } from '../../../contexts/ToastContext';
import { findDimension, findNextEmptyDimension } from '../../../lib/measuring/notes';
import useMeterReconnection from '../hooks/useMeterReconnection';
import usePhotoUri from '../hooks/usePhotoUri';
import useReadingPlacement from '../hooks/useReadingPlacement';
import DimensionList from './DimensionList';
import DimensionPanel from './DimensionPanel';
import HintPanel from './HintPanel';
import MeterBar from './MeterBar';
import NoteBanners from './NoteBanners';
import NoteCanvas from './NoteCanvas';
import NoteSheets from './NoteSheets';
import NoteToolbar from './NoteToolbar';

/** The screen of one open note. store is the result of createNoteStore. */
export default function NoteEditor({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { note, activeId, undoSteps, saveError, actions } = useStore(store);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [tool, setTool] = useState(note.isSketchDamaged ? 'list' : 'dimension');
  const [sheetName, setSheetName] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const valueInputRef = useRef(null);

  const photoUri = usePhotoUri(note.photoPath);
  const placeLastReading = useReadingPlacement(activeId, actions);
  useMeterReconnection(sheetName !== 'meter');
  usePreventRemove(saveError !== null, ({ data }) => setBlockedAction(data.action));

  const activeDimension = findDimension(note, activeId);
  const nextDimension = findNextEmptyDimension(note, activeId);
  const activateNextDimension = () => actions.activateDimension(nextDimension);

  function selectTool(selectedTool) {
    if (['sketch', 'erase'].includes(selectedTool)) actions.activateDimension(null);
    setTool(selectedTool);
  }

  function addDimension() {
    if (tool !== 'list') setTool('dimension');
    actions.addDimension();
  }

  function startManualEntry() {
    setSheetName(null);
    if (activeDimension) valueInputRef.current.focus();
    else if (nextDimension) activateNextDimension();
    else if (!note.isSketchDamaged) addDimension();
  }

  const headerActions = (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={undoSteps.length === 0}
        onPress={() => actions.undoEdit().catch(showError)}
      />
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
      <NoteBanners
        saveError={saveError}
        isSketchDamaged={note.isSketchDamaged}
        isPhotoMissing={note.photoPath !== null && !photoUri}
        onRetrySave={actions.saveChanges}
      />
      {tool === 'list' ? (
        <DimensionList
          dimensions={note.dimensions}
          activeDimension={activeDimension}
          onSelect={actions.activateDimension}
        />
      ) : (
        <NoteCanvas
          note={note}
          photoUri={photoUri}
          activeDimension={activeDimension}
          tool={tool}
          actions={actions}
        />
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
          actions={actions}
          keyboardHeight={keyboardHeight}
          valueInputRef={valueInputRef}
          onNext={activateNextDimension}
        />
      ) : (
        <HintPanel
          tool={tool}
          onAdd={note.isSketchDamaged ? null : addDimension}
          onNext={nextDimension ? activateNextDimension : null}
        />
      )}
      {blockedAction ? (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      ) : (
        <NoteSheets
          note={note}
          actions={actions}
          sheetName={sheetName}
          onChangeSheet={setSheetName}
          onManualEntry={startManualEntry}
        />
      )}
    </ProjectFrame>
  );
}
