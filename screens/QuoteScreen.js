import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import CommitField from '../components/common/CommitField';
import LoadingState from '../components/common/LoadingState';
import ScrollBody from '../components/common/ScrollBody';
import ProjectFrame from '../components/ProjectFrame';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { exportQuote } from '../features/quotes/services/quotes';
import useAction from '../hooks/useAction';
import useCutPlan from '../hooks/useCutPlan';
import useQuery from '../hooks/useQuery';
import { buildQuoteSnapshot } from '../lib/pricing/buildQuoteSnapshot';
import { getProject } from '../repositories/projects';
import { getQuote, updateQuote } from '../repositories/quotes';
import { createMoneySchema, createPercentSchema } from '../utils/fieldSchemas';

export default function QuoteScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, quoteId } = route.params;
  const services = useServices();
  const settings = useSettings();
  const { formatMoney, formatNumber } = useFormatters();
  const { data: quote } = useQuery(getQuote, quoteId);
  const { data: project } = useQuery(getProject, projectId);
  const { data } = useCutPlan(projectId);
  const snapshot =
    quote &&
    project &&
    data &&
    buildQuoteSnapshot({ quote, project, cutPlan: data.cutPlan, settings });
  const saveChanges = (changes) => services.database.runTransaction(updateQuote, quoteId, changes);
  const [exportPdf, isExporting] = useAction(() =>
    exportQuote(services, { quote, snapshot, logoPath: settings.logoPath, t, formatMoney }),
  );
  if (!snapshot) return <LoadingState />;

  return (
    <ProjectFrame projectId={projectId} title={t('quotes.title', quote)}>
      <ScrollBody>
        <AppText>{`${t('quotes.material')} ${formatMoney(snapshot.materialCents)}`}</AppText>
        <CommitField
          isNumeric
          label={t('quotes.labour')}
          storedText={formatMoney(quote.labourCents)}
          schema={createMoneySchema(t)}
          onCommit={(labourCents) => saveChanges({ labourCents })}
        />
        <CommitField
          isNumeric
          label={t('quotes.hardware')}
          storedText={formatMoney(snapshot.hardwareCents)}
          schema={createMoneySchema(t)}
          onCommit={(hardwareOverrideCents) => saveChanges({ hardwareOverrideCents })}
        />
        <CommitField
          isNumeric
          label={t('quotes.margin')}
          unit="%"
          storedText={formatNumber(quote.marginPct)}
          schema={createPercentSchema(t)}
          onCommit={(marginPct) => saveChanges({ marginPct })}
        />
        <AppText variant="total">{formatMoney(snapshot.totalCents)}</AppText>
      </ScrollBody>
      <ActionBar>
        <Button
          icon="share-outline"
          label={t('quotes.exportPdf')}
          isPending={isExporting}
          onPress={exportPdf}
        />
      </ActionBar>
    </ProjectFrame>
  );
}
