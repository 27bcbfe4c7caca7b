import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextTabs from '../../../components/common/TextTabs';
import useEntitlement from '../../../hooks/useEntitlement';
import CutListTotals from './CutListTotals';
import DiagramGate from './DiagramGate';
import HardwareList from './HardwareList';
import LayoutStatus from './LayoutStatus';
import PartList from './PartList';
import SheetList from './SheetList';

const TABS = ['parts', 'sheets', 'hardware'];

/** result is the useLoader result of loadCutPlan. Parts and Hardware can be read while the layout runs. */
export default function CutListTabs({ result, warnings, onOpenSheet }) {
  const { t } = useTranslation();
  const { requireEntitlement } = useEntitlement();
  const [tab, setTab] = useState('parts');
  const cutList = result.data.cutPlan ?? result.data.cutList;

  function selectTab(nextTab) {
    setTab(nextTab);
    if (nextTab === 'sheets') requireEntitlement();
  }

  return (
    <>
      <TextTabs
        tabs={TABS.map((value) => ({ value, label: t(`cutting.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
      <CutListTotals cutList={cutList} />
      <LayoutStatus result={result} />
      {tab === 'parts' && <PartList cutList={cutList} warnings={warnings} />}
      {tab === 'sheets' && (
        <DiagramGate>
          {result.data.cutPlan && (
            <SheetList
              cutPlan={result.data.cutPlan}
              warnings={warnings}
              onOpenSheet={onOpenSheet}
            />
          )}
        </DiagramGate>
      )}
      {tab === 'hardware' && <HardwareList hardwareItems={cutList.hardwareItems} />}
    </>
  );
}
