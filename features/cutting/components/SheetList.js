import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { listSheets } from '../../../lib/cutList/sheetDiagram';
import CutWarnings from './CutWarnings';
import DiagramKey from './DiagramKey';
import SheetCard from './SheetCard';

export default function SheetList({ cutPlan, warnings, onOpenSheet }) {
  const insets = useSafeAreaInsets();
  const cardWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const sheets = useMemo(() => listSheets(cutPlan), [cutPlan]);
  // Android keeps a bitmap for each mounted diagram, so the render window is small.
  return (
    <FlatList
      data={sheets}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyExtractor={({ material, number }) => `${material.key} ${number}`}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      ListHeaderComponent={
        <>
          <CutWarnings warnings={warnings} style={styles.warnings} />
          <DiagramKey marks={['banding', 'grain']} />
        </>
      }
      renderItem={({ item, index }) => (
        <SheetCard sheet={item} width={cardWidth} onPress={() => onOpenSheet(index)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  warnings: { marginBottom: SPACING.md },
});
