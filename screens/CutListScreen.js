import { useMemo, useState } from 'react';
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
import CutListTabs from '../features/cutting/components/CutListTabs';
import useCutListExports from '../features/cutting/hooks/useCutListExports';
import useLoader from '../hooks/useLoader';
import { listCutWarnings } from '../lib/cutList/listCutWarnings';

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const result = useLoader(loadCutPlan, projectId);
  const { data } = result;
  const cutList = data?.cutList;
  const warnings = useMemo(() => (data?.cutPlan ? listCutWarnings(t, data) : []), [t, data]);
  const { menuItems, isExporting } = useCutListExports(projectId);
  const hasParts = cutList && cutList.materials.length + cutList.metalRows.length > 0;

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
        warnings={warnings}
        onOpenSheet={(sheetIndex) => navigation.navigate('SheetDiagram', { projectId, sheetIndex })}
      />
    );
  }

  const exportButton = hasParts && (
    <IconButton
      icon="share-outline"
      label={t('cutting.export.title')}
      disabled={isExporting}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <ProjectFrame projectId={projectId} title={t('cutting.title')} actions={exportButton}>
      {renderContent()}
      {isExporting && <ExportStatus />}
      {isMenuOpen && (
        <MenuSheet
          title={t('cutting.export.title')}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
