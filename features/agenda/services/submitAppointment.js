import { isDoneAfterMove } from '../../../lib/agenda/appointments';
import { getAppointment, saveAppointment } from '../../../repositories/appointments';
import { getClient } from '../../../repositories/clients';
import { getProject } from '../../../repositories/projects';
import { UserError } from '../../../utils/UserError';

/**
 * Stores the values of the appointment form. A tapped reminder can open other screens over that
 * form, so its appointment, client or project may have been deleted or moved since it opened.
 */
export async function submitAppointment(connection, { isNew, ...appointment }) {
  const { id, clientId, projectId, startsAt } = appointment;
  const storedAppointment = await getAppointment(connection, id);
  if (!isNew && !storedAppointment) throw new UserError('agenda.errors.appointmentDeleted');
  if (!(await getClient(connection, clientId))) throw new UserError('agenda.errors.clientDeleted');
  if (projectId && (await getProject(connection, projectId))?.clientId !== clientId) {
    throw new UserError('agenda.errors.projectGone');
  }
  const isDone = storedAppointment !== null && isDoneAfterMove(storedAppointment, startsAt);
  await saveAppointment(connection, { ...appointment, done: Number(isDone) });
}
