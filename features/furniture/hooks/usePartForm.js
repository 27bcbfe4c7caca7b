import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { isHeightAdjustable } from '../../../lib/furniture/partEdits';
import { EDGES, getMaxYMm } from '../../../lib/furniture/partGeometry';
import { LENGTH_RANGES, MAX_THICKNESS_MM } from '../../../lib/furniture/schemas';
import { partDecorSchema } from '../../../lib/records/decor';
import { createLengthSchema, createTextSchema } from '../../../utils/fieldSchemas';

const bandEdgesSchema = z
  .array(z.enum(EDGES))
  .transform((edges) => Object.fromEntries(EDGES.map((edge) => [edge, edges.includes(edge)])));

export function hasRailClearanceField(module, part) {
  return module.kind === 'spiceRack' && part.role !== 'custom';
}

function createFieldSchemas(t, module, part) {
  return {
    widthMm: createLengthSchema(t),
    heightMm: createLengthSchema(t),
    thicknessMm: createLengthSchema(t, { maxMm: MAX_THICKNESS_MM }),
    finish: z.string(),
    decor: partDecorSchema.nullable(),
    hasMirror: z.boolean(),
    isDoubled: z.boolean(),
    hingeCount: z.int().nullable(),
    grainLocked: z.boolean(),
    bandEdges: bandEdgesSchema,
    ...(part.role === 'custom' && { name: createTextSchema(t) }),
    ...(isHeightAdjustable(part) && {
      yMm: createLengthSchema(t, { minMm: 0, maxMm: getMaxYMm(module, part) }),
    }),
    ...(hasRailClearanceField(module, part) && {
      railClearanceMm: createLengthSchema(t, LENGTH_RANGES.railClearanceMm),
    }),
  };
}

function getFieldValues(part, railClearanceMm) {
  return {
    widthMm: String(part.widthMm ?? ''),
    heightMm: String(part.heightMm ?? ''),
    thicknessMm: String(part.thicknessMm),
    finish: part.finish,
    decor: part.decor,
    hasMirror: part.hasMirror,
    isDoubled: part.isDoubled,
    hingeCount: part.hingeCount,
    grainLocked: part.grainLocked,
    bandEdges: EDGES.filter((edge) => part.bandEdges[edge]),
    name: part.name ?? '',
    yMm: String(part.yMm),
    railClearanceMm: String(railClearanceMm ?? 0),
  };
}

/** Returns the form of a part, and its parsed values, which are undefined while a field is invalid. */
export default function usePartForm(module, part) {
  const { t } = useTranslation();
  const { railClearanceMm } = module;
  const fieldSchemas = useMemo(() => createFieldSchemas(t, module, part), [t, module, part]);
  const fieldValues = useMemo(() => getFieldValues(part, railClearanceMm), [part, railClearanceMm]);
  const form = useSchemaForm(fieldSchemas, fieldValues);
  const { control, reset } = form;

  // A drag or an undo can change the part while its sheet is open.
  useEffect(() => {
    reset(fieldValues, { keepDirtyValues: true });
  }, [reset, fieldValues]);

  const parsedValues = z.object(fieldSchemas).safeParse(useWatch({ control })).data;
  return { form, parsedValues };
}
