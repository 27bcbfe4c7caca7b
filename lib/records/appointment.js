import { z } from 'zod';

export const appointmentSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  projectId: z.string().nullable(),
  type: z.enum(['delivery', 'visit', 'measuring']),
  startsAt: z.iso.datetime(),
  // The reminder is due this many minutes before startsAt.
  leadMin: z.int().nonnegative(),
  // null while no reminder is scheduled.
  notificationId: z.string().nullable(),
  done: z.literal([0, 1]),
});
