import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import EmptyState from '../../../components/common/EmptyState';
import FilterBar from '../../../components/common/FilterBar';
import PagedList from '../../../components/common/PagedList';
import SearchField from '../../../components/common/SearchField';
import { PROJECT_STATUSES } from '../../../constants/statuses';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { listProjects } from '../../../repositories/projects';
import ProjectRow from './ProjectRow';

export default function ProjectList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState(null);
  const result = usePagedQuery(listProjects, { query, status });
  const statusOptions = [
    { value: null, label: t('projects.allStatuses') },
    ...PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.statuses.${value}`) })),
  ];
  const emptyState =
    query === '' && status === null ? (
      <EmptyState
        icon="albums-outline"
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('projects.noMatchTitle')}
        message={t('projects.noMatchMessage')}
      />
    );

  return (
    <>
      <FilterBar>
        <SearchField label={t('projects.search')} value={query} onChangeText={setQuery} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <ChoiceGroup options={statusOptions} value={status} onChange={setStatus} />
        </ScrollView>
      </FilterBar>
      <PagedList
        result={result}
        renderRow={(project) => <ProjectRow project={project} subtitle={project.clientName} />}
        emptyState={emptyState}
      />
    </>
  );
}
