import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import { useServices } from '../contexts/ServicesContext';
import { loadCutPlan } from '../features/cutPlan/services/loadCutPlan';
import DiagramGate from '../features/cutting/components/DiagramGate';
import SheetViewer from '../features/cutting/components/SheetViewer';
import { saveSheetProgress } from '../features/cutting/services/sawProgress';
import useAction from '../hooks/useAction';
import useLoader from '../hooks/useLoader';
import { listSheets } from '../lib/cutList/sheetDiagram';
import { getMaterialName } from '../lib/furniture/labels';

export default function SheetDiagramScreen({ navigation, route }) {
  const { t } = useTranslation();
  const services = useServices();
  const { projectId, sheetIndex } = route.params;
  const result = useLoader(loadCutPlan, projectId);
  const cutPlan = result.data?.cutPlan;
  const sheets = useMemo(() => cutPlan && listSheets(cutPlan), [cutPlan]);
  const sheet = sheets?.[sheetIndex];
  // A stored step reloads nothing, so the steps of this visit are kept here too, by sheet index.
  const [savedProgress, setSavedProgress] = useState({});
  const progress = savedProgress[sheetIndex] ?? pick(sheet, 'cutNumber', 'isFinished');
  const [saveProgress] = useAction(async (changes, onSaved) => {
    const nextProgress = { ...progress, ...changes };
    await saveSheetProgress(services, { projectId, sheetId: sheet.id, sheetIndex }, nextProgress);
    setSavedProgress((previous) => ({ ...previous, [sheetIndex]: nextProgress }));
    onSaved?.();
  });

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
  // If the joiner has left during the save, goBack would close another screen.
  const leaveSheet = isLastSheet
    ? () => navigation.isFocused() && navigation.goBack()
    : showNextSheet;

  return (
    <Screen
      title={t(sheet.offcutId ? 'cutting.sheet.stockedOffcut' : 'cutting.sheet.position', {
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
          progress={progress}
          onProgress={saveProgress}
          onFinish={() => saveProgress({ cutNumber: 0, isFinished: true }, leaveSheet)}
        />
      </DiagramGate>
    </Screen>
  );
}
