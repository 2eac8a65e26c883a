import { z } from 'zod';
import { idField, instantField, orNull, textField } from '../input/fields';
import { limits } from '../input/limits';
import { redatedField, storedSchema } from '../records/stored';

export const noteSchema = storedSchema.extend({
  /** Null for a note about the whole circle. */
  memberId: z.string().nullable(),
  authorId: z.string(),
  text: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  redated: redatedField,
});
export type Note = z.infer<typeof noteSchema>;

export const noteInput = z.object({
  text: textField(limits.longText),
  memberId: orNull(idField),
  /** The time of the action, which decides which edit wins. */
  updatedAt: orNull(instantField),
});
