import { z } from 'zod';
import { storedSchema } from '../records/stored';

export const alertKinds = [
  'missedDose',
  'flaggedReading',
  'noActivity',
  'doseConflict',
  'doseMismatch',
] as const;
export type AlertKind = (typeof alertKinds)[number];

/** Only the server raises one. Its id spells its cause, so it can't repeat. */
export const alertSchema = storedSchema.extend({
  kind: z.enum(alertKinds),
  memberId: z.string(),
  /** The reading or the medicine, where it is about one. */
  subjectId: z.string().nullable(),
  /** The round or dose, in the relative's date and time. */
  date: z.string().nullable(),
  time: z.string().nullable(),
  raisedAt: z.string(),
  /** The user who said "I'm on it". */
  handledBy: z.string().nullable(),
  settledAt: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertInput = z.object({ handling: z.boolean() });
