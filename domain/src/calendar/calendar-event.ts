import { z } from 'zod';
import {
  dateField,
  idField,
  instantField,
  keptIfAbsent,
  orNull,
  textField,
  versionField,
} from '../input/fields';
import { limits } from '../input/limits';
import { storedSchema } from '../records/stored';

export const eventKinds = [
  'appointment',
  'professionalVisit',
  'event',
  'annotation',
] as const;
export type EventKind = (typeof eventKinds)[number];

export const eventSchema = storedSchema.extend({
  memberId: z.string().nullable(),
  kind: z.enum(eventKinds),
  title: z.string(),
  /** An instant, or a date for annotations and all-day events. */
  start: z.string(),
  end: z.string().nullable(),
  location: z.string().nullable(),
  /** The member who goes along. */
  companionId: z.string().nullable(),
  /** Set on the read-only visit of a confirmed request. */
  bookingId: z.string().nullable(),
  createdBy: z.string(),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

const dateOrInstantField = z.union([dateField, instantField]);

export const eventInput = z.object({
  kind: z.enum(eventKinds),
  title: textField(limits.title),
  start: dateOrInstantField,
  end: orNull(dateOrInstantField),
  location: orNull(textField(limits.shortText)),
  memberId: orNull(idField),
  companionId: keptIfAbsent(idField),
  version: versionField.optional(),
});

export function isAllDay({ start }: { start: string }): boolean {
  return !start.includes('T');
}
