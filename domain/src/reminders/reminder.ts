import { z } from 'zod';
import { idField, instantField, orNull, textField } from '../input/fields';
import { limits } from '../input/limits';
import { storedSchema } from '../records/stored';

export const reminderSchema = storedSchema.extend({
  toMemberId: z.string(),
  fromUserId: z.string(),
  text: z.string(),
  sendAt: z.string(),
  status: z.enum(['scheduled', 'sent', 'failed', 'cancelled']),
  /** Receipts from the recipient's phone. */
  receivedAt: z.string().nullable(),
  seenAt: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderInput = z.object({
  toMemberId: idField,
  text: textField(limits.reminderText),
  /** Now, if left out. */
  sendAt: orNull(instantField),
});
