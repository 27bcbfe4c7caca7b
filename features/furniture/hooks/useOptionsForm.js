import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { LENGTH_RANGES } from '../../../lib/furniture/schemas';
import { createLengthSchema } from '../../../utils/fieldSchemas';

// A width of 0 means no filler, and shows as an empty field.
const FILLER_OPTIONS = ['leftFillerMm', 'rightFillerMm'];

function createOptionSchema(t, name) {
  const range = LENGTH_RANGES[name];
  // The other options are chosen rather than typed, so they are always valid.
  if (!range) return z.any();
  if (FILLER_OPTIONS.includes(name)) {
    return createLengthSchema(t, { ...range, isOptional: true }).transform(
      (widthMm) => widthMm ?? 0,
    );
  }
  return createLengthSchema(t, range);
}

export function getFieldValue(value, name) {
  if (FILLER_OPTIONS.includes(name) && value === 0) return '';
  return name in LENGTH_RANGES ? String(value ?? '') : value;
}

/** Returns a form with one field for each construction option in values. */
export default function useOptionsForm(values) {
  const { t } = useTranslation();
  return useSchemaForm(
    mapValues(values, (_, name) => createOptionSchema(t, name)),
    mapValues(values, getFieldValue),
  );
}
