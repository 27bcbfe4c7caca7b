import { z } from 'zod';
import { BAND_THICKNESSES_MM } from '../../constants/materials';
import { PROJECT_STATUSES } from '../../constants/statuses';

export const bandThicknessSchema = z.literal(BAND_THICKNESSES_MM);

export const BAND_THICKNESS_FIELDS = ['frontBandThicknessMm', 'otherBandThicknessMm'];

export const projectSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  name: z.string(),
  status: z.enum(PROJECT_STATUSES),
  // The band on doors and drawer fronts, and on all other parts.
  frontBandThicknessMm: bandThicknessSchema,
  otherBandThicknessMm: bandThicknessSchema,
  // The folded name.
  searchText: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
