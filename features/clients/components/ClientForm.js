import { CommonActions, StackActions } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/common/FormField';
import FormScreen from '../../../components/common/FormScreen';
import { MAX_NOTES_LENGTH } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { insertClient, updateClient } from '../../../repositories/clients';
import { createTextSchema } from '../../../utils/fieldSchemas';

/** Edits client, or adds a client when it is undefined. */
export default function ClientForm({ client }) {
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const [clientId] = useState(() => client?.id ?? createId());
  const optionalTextSchema = createTextSchema(t, { isOptional: true });
  const fieldSchemas = {
    name: createTextSchema(t),
    phone: optionalTextSchema,
    address: optionalTextSchema,
    city: optionalTextSchema,
    notes: createTextSchema(t, { isOptional: true, maxLength: MAX_NOTES_LENGTH }),
  };
  const form = useSchemaForm(
    fieldSchemas,
    mapValues(fieldSchemas, (_, field) => client?.[field] ?? ''),
  );

  function saveClient(values) {
    return database.runTransaction(client ? updateClient : insertClient, {
      id: clientId,
      ...values,
    });
  }

  return (
    <FormScreen
      title={t(client ? 'clients.edit' : 'clients.new')}
      form={form}
      onSubmit={saveClient}
      getExitAction={() =>
        client ? CommonActions.goBack() : StackActions.replace('Client', { clientId })
      }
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
      <FormField name="notes" label={t('clients.fields.notes')} multiline />
    </FormScreen>
  );
}
