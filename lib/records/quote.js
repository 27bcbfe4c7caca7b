import { z } from 'zod';
import { BOARD_FINISHES, GLAZING_FINISHES } from '../../constants/materials';
import { QUOTE_STATUSES } from '../../constants/quoteStatuses';
import { CURRENCY_SYMBOLS } from '../../constants/settings';
import { frontViewSchema } from '../drawing/frontView';
import { rectSchema } from '../drawing/shapes';

const centsSchema = z.int().nonnegative();
const textsSchema = z.array(z.string());

export const defaultTermsSchema = z.object({
  paymentTerms: z.string().nullable().default(null),
  validityDays: z.int().positive().default(10),
  notes: z.string().nullable().default(null),
});

// The dates are calendar days (YYYY-MM-DD), so they do not move with the phone's time zone.
export const termsSchema = defaultTermsSchema.extend({
  startDate: z.iso.date().nullable().default(null),
  deliveryDate: z.iso.date().nullable().default(null),
});

const costLineSchema = z.object({
  priceCents: centsSchema.nullable(),
  costCents: centsSchema.nullable(),
});

// A copy, so that renaming the decor leaves the quote as it was issued.
const frozenDecorSchema = z
  .object({ id: z.string().nullable(), name: z.string().nullable() })
  .nullable();

const bandSchema = z.object({
  finish: z.enum(BOARD_FINISHES),
  decor: frozenDecorSchema,
  thicknessMm: z.number(),
  widthMm: z.int(),
  lengthMm: z.int(),
});

const materialLineSchema = z.discriminatedUnion('priceType', [
  costLineSchema.extend({
    priceType: z.literal('sheet'),
    thicknessMm: z.int(),
    finish: z.enum(BOARD_FINISHES),
    decor: frozenDecorSchema,
    fallbackThicknessMm: z.int().nullable(),
    sheetCount: z.int(),
  }),
  costLineSchema.extend({
    priceType: z.literal('banding'),
    lengthMm: z.int(),
    bands: z.array(bandSchema),
  }),
  costLineSchema.extend({
    priceType: z.literal('glazing'),
    finish: z.enum(GLAZING_FINISHES),
    areaMm2: z.int(),
  }),
]);

const partySchema = z.object({ name: z.string(), contacts: textsSchema });

const clientDocumentSchema = z.object({
  locale: z.string(),
  labels: z.record(z.string(), z.string()),
  title: z.string(),
  dates: textsSchema,
  workshop: partySchema,
  client: partySchema,
  projectName: z.string(),
  drawings: z.array(
    frontViewSchema.extend({
      title: z.string(),
      moduleRects: z.array(rectSchema.extend({ number: z.int() })).min(1),
    }),
  ),
  furniture: z.array(
    z.object({
      number: z.int(),
      name: z.string(),
      contents: z.string(),
      size: z.string(),
      finishes: textsSchema,
    }),
  ),
  priceLines: z.array(z.object({ label: z.string(), detail: z.string(), amount: z.string() })),
  total: z.string(),
  terms: z.array(z.object({ label: z.string(), text: z.string() })),
});

export const quoteSnapshotSchema = z.object({
  currency: z.enum(Object.keys(CURRENCY_SYMBOLS)),
  materialLines: z.array(materialLineSchema),
  clientDocument: clientDocumentSchema,
});

export const quoteAmountsSchema = z.object({
  materialCents: centsSchema,
  labourCents: centsSchema,
  hardwareCents: centsSchema,
  // The typed hardware cost; null uses the calculated one.
  hardwareOverrideCents: centsSchema.nullable(),
  marginPct: z.number().nonnegative(),
  totalCents: centsSchema,
});

/** The calculated amounts are stored on freezing. Those of a draft come from priceQuote. */
export const quoteSchema = quoteAmountsSchema.extend({
  id: z.string(),
  projectId: z.string(),
  // Unique on the phone, and never reused.
  number: z.int().positive(),
  status: z.enum(QUOTE_STATUSES),
  terms: termsSchema,
  // termsJson failed validation, so terms holds the defaults.
  hasDamagedTerms: z.boolean(),
  // null for a draft, and for a frozen quote whose snapshotJson failed validation.
  snapshot: quoteSnapshotSchema.nullable(),
  pdfPath: z.string().nullable(),
  // A frozen quote's own copy of the workshop's logo.
  logoPath: z.string().nullable(),
  frozenAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
