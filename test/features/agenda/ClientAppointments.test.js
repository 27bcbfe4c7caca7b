import { screen } from '@testing-library/react-native';
import { createAgendaServices } from '../../support/agendaActions';
import { renderApp } from '../../support/renderApp';
import { seedAppointment } from '../../support/seedAppointment';
import { seedClient } from '../../support/seedRecords';
import { pressButton } from '../../support/userActions';

test("shows a client's appointments ten at a time", async () => {
  const services = await createAgendaServices();
  const client = await seedClient(services.database);
  for (let index = 0; index < 12; index += 1) {
    await seedAppointment(services.database, { clientId: client.id });
  }
  await renderApp(services);

  await pressButton(client.name);
  expect(screen.getAllByText('Visit')).toHaveLength(10);

  await pressButton('Show more');
  expect(screen.getAllByText('Visit')).toHaveLength(12);
});
