import pick from 'lodash/pick';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BandThicknessFields, {
  BAND_THICKNESS_SCHEMAS,
} from '../../../components/BandThicknessFields';
import AppText from '../../../components/common/AppText';
import FormSheet from '../../../components/common/FormSheet';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters, useSettings } from '../../../contexts/SettingsContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { formatOverlength } from '../../../lib/cutList/labels';
import { buildPartTable, listBands } from '../../../lib/cutList/partTable';
import { getBandKey } from '../../../lib/materials/bands';
import { getBandName } from '../../../lib/materials/labels';
import { BAND_THICKNESS_FIELDS } from '../../../lib/records/project';
import { updateProject } from '../../../repositories/projects';
import TableRow from './TableRow';

/** The metres of each band of a project, and its band thicknesses, which the metres follow at once. */
export default function BandingBottomSheet({ data: { project, modules }, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { bandOverlengthMm } = useSettings();
  const { formatMetres } = useFormatters();
  const form = useSchemaForm(BAND_THICKNESS_SCHEMAS, pick(project, BAND_THICKNESS_FIELDS));
  const thicknesses = useWatch({ control: form.control });
  const bands = useMemo(
    () => listBands(buildPartTable(modules, thicknesses).materials, bandOverlengthMm),
    [modules, thicknesses, bandOverlengthMm],
  );

  async function saveThicknesses(values) {
    await database.runTransaction(updateProject, project.id, values);
    onClose();
  }

  return (
    <FormSheet
      title={t('cutting.columns.banding')}
      form={form}
      onSubmit={saveThicknesses}
      onClose={onClose}
    >
      <View style={styles.table}>
        {bands.map((band, index) => (
          <TableRow key={getBandKey(band)} rowIndex={index}>
            <AppText style={styles.name}>{getBandName(t, band)}</AppText>
            <AppText weight="medium">{formatMetres(band.lengthMm)}</AppText>
          </TableRow>
        ))}
      </View>
      <AppText variant="caption">{formatOverlength(t, bandOverlengthMm)}</AppText>
      <BandThicknessFields hint={t('materials.bands.projectHint')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -SPACING.lg, marginHorizontal: -SPACING.lg },
  name: { flex: 1 },
});
