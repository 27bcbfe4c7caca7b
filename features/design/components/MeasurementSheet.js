import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import ListRow from '../../../components/common/ListRow';
import MeterSheet from '../../../components/MeterSheet';
import { SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useMeter, useMeterReadings } from '../../../contexts/MeterContext';
import useQuery from '../../../hooks/useQuery';
import { getItemName, getProjectDimensionName } from '../../../lib/rooms/labels';
import { isPoint } from '../../../lib/rooms/obstacleTypes';
import { listProjectDimensions } from '../../../repositories/dimensions';
import useDesignEdits from '../hooks/useDesignEdits';
import {
  getFieldLabel,
  listPositionFields,
  listSizeFields,
  setItemField,
} from '../services/itemFields';

/**
 * Offers the laser's next reading, its waiting readings and the project's measured dimensions, those
 * of this room first. onPick receives { valueMm, dimensionId }; dimensionId is null for a reading.
 */
export default function MeasurementSheet({ title, children, onPick, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const room = useDocumentState((state) => state.content.room);
  const { waitingReadings, removeReading } = useMeter();
  const result = useQuery(listProjectDimensions, room.projectId);
  const [isPairing, setIsPairing] = useState(false);
  const endPairing = () => setIsPairing(false);
  if (isPairing) return <MeterSheet onManualEntry={onClose} onClose={endPairing} />;

  function pickReading(reading) {
    if (onPick({ valueMm: reading.valueMm, dimensionId: null })) removeReading(reading);
  }

  const rows = [
    ...waitingReadings.map((reading) => ({
      ...reading,
      subtitle: t('design.measurement.reading'),
      onPress: () => pickReading(reading),
    })),
    ...sortBy(result.data, ({ roomId }) => roomId !== room.id).map((dimension) => ({
      ...dimension,
      subtitle: getProjectDimensionName(t, dimension),
      onPress: () => onPick({ valueMm: dimension.valueMm, dimensionId: dimension.id }),
    })),
  ];

  const header = (
    <View style={styles.header}>
      {children}
      <LaserBanner
        onReading={(valueMm) => onPick({ valueMm, dimensionId: null })}
        onConnectPress={() => setIsPairing(true)}
      />
      {result.error && (
        <Banner
          tone="error"
          message={t('design.measurement.failed')}
          actionLabel={t('common.retry')}
          onAction={result.reloadData}
        />
      )}
      {result.data?.length === 0 && (
        <AppText variant="secondary">{t('design.measurement.none')}</AppText>
      )}
    </View>
  );

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FlatList
        data={rows}
        ListHeaderComponent={header}
        renderItem={({ item: { valueMm, subtitle, onPress } }) => (
          <ListRow title={`${valueMm} mm`} subtitle={subtitle} trailing={null} onPress={onPress} />
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </BottomSheet>
  );
}

// It listens from inside the bottom sheet, because what a bottom sheet covers takes no readings.
function LaserBanner({ onReading, onConnectPress }) {
  const { t } = useTranslation();
  const isConnected = useMeter().status === 'connected';
  useMeterReadings(true, onReading);
  if (isConnected) return <Banner tone="info" message={t('design.measurement.laserReady')} />;
  return (
    <Button
      variant="secondary"
      icon="bluetooth-outline"
      label={t('design.measurement.connect')}
      onPress={onConnectPress}
    />
  );
}

/** Sets any size or distance of item from a measurement. It stays open, and moves to the next field. */
export function ItemMeasurementSheet({ item }) {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const { closeBottomSheet } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();
  const fields = [...listSizeFields(item), ...listPositionFields(item, room)];
  // A point is located, not sized.
  const [fieldIndex, setFieldIndex] = useState(isPoint(item) ? listSizeFields(item).length : 0);

  function fillField({ valueMm }) {
    const isAccepted = Boolean(tryEdit(setItemField, item.id, { ...fields[fieldIndex], valueMm }));
    if (isAccepted && fieldIndex === fields.length - 1) closeBottomSheet();
    else if (isAccepted) setFieldIndex(fieldIndex + 1);
    return isAccepted;
  }

  return (
    <MeasurementSheet
      key={fieldIndex}
      title={getItemName(t, item)}
      onPick={fillField}
      onClose={closeBottomSheet}
    >
      <ChoiceGroup
        label={t('design.measurement.field')}
        options={fields.map(({ name, valueMm }, index) => ({
          value: index,
          label: `${getFieldLabel(t, name, item)} ${valueMm}`,
        }))}
        value={fieldIndex}
        onChange={setFieldIndex}
      />
    </MeasurementSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
