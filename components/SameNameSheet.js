import { useTranslation } from 'react-i18next';
import ConfirmSheet from './common/ConfirmSheet';

/** Asks before a second client gets the name of existingClient. */
export default function SameNameSheet({ existingClient: { name, city, phone }, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('clients.sameName.title')}
      message={t('clients.sameName.message', {
        client: [name, city, phone].filter(Boolean).join(' · '),
      })}
      confirmLabel={t('clients.sameName.confirm')}
      confirmVariant="primary"
      {...sheetProps}
    />
  );
}
