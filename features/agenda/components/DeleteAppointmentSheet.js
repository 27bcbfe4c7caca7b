import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { deleteAppointment } from '../../../repositories/appointments';

export default function DeleteAppointmentSheet({ appointmentId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();

  async function deleteAndGoBack() {
    await database.runTransaction(deleteAppointment, appointmentId);
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={t('agenda.delete')}
      message={t('agenda.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndGoBack}
      onClose={onClose}
    />
  );
}
