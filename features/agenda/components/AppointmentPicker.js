import { useTranslation } from 'react-i18next';
import ClientPickerSheet from '../../../components/ClientPickerSheet';
import BottomSheet from '../../../components/common/BottomSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import QueryResult from '../../../components/common/QueryResult';
import DateTimeSheet from '../../../components/DateTimeSheet';
import useQuery from '../../../hooks/useQuery';
import { listLeadTimeOptions } from '../../../lib/agenda/reminders';
import { listClientProjects } from '../../../repositories/projects';

function ClientPicker({ values, onChange, onClose }) {
  function selectClient({ id, name }) {
    if (id !== values.client?.id) onChange('project', null);
    onChange('client', { id, name });
    onClose();
  }
  return <ClientPickerSheet onSelect={selectClient} onClose={onClose} />;
}

function ProjectPicker({ values, onChange, onClose }) {
  const { t } = useTranslation();
  const result = useQuery(listClientProjects, values.client.id);
  const title = t('agenda.fields.project');
  if (!result.data) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <QueryResult result={result} />
      </BottomSheet>
    );
  }

  const projectItems = result.data.map(({ id, name, status }) => ({
    label: name,
    subtitle: t(`projects.statuses.${status}`),
    isSelected: id === values.project?.id,
    onPress: () => onChange('project', { id, name }),
  }));
  const noProjectItem = {
    label: t('agenda.noProject'),
    isSelected: !values.project,
    onPress: () => onChange('project', null),
  };
  return <MenuSheet title={title} items={[...projectItems, noProjectItem]} onClose={onClose} />;
}

function StartsAtPicker({ pickerName, values, onChange, onClose }) {
  return (
    <DateTimeSheet
      mode={pickerName}
      timestamp={values.startsAt}
      onChange={(startsAt) => onChange('startsAt', startsAt)}
      onClose={onClose}
    />
  );
}

function LeadTimePicker({ values, onChange, onClose }) {
  const { t } = useTranslation();
  const items = listLeadTimeOptions(t, values.leadMin).map(({ value, label }) => ({
    label,
    isSelected: value === values.leadMin,
    onPress: () => onChange('leadMin', value),
  }));
  return <MenuSheet title={t('agenda.fields.reminder')} items={items} onClose={onClose} />;
}

const PICKERS = {
  client: ClientPicker,
  project: ProjectPicker,
  date: StartsAtPicker,
  time: StartsAtPicker,
  reminder: LeadTimePicker,
};

/** pickerName is a key of PICKERS. onChange receives a field name of values and its new value. */
export default function AppointmentPicker(props) {
  const Picker = PICKERS[props.pickerName];
  return <Picker {...props} />;
}
