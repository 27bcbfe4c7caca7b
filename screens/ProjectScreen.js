import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Columns from '../components/common/Columns';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Touchable from '../components/common/Touchable';
import { PROJECT_STATUS_COLORS } from '../constants/statuses';
import { SPACING } from '../constants/theme';
import CutListTile from '../features/cutting/components/CutListTile';
import DesignThumbnail from '../features/design/components/DesignThumbnail';
import DesignTile from '../features/design/components/DesignTile';
import MeasureTile from '../features/measuring/components/MeasureTile';
import NoteList from '../features/measuring/components/NoteList';
import ProjectSheets from '../features/projects/components/ProjectSheets';
import QuoteTile from '../features/quotes/components/QuoteTile';
import useQuery from '../hooks/useQuery';
import { getProject } from '../repositories/projects';

function ProjectStatusButton({ status, onPress }) {
  const { t } = useTranslation();
  const color = PROJECT_STATUS_COLORS[status];
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <AppText style={styles.label}>{t('projects.status')}</AppText>
      <AppText weight="medium" color={color}>
        {t(`projects.statuses.${status}`)}
      </AppText>
      <Icon name="caret-down" size={14} color={color} />
    </Touchable>
  );
}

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -SPACING.sm },
  label: { flex: 1 },
});
