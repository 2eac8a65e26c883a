import type { z } from 'zod';
import { alertSchema } from '../alerts/alert';
import { eventSchema } from '../calendar/calendar-event';
import { measurementSchema } from '../measurements/measurement';
import { doseEntrySchema } from '../medication/dose-entry';
import { medicationSchema } from '../medication/medication';
import { absenceSchema } from '../members/absence';
import { checkInSchema } from '../members/check-in';
import { memberSchema } from '../members/member';
import { noteSchema } from '../notes/note';
import { reminderSchema } from '../reminders/reminder';
import { completionSchema, taskSchema } from '../tasks/task';

/** Every kind of record that a circle keeps in step between phones. */
export const recordSchemas = {
  members: memberSchema,
  absences: absenceSchema,
  checkIns: checkInSchema,
  medications: medicationSchema,
  doses: doseEntrySchema,
  measurements: measurementSchema,
  tasks: taskSchema,
  completions: completionSchema,
  notes: noteSchema,
  reminders: reminderSchema,
  events: eventSchema,
  alerts: alertSchema,
};

export type Kind = keyof typeof recordSchemas;
export const kinds = Object.keys(recordSchemas) as Kind[];

export type RecordOf<K extends Kind> = z.infer<(typeof recordSchemas)[K]>;

/** A circle's records, by kind and id. */
export type CircleRecords = { [K in Kind]: Record<string, RecordOf<K>> };

/** A record as it stands at a version; null means that it was deleted. */
export type Change<Of extends Kind = Kind> = {
  [K in Of]: {
    kind: K;
    id: string;
    version: number;
    record: RecordOf<K> | null;
  };
}[Of];
