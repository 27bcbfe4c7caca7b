import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import CommitField from '../../../components/common/CommitField';
import { COLORS } from '../../../constants/theme';
import { useMeterReadings } from '../../../contexts/MeterContext';
import { findItem } from '../../../lib/placement/designItems';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import useDesignEdits from '../hooks/useDesignEdits';
import { getFieldLabel } from '../services/itemFields';

/** One row of fields (see itemFields.js) of item. A laser reading fills the one that has the focus. */
export default function ItemFields({ item, fields, onFocus }) {
  const { t } = useTranslation();
  const { editDesign, tryEdit } = useDesignEdits();
  const [errorsByName, setErrorsByName] = useState({});
  const [focusedName, setFocusedName] = useState(null);
  const focusedField = fields.find(({ name }) => name === focusedName);
  useMeterReadings(Boolean(focusedField), (valueMm) => tryEdit(focusedField.edit, valueMm));

  // A field also commits when it unmounts, which an undo that removes its item causes.
  function commitField(field, valueMm) {
    editDesign((design) => (findItem(design, item.id) ? field.edit(design, valueMm) : design));
  }

  function focusField(name) {
    setFocusedName(name);
    onFocus();
  }

  return (
    <>
      <Columns>
        {fields.map((field) => (
          <CommitField
            key={field.name}
            label={getFieldLabel(t, field.name, item)}
            unit="mm"
            isNumeric
            storedText={String(field.valueMm)}
            schema={createLengthSchema(t, { minMm: field.minMm })}
            onFocus={() => focusField(field.name)}
            onBlur={() => setFocusedName((name) => (name === field.name ? null : name))}
            onErrorChange={(error) =>
              setErrorsByName((errors) => ({ ...errors, [field.name]: error }))
            }
            onCommit={(valueMm) => commitField(field, valueMm)}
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
