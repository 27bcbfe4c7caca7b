import { useTranslation } from 'react-i18next';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { createPresetModule } from '../../../lib/furniture/presets';
import { addModule } from '../../../lib/placement/addModule';
import { saveDesign } from '../../../repositories/designs';
import { createLengthSchema } from '../../../utils/fieldSchemas';

const SIZE_FIELDS = ['widthMm', 'heightMm', 'depthMm'];

export default function AddModuleSheet({ projectId, design, preset, onClose }) {
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const module = createPresetModule(preset, { settings: useSettings() });
  const form = useSchemaForm(
    Object.fromEntries(SIZE_FIELDS.map((field) => [field, createLengthSchema(t)])),
    Object.fromEntries(SIZE_FIELDS.map((field) => [field, String(module[field])])),
  );

  async function saveModule(size) {
    const nextDesign = addModule(design, rebuildModule(module, { ...size, id: createId() }));
    await database.runTransaction(saveDesign, projectId, {
      storedDesign: design,
      design: nextDesign,
    });
    onClose();
  }

  return (
    <FormSheet
      title={t(`furniture.presets.${preset.key}`)}
      form={form}
      onSubmit={saveModule}
      onClose={onClose}
    >
      {SIZE_FIELDS.map((field) => (
        <FormField
          key={field}
          name={field}
          label={t(`common.sizes.${field}`)}
          unit="mm"
          isNumeric
        />
      ))}
    </FormSheet>
  );
}
