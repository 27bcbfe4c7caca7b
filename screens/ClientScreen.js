import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import ContactButtons from '../components/ContactButtons';
import DeleteRecordSheet from '../components/DeleteRecordSheet';
import { useServices } from '../contexts/ServicesContext';
import ClientAppointments from '../features/agenda/components/ClientAppointments';
import { removeClient } from '../features/clients/services/removeClient';
import NewProjectSheet, {
  useNewProjectBottomSheet,
} from '../features/projects/components/NewProjectSheet';
import ProjectRow from '../features/projects/components/ProjectRow';
import useQuery from '../hooks/useQuery';
import { countClientRecords, getClient } from '../repositories/clients';
import { listClientProjects } from '../repositories/projects';

function ClientProjects({ clientId, onAdd }) {
  const { t } = useTranslation();
  const result = useQuery(listClientProjects, clientId);
  return (
    <Section title={t('common.tabs.projects')}>
      <QueryResult result={result}>
        {(projects) =>
          projects.length > 0 && (
            <Card isList>
              {projects.map((project) => (
                <ProjectRow key={project.id} project={project} />
              ))}
            </Card>
          )
        }
      </QueryResult>
      <Button variant="secondary" icon="add" label={t('projects.add')} onPress={onAdd} />
    </Section>
  );
}

function DeleteClientSheet({ client, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <DeleteRecordSheet
      title={t('clients.delete')}
      record={client}
      countRecords={countClientRecords}
      onDelete={() => removeClient(services, client.id)}
      onClose={onClose}
    />
  );
}

function ClientDetails({ client }) {
  const { t } = useTranslation();
  const filledFields = ['name', 'phone', 'address', 'taxId', 'notes'].filter(
    (field) => client[field],
  );

  return (
    <Card>
      {filledFields.map((field) => (
        <View key={field}>
          <AppText variant="secondary">{t(`clients.fields.${field}`)}</AppText>
          <AppText selectable>{client[field]}</AppText>
        </View>
      ))}
      <ContactButtons phone={client.phone} />
    </Card>
  );
}

export default function ClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const result = useQuery(getClient, clientId);
  const newProject = useNewProjectBottomSheet();
  const [isDeleting, setIsDeleting] = useState(false);
  const client = result.data;

  const actions = client && (
    <>
      <IconButton
        icon="create-outline"
        label={t('clients.edit')}
        onPress={() => navigation.navigate('ClientForm', { client })}
      />
      <IconButton
        icon="trash-outline"
        label={t('clients.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );

  return (
    <Screen title={client?.name} subtitle={client?.city} actions={actions}>
      <QueryResult result={result}>
        {() => (
          <>
            <ScrollBody>
              <ClientDetails client={client} />
              <ClientProjects clientId={clientId} onAdd={newProject.openBottomSheet} />
              <ClientAppointments client={client} />
            </ScrollBody>
            {newProject.isOpen && (
              <NewProjectSheet initialClient={client} onClose={newProject.closeBottomSheet} />
            )}
            {isDeleting && (
              <DeleteClientSheet client={client} onClose={() => setIsDeleting(false)} />
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
