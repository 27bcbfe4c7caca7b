import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { useDocumentStore, useStepMessage } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { createSelection } from '../../../lib/drawing/touchTargets';
import { addFittedModule } from '../../../lib/placement/addModule';
import { deleteItem, findItem, indexItems } from '../../../lib/placement/designItems';
import { getItemName, listLostEditNotes } from '../../../lib/rooms/labels';

// The size changes that an edit makes without being asked to. Each is named by design.<name>.
const SIZE_CHANGES = [
  { name: 'narrowed', field: 'widthMm', sign: -1 },
  { name: 'widened', field: 'widthMm', sign: 1 },
  { name: 'shortened', field: 'heightMm', sign: -1 },
];

/** Returns a sentence for each of SIZE_CHANGES that any of modules has in nextDesign. */
function listResizedModuleNotes(t, modules, nextDesign) {
  const modulesById = indexItems(modules);
  return SIZE_CHANGES.flatMap(({ name, field, sign }) => {
    const changedModules = nextDesign.modules.filter(
      (module) => Math.sign(module[field] - modulesById.get(module.id)?.[field]) === sign,
    );
    if (changedModules.length > 1) {
      const numbers = changedModules.map(({ number }) => number).join(', ');
      return [t(`design.several.${name}`, { numbers })];
    }
    return changedModules.map((module) => t(`design.${name}`, pick(module, 'number', field)));
  });
}

/** Returns the functions that apply an edit of lib/placement and tell the joiner what it did. */
export default function useDesignEdits() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showError, showMessage } = useToast();
  const showStepMessage = useStepMessage();
  const { getState } = useDocumentStore();

  /** Commits nextDesign, and says which of watchedModules it resized and which edited parts it lost. */
  function commitDesign(nextDesign, watchedModules = []) {
    const { content: design, commitContent } = getState();
    commitContent(nextDesign);
    const notes = [
      ...listResizedModuleNotes(t, watchedModules, nextDesign),
      ...listLostEditNotes(t, design, nextDesign),
    ];
    if (notes.length > 0) showMessage(notes.join(' '));
    return nextDesign;
  }

  function showRefusal(action) {
    try {
      return action();
    } catch (error) {
      showError(error);
      return null;
    }
  }

  /** Commits edit(design, ...parameters) as one undo step and returns it. edit may throw. */
  function editDesign(edit, ...parameters) {
    return commitDesign(edit(getState().content, ...parameters));
  }

  /** editDesign for a caller with nowhere to show a refusal. Returns null after showing it. */
  function tryEdit(edit, ...parameters) {
    return showRefusal(() => editDesign(edit, ...parameters));
  }

  /**
   * Commits edit(design, id), which adds an item with that id, and selects the item. Returns it, or
   * null after showing a refusal. usualModule is that item before it was made to fit.
   */
  function addItem(edit, usualModule) {
    const { content: design, setSelection, suggestJoint } = getState();
    const id = createId();
    const watchedModules = usualModule
      ? [...design.modules, { ...usualModule, id }]
      : design.modules;
    const nextDesign = showRefusal(() => commitDesign(edit(design, id), watchedModules));
    if (!nextDesign) return null;
    const item = findItem(nextDesign, id);
    setSelection(createSelection(item));
    suggestJoint(id);
    return item;
  }

  /** addItem for a module from the palette. placement is that of addModule. */
  function addNewModule(module, placement) {
    const takesNeighbourSize = placement.side === 'above' || placement.side === 'below';
    return addItem(
      (design, id) => addFittedModule(design, { ...module, id }, placement),
      takesNeighbourSize ? null : module,
    );
  }

  function removeItem(itemId) {
    const { content: design, commitContent } = getState();
    commitContent(deleteItem(design, itemId));
    showStepMessage(t('design.deleted', { name: getItemName(t, findItem(design, itemId)) }));
  }

  /** Commits a result of listFixes. */
  function applyFix(fix) {
    commitDesign(fix.design, getState().content.modules);
  }

  return { editDesign, tryEdit, addItem, addNewModule, removeItem, applyFix };
}
