import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import Columns from '../components/common/Columns';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import CutListTile from '../features/cutting/components/CutListTile';
import DesignThumbnail from '../features/design/components/DesignThumbnail';
import DesignTile from '../features/design/components/DesignTile';
import MeasureTile from '../features/measuring/components/MeasureTile';
import NoteList from '../features/measuring/components/NoteList';
import ProjectSheets from '../features/projects/components/ProjectSheets';
import ProjectStatusButton from '../features/projects/components/ProjectStatusButton';
import QuoteTile from '../features/quotes/components/QuoteTile';
import useQuery from '../hooks/useQuery';
import { getProject } from '../repositories/projects';

export default function ProjectScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const result = useQuery(getProject, projectId);
  const [sheetName, setSheetName] = useState(null);
  const project = result.data;

  return (
    <Screen
      title={project?.name}
      subtitle={project?.clientName}
      actions={
        project && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('projects.menu')}
            onPress={() => setSheetName('menu')}
          />
        )
      }
    >
      <QueryResult result={result}>
        {() => (
          <>
            <ScrollBody>
              <Card>
                <DesignThumbnail projectId={projectId} />
                <ProjectStatusButton
                  status={project.status}
                  onPress={() => setSheetName('status')}
                />
              </Card>
              <Columns>
                <MeasureTile projectId={projectId} />
                <DesignTile projectId={projectId} />
              </Columns>
              <Columns>
                <CutListTile projectId={projectId} />
                <QuoteTile projectId={projectId} />
              </Columns>
              <NoteList projectId={projectId} />
            </ScrollBody>
            <ProjectSheets project={project} sheetName={sheetName} onChangeSheet={setSheetName} />
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
