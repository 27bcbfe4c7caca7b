import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { DIAGRAM_COLORS } from '../../../constants/drawing';
import { SPACING } from '../../../constants/theme';

/** Explains the lines of a diagram. marks are keys of DIAGRAM_COLORS. */
export default function DiagramKey({ marks, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.entries, style]}>
      {marks.map((mark) => (
        <View key={mark} style={styles.entry}>
          <View style={[styles.line, { backgroundColor: DIAGRAM_COLORS[mark] }]} />
          <AppText variant="caption">{t(`cutting.marks.${mark}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  line: { width: 14, height: 3 },
});
