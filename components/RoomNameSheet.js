import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useSchemaForm from '../hooks/useSchemaForm';
import { createTextSchema } from '../utils/fieldSchemas';
import ChoiceGroup from './common/ChoiceGroup';
import FormField from './common/FormField';
import FormSheet from './common/FormSheet';

const USUAL_NAME_KEYS = ['kitchen', 'bedroom', 'bathroom', 'livingRoom', 'office', 'laundry'];

export function listUsualRoomNames(t) {
  return USUAL_NAME_KEYS.map((key) => t(`rooms.names.${key}`));
}

/** Asks for the name of a room or a project, in a field named label, and offers the usual rooms. */
export default function RoomNameSheet({ label, initialName = '', onSubmit, ...bottomSheetProps }) {
  const { t } = useTranslation();
  const form = useSchemaForm({ name: createTextSchema(t) }, { name: initialName });
  const name = useWatch({ control: form.control, name: 'name' });
  return (
    <FormSheet form={form} onSubmit={(values) => onSubmit(values.name)} {...bottomSheetProps}>
      <FormField name="name" label={label} />
      <ChoiceGroup
        options={listUsualRoomNames(t).map((value) => ({ value, label: value }))}
        value={name}
        onChange={(value) =>
          form.setValue('name', value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
}
