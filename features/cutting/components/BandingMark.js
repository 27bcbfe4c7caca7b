import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { formatBanding } from '../../../lib/cutList/labels';
import { listBandedEdges } from '../../../lib/cutList/partOrientation';

/** A square whose thick sides are the banded edges of part. */
export default function BandingMark({ part }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={formatBanding(t, part)}
      style={[styles.mark, listBandedEdges(part.bandEdges).map((edge) => styles[edge])]}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 18, height: 18, borderWidth: 1, borderColor: COLORS.controlBorder },
  top: { borderTopWidth: 3, borderTopColor: COLORS.banding },
  right: { borderRightWidth: 3, borderRightColor: COLORS.banding },
  bottom: { borderBottomWidth: 3, borderBottomColor: COLORS.banding },
  left: { borderLeftWidth: 3, borderLeftColor: COLORS.banding },
});
