import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import FormSheet from '../../../components/common/FormSheet';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useAction from '../../../hooks/useAction';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { getModuleName, getPartTitle } from '../../../lib/furniture/labels';
import { editPart, isPartEdited, removePart, resetPart } from '../../../lib/furniture/partEdits';
import { listFitProblems } from '../../../lib/furniture/partFit';
import { describeFitProblem } from '../../../lib/furniture/warnings';
import { getErrorMessage } from '../../../utils/UserError';
import usePartForm from '../hooks/usePartForm';
import PartFields from './PartFields';

function applyFormValues(module, partKey, { railClearanceMm, ...changes }) {
  const editedModule = editPart(module, partKey, changes);
  return railClearanceMm === undefined
    ? editedModule
    : changeOptions(editedModule, { railClearanceMm });
}

/** Returns the props of a Banner about what saving values would cause, or undefined. */
function getOutcomeBanner(t, module, partKey, values) {
  try {
    const problem = listFitProblems(applyFormValues(module, partKey, values)).find(
      ({ part, otherPart }) => part.key === partKey || otherPart?.key === partKey,
    );
    const warning = problem && describeFitProblem(problem);
    return warning && { message: t(warning.messageKey, warning.messageValues) };
  } catch (error) {
    return { tone: 'error', message: getErrorMessage(t, error) };
  }
}

/**
 * A drag of the part's handles is stored at once. Returns the function that undoes every step since
 * the caller mounted, or undefined if there is none.
 */
function useUndoSinceMount() {
  const { getState } = useDocumentStore();
  const [initialContent] = useState(() => getState().content);
  const hasSteps = (state) => state.undoSteps.includes(initialContent);

  function undoSteps() {
    while (hasSteps(getState())) getState().undoStep();
  }
  return useDocumentState(hasSteps) ? undoSteps : undefined;
}

function EditPartForm({ module, part, onSave, ...bottomSheetProps }) {
  const { t } = useTranslation();
  const { form, parsedValues } = usePartForm(module, part);
  const undoDrags = useUndoSinceMount();
  const banner = parsedValues && getOutcomeBanner(t, module, part.key, parsedValues);

  async function saveModule(changedModule) {
    if (changedModule !== module) await onSave([changedModule]);
    bottomSheetProps.onClose();
  }
  const [runPartAction] = useAction((changePart) => saveModule(changePart(module, part.key)));

  return (
    <FormSheet
      form={form}
      onSubmit={(values) => saveModule(applyFormValues(module, part.key, values))}
      onDiscard={undoDrags}
      {...bottomSheetProps}
    >
      <PartFields module={module} part={part} sizeBanner={banner && <Banner {...banner} />} />
      <Columns>
        {isPartEdited(module, part) && (
          <Button
            variant="secondary"
            label={t('furniture.part.reset')}
            onPress={() => runPartAction(resetPart)}
          />
        )}
        <Button
          variant="danger"
          label={t('furniture.part.remove')}
          onPress={() => runPartAction(removePart)}
        />
      </Columns>
    </FormSheet>
  );
}

/**
 * Docked, so that the view above stays usable. onSave receives
 * [module], and may throw a UserError.
 */
export default function EditPartSheet({ module, partKey, ...props }) {
  const { t } = useTranslation();
  const part = module.parts.find(({ key }) => key === partKey);
  // An undo can remove the part while its bottom sheet is open.
  if (!part) return null;

  return (
    <EditPartForm
      key={`${module.id}/${partKey}`}
      module={module}
      part={part}
      isDocked
      title={getPartTitle(t, part)}
      subtitle={getModuleName(t, module)}
      {...props}
    />
  );
}
