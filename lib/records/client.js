import { z } from 'zod';

export const clientSchema = z.object({
  id: z.string(),
  name: z.string(),
  // As typed: it may hold several numbers, or none.
  phone: z.string().nullable(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  // As typed, even with a wrong check digit.
  taxId: z.string().nullable(),
  notes: z.string().nullable(),
  // The folded name, city and phone. It also gives the sort order.
  searchText: z.string(),
  createdAt: z.iso.datetime(),
});
