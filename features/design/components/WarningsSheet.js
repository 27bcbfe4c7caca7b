import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import TextButton from '../../../components/common/TextButton';
import { SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { createSelection } from '../../../lib/drawing/touchTargets';
import { getPartTitle } from '../../../lib/furniture/labels';
import { addSuggestedCovers, listFixes } from '../../../lib/placement/fixes';
import { getWarningKey } from '../../../lib/placement/warnings';
import { getItemName } from '../../../lib/rooms/labels';
import useDesignEdits from '../hooks/useDesignEdits';
import useDesignWarnings from '../hooks/useDesignWarnings';

// Each row tries its fixes when it renders, so few are rendered ahead.
const INITIAL_ROW_COUNT = 4;

function WarningRow({ warning, placementWarnings, onFix }) {
  const { t } = useTranslation();
  const design = useDocumentState((state) => state.content);
  const { closeBottomSheet, setSelection } = useDocumentStore().getState();
  const { item, parts = [], messageKey, messageValues } = warning;
  const fixes = useMemo(
    () =>
      placementWarnings.includes(warning) ? listFixes(design, warning, placementWarnings) : [],
    [design, warning, placementWarnings],
  );
  const frontNames = parts.map((part) => getPartTitle(t, part)).join(', ');

  function showItem() {
    setSelection(createSelection(item));
    closeBottomSheet();
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="section" style={styles.name}>
          {getItemName(t, item)}
        </AppText>
        <TextButton label={t('design.warnings.show')} onPress={showItem} />
      </View>
      <Banner message={t(messageKey, { ...messageValues, frontNames })} />
      <View style={styles.fixes}>
        {fixes.map((fix) => {
          const label = t(fix.labelKey, fix.labelValues);
          return (
            <Button
              key={label}
              variant="secondary"
              label={label}
              style={styles.fix}
              onPress={() => onFix(item, fix)}
            />
          );
        })}
      </View>
    </View>
  );
}

/** Lists the warnings with the fixes that work. It stays open until the last one is fixed. */
export default function WarningsSheet() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const design = useDocumentState((state) => state.content);
  const { warnings, placementWarnings } = useDesignWarnings(design);
  const { closeBottomSheet, setSelection } = useDocumentStore().getState();
  const { applyFix } = useDesignEdits();
  const coverWarnings = placementWarnings.filter(({ type }) => type === 'cover');

  const isEmpty = warnings.length === 0;

  useEffect(() => {
    if (isEmpty) closeBottomSheet();
  }, [isEmpty, closeBottomSheet]);

  function resolveWarning(item, fix) {
    applyFix(fix);
    setSelection(createSelection(item));
  }

  return (
    <BottomSheet title={t('design.warnings.title')} onClose={closeBottomSheet}>
      <FlatList
        data={warnings}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={1}
        windowSize={3}
        keyExtractor={(warning, index) => `${getWarningKey(warning)} ${index}`}
        renderItem={({ item: warning }) => (
          <WarningRow
            warning={warning}
            placementWarnings={placementWarnings}
            onFix={resolveWarning}
          />
        )}
        contentContainerStyle={[styles.list, { paddingBottom: SPACING.lg + insets.bottom }]}
      />
      {coverWarnings.length > 1 && (
        <ActionBar>
          <Button
            label={t('design.fixes.allCovers', { coverCount: coverWarnings.length })}
            onPress={() => applyFix({ design: addSuggestedCovers(design, coverWarnings) })}
          />
        </ActionBar>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  name: { flex: 1 },
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  fix: { flexGrow: 1, maxWidth: '100%' },
});
