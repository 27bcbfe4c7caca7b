import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useMeter } from '../../../contexts/MeterContext';

const STATUS_COLORS = {
  none: COLORS.statusGrey,
  scanning: COLORS.statusBlue,
  connected: COLORS.statusGreen,
  lost: COLORS.statusAmber,
};

function StatusChip({ status, isLabelHidden, onPress }) {
  const { t } = useTranslation();
  const label = t(`measuring.meter.statuses.${status}`);
  const color = STATUS_COLORS[status];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('measuring.meter.title')}
      style={[styles.chip, styles.content]}
      onPress={onPress}
    >
      <Icon name="bluetooth-outline" size={16} color={color} />
      {!isLabelHidden && (
        <AppText variant="secondary" weight="medium" color={color}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** number counts from 1, the oldest of total waiting readings. */
function ReadingChip({ reading, number, total, onPlace, onDismiss }) {
  const { t } = useTranslation();
  const caption =
    number === total
      ? t('measuring.meter.lastReading')
      : t('measuring.meter.earlierReading', { number, total });
  const valueText = `${reading.valueMm} mm`;
  return (
    <View style={styles.chip}>
      <Touchable aria-label={`${caption} ${valueText}`} style={styles.reading} onPress={onPlace}>
        <AppText variant="caption">{caption}</AppText>
        <AppText variant="secondary" weight="medium" color={COLORS.text}>
          {valueText}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label={t('measuring.meter.dismissReading', { valueMm: reading.valueMm })}
        color={COLORS.secondaryText}
        onPress={onDismiss}
      />
    </View>
  );
}

/** The chips for the meter's status and for the readings that wait to be placed, newest first. */
export default function MeterBar({ onOpenPairing, onPlaceReading }) {
  const { status, waitingReadings, removeReading } = useMeter();
  return (
    <View style={styles.bar}>
      <StatusChip
        status={status}
        isLabelHidden={status === 'connected' && waitingReadings.length > 1}
        onPress={onOpenPairing}
      />
      <FlatList
        horizontal
        data={waitingReadings}
        contentContainerStyle={styles.readings}
        renderItem={({ item, index }) => (
          <ReadingChip
            reading={item}
            number={waitingReadings.length - index}
            total={waitingReadings.length}
            onPlace={() => onPlaceReading(item)}
            onDismiss={() => removeReading(item)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  readings: { gap: SPACING.sm, paddingRight: SPACING.lg },
  chip: {
    // A touch target and its border, so that the first reading does not move the drawing.
    minHeight: TOUCH_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
  content: { justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  reading: { justifyContent: 'center', paddingLeft: SPACING.sm },
});
