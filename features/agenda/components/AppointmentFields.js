import { isPast } from 'date-fns/isPast';
import upperFirst from 'lodash/upperFirst';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import Columns from '../../../components/common/Columns';
import SelectField from '../../../components/common/SelectField';
import { useFormatters } from '../../../contexts/SettingsContext';
import { APPOINTMENT_TYPES, isDoneAfterMove } from '../../../lib/agenda/appointments';
import { formatLeadTime, hasReminderPassed } from '../../../lib/agenda/reminders';
import NearbyAppointmentsBanner from './NearbyAppointmentsBanner';

/** Says what the chosen time means for the reminder, or for an appointment that is done. */
function TimeBanners({ appointment, values }) {
  const { t } = useTranslation();
  if (appointment && isDoneAfterMove(appointment, values.startsAt)) return null;
  if (isPast(values.startsAt)) return <Banner message={t('agenda.pastTime')} />;
  return (
    <>
      {Boolean(appointment?.done) && <Banner tone="info" message={t('agenda.bookedAgain')} />}
      {hasReminderPassed(values) && <Banner tone="info" message={t('agenda.reminders.passed')} />}
    </>
  );
}

/** appointment is undefined for a new one. onOpenPicker receives a pickerName of AppointmentPicker. */
export default function AppointmentFields({
  appointment,
  appointmentId,
  values,
  onChange,
  onOpenPicker,
}) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const { errors } = useFormState();
  const typeOptions = APPOINTMENT_TYPES.map((value) => ({
    value,
    label: t(`common.appointmentTypes.${value}`),
  }));

  function renderField(pickerName, fieldProps) {
    return (
      <SelectField
        label={t(`agenda.fields.${pickerName}`)}
        onPress={() => onOpenPicker(pickerName)}
        {...fieldProps}
      />
    );
  }

  return (
    <>
      <ChoiceGroup
        label={t('agenda.fields.type')}
        options={typeOptions}
        value={values.type}
        onChange={(type) => onChange('type', type)}
      />
      {renderField('client', {
        text: values.client?.name,
        placeholder: t('agenda.chooseClient'),
        error: errors.client?.message,
      })}
      {renderField('date', { text: upperFirst(formatLongDate(values.startsAt)) })}
      <Columns>
        {renderField('time', { text: formatTime(values.startsAt) })}
        {renderField('reminder', { text: formatLeadTime(t, values.leadMin) })}
      </Columns>
      <TimeBanners appointment={appointment} values={values} />
      <NearbyAppointmentsBanner appointmentId={appointmentId} startsAt={values.startsAt} />
      {values.client &&
        renderField('project', { text: values.project?.name, placeholder: t('agenda.noProject') })}
    </>
  );
}
