import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';

export default function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isList>
      {['terms', 'privacy'].map((documentName) => (
        <ListRow
          key={documentName}
          title={t(`subscription.${documentName}.title`)}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
    </Card>
  );
}
