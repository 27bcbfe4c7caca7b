import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import { getHardwareName } from '../../../lib/furniture/labels';
import TableRow from './TableRow';

export default function HardwareList({ hardwareItems }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (hardwareItems.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title={t('cutting.noHardware.title')}
        message={t('cutting.noHardware.message')}
      />
    );
  }
  return (
    <FlatList
      data={hardwareItems}
      initialNumToRender={20}
      keyExtractor={({ type, lengthMm }) => `${type} ${lengthMm}`}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item, index }) => (
        <TableRow rowIndex={index}>
          <AppText style={styles.name}>{getHardwareName(t, item)}</AppText>
          <AppText weight="medium">×{item.qty}</AppText>
        </TableRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
