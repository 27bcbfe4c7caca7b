import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import Agenda from '../features/agenda/components/Agenda';
import useToday from '../features/agenda/hooks/useToday';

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
