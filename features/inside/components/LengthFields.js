import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import CommitField from '../../../components/common/CommitField';
import { COLORS } from '../../../constants/theme';
import { createLengthSchema } from '../../../utils/fieldSchemas';

/**
 * A row of lengths that save by themselves, with any error below the row. Each of fields is
 * { label, valueMm, edit?, isOptional?, isAutomatic? }. editZone(edit, valueMm) commits one; a field
 * without edit is read-only, and an optional one becomes automatic when it is emptied.
 */
export default function LengthFields({ fields, editZone }) {
  const { t } = useTranslation();
  const [errorsByLabel, setErrorsByLabel] = useState({});
  const error = fields.map(({ label }) => errorsByLabel[label]).find(Boolean);
  return (
    <>
      <Columns>
        {fields.map(({ label, valueMm, edit, isOptional, isAutomatic }) => (
          <CommitField
            key={label}
            label={label}
            unit={isAutomatic ? t('inside.automatic') : 'mm'}
            isNumeric
            readOnly={!edit}
            inputStyle={(!edit || isAutomatic) && styles.calculated}
            storedText={String(valueMm)}
            schema={createLengthSchema(t, { isOptional })}
            onErrorChange={(message) =>
              setErrorsByLabel((errors) => ({ ...errors, [label]: message }))
            }
            onCommit={(lengthMm) => editZone(edit, lengthMm)}
          />
        ))}
      </Columns>
      {error && (
        <AppText role="alert" variant="caption" color={COLORS.danger}>
          {error}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calculated: { color: COLORS.secondaryText } });
