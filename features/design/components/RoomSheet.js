import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import IconButton from '../../../components/common/IconButton';
import { MIN_ROOM_SIZE_MM } from '../../../constants/limits';
import { COLORS } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useMeterReadings } from '../../../contexts/MeterContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { resizeRoom } from '../../../lib/placement/resizeRoom';
import { DIMENSION_ID_FIELDS, ROOM_SIZE_FIELDS } from '../../../lib/records/room';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import useDesignEdits from '../hooks/useDesignEdits';
import MeasurementSheet from './MeasurementSheet';

/** One size of the room. A laser reading fills it while it has the focus. */
function SizeField({ field, onReading, onPickPress }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`design.room.fields.${field}`);
  useMeterReadings(isFocused, onReading);
  return (
    <FormField
      name={field}
      label={label}
      unit="mm"
      isNumeric
      trailing={
        <IconButton
          icon="list-outline"
          label={t('design.room.pick', { label })}
          color={COLORS.selection}
          onPress={onPickPress}
        />
      }
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

/**
 * The room's width, depth and ceiling: typed, picked from the project's dimensions, or read from the
 * laser. requiredFields cannot be left blank. Saving calls onSaved, which by default closes it.
 */
export default function RoomSheet({ requiredFields = [], onSaved }) {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const { closeBottomSheet } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();
  const roomSize = pick(room, ROOM_SIZE_FIELDS);
  const [pickedField, setPickedField] = useState(null);
  const [sourcesByField, setSourcesByField] = useState(() =>
    mapValues(roomSize, (valueMm, field) => ({
      valueMm,
      dimensionId: room[DIMENSION_ID_FIELDS[field]],
    })),
  );
  const form = useSchemaForm(
    mapValues(roomSize, (_, field) =>
      createLengthSchema(t, {
        isOptional: !requiredFields.includes(field),
        minMm: MIN_ROOM_SIZE_MM,
      }),
    ),
    mapValues(roomSize, (sizeMm) => String(sizeMm ?? '')),
  );

  function fillField(field, source) {
    form.setValue(field, String(source.valueMm), { shouldDirty: true, shouldValidate: true });
    setSourcesByField((sources) => ({ ...sources, [field]: source }));
    setPickedField(null);
    return true;
  }

  // A size that was typed over no longer follows its dimension.
  function saveSize(size) {
    const dimensionIds = Object.entries(sourcesByField).map(([field, { valueMm, dimensionId }]) => [
      DIMENSION_ID_FIELDS[field],
      valueMm === size[field] ? dimensionId : null,
    ]);
    editDesign(resizeRoom, { ...size, ...Object.fromEntries(dimensionIds) });
    (onSaved ?? closeBottomSheet)();
  }

  if (pickedField) {
    return (
      <MeasurementSheet
        title={t(`design.room.fields.${pickedField}`)}
        onPick={(source) => fillField(pickedField, source)}
        onClose={() => setPickedField(null)}
      />
    );
  }
  return (
    <FormSheet
      title={t('design.room.title')}
      form={form}
      onSubmit={saveSize}
      onClose={closeBottomSheet}
    >
      {ROOM_SIZE_FIELDS.map((field) => (
        <SizeField
          key={field}
          field={field}
          onReading={(valueMm) => fillField(field, { valueMm, dimensionId: null })}
          onPickPress={() => setPickedField(field)}
        />
      ))}
      <AppText variant="secondary">{t('design.room.hint')}</AppText>
    </FormSheet>
  );
}
