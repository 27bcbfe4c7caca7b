import { z } from 'zod';

export const hardwarePricesSchema = z.record(z.string(), z.int().nonnegative());

export const defaultTermsSchema = z.object({
  paymentTerms: z.string().nullable().default(null),
  validityDays: z.int().positive().default(10),
  notes: z.string().nullable().default(null),
});

export const quoteSnapshotSchema = z.object({
  number: z.int(),
  workshopName: z.string(),
  clientName: z.string(),
  materialLines: z.array(z.looseObject({ sheetCount: z.int(), costCents: z.int().nullable() })),
  materialCents: z.int(),
  hardwareCents: z.int(),
  totalCents: z.int(),
  sellingLines: z.array(z.object({ type: z.string(), amountCents: z.int() })),
});
