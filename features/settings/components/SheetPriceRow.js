import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import PriceField from '../../../components/PriceField';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { getMaterialName } from '../../../lib/furniture/labels';

/** The price and sheet size of material. fallback is a result of findFallbackPrice. */
export default function SheetPriceRow({ priceFieldName, material, size, fallback, onEditSize }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const name = getMaterialName(t, material);
  const sizeText = `${size.sheetWidthMm} × ${size.sheetHeightMm}`;
  return (
    <Columns>
      <PriceField
        name={priceFieldName}
        label={name}
        placeholder={fallback && formatAmount(fallback.priceCents)}
        hint={fallback && t('settings.sheets.fallbackHint', fallback)}
      />
      <View style={styles.size}>
        <AppText variant="secondary">{t('settings.sheets.sizeInMm')}</AppText>
        <Button
          variant="secondary"
          label={sizeText}
          aria-label={t('settings.sheets.sizeOf', { name, size: sizeText })}
          style={styles.sizeButton}
          onPress={onEditSize}
        />
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  size: { gap: SPACING.xs },
  // The height of the adjacent TextField, including its border.
  sizeButton: { minHeight: TOUCH_TARGET_SIZE + 2 },
});
