import { z } from 'zod';
import { CURRENCY_SYMBOLS } from '../../constants/settings';
import { PIX_KEY_TYPES } from '../payments/pix';

export const DUE_EVENTS = ['approval', 'delivery'];
export const PAYMENT_METHODS = ['pix', 'cash', 'card', 'transfer', 'boleto', 'cheque'];

export const centsSchema = z.int().nonnegative();
export const currencySchema = z.enum(Object.keys(CURRENCY_SYMBOLS));

const anchorSchema = z.union([z.enum(DUE_EVENTS), z.iso.date()]);

/** A deposit, and equal instalments of the rest. */
export const paymentPlanSchema = z.object({
  // null if the deposit is the amount depositCents.
  depositPct: z.number().min(0).max(100).nullable(),
  depositCents: centsSchema,
  // When the deposit and each instalment is due. 'nextMonth' is a month after the previous one.
  dues: z
    .tuple([anchorSchema], z.union([anchorSchema, z.literal('nextMonth')]))
    .refine((dues) => dues.length > 1),
});

/** A frozen quote's plan, resolved so that SQL can find what is overdue. */
export const instalmentSchema = z.object({
  quoteId: z.string(),
  // The index in the plan's dues. A due of no amount has no record.
  sortIndex: z.int().nonnegative(),
  amountCents: z.int().positive(),
  anchor: anchorSchema,
  offsetDays: z.int().nonnegative(),
});

/** A payment is never edited, so that its receipt stays true. */
export const paymentSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  amountCents: z.int().positive(),
  currency: currencySchema,
  paidOn: z.iso.date(),
  method: z.enum(PAYMENT_METHODS),
  // Unique on the phone, and never reused.
  receiptNumber: z.int().positive(),
  // null until the receipt is first shared.
  receiptPath: z.string().nullable(),
});

export const pixAccountSchema = z.object({
  keyType: z.enum(PIX_KEY_TYPES),
  // A result of parsePixKey.
  pixKey: z.string(),
  payeeName: z.string(),
  city: z.string(),
});
