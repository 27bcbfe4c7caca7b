import { useTranslation } from 'react-i18next';
import MenuSheet from '../../../components/common/MenuSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import { listLeadTimeOptions } from '../../../lib/agenda/leadTimes';
import { updateSettings } from '../../../repositories/settings';

export default function DefaultReminderSheet({ onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { defaultLeadMin } = useSettings();
  const [saveLeadTime] = useAction((leadMin) =>
    database.runTransaction(updateSettings, { defaultLeadMin: leadMin }),
  );
  const items = listLeadTimeOptions(t, defaultLeadMin).map(({ value, label }) => ({
    label,
    isSelected: value === defaultLeadMin,
    onPress: () => saveLeadTime(value),
  }));
  return <MenuSheet title={t('settings.reminder')} items={items} onClose={onClose} />;
}
