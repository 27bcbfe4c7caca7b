// What every editor under a DocumentContext shows of its undo steps and its saving.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentState, useDocumentStore } from '../contexts/DocumentContext';
import { getErrorMessage } from '../utils/UserError';
import Banner from './common/Banner';
import DiscardSheet from './common/DiscardSheet';
import IconButton from './common/IconButton';

export function UndoButtons() {
  const { t } = useTranslation();
  const canUndo = useDocumentState((state) => state.undoSteps.length > 0);
  const canRedo = useDocumentState((state) => state.redoSteps.length > 0);
  const { undoStep, redoStep } = useDocumentStore().getState();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={undoStep}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        disabled={!canRedo}
        onPress={redoStep}
      />
    </>
  );
}

/** After a failed write, says so and offers to try again. */
export function SaveFailure() {
  const { t } = useTranslation();
  const saveError = useDocumentState((state) => state.saveError);
  const { saveChanges } = useDocumentStore().getState();
  if (!saveError) return null;
  return (
    <Banner
      tone="error"
      message={t('common.errors.notSaved', { reason: getErrorMessage(t, saveError) })}
      actionLabel={t('common.retry')}
      onAction={saveChanges}
    />
  );
}

/** After a failed write, asks before the screen is left. */
export function UnsavedChangesGuard() {
  const navigation = useNavigation();
  const hasSaveError = useDocumentState((state) => state.saveError !== null);
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasSaveError, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
