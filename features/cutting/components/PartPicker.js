import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Choice from '../../../components/common/Choice';
import { SPACING } from '../../../constants/theme';
import { formatFaceSize } from '../../../lib/cutList/labels';

/** The legend of a sheet. It also selects parts that are too narrow to tap. */
export default function PartPicker({ rows, selectedNumber, onSelectNumber }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('cutting.tabs.parts')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.choices}
      >
        {rows.map(({ number, part }) => (
          <Choice
            key={number}
            label={`${number} · ${formatFaceSize(part)}`}
            isSelected={number === selectedNumber}
            onPress={() => onSelectNumber(number)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
