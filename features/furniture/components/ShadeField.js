import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Touchable from '../../../components/common/Touchable';
import { SHADES } from '../../../constants/shades';
import { COLORS, FINISH_COLORS, RADII, SPACING } from '../../../constants/theme';

/** The colour in which a coloured material is drawn. */
export default function ShadeField({ name }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name });
  const selectedColor = value ?? FINISH_COLORS.coloured;
  return (
    <View role="radiogroup" aria-label={t('furniture.shade')} style={styles.field}>
      <AppText variant="secondary">{t('furniture.shade')}</AppText>
      <View style={styles.options}>
        {Object.entries(SHADES).map(([shadeName, color]) => (
          <Touchable
            key={shadeName}
            role="radio"
            aria-label={t(`furniture.shades.${shadeName}`)}
            aria-checked={color === selectedColor}
            style={[styles.option, color === selectedColor && styles.selected]}
            onPress={() => onChange(color)}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexBasis: '20%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  selected: { borderColor: COLORS.selection },
  swatch: { flex: 1, borderRadius: RADII.control },
});
