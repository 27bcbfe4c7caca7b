import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listPartSections } from '../../../lib/cutList/labels';
import PartRow from './PartRow';
import { TableHeading } from './TableRow';

/** data is a result of loadCutPlan, which has no cutPlan while the layout runs. */
export default function PartList({ data, header }) {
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
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <TableHeading title={section.title} />}
      renderItem={({ item, index, section }) => (
        <PartRow row={item} rowIndex={index} isOversize={section.oversizeRows?.includes(item)} />
      )}
    />
  );
}
