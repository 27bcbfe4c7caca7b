import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import { MIN_SHEET_SIZE_MM } from '../../../constants/settings';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { getMaterialName } from '../../../lib/furniture/labels';
import { createLengthSchema } from '../../../utils/fieldSchemas';

/** Edits size, the { sheetWidthMm, sheetHeightMm } of material. */
export default function SheetSizeSheet({ material, size, onSubmit, onClose }) {
  const { t } = useTranslation();
  const lengthSchema = createLengthSchema(t, { minMm: MIN_SHEET_SIZE_MM });
  const form = useSchemaForm(
    { sheetWidthMm: lengthSchema, sheetHeightMm: lengthSchema },
    mapValues(size, String),
  );
  return (
    <FormSheet
      title={t('settings.sheets.size')}
      subtitle={getMaterialName(t, material)}
      form={form}
      submitLabel={t('common.ok')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Columns>
        <FormField isNumeric name="sheetWidthMm" label={t('settings.sheets.length')} unit="mm" />
        <FormField isNumeric name="sheetHeightMm" label={t('common.sizes.widthMm')} unit="mm" />
      </Columns>
      <AppText variant="secondary">{t('settings.sheets.grainHint')}</AppText>
    </FormSheet>
  );
}
