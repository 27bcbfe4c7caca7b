import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LoadingState from '../../../components/common/LoadingState';
import TextTabs from '../../../components/common/TextTabs';
import { AGENDA_VIEWS, getViewRange } from '../../../lib/agenda/views';
import usePreference from '../hooks/usePreference';
import AgendaCalendar from './AgendaCalendar';
import AppointmentList from './AppointmentList';
import ReminderBanner from './ReminderBanner';

const DEFAULT_VIEW = 'list';

export default function Agenda({ day, today, onSelectDay }) {
  const { t } = useTranslation();
  const [storedView, storeView] = usePreference('agenda.view');
  if (storedView === undefined) return <LoadingState />;

  const view = AGENDA_VIEWS.includes(storedView) ? storedView : DEFAULT_VIEW;
  const tabs = AGENDA_VIEWS.map((value) => ({ value, label: t(`agenda.views.${value}`) }));
  const rangeKey = JSON.stringify(getViewRange(view, day));
  return (
    <View style={styles.agenda}>
      <TextTabs tabs={tabs} value={view} onChange={storeView} />
      <AgendaCalendar selectedDay={day} today={today} onSelectDay={onSelectDay} />
      <ReminderBanner />
      <AppointmentList key={rangeKey} view={view} day={day} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({ agenda: { flex: 1, overflow: 'hidden' } });
