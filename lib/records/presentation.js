import { z } from 'zod';
import { STYLE_CHOICES } from '../presentation/styles';

/** A key of STYLE_CHOICES[field], or null until the joiner chooses. */
function createChoiceSchema(field) {
  return z.enum(Object.keys(STYLE_CHOICES[field])).nullable().catch(null);
}

/** How a room is shown to the client. None of it reaches a part or a price. */
export const presentationSchema = z.object({
  roomId: z.string(),
  wall: createChoiceSchema('wall'),
  floor: createChoiceSchema('floor'),
  worktop: createChoiceSchema('worktop'),
  hasProps: z.coerce.boolean(),
  // The picture for the room's section of a quote.
  picturePath: z.string().nullable(),
  // The SHA-256 of the design and style that the picture shows. It is printed only while they match.
  pictureChecksum: z.string().nullable(),
});

/** A frozen quote's own copy of a room's picture. It outlives the room. */
export const quotePictureSchema = z.object({
  quoteId: z.string(),
  roomId: z.string(),
  picturePath: z.string(),
});
