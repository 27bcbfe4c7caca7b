import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import IconButton from '../../../components/common/IconButton';
import MenuSheet from '../../../components/common/MenuSheet';
import { COLORS } from '../../../constants/theme';
import useQuery from '../../../hooks/useQuery';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { listProjectDimensions } from '../../../repositories/dimensions';
import { createLengthSchema } from '../../../utils/fieldSchemas';

/** The room's width, depth and ceiling: typed, or picked from the project's measured dimensions. */
export default function RoomSheet({ projectId, editor: { design, editDesign, closeSheet } }) {
  const { t } = useTranslation();
  const { data: dimensions = [], error, reloadData } = useQuery(listProjectDimensions, projectId);
  const [pickedField, setPickedField] = useState(null);
  const form = useSchemaForm(
    mapValues(design.room, () => createLengthSchema(t, { isOptional: true })),
    mapValues(design.room, (sizeMm) => String(sizeMm ?? '')),
  );

  function saveRoom(room) {
    editDesign((current) => ({ ...current, room }));
    closeSheet();
  }

  if (pickedField) {
    const items = dimensions.map(({ number, label, valueMm, noteTitle }) => ({
      label: `${valueMm} mm`,
      subtitle: `${noteTitle} · ${label || t('design.room.dimension', { number })}`,
      onPress: () =>
        form.setValue(pickedField, String(valueMm), { shouldDirty: true, shouldValidate: true }),
    }));
    return (
      <MenuSheet
        title={t(`design.room.fields.${pickedField}`)}
        items={items}
        onClose={() => setPickedField(null)}
      />
    );
  }
  return (
    <FormSheet title={t('design.room.title')} form={form} onSubmit={saveRoom} onClose={closeSheet}>
      {error && (
        <Banner
          tone="error"
          message={t('design.room.dimensionsFailed')}
          actionLabel={t('common.retry')}
          onAction={reloadData}
        />
      )}
      {Object.keys(design.room).map((field) => {
        const label = t(`design.room.fields.${field}`);
        const pickButton = dimensions.length > 0 && (
          <IconButton
            icon="list-outline"
            label={t('design.room.pick', { label })}
            color={COLORS.selection}
            onPress={() => setPickedField(field)}
          />
        );
        return (
          <FormField
            key={field}
            name={field}
            label={label}
            unit="mm"
            isNumeric
            trailing={pickButton}
          />
        );
      })}
      <AppText variant="secondary">
        {t(dimensions.length > 0 ? 'design.room.pickHint' : 'design.room.hint')}
      </AppText>
    </FormSheet>
  );
}
