import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import { SurfaceSample } from '../components/DecorPicker';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { getDecorName } from '../lib/materials/labels';

function DecorRow({ decor, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { finish, sheetPrices, isArchived } = decor;
  const prices = Object.entries(sheetPrices).map(
    ([thicknessMm, priceCents]) => `${thicknessMm}\u00a0mm\u00a0${formatMoney(priceCents)}`,
  );
  return (
    <ListRow
      title={getDecorName(t, decor)}
      subtitle={[t(`common.finishes.${finish}`), ...prices].join(' · ')}
      leading={<SurfaceSample surface={{ finish, decor }} />}
      detail={isArchived && t('materials.decors.hidden')}
      onPress={onPress}
    />
  );
}

export default function DecorsScreen({ navigation }) {
  const { t } = useTranslation();
  const { decors } = useSettings();
  return (
    <Screen title={t('materials.decors.title')}>
      <FlatList
        data={sortBy(decors, 'isArchived')}
        renderItem={({ item }) => (
          <DecorRow
            decor={item}
            onPress={() => navigation.navigate('DecorForm', { decorId: item.id })}
          />
        )}
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('materials.decors.new')}
          onPress={() => navigation.navigate('DecorForm')}
        />
      </ActionBar>
    </Screen>
  );
}
