import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import ClientList from '../features/clients/components/ClientList';

export default function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <>
      <ClientList
        onSelect={(clientId) => navigation.navigate('Client', { clientId })}
        onSetUp={() => navigation.navigate('Setup')}
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('clients.add')}
          onPress={() => navigation.navigate('ClientForm')}
        />
      </ActionBar>
    </>
  );
}
