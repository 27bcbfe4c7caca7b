import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import ClientAppointments from '../features/agenda/components/ClientAppointments';
import ClientDetails from '../features/clients/components/ClientDetails';
import DeleteClientSheet from '../features/clients/components/DeleteClientSheet';
import ClientProjects from '../features/projects/components/ClientProjects';
import NewProjectSheet from '../features/projects/components/NewProjectSheet';
import useNewProjectSheet from '../features/projects/hooks/useNewProjectSheet';
import useQuery from '../hooks/useQuery';
import { getClient } from '../repositories/clients';

export default function ClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const result = useQuery(getClient, clientId);
  const newProjectSheet = useNewProjectSheet();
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
              <ClientProjects clientId={clientId} onAdd={newProjectSheet.openSheet} />
              <ClientAppointments client={client} />
            </ScrollBody>
            {newProjectSheet.isOpen && (
              <NewProjectSheet initialClient={client} onClose={newProjectSheet.closeSheet} />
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
