import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import ScrollBody from '../../../components/common/ScrollBody';
import { SPACING } from '../../../constants/theme';
import { listNarrowRows, MIN_SERVICE_WIDTH_MM } from '../../../lib/cutList/exports/orderLines';
import { DEFAULT_PDF_SECTIONS, PDF_SECTIONS } from '../../../lib/cutList/pdf/buildWorkshopHtml';
import { getPartName } from '../../../lib/furniture/labels';
import ChoiceBottomSheet from './ChoiceBottomSheet';
import { TableHeading } from './TableRow';

function NarrowPartsBanner({ cutList }) {
  const { t } = useTranslation();
  const rows = listNarrowRows(cutList);
  if (rows.length === 0) return null;
  const parts = Object.entries(groupBy(rows, ({ part }) => getPartName(t, part)))
    .map(
      ([name, namedRows]) =>
        `${name}: ${t('cutting.columns.number')} ${map(namedRows, 'number').join(', ')}`,
    )
    .join('\n');
  return (
    <Banner
      message={t('cutting.export.narrowParts', { minWidthMm: MIN_SERVICE_WIDTH_MM, parts })}
      style={styles.banner}
    />
  );
}

/** actions are the exportActions of useCutListExports. */
export default function ExportBottomSheet({ cutList, actions, onClose }) {
  const { t } = useTranslation();
  const [isChoosingSections, setIsChoosingSections] = useState(false);

  if (isChoosingSections) {
    const options = PDF_SECTIONS.map((value) => ({
      value,
      label: t(`cutting.pdf.sections.${value}`),
    }));
    return (
      <ChoiceBottomSheet
        isRequired
        title={t('cutting.export.pdf.label')}
        message={t('cutting.export.pdfSections.message')}
        groups={[{ options }]}
        initialValues={DEFAULT_PDF_SECTIONS}
        submitLabel={t('cutting.export.pdfSections.submit')}
        // The screen shows the export's progress, so it is not awaited here.
        onSubmit={(sections) => {
          actions.sharePdf(sections);
        }}
        onClose={onClose}
      />
    );
  }

  function renderRow(name, icon, props) {
    return (
      <ListRow
        title={t(`cutting.export.${name}.label`)}
        subtitle={t(`cutting.export.${name}.description`)}
        leading={<Icon name={icon} />}
        {...props}
      />
    );
  }

  function renderExport(name, icon, startExport = () => actions.shareParts(name)) {
    function closeAndExport() {
      onClose();
      startExport();
    }
    return renderRow(name, icon, { trailing: null, onPress: closeAndExport });
  }

  return (
    <BottomSheet title={t('cutting.export.title')} onClose={onClose}>
      <ScrollBody isList>
        {renderExport('pdf', 'document-text-outline', () => actions.sharePdf(DEFAULT_PDF_SECTIONS))}
        {renderRow('pdfSections', 'options-outline', {
          onPress: () => setIsChoosingSections(true),
        })}
        {renderExport('purchases', 'cart-outline', actions.sharePurchases)}
        {cutList.glassRows.length > 0 && renderExport('glazier', 'copy-outline', actions.copyPanes)}
        {renderExport('spreadsheet', 'grid-outline')}
        <TableHeading title={t('cutting.export.services')} />
        <NarrowPartsBanner cutList={cutList} />
        {renderExport('cortecloudJson', 'construct-outline')}
        {renderExport('cortecloudCopy', 'copy-outline', actions.copyParts)}
        {renderExport('cortecloud', 'document-outline')}
        {renderExport('leoMadeiras', 'document-outline')}
        {renderExport('cutListOptimizer', 'document-outline')}
      </ScrollBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
