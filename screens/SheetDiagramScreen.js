import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import { loadCutPlan } from '../features/cutPlan/services/loadCutPlan';
import DiagramGate from '../features/cutting/components/DiagramGate';
import SheetViewer from '../features/cutting/components/SheetViewer';
import useLoader from '../hooks/useLoader';
import { listSheets } from '../lib/cutList/sheetDiagram';
import { getMaterialName } from '../lib/furniture/labels';

export default function SheetDiagramScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, sheetIndex } = route.params;
  const result = useLoader(loadCutPlan, projectId);
  const cutPlan = result.data?.cutPlan;
  const sheets = useMemo(() => cutPlan && listSheets(cutPlan), [cutPlan]);
  const sheet = sheets?.[sheetIndex];

  if (!sheet) {
    // A finished plan without this sheet means that a design edit has removed it.
    return (
      <Screen title={t('cutting.title')}>
        <QueryResult result={sheets ? { data: null } : { ...result, data: undefined }} />
      </Screen>
    );
  }

  const isLastSheet = sheetIndex === sheets.length - 1;
  const showPreviousSheet = () => navigation.setParams({ sheetIndex: sheetIndex - 1 });
  const showNextSheet = () => navigation.setParams({ sheetIndex: sheetIndex + 1 });

  return (
    <Screen
      title={t('cutting.sheet.position', {
        number: sheet.number,
        sheetCount: sheet.material.sheets.length,
      })}
      subtitle={getMaterialName(t, sheet.material)}
      actions={
        <>
          <IconButton
            icon="chevron-up"
            label={t('cutting.sheet.previous')}
            disabled={sheetIndex === 0}
            onPress={showPreviousSheet}
          />
          <IconButton
            icon="chevron-down"
            label={t('cutting.sheet.next')}
            disabled={isLastSheet}
            onPress={showNextSheet}
          />
        </>
      }
    >
      <DiagramGate>
        <SheetViewer
          key={sheetIndex}
          sheet={sheet}
          trimMm={cutPlan.trimMm}
          onFinish={isLastSheet ? () => navigation.goBack() : showNextSheet}
        />
      </DiagramGate>
    </Screen>
  );
}
