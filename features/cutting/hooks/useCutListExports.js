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
  shareWorkshopPdf,
} from '../services/exportCutList';

/** Returns { menuItems, isExporting }. */
export default function useCutListExports(projectId, { hasGlazing }) {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();
  const { showMessage } = useToast();
  const { requireEntitlement } = useEntitlement();
  const [runExport, isExporting] = useAction((exportData) => exportData());

  async function exportPdf({ hasLabels }) {
    if (!(await requireEntitlement())) return;
    await shareWorkshopPdf(services, { t, formatters, projectId, hasLabels });
  }

  async function copyPartList() {
    await copyCortecloudText(services, { t, projectId });
    showMessage(t('cutting.export.copied'));
  }

  async function copyGlazierOrder() {
    await copyGlazierList(services, { t, projectId });
    showMessage(t('cutting.export.glazier.copied'));
  }

  function createItem(name, icon, exportData) {
    return {
      icon,
      label: t(`cutting.export.${name}.label`),
      subtitle: t(`cutting.export.${name}.description`),
      onPress: () => runExport(exportData),
    };
  }

  function createFileItem(format, icon) {
    return createItem(format, icon, () => sharePartList(services, { t, projectId, format }));
  }

  const menuItems = [
    createItem('pdf', 'document-text-outline', () => exportPdf({ hasLabels: false })),
    createItem('pdfWithLabels', 'pricetags-outline', () => exportPdf({ hasLabels: true })),
    ...(hasGlazing ? [createItem('glazier', 'copy-outline', copyGlazierOrder)] : []),
    createFileItem('spreadsheet', 'grid-outline'),
    createItem('cortecloudCopy', 'copy-outline', copyPartList),
    createFileItem('cortecloud', 'document-outline'),
    createFileItem('leoMadeiras', 'document-outline'),
    createFileItem('cutListOptimizer', 'document-outline'),
  ];
  return { menuItems, isExporting };
}
