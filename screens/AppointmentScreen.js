import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ConfirmDeleteSheet from '../components/ConfirmDeleteSheet';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import AppointmentDetails from '../features/agenda/components/AppointmentDetails';
import useAction from '../hooks/useAction';
import useQuery from '../hooks/useQuery';
import { deleteAppointment, getAppointment, updateAppointment } from '../repositories/appointments';

function DoneButton({ appointment }) {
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

export default function AppointmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { appointmentId } = route.params;
  const result = useQuery(getAppointment, appointmentId);
  const [isDeleting, setIsDeleting] = useState(false);
  const appointment = result.data;
  const titleKey = appointment
    ? `common.appointmentTypes.${appointment.type}`
    : 'agenda.appointment';

  const actions = appointment && (
    <>
      <IconButton
        icon="create-outline"
        label={t('agenda.edit')}
        onPress={() => navigation.navigate('AppointmentForm', { appointment })}
      />
      <IconButton
        icon="trash-outline"
        label={t('agenda.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );

  return (
    <Screen title={t(titleKey)} subtitle={appointment?.clientName} actions={actions}>
      <QueryResult result={result}>
        {() => (
          <>
            <AppointmentDetails appointment={appointment} />
            <ActionBar>
              <DoneButton appointment={appointment} />
            </ActionBar>
            {isDeleting && (
              <ConfirmDeleteSheet
                title={t('agenda.delete')}
                message={t('agenda.deleteMessage')}
                onDelete={() => database.runTransaction(deleteAppointment, appointmentId)}
                onClose={() => setIsDeleting(false)}
              />
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
