import { updateAppointment } from '../../../repositories/appointments';
import { advanceProjectStatus } from '../../../repositories/projects';

/** A delivery marked done also delivers its project. Resolves to { isProjectDelivered }. */
export function setAppointmentDone(database, { id, type, projectId }, isDone) {
  const isProjectDelivered = isDone && type === 'delivery' && projectId !== null;
  return database.runTransaction(async (connection) => {
    await updateAppointment(connection, id, { done: Number(isDone) });
    if (isProjectDelivered) await advanceProjectStatus(connection, projectId, 'delivered');
    return { isProjectDelivered };
  });
}
