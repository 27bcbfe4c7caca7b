import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import FormSheet from '../../../components/common/FormSheet';
import useAction from '../../../hooks/useAction';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { getPartTitle } from '../../../lib/furniture/labels';
import { findCollidingPart } from '../../../lib/furniture/partCollisions';
import { editPart, isPartEdited, removePart, resetPart } from '../../../lib/furniture/partEdits';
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
    const editedModule = applyFormValues(module, partKey, values);
    const part = editedModule.parts.find(({ key }) => key === partKey);
    const otherPart = part && findCollidingPart(editedModule, part);
    return (
      otherPart && { message: t('furniture.part.collision', { name: getPartTitle(t, otherPart) }) }
    );
  } catch (error) {
    return { tone: 'error', message: getErrorMessage(t, error) };
  }
}

export default function EditPartForm({ module, part, onSave, ...sheetProps }) {
  const { t } = useTranslation();
  const { form, parsedValues } = usePartForm(module, part);
  const banner = parsedValues && getOutcomeBanner(t, module, part.key, parsedValues);

  async function saveModule(changedModule) {
    if (changedModule !== module) await onSave([changedModule]);
    sheetProps.onClose();
  }
  const [runPartAction] = useAction((changePart) => saveModule(changePart(module, part.key)));

  return (
    <FormSheet
      form={form}
      onSubmit={(values) => saveModule(applyFormValues(module, part.key, values))}
      {...sheetProps}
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
