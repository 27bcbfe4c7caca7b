import { z } from 'zod';
import { BOARD_FINISHES } from '../../constants/materials';
import { LANGUAGE_NAMES } from '../../constants/settings';
import { constructionDefaultsSchema } from '../furniture/schemas';
import { bandPricesSchema, decorSchema } from './decor';
import { centsSchema, currencySchema, paymentPlanSchema, pixAccountSchema } from './payment';
import { bandThicknessSchema } from './project';
import { defaultTermsSchema } from './quote';

// null is "no price"; 0 is free.
const priceSchema = centsSchema.nullable();

const sheetPriceSchema = z.object({
  thicknessMm: z.int().positive(),
  finish: z.enum(BOARD_FINISHES),
  priceCents: priceSchema,
  // Along the grain: the lengthMm of a layout's sheet, before trimming.
  sheetWidthMm: z.int().positive(),
  // Across the grain.
  sheetHeightMm: z.int().positive(),
});

export const settingsSchema = z.object({
  id: z.literal(1),
  workshopName: z.string(),
  logoPath: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
  currency: currencySchema,
  // null follows the phone.
  language: z.enum(Object.keys(LANGUAGE_NAMES)).nullable(),

  sheetPrices: z.array(sheetPriceSchema),
  decors: z.array(decorSchema),
  // Of every band that has no price in bandPrices or in its decor.
  bandPriceCentsPerM: priceSchema,
  bandPrices: z.partialRecord(z.enum(BOARD_FINISHES), bandPricesSchema).default({}),
  glassPriceCentsPerM2: priceSchema,
  mirrorPriceCentsPerM2: priceSchema,
  // By the keys of lib/pricing/hardwarePrices.js. A type without an entry has no price.
  hardwarePrices: z.record(z.string(), centsSchema).default({}),

  kerfMm: z.int().nonnegative(),
  // Cut off each edge of a sheet.
  trimMm: z.int().nonnegative(),
  // Copied into each new project.
  frontBandThicknessMm: bandThicknessSchema,
  otherBandThicknessMm: bandThicknessSchema,
  // Added to each banded edge, and trimmed off after gluing.
  bandOverlengthMm: z.int().nonnegative(),
  standardThicknesses: z.array(z.int().positive()).default([15, 18]),
  // Copied into each new module.
  constructionDefaults: constructionDefaultsSchema.prefault({}),

  defaultMarginPct: z.number().nonnegative(),
  defaultTerms: defaultTermsSchema.prefault({}),
  defaultPaymentPlan: paymentPlanSchema.nullable().default(null),
  // One on each line. Every draft prints them as they are now.
  clauses: z.string().nullable(),
  pixAccount: pixAccountSchema.nullable().default(null),
  nextQuoteNumber: z.int().positive(),
  nextReceiptNumber: z.int().positive(),

  defaultLeadMin: z.int().nonnegative(),
  lastBackupAt: z.iso.datetime().nullable(),

  // The JSON fields that failed validation, and so hold their defaults.
  damagedFields: z.array(z.string()),
});

// The times of the first and the latest runTransaction that changed a row; null before the first.
export const changeTimesSchema = z.object({
  id: z.literal(1),
  firstChangedAt: z.iso.datetime().nullable(),
  lastChangedAt: z.iso.datetime().nullable(),
});
