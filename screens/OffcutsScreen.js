import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListRow from '../components/common/ListRow';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import { SurfaceSample } from '../components/DecorPicker';
import { TableHeading } from '../features/cutting/components/TableRow';
import { readOffcutStock } from '../features/cutting/services/offcutStock';
import useQuery from '../hooks/useQuery';
import { formatPieceSize, getMaterialTitle } from '../lib/cutList/labels';
import { getMaterialKey } from '../lib/cutList/partTable';

function OffcutList({ offcuts, onSelect }) {
  const { t } = useTranslation();
  if (offcuts.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title={t('cutting.offcuts.empty.title')}
        message={t('cutting.offcuts.empty.message')}
      />
    );
  }
  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={Object.entries(groupBy(offcuts, getMaterialKey)).map(([key, data]) => ({
        key,
        data,
      }))}
      renderSectionHeader={({ section }) => (
        <TableHeading title={getMaterialTitle(t, section.data[0])} />
      )}
      renderItem={({ item: offcut }) => (
        <ListRow
          title={formatPieceSize(offcut)}
          subtitle={
            offcut.projectId &&
            t('cutting.offcuts.reservedFor', { projectName: offcut.projectName })
          }
          leading={<SurfaceSample surface={offcut} />}
          onPress={() => onSelect(offcut)}
        />
      )}
    />
  );
}

export default function OffcutsScreen({ navigation }) {
  const { t } = useTranslation();
  const result = useQuery(readOffcutStock);
  const openForm = (offcut) => navigation.navigate('OffcutForm', { offcut });
  return (
    <Screen title={t('cutting.offcuts.title')}>
      <QueryResult result={result}>
        {(offcuts) => <OffcutList offcuts={offcuts} onSelect={openForm} />}
      </QueryResult>
      <ActionBar>
        <Button icon="add" label={t('cutting.offcuts.add')} onPress={() => openForm(null)} />
      </ActionBar>
    </Screen>
  );
}
