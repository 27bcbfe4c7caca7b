import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createTextSchema } from '../../../utils/fieldSchemas';

const SUGGESTED_ROOMS = ['kitchen', 'bedroom', 'livingRoom', 'bathroom'];

export default function ProjectNameSheet({ initialName = '', onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useSchemaForm({ name: createTextSchema(t) }, { name: initialName });
  const name = useWatch({ control: form.control, name: 'name' });
  const suggestions = SUGGESTED_ROOMS.map((room) => t(`projects.rooms.${room}`));

  return (
    <FormSheet form={form} onSubmit={(values) => onSubmit(values.name)} {...sheetProps}>
      <FormField name="name" label={t('projects.name')} />
      <ChoiceGroup
        options={suggestions.map((label) => ({ value: label, label }))}
        value={name}
        onChange={(value) =>
          form.setValue('name', value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
}
