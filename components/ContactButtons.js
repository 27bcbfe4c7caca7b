import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import useAction from '../hooks/useAction';
import { buildPhoneLinks } from '../utils/phoneLinks';
import { UserError } from '../utils/UserError';
import Button from './common/Button';
import Columns from './common/Columns';

/** Renders nothing unless phone, which may be null, holds a number. */
export default function ContactButtons({ phone }) {
  const { t } = useTranslation();
  const { linking, localization } = useServices();
  const links = buildPhoneLinks(phone ?? '', localization.getRegionCode());
  const [startCall] = useAction(() => linking.openUrl(links.callUrl));
  const [openWhatsApp] = useAction(() => {
    if (!links.whatsAppUrl) throw new UserError('clients.incompletePhone', { phone });
    return linking.openUrl(links.whatsAppUrl);
  });
  if (!links) return null;

  return (
    <Columns isStackable>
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
