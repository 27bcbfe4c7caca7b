import { z } from 'zod';
import { PROJECT_STATUSES } from '../../constants/statuses';

export const projectSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  name: z.string(),
  status: z.enum(PROJECT_STATUSES),
  // The folded name.
  searchText: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
