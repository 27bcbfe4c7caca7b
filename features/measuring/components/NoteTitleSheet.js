import { useTranslation } from 'react-i18next';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createTextSchema } from '../../../utils/fieldSchemas';

export default function NoteTitleSheet({ initialTitle, onRename, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({ title: createTextSchema(t) }, { title: initialTitle });

  async function submitTitle({ title }) {
    await onRename(title);
    onClose();
  }

  return (
    <FormSheet title={t('measuring.rename')} form={form} onSubmit={submitTitle} onClose={onClose}>
      <FormField autoFocus selectTextOnFocus name="title" label={t('measuring.noteTitle')} />
    </FormSheet>
  );
}
