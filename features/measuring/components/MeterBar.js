import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useMeter } from '../../../contexts/MeterContext';

const STATUS_COLORS = {
  none: COLORS.statusGrey,
  scanning: COLORS.statusBlue,
  connected: COLORS.statusGreen,
  lost: COLORS.statusAmber,
};

function Chip({ icon, label, color = COLORS.text, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.chip} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The chips for the meter's status and for the reading that waits to be placed. */
export default function MeterBar({ onOpenPairing, onPlaceReading }) {
  const { t } = useTranslation();
  const {
    status,
    waitingReadings: [lastReading],
  } = useMeter();
  return (
    <View style={styles.bar}>
      <Chip
        icon="bluetooth-outline"
        label={t(`measuring.meter.statuses.${status}`)}
        color={STATUS_COLORS[status]}
        accessibilityHint={t('measuring.meter.title')}
        onPress={onOpenPairing}
      />
      {lastReading && (
        <Chip
          label={t('measuring.meter.lastReading', lastReading)}
          onPress={() => onPlaceReading(lastReading)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
