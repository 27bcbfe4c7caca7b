import ClientForm from '../features/clients/components/ClientForm';

export default function ClientFormScreen({ route }) {
  return <ClientForm client={route.params?.client} />;
}
