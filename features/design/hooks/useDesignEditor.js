import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../../contexts/ToastContext';
import { getPartName } from '../../../lib/furniture/labels';
import { listLostPartEdits } from '../services/listLostPartEdits';
import useDesignWarnings from './useDesignWarnings';
import useJointSuggestion from './useJointSuggestion';
import usePartEditGuard from './usePartEditGuard';
import useSelection from './useSelection';

/**
 * The state of the Design screen, which its components receive as `editor`. design is the one on
 * screen: the design in store or, during a preview, the suggested one.
 */
export default function useDesignEditor(store) {
  const { t } = useTranslation();
  const { showError, showMessage } = useToast();
  const [viewName, setViewName] = useState('front');
  const [showsInteriors, setShowsInteriors] = useState(false);
  const [sheetName, setSheetName] = useState(null);

  /** Commits edit(design, ...parameters) as one undo step and returns it. edit may throw. */
  function editDesign(edit, ...parameters) {
    const { design, commitDesign } = store.getState();
    const nextDesign = edit(design, ...parameters);
    commitDesign(nextDesign);
    const lostParts = listLostPartEdits(design, nextDesign);
    if (lostParts.length > 0) {
      const names = uniq(lostParts.map((part) => getPartName(t, part))).join(', ');
      showMessage(t('design.editedPartsRemoved', { count: lostParts.length, names }));
    }
    return nextDesign;
  }

  /** editDesign for a caller with nowhere to show a refusal. Returns null after showing it. */
  function tryEdit(edit, ...parameters) {
    try {
      return editDesign(edit, ...parameters);
    } catch (error) {
      showError(error);
      return null;
    }
  }

  const committedDesign = useStore(store, (state) => state.design);
  const jointSuggestion = useJointSuggestion(committedDesign, tryEdit);
  const design = jointSuggestion.previewDesign ?? committedDesign;
  const selectionState = useSelection(design);
  const partEditGuard = usePartEditGuard(selectionState);
  const warnings = useDesignWarnings(design);

  /** tryEdit for an edit that appends a module. Selects that module and returns it, or null. */
  function insertModule(edit, ...parameters) {
    const module = tryEdit(edit, ...parameters)?.modules.at(-1);
    if (!module) return null;
    selectionState.setSelection({ moduleId: module.id });
    jointSuggestion.suggestFor(module.id);
    return module;
  }

  return {
    ...selectionState,
    store,
    design,
    partEditGuard,
    warnings,
    jointSuggestion,
    viewName,
    setViewName,
    showsInteriors,
    setShowsInteriors,
    sheetName,
    openSheet: setSheetName,
    closeSheet: () => setSheetName(null),
    editDesign,
    tryEdit,
    insertModule,
  };
}
