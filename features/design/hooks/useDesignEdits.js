import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import { useToast } from '../../../contexts/ToastContext';
import { getPartName } from '../../../lib/furniture/labels';
import { listLostPartEdits } from '../../../lib/placement/listLostPartEdits';

/** Returns the functions that apply an edit of lib/placement and tell the joiner what it did. */
export default function useDesignEdits() {
  const { t } = useTranslation();
  const { showError, showMessage } = useToast();
  const { getState } = useDocumentStore();

  /** Commits edit(design, ...parameters) as one undo step and returns it. edit may throw. */
  function editDesign(edit, ...parameters) {
    const { content: design, commitContent } = getState();
    const nextDesign = edit(design, ...parameters);
    commitContent(nextDesign);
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

  /** tryEdit for an edit that appends a module. Selects that module and returns it, or null. */
  function insertModule(edit, ...parameters) {
    const module = tryEdit(edit, ...parameters)?.modules.at(-1);
    if (!module) return null;
    getState().setSelection({ moduleId: module.id });
    getState().suggestJoint(module.id);
    return module;
  }

  return { editDesign, tryEdit, insertModule };
}
