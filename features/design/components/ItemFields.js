import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import CommitField from '../../../components/common/CommitField';
import { COLORS } from '../../../constants/theme';
import { useMeterReadings } from '../../../contexts/MeterContext';
import { findItem } from '../../../lib/placement/designItems';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import useDesignEdits from '../hooks/useDesignEdits';
import { getFieldLabel, setItemField } from '../services/itemFields';

// The props are primitives and stable functions, so an edit renders only the fields that it changes.
const ItemField = memo(function ItemField({
  itemId,
  name,
  label,
  valueMm,
  minMm,
  onFocus,
  onBlur,
  onErrorChange,
}) {
  const { t } = useTranslation();
  const { editDesign } = useDesignEdits();
  const schema = useMemo(() => createLengthSchema(t, { minMm }), [t, minMm]);

  // A field also commits when it unmounts, which an undo that removes its item causes.
  function commitValue(typedMm) {
    editDesign((design) =>
      findItem(design, itemId) ? setItemField(design, itemId, { name, valueMm: typedMm }) : design,
    );
  }

  return (
    <CommitField
      label={label}
      unit="mm"
      isNumeric
      storedText={String(valueMm)}
      schema={schema}
      onFocus={() => onFocus(name)}
      onBlur={() => onBlur(name)}
      onErrorChange={(error) => onErrorChange(name, error)}
      onCommit={commitValue}
    />
  );
});

/** One row of fields (see itemFields.js) of item. A laser reading fills the one that has the focus. */
export default function ItemFields({ item, fields, onFocus }) {
  const { t } = useTranslation();
  const { tryEdit } = useDesignEdits();
  const [errorsByName, setErrorsByName] = useState({});
  const [focusedName, setFocusedName] = useState(null);
  useMeterReadings(
    fields.some(({ name }) => name === focusedName),
    (valueMm) => tryEdit(setItemField, item.id, { name: focusedName, valueMm }),
  );

  const handleFocus = useCallback(
    (name) => {
      setFocusedName(name);
      onFocus();
    },
    [onFocus],
  );
  const handleBlur = useCallback(
    (name) => setFocusedName((currentName) => (currentName === name ? null : currentName)),
    [],
  );
  const handleErrorChange = useCallback(
    (name, error) =>
      setErrorsByName((errors) => (errors[name] === error ? errors : { ...errors, [name]: error })),
    [],
  );

  return (
    <>
      <Columns>
        {fields.map((field) => (
          <ItemField
            key={field.name}
            itemId={item.id}
            label={getFieldLabel(t, field.name, item)}
            onFocus={handleFocus}
            onBlur={handleBlur}
            onErrorChange={handleErrorChange}
            {...field}
          />
        ))}
      </Columns>
      {fields
        .filter(({ name }) => errorsByName[name])
        .map(({ name }) => (
          <AppText key={name} role="alert" variant="caption" color={COLORS.danger}>
            {errorsByName[name]}
          </AppText>
        ))}
    </>
  );
}
