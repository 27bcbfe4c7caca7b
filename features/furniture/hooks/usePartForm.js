import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { hasRails } from '../../../lib/furniture/drawnParts';
import { isHeightAdjustable } from '../../../lib/furniture/partEdits';
import { EDGES, getMaxYMm } from '../../../lib/furniture/partGeometry';
import { LENGTH_RANGES, MAX_THICKNESS_MM } from '../../../lib/furniture/schemas';
import { partDecorSchema } from '../../../lib/records/decor';
import { createLengthSchema, createTextSchema } from '../../../utils/fieldSchemas';

const bandEdgesSchema = z
  .array(z.enum(EDGES))
  .transform((edges) => Object.fromEntries(EDGES.map((edge) => [edge, edges.includes(edge)])));

export function hasRailClearanceField(module, part) {
  return hasRails(module) && part.role !== 'custom';
}

function createFieldSchemas(t, module, part) {
  // A height is typed from the floor, and stored from the underside of the carcass.
  const createHeightSchema = (range) =>
    createLengthSchema(t, range).transform((heightMm) => heightMm - module.yMm);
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
    ...(part.role === 'custom' && {
      name: createTextSchema(t),
      plane: z.string().nullable(),
      xMm: createLengthSchema(t, { minMm: 0 }),
      yMm: createHeightSchema({ minMm: 0 }),
      zMm: createLengthSchema(t, { minMm: 0 }),
    }),
    ...(isHeightAdjustable(part) && {
      yMm: createHeightSchema({ minMm: module.yMm, maxMm: module.yMm + getMaxYMm(module, part) }),
    }),
    ...(hasRailClearanceField(module, part) && {
      railClearanceMm: createLengthSchema(t, LENGTH_RANGES.railClearanceMm),
    }),
  };
}

function getFieldValues(part, { moduleYMm, railClearanceMm }) {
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
    plane: part.type === 'custom' ? null : part.plane,
    xMm: String(part.xMm),
    yMm: String(moduleYMm + part.yMm),
    zMm: String(part.zMm),
    railClearanceMm: String(railClearanceMm ?? 0),
  };
}

/** Returns the form of a part, and its parsed values, which are undefined while a field is invalid. */
export default function usePartForm(module, part) {
  const { t } = useTranslation();
  const { yMm: moduleYMm, railClearanceMm } = module;
  const fieldSchemas = useMemo(() => createFieldSchemas(t, module, part), [t, module, part]);
  const fieldValues = useMemo(
    () => getFieldValues(part, { moduleYMm, railClearanceMm }),
    [part, moduleYMm, railClearanceMm],
  );
  const form = useSchemaForm(fieldSchemas, fieldValues);
  const { control, reset } = form;

  // A drag or an undo can change the part while its bottom sheet is open.
  useEffect(() => {
    reset(fieldValues, { keepDirtyValues: true });
  }, [reset, fieldValues]);

  const parsedValues = z.object(fieldSchemas).safeParse(useWatch({ control })).data;
  return { form, parsedValues };
}
