import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import { updateAppointment } from '../../../repositories/appointments';

export default function DoneButton({ appointment }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showMessage } = useToast();
  const { id, type, done, projectName } = appointment;

  const [toggleDone, isPending] = useAction(async () => {
    await database.runTransaction(updateAppointment, id, { done: Number(!done) });
    const isProjectDelivered = !done && type === 'delivery' && projectName !== null;
    if (isProjectDelivered) showMessage(t('agenda.projectDelivered', { name: projectName }));
  });

  return (
    <Button
      variant={done ? 'secondary' : 'save'}
      icon={done ? 'arrow-undo-outline' : 'checkmark'}
      label={t(done ? 'agenda.markNotDone' : 'agenda.markDone')}
      isPending={isPending}
      onPress={toggleDone}
    />
  );
}
