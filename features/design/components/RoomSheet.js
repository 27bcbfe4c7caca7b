import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import IconButton from '../../../components/common/IconButton';
import MenuSheet from '../../../components/common/MenuSheet';
import { COLORS } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useQuery from '../../../hooks/useQuery';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { ROOM_SIZE_FIELDS } from '../../../lib/records/room';
import { listProjectDimensions } from '../../../repositories/dimensions';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import useDesignEdits from '../hooks/useDesignEdits';

/** The room's width, depth and ceiling: typed, or picked from the project's measured dimensions. */
export default function RoomSheet({ projectId }) {
  const { t } = useTranslation();
  const roomSize = pick(
    useDocumentState((state) => state.content.room),
    ROOM_SIZE_FIELDS,
  );
  const { closeBottomSheet } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();
  const { data: dimensions = [], error, reloadData } = useQuery(listProjectDimensions, projectId);
  const [pickedField, setPickedField] = useState(null);
  const form = useSchemaForm(
    mapValues(roomSize, () => createLengthSchema(t, { isOptional: true })),
    mapValues(roomSize, (sizeMm) => String(sizeMm ?? '')),
  );

  function saveRoom(size) {
    editDesign((design) => ({ ...design, room: { ...design.room, ...size } }));
    closeBottomSheet();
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
    <FormSheet
      title={t('design.room.title')}
      form={form}
      onSubmit={saveRoom}
      onClose={closeBottomSheet}
    >
      {error && (
        <Banner
          tone="error"
          message={t('design.room.dimensionsFailed')}
          actionLabel={t('common.retry')}
          onAction={reloadData}
        />
      )}
      {Object.keys(roomSize).map((field) => {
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
