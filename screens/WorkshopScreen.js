import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import { FILE_TYPES } from '../constants/storage';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useAction from '../hooks/useAction';
import useSchemaForm from '../hooks/useSchemaForm';
import { updateSettings } from '../repositories/settings';
import { discardFiles } from '../utils/discardFiles';
import { createTextSchema } from '../utils/fieldSchemas';

export default function WorkshopScreen() {
  const { t } = useTranslation();
  const { database, files, images } = useServices();
  const { workshopName, logoPath } = useSettings();
  const form = useSchemaForm({ workshopName: createTextSchema(t) }, { workshopName });
  const [chooseLogo] = useAction(async () => {
    const pickedUri = await images.pickImage();
    if (!pickedUri) return;
    const { uri } = await images.normalizeImage(pickedUri, { maxSizePx: 800, format: 'png' });
    await database.runTransaction(updateSettings, {
      logoPath: await files.importFile(uri, FILE_TYPES.logo),
    });
    await discardFiles(files, [logoPath]);
  });

  return (
    <FormScreen
      title={t('settings.workshop')}
      form={form}
      onSubmit={(values) => database.runTransaction(updateSettings, values)}
    >
      <FormField name="workshopName" label={t('settings.workshopName')} />
      <Button variant="secondary" label={t('settings.chooseLogo')} onPress={chooseLogo} />
    </FormScreen>
  );
}
