import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import LoadingState from '../components/common/LoadingState';
import TextTabs from '../components/common/TextTabs';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import AgendaCalendar from '../features/agenda/components/AgendaCalendar';
import AppointmentList from '../features/agenda/components/AppointmentList';
import ReminderBanner from '../features/agenda/components/ReminderBanner';
import useToday from '../hooks/useToday';
import { AGENDA_VIEWS, getViewRange } from '../lib/agenda/views';

const DEFAULT_VIEW = 'list';

/** Returns [value, storeValue]. value is undefined while loading, then a string or null. */
function usePreference(key) {
  const { preferences } = useServices();
  const { showError } = useToast();
  const [value, setValue] = useState();

  useEffect(() => {
    preferences
      .getItem(key)
      .catch(() => null)
      .then((storedValue) => startTransition(() => setValue(storedValue)));
  }, [preferences, key]);

  function storeValue(newValue) {
    setValue(newValue);
    preferences.setItem(key, newValue).catch(showError);
  }

  return [value, storeValue];
}

function Agenda({ day, today, onSelectDay }) {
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

/** route.params.day is the selected day. It returns to today whenever a new day begins. */
export default function AgendaScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const day = route.params?.day ?? today;

  useEffect(() => {
    navigation.setParams({ day: today });
  }, [navigation, today]);

  return (
    <>
      <Agenda
        day={day}
        today={today}
        onSelectDay={(newDay) => navigation.setParams({ day: newDay })}
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('agenda.add')}
          onPress={() => navigation.navigate('AppointmentForm', { agendaDay: day })}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ agenda: { flex: 1, overflow: 'hidden' } });
