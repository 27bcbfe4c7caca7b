import AppointmentForm from '../features/agenda/components/AppointmentForm';

export default function AppointmentFormScreen({ route }) {
  const { appointment, client, agendaDay } = route.params;
  return <AppointmentForm appointment={appointment} client={client} agendaDay={agendaDay} />;
}
