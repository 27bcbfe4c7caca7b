import { z } from 'zod';
import { BOARD_FINISHES, GLAZING_FINISHES } from '../../constants/materials';
import { QUOTE_STATUSES } from '../../constants/statuses';
import { frontViewSchema } from '../drawing/frontView';
import { rectSchema } from '../drawing/shapes';
import { centsSchema, currencySchema, paymentPlanSchema } from './payment';

const textsSchema = z.array(z.string());

export const defaultTermsSchema = z.object({
  paymentTerms: z.string().nullable().default(null),
  validityDays: z.int().positive().default(10),
  notes: z.string().nullable().default(null),
  // The document prices material, hardware and labour. Otherwise it prices only the rooms.
  isItemised: z.boolean().default(true),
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

export const ITEM_UNITS = ['unit', 'metre', 'squareMetre', 'sheet', 'hour'];

/** Something charged that is not in the design, such as stone or freight. */
const quoteItemSchema = z.object({
  // Unique in its quote. The copy in a revision keeps it.
  id: z.string(),
  // null for an item of the whole project. Otherwise it leaves the quote with its room.
  roomId: z.string().nullable(),
  description: z.string(),
  // With at most three decimal places.
  quantity: z.number().positive(),
  unit: z.enum(ITEM_UNITS),
  unitCostCents: centsSchema,
  hasMargin: z.boolean(),
});

/** What a quote holds for one room of its project. */
const quoteRoomSchema = z.object({
  roomId: z.string(),
  name: z.string(),
  // A new room is part of a draft, but not of a frozen quote.
  isIncluded: z.boolean(),
  labourCents: centsSchema,
  // The typed hardware cost; null uses the calculated one.
  hardwareOverrideCents: centsSchema.nullable(),
  // How many pieces of hardware the room had when that cost was typed, or null if unknown.
  typedHardwareQty: z.int().nullable(),
});

/** The prices of calculatePrices. */
const pricesSchema = z.object({
  rooms: z.array(
    quoteRoomSchema
      .pick({ roomId: true, name: true, labourCents: true })
      .extend({ materialCents: centsSchema, hardwareCents: centsSchema, priceCents: centsSchema }),
  ),
  items: z.array(quoteItemSchema.extend({ costCents: centsSchema, priceCents: centsSchema })),
});

const partySchema = z.object({ name: z.string(), contacts: textsSchema });
const printedLinesSchema = z.array(
  z.object({ label: z.string(), detail: z.string(), amount: z.string() }),
);

const roomSectionSchema = z.object({
  roomId: z.string(),
  title: z.string(),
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
  priceLines: printedLinesSchema,
});

const clientDocumentSchema = z.object({
  locale: z.string(),
  labels: z.record(z.string(), z.string()),
  title: z.string(),
  dates: textsSchema,
  workshop: partySchema,
  client: partySchema,
  projectName: z.string(),
  rooms: z.array(roomSectionSchema),
  priceLines: printedLinesSchema,
  // The subtotal and the discount, or nothing.
  discountLines: printedLinesSchema,
  total: z.string(),
  paymentLines: printedLinesSchema,
  paymentNote: z.string().nullable(),
  pix: z.object({ title: z.string(), payee: z.string(), payload: z.string() }).nullable(),
  terms: z.array(z.object({ label: z.string(), text: z.string() })),
  clauses: textsSchema,
});

export const quoteSnapshotSchema = z.object({
  materialLines: z.array(materialLineSchema),
  prices: pricesSchema,
  clientDocument: clientDocumentSchema,
});

export const quoteAmountsSchema = z.object({
  // Costs, summed over the included rooms.
  materialCents: centsSchema,
  labourCents: centsSchema,
  hardwareCents: centsSchema,
  itemsCents: centsSchema,
  marginPct: z.number().nonnegative(),
  // null if discountCents was typed. Otherwise that is calculated from it.
  discountPct: z.number().min(0).max(100).nullable(),
  discountCents: centsSchema,
  totalCents: centsSchema,
});

/** The calculated amounts are stored on freezing. Those of a draft come from priceQuote. */
export const quoteSchema = quoteAmountsSchema.extend({
  id: z.string(),
  projectId: z.string(),
  // Unique on the phone, and never reused.
  number: z.int().positive(),
  status: z.enum(QUOTE_STATUSES),
  // Every room that the project has now. The snapshot keeps the rooms and items as issued.
  rooms: z.array(quoteRoomSchema),
  items: z.array(quoteItemSchema),
  // The printed reason for the discount.
  discountNote: z.string().nullable(),
  terms: termsSchema,
  // termsJson failed validation, so terms holds the defaults.
  hasDamagedTerms: z.boolean(),
  // It may be renegotiated after acceptance; the snapshot keeps the printed one.
  paymentPlan: paymentPlanSchema.nullable(),
  createdAt: z.iso.datetime(),

  // The remaining fields are null in a draft.
  frozenAt: z.iso.datetime().nullable(),
  currency: currencySchema.nullable(),
  expiresOn: z.iso.date().nullable(),
  // Also null if snapshotJson failed validation.
  snapshot: quoteSnapshotSchema.nullable(),
  // The result of summarizeDesign on freezing.
  designSummary: z.string().nullable(),
  pdfPath: z.string().nullable(),
  // The quote's own copy of the workshop's logo.
  logoPath: z.string().nullable(),
  // null unless accepted. Version 1 stored none, and such a job owes nothing until it gets a plan,
  // which sets this, or a payment.
  acceptedAt: z.iso.datetime().nullable(),
});

/** The last item that was saved under each description. searchText is that description, folded. */
export const rememberedItemSchema = quoteItemSchema
  .omit({ id: true, roomId: true, quantity: true })
  .extend({ searchText: z.string() });
