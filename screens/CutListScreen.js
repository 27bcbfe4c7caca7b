import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import MenuSheet from '../components/common/MenuSheet';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import { COLORS, SPACING } from '../constants/theme';
import { loadCutPlan } from '../features/cutPlan/services/loadCutPlan';
import BandingBottomSheet from '../features/cutting/components/BandingBottomSheet';
import CutListTabs from '../features/cutting/components/CutListTabs';
import useCutListExports from '../features/cutting/hooks/useCutListExports';
import useLoader from '../hooks/useLoader';

/** Shows that a file is being made, and leaves the screen above it usable. */
function ExportStatus() {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View aria-live="polite" style={styles.status}>
        <ActivityIndicator color={COLORS.selection} />
        <AppText>{t('cutting.export.preparing')}</AppText>
      </View>
    </ActionBar>
  );
}

export default function CutListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const [bottomSheetName, setBottomSheetName] = useState(null);
  const closeBottomSheet = () => setBottomSheetName(null);
  const result = useLoader(loadCutPlan, projectId);
  const { data } = result;
  const cutList = data?.cutList;
  const { menuItems, isExporting } = useCutListExports(projectId, {
    hasGlazing: cutList?.glassRows.length > 0,
  });
  const hasParts = data?.modules.some(({ parts }) => parts.length > 0);

  function renderContent() {
    if (!cutList) return <QueryResult result={result} />;
    if (!hasParts) {
      return (
        <EmptyState
          icon="grid-outline"
          title={t('cutting.empty.title')}
          message={t('cutting.empty.message')}
          actionLabel={t('cutting.empty.action')}
          onAction={() => navigation.navigate('Design', { projectId })}
        />
      );
    }
    return (
      <CutListTabs
        result={result}
        onOpenBanding={() => setBottomSheetName('banding')}
        onOpenSheet={(sheetIndex) => navigation.navigate('SheetDiagram', { projectId, sheetIndex })}
      />
    );
  }

  const exportButton = hasParts && (
    <IconButton
      icon="share-outline"
      label={t('cutting.export.title')}
      disabled={isExporting}
      onPress={() => setBottomSheetName('export')}
    />
  );
  return (
    <ProjectFrame projectId={projectId} title={t('cutting.title')} actions={exportButton}>
      {renderContent()}
      {isExporting && <ExportStatus />}
      {bottomSheetName === 'banding' && data && (
        <BandingBottomSheet
          project={data.project}
          modules={data.modules}
          onClose={closeBottomSheet}
        />
      )}
      {bottomSheetName === 'export' && (
        <MenuSheet title={t('cutting.export.title')} items={menuItems} onClose={closeBottomSheet} />
      )}
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
