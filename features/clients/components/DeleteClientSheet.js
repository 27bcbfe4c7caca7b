import { useTranslation } from 'react-i18next';
import DeleteRecordSheet from '../../../components/DeleteRecordSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { countClientRecords } from '../../../repositories/clients';
import { removeClient } from '../services/removeClient';

export default function DeleteClientSheet({ client, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <DeleteRecordSheet
      title={t('clients.delete')}
      record={client}
      countRecords={countClientRecords}
      onDelete={() => removeClient(services, client.id)}
      onClose={onClose}
    />
  );
}
