import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import { listPartSections } from '../../../lib/cutList/labels';
import CutWarnings from './CutWarnings';
import PartRow from './PartRow';

/** data is a result of loadCutPlan, which has no cutPlan while the layout runs. */
export default function PartList({ data }) {
  const { t } = useTranslation();
  const cutList = data.cutPlan ?? data.cutList;
  const insets = useSafeAreaInsets();
  const sections = useMemo(
    () => listPartSections(t, cutList).map((section) => ({ ...section, data: section.rows })),
    [t, cutList],
  );
  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={sections}
      initialNumToRender={20}
      windowSize={5}
      keyExtractor={(row) => String(row.number)}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={data.cutPlan && <CutWarnings data={data} style={styles.warnings} />}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="section" style={styles.sectionHeader}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <PartRow row={item} rowIndex={index} isOversize={section.oversizeRows?.includes(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  warnings: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  sectionHeader: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.tableHeader,
  },
});
