import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import MenuSheet from '../components/common/MenuSheet';
import QueryResult from '../components/common/QueryResult';
import ScrollBody from '../components/common/ScrollBody';
import ProjectFrame from '../components/ProjectFrame';
import AddModuleSheet from '../features/design/components/AddModuleSheet';
import PlanView from '../features/design/components/PlanView';
import useStoredDesign from '../hooks/useStoredDesign';
import { MODULE_PRESETS } from '../lib/furniture/presets';

export default function DesignScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const result = useStoredDesign(projectId);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const [preset, setPreset] = useState(null);
  const paletteItems = MODULE_PRESETS.map((item) => ({
    label: t(`furniture.presets.${item.key}`),
    onPress: () => setPreset(item),
  }));

  return (
    <ProjectFrame projectId={projectId} title={t('design.title')}>
      <QueryResult result={result}>
        {({ modules }) => (
          <ScrollBody>{modules.length > 0 && <PlanView modules={modules} />}</ScrollBody>
        )}
      </QueryResult>
      <ActionBar>
        <Button icon="add" label={t('design.addModule')} onPress={() => setIsPaletteOpen(true)} />
      </ActionBar>
      {isPaletteOpen && (
        <MenuSheet
          title={t('design.addModule')}
          items={paletteItems}
          onClose={() => setIsPaletteOpen(false)}
        />
      )}
      {preset && (
        <AddModuleSheet
          projectId={projectId}
          design={result.data}
          preset={preset}
          onClose={() => setPreset(null)}
        />
      )}
    </ProjectFrame>
  );
}
