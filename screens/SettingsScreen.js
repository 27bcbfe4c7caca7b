import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import ListRow from '../components/common/ListRow';
import ScrollBody from '../components/common/ScrollBody';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Card isList>
        <ListRow title={t('settings.workshop')} onPress={() => navigation.navigate('Workshop')} />
        <ListRow
          title={t('settings.sheetPrices')}
          onPress={() => navigation.navigate('SheetPrices')}
        />
      </Card>
    </ScrollBody>
  );
}
