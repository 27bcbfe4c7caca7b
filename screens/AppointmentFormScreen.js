import { CommonActions, StackActions } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormScreen from '../components/common/FormScreen';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import AppointmentFields from '../features/agenda/components/AppointmentFields';
import AppointmentPicker from '../features/agenda/components/AppointmentPicker';
import { useEnableReminders } from '../features/agenda/hooks/useReminders';
import useAction from '../hooks/useAction';
import useSchemaForm from '../hooks/useSchemaForm';
import { APPOINTMENT_TYPES, getDefaultStartsAt, isDoneAfterMove } from '../lib/agenda/appointments';
import { toDay } from '../lib/agenda/days';
import { fitLeadTime } from '../lib/agenda/reminders';
import { getAppointment, saveAppointment } from '../repositories/appointments';
import { getClient } from '../repositories/clients';
import { getProject, listClientProjects } from '../repositories/projects';
import { UserError } from '../utils/UserError';

/**
 * Stores the values of the appointment form. A tapped reminder can open other screens over that
 * form, so its appointment, client or project may have been deleted or moved since it opened.
 */
async function submitAppointment(connection, { isNew, ...appointment }) {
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

function createFieldSchemas(t) {
  return {
    type: z.enum(APPOINTMENT_TYPES),
    client: z.object({ id: z.string() }, t('agenda.clientRequired')),
    project: z.object({ id: z.string() }).nullable(),
    startsAt: z.iso.datetime(),
    leadMin: z.int().nonnegative(),
  };
}

function getStoredValues({ type, startsAt, leadMin, ...appointment }) {
  const client = { id: appointment.clientId, name: appointment.clientName };
  const project = appointment.projectId && {
    id: appointment.projectId,
    name: appointment.projectName,
  };
  return { type, client, project, startsAt, leadMin };
}

function createNewValues({ client = null, day = toDay(new Date()), leadMin }) {
  const startsAt = getDefaultStartsAt(day);
  return {
    type: 'visit',
    client,
    project: null,
    startsAt,
    leadMin: fitLeadTime({ startsAt, leadMin }),
  };
}

/**
 * Edits appointment, or adds one when it is undefined. A new one starts with client, if given.
 * With agendaDay it starts on that day, and saving returns to the Agenda on the saved day.
 */
export default function AppointmentFormScreen({ route }) {
  const { appointment, client, agendaDay } = route.params;
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const { defaultLeadMin } = useSettings();
  const enableReminders = useEnableReminders();
  const [appointmentId] = useState(() => appointment?.id ?? createId());
  const [pickerName, setPickerName] = useState(null);
  // The form returns to this lead time whenever a new startsAt leaves space for it.
  const [preferredLeadMin, setPreferredLeadMin] = useState(appointment?.leadMin ?? defaultLeadMin);
  const form = useSchemaForm(
    createFieldSchemas(t),
    appointment
      ? getStoredValues(appointment)
      : createNewValues({ client, day: agendaDay, leadMin: defaultLeadMin }),
  );
  const values = useWatch({ control: form.control });

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  const [preselectProject] = useAction(async () => {
    const { type, client: chosenClient, project } = form.getValues();
    if (type !== 'delivery' || !chosenClient || project) return;
    const projects = await database.runQuery(listClientProjects, chosenClient.id);
    if (projects.length === 1) setField('project', pick(projects[0], ['id', 'name']));
  });

  function changeField(name, value) {
    setField(name, value);
    if (name === 'leadMin') setPreferredLeadMin(value);
    if (name === 'startsAt')
      setField('leadMin', fitLeadTime({ startsAt: value, leadMin: preferredLeadMin }));
    if (name === 'type' || name === 'client') preselectProject();
  }

  async function submitValues({ client: { id: clientId }, project, ...columns }) {
    const row = { id: appointmentId, clientId, projectId: project?.id ?? null, ...columns };
    await database.runTransaction(submitAppointment, { ...row, isNew: !appointment });
    await enableReminders();
    return row;
  }

  function getExitAction({ startsAt }) {
    if (!agendaDay) return CommonActions.goBack();
    return StackActions.popTo('Tabs', { screen: 'Agenda', params: { day: toDay(startsAt) } });
  }

  const picker = pickerName && (
    <AppointmentPicker
      pickerName={pickerName}
      values={values}
      onChange={changeField}
      onClose={() => setPickerName(null)}
    />
  );

  return (
    <FormScreen
      title={t(appointment ? 'agenda.edit' : 'agenda.new')}
      form={form}
      bottomSheet={picker}
      onSubmit={submitValues}
      getExitAction={getExitAction}
    >
      <AppointmentFields
        appointment={appointment}
        appointmentId={appointmentId}
        values={values}
        onChange={changeField}
        onOpenPicker={setPickerName}
      />
    </FormScreen>
  );
}
