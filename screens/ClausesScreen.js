import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useSchemaForm from '../hooks/useSchemaForm';
import { updateSettings } from '../repositories/settings';
import { createTextSchema } from '../utils/fieldSchemas';

const MAX_CLAUSES_LENGTH = 20000;

export default function ClausesScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { clauses } = useSettings();
  const form = useSchemaForm(
    { clauses: createTextSchema(t, { isOptional: true, maxLength: MAX_CLAUSES_LENGTH }) },
    { clauses: clauses ?? '' },
  );

  return (
    <FormScreen
      title={t('quotes.clauses.title')}
      form={form}
      onSubmit={(changes) => database.runTransaction(updateSettings, changes)}
    >
      <AppText variant="secondary">{t('quotes.clauses.hint')}</AppText>
      <FormField
        multiline
        name="clauses"
        label={t('quotes.clauses.text')}
        placeholder={t('quotes.clauses.example')}
        inputStyle={styles.input}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 240 } });
