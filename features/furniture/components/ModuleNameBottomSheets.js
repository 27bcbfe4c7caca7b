import { useTranslation } from 'react-i18next';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { getKindName } from '../../../lib/furniture/labels';
import { insertModuleTemplate } from '../../../repositories/moduleTemplates';
import { createTextSchema } from '../../../utils/fieldSchemas';

function NameSheet({ module, isOptional, hint, onSubmit, ...bottomSheetProps }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    { name: createTextSchema(t, { isOptional }) },
    { name: getKindName(t, module) },
  );

  async function submitName({ name }) {
    await onSubmit(name);
    bottomSheetProps.onClose();
  }

  return (
    <FormSheet form={form} onSubmit={submitName} {...bottomSheetProps}>
      <FormField name="name" label={t('furniture.part.name')} hint={hint} selectTextOnFocus />
    </FormSheet>
  );
}

/** onSave receives [module]. An empty name, or that of its preset, follows the app's language. */
export function RenameModuleSheet({ module, onSave, onClose }) {
  const { t } = useTranslation();
  const presetName = getKindName(t, { ...module, name: null });
  return (
    <NameSheet
      module={module}
      isOptional
      title={t('furniture.rename')}
      hint={t('furniture.renameHint')}
      onSubmit={(name) => onSave([{ ...module, name: name === presetName ? null : name }])}
      onClose={onClose}
    />
  );
}

export function SaveTemplateSheet({ module, onClose }) {
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const { showMessage } = useToast();

  async function saveTemplate(name) {
    await database.runTransaction(insertModuleTemplate, { id: createId(), name, module });
    showMessage(t('furniture.templates.saved', { name }));
  }

  return (
    <NameSheet
      module={module}
      title={t('furniture.templates.save')}
      hint={t('furniture.templates.hint')}
      onSubmit={saveTemplate}
      onClose={onClose}
    />
  );
}
