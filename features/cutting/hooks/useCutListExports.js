import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import useEntitlement from '../../../hooks/useEntitlement';
import {
  copyCortecloudText,
  copyGlazierList,
  sharePartList,
  sharePurchaseList,
  shareWorkshopPdf,
} from '../services/exportCutList';

/** Returns { exportActions, isExporting }. Only one of the actions runs at a time. */
export default function useCutListExports(projectId) {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();
  const { showMessage } = useToast();
  const { requireEntitlement } = useEntitlement();
  const [runExport, isExporting] = useAction((exportData, parameter) => exportData(parameter));
  const options = { t, formatters, projectId };

  const exporters = {
    async sharePdf(sections) {
      if (await requireEntitlement()) await shareWorkshopPdf(services, { ...options, sections });
    },
    sharePurchases: () => sharePurchaseList(services, options),
    shareParts: (format) => sharePartList(services, { ...options, format }),
    async copyParts() {
      await copyCortecloudText(services, options);
      showMessage(t('cutting.export.copied'));
    },
    async copyPanes() {
      await copyGlazierList(services, options);
      showMessage(t('cutting.export.glazier.copied'));
    },
  };
  return {
    exportActions: mapValues(
      exporters,
      (exportData) => (parameter) => runExport(exportData, parameter),
    ),
    isExporting,
  };
}
