import { randomUUID } from 'node:crypto';
import { saveAppointment } from '../../repositories/appointments';
import { seedClient } from './seedRecords';

/**
 * Stores a visit with a 60-minute lead. startsAt may be a local time. Unless fields has a clientId,
 * the visit is with a new client named clientName.
 */
export async function seedAppointment(
  database,
  { startsAt = '2027-01-12T10:00', clientName = 'Casa Ipê', ...fields } = {},
) {
  const appointment = {
    id: randomUUID(),
    clientId: fields.clientId ?? (await seedClient(database, { name: clientName })).id,
    type: 'visit',
    startsAt: new Date(startsAt).toISOString(),
    leadMin: 60,
    ...fields,
  };
  await database.runTransaction(saveAppointment, appointment);
  return appointment;
}
