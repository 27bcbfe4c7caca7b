import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters } from '../contexts/SettingsContext';
import { useToast } from '../contexts/ToastContext';
import { parseDay, toDay } from '../lib/agenda/days';
import ActionBar from './common/ActionBar';
import BottomSheet from './common/BottomSheet';
import Button from './common/Button';

/** The system picker for the 'date' or the 'time' (mode) of an ISO 8601 timestamp. */
export default function DateTimeSheet({ mode, timestamp, onChange, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { locale } = useFormatters();
  const { showError } = useToast();

  function renderFrame(pickerView) {
    return (
      <BottomSheet title={t(`agenda.fields.${mode}`)} onClose={onClose}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          {pickerView}
        </ScrollView>
        <ActionBar>
          <Button label={t('common.ok')} onPress={onClose} />
        </ActionBar>
      </BottomSheet>
    );
  }

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(timestamp)}
      locale={locale}
      renderFrame={renderFrame}
      onChange={(date) => onChange(startOfMinute(date).toISOString())}
      onClose={onClose}
      onError={showError}
    />
  );
}

/** A DateTimeSheet whose day, and the value that onChange receives, are YYYY-MM-DD. */
export function DayPickerSheet({ day, onChange, onClose }) {
  return (
    <DateTimeSheet
      mode="date"
      timestamp={parseDay(day).toISOString()}
      onChange={(timestamp) => onChange(toDay(timestamp))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ body: { alignItems: 'center' } });
