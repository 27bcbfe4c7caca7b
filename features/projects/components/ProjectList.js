import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountListRow from '../../../components/AmountListRow';
import AppText from '../../../components/common/AppText';
import Choice from '../../../components/common/Choice';
import EmptyState from '../../../components/common/EmptyState';
import FilterBar, { SearchField } from '../../../components/common/FilterBar';
import PagedList from '../../../components/common/PagedList';
import { PROJECT_STATUSES } from '../../../constants/statuses';
import { COLORS, SPACING } from '../../../constants/theme';
import useI18n from '../../../hooks/useI18n';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { parseDay } from '../../../lib/agenda/days';
import { describeDueDay } from '../../../lib/payments/instalments';
import { AMOUNT_FILTERS, listOpenAmounts } from '../../../repositories/openAmounts';
import { listProjects } from '../../../repositories/projects';
import { ProjectStatusMenu } from './ProjectBottomSheets';
import ProjectRow from './ProjectRow';

function describePendingQuote(
  { t, formatDate },
  { clientName, frozenAt, expiresOn, isExpired },
  today,
) {
  const ageDays = Math.max(0, differenceInCalendarDays(parseDay(today), frozenAt));
  const date = formatDate(parseDay(expiresOn));
  return {
    subtitle: `${clientName} · ${t('projects.quoteAge', { count: ageDays })}`,
    detail: t(isExpired ? 'projects.expiredOn' : 'projects.validUntil', { date }),
    detailColor: isExpired ? COLORS.danger : undefined,
  };
}

function describeReceivable(i18n, { clientName, dueDay }, today) {
  return {
    subtitle: clientName,
    detail: dueDay ? describeDueDay(i18n, dueDay, today) : i18n.t('projects.awaitsDelivery'),
    detailColor: dueDay && dueDay < today ? COLORS.danger : undefined,
  };
}

/** project is a row of listOpenAmounts. */
function OpenAmountRow({ filter, project, today }) {
  const navigation = useNavigation();
  const i18n = useI18n(project.currency);
  const describeProject = filter === 'toReceive' ? describeReceivable : describePendingQuote;
  return (
    <AmountListRow
      title={project.name}
      amount={i18n.formatMoney(project.amountCents)}
      {...describeProject(i18n, project, today)}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}

function CurrencyTotal({ currency, amountCents }) {
  const { formatMoney } = useI18n(currency);
  return <AppText variant="section">{formatMoney(amountCents)}</AppText>;
}

function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('projects.noMatchTitle')}
      message={t('projects.noMatchMessage')}
    />
  );
}

function OpenAmountList({ filter, query }) {
  const { t } = useTranslation();
  const today = useToday();
  const result = usePagedQuery(listOpenAmounts, { filter, query, today });
  const totals = result.data?.[0]?.totals ?? [];
  const emptyState = (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t(`projects.filterEmptyTitles.${filter}`)}
      message={t(`projects.filterEmptyMessages.${filter}`)}
    />
  );

  return (
    <>
      {totals.length > 0 && (
        <View style={styles.totals}>
          <AppText variant="section" style={styles.count}>
            {t('common.counts.projectCount', { count: sumBy(totals, 'projectCount') })}
          </AppText>
          {totals.map((total) => (
            <CurrencyTotal key={total.currency} {...total} />
          ))}
        </View>
      )}
      <PagedList
        result={result}
        renderRow={(project) => <OpenAmountRow filter={filter} project={project} today={today} />}
        emptyState={query === '' ? emptyState : <NoMatchState />}
      />
    </>
  );
}

function StatusList({ status, query }) {
  const { t } = useTranslation();
  const result = usePagedQuery(listProjects, { query, status });
  const emptyState = (
    <EmptyState
      icon="albums-outline"
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
    />
  );
  return (
    <PagedList
      result={result}
      renderRow={(project) => <ProjectRow project={project} subtitle={project.clientName} />}
      emptyState={query === '' && status === null ? emptyState : <NoMatchState />}
    />
  );
}

export default function ProjectList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // An entry of AMOUNT_FILTERS or PROJECT_STATUSES, or null for all projects.
  const [filter, setFilter] = useState(null);
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const hasStatusFilter = PROJECT_STATUSES.includes(filter);

  return (
    <>
      <FilterBar>
        <SearchField label={t('projects.search')} value={query} onChangeText={setQuery} />
        <View role="radiogroup" style={styles.filters}>
          {[null, ...AMOUNT_FILTERS].map((value) => (
            <Choice
              key={value}
              label={t(`projects.filters.${value ?? 'all'}`)}
              isSelected={value === filter}
              style={[styles.filter, value === 'awaitingAnswer' && styles.longFilter]}
              onPress={() => setFilter(value)}
            />
          ))}
          <Choice
            label={t(hasStatusFilter ? `projects.statuses.${filter}` : 'projects.filters.more')}
            isSelected={hasStatusFilter}
            style={styles.filter}
            onPress={() => setIsChoosingStatus(true)}
          />
        </View>
      </FilterBar>
      {AMOUNT_FILTERS.includes(filter) ? (
        <OpenAmountList key={filter} filter={filter} query={query} />
      ) : (
        <StatusList status={filter} query={query} />
      )}
      {isChoosingStatus && (
        <ProjectStatusMenu
          selectedStatus={filter}
          onSelect={setFilter}
          onClose={() => setIsChoosingStatus(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  filter: { paddingHorizontal: 2 },
  // Its label takes two lines before the filters take two rows.
  longFilter: { flexBasis: '27%', flexGrow: 4 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  count: { flexGrow: 1 },
});
