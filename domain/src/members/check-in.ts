import { z } from 'zod';
import { idField, instantField, orNull } from '../input/fields';
import { storedSchema } from '../records/stored';

/** The relative's own "I'm fine", or a caregiver's "I spoke to them". */
export const checkInSchema = storedSchema.extend({
  memberId: z.string(),
  kind: z.enum(['fine', 'spokeTo']),
  recordedBy: z.string(),
  recordedAt: z.string(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInInput = z.object({
  memberId: idField,
  recordedAt: orNull(instantField),
});
