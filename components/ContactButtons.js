import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import useAction from '../hooks/useAction';
import { buildCallUrl, buildWhatsAppUrl } from '../utils/phoneLinks';
import { UserError } from '../utils/UserError';
import Button from './common/Button';
import Columns from './common/Columns';

export default function ContactButtons({ phone }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [startCall] = useAction(() => linking.openUrl(buildCallUrl(phone)));
  const [openWhatsApp] = useAction(() => {
    const url = buildWhatsAppUrl(phone);
    if (!url) throw new UserError('clients.incompletePhone', { phone });
    return linking.openUrl(url);
  });

  return (
    <Columns>
      <Button
        variant="secondary"
        icon="call-outline"
        label={t('clients.call')}
        onPress={startCall}
      />
      <Button variant="secondary" icon="logo-whatsapp" label="WhatsApp" onPress={openWhatsApp} />
    </Columns>
  );
}
