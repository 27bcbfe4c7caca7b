import { CommonActions, StackActions } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SameNameSheet } from '../components/ClientPickerSheet';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import TaxIdField from '../components/TaxIdField';
import { MAX_NOTES_LENGTH } from '../constants/limits';
import { useServices } from '../contexts/ServicesContext';
import useSchemaForm from '../hooks/useSchemaForm';
import { findClientByName, insertClient, updateClient } from '../repositories/clients';
import { createTextSchema } from '../utils/fieldSchemas';
import { foldSearchText } from '../utils/text';

/** Edits route.params.client, or adds a client when it is undefined. */
export default function ClientFormScreen({ route }) {
  const client = route.params?.client;
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const [clientId] = useState(() => client?.id ?? createId());
  const [namePrompt, setNamePrompt] = useState(null);
  const optionalTextSchema = createTextSchema(t, { isOptional: true });
  const fieldSchemas = {
    name: createTextSchema(t),
    phone: optionalTextSchema,
    address: optionalTextSchema,
    city: optionalTextSchema,
    taxId: optionalTextSchema,
    notes: createTextSchema(t, { isOptional: true, maxLength: MAX_NOTES_LENGTH }),
  };
  const form = useSchemaForm(
    fieldSchemas,
    mapValues(fieldSchemas, (_, field) => client?.[field] ?? ''),
  );

  async function confirmName(name) {
    if (client && foldSearchText(name) === foldSearchText(client.name)) return true;
    const existingClient = await database.runQuery(findClientByName, name);
    if (!existingClient) return true;
    const isConfirmed = await new Promise((onAnswer) =>
      setNamePrompt({ existingClient, onAnswer }),
    );
    setNamePrompt(null);
    return isConfirmed;
  }

  /** Resolves to whether it saved. */
  async function saveClient(values) {
    if (!(await confirmName(values.name))) return false;
    await database.runTransaction(client ? updateClient : insertClient, {
      id: clientId,
      ...values,
    });
    return true;
  }

  function getExitAction(isSaved) {
    if (!isSaved) return null;
    return client ? CommonActions.goBack() : StackActions.replace('Client', { clientId });
  }

  const sameNamePrompt = namePrompt && (
    <SameNameSheet
      existingClient={namePrompt.existingClient}
      onConfirm={() => namePrompt.onAnswer(true)}
      onClose={() => namePrompt.onAnswer(false)}
    />
  );

  return (
    <FormScreen
      title={t(client ? 'clients.edit' : 'clients.new')}
      form={form}
      onSubmit={saveClient}
      getExitAction={getExitAction}
      bottomSheet={sameNamePrompt}
    >
      <FormField
        name="name"
        label={t('clients.fields.name')}
        autoCapitalize="words"
        autoFocus={!client}
      />
      <FormField name="phone" label={t('clients.fields.phone')} inputMode="tel" />
      <FormField name="address" label={t('clients.fields.address')} autoCapitalize="words" />
      <FormField name="city" label={t('clients.fields.city')} autoCapitalize="words" />
      <TaxIdField />
      <FormField name="notes" label={t('clients.fields.notes')} multiline />
    </FormScreen>
  );
}
