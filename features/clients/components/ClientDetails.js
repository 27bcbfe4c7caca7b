import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ContactButtons from '../../../components/ContactButtons';

export default function ClientDetails({ client }) {
  const { t } = useTranslation();
  const filledFields = ['name', 'phone', 'address', 'notes'].filter((field) => client[field]);

  return (
    <Card>
      {filledFields.map((field) => (
        <View key={field}>
          <AppText variant="secondary">{t(`clients.fields.${field}`)}</AppText>
          <AppText selectable>{client[field]}</AppText>
        </View>
      ))}
      {client.phone && <ContactButtons phone={client.phone} />}
    </Card>
  );
}
