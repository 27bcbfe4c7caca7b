import { useTranslation } from 'react-i18next';
import { useSettings } from '../contexts/SettingsContext';
import Banner from './common/Banner';

/** Warns when the stored value of the JSON setting `field` is invalid and its default is in use. */
export default function DamagedSettingBanner({ field }) {
  const { t } = useTranslation();
  const { damagedFields } = useSettings();
  return damagedFields.includes(field) && <Banner message={t('settings.damaged')} />;
}
