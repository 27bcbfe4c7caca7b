import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../components/common/ListRow';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { getPartTitle, getSurfaceName } from '../../../lib/furniture/labels';
import { getPartColor } from '../../../lib/furniture/partColor';
import { isPartEdited } from '../../../lib/furniture/partEdits';

export default function PartRow({ module, part, onPress }) {
  const { t } = useTranslation();
  const { widthMm, heightMm, thicknessMm } = part;
  return (
    <ListRow
      title={getPartTitle(t, part)}
      subtitle={`${widthMm} × ${heightMm} × ${thicknessMm} · ${getSurfaceName(t, part)}`}
      leading={<View style={[styles.swatch, { backgroundColor: getPartColor(module, part) }]} />}
      status={isPartEdited(module, part) && t('furniture.part.edited')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
});
