import type { z } from 'zod';
import type { alertInput } from '../alerts/alert';
import type { eventInput } from '../calendar/calendar-event';
import type { measurementInput } from '../measurements/measurement';
import type { doseEntryInput } from '../medication/dose-entry';
import type { medicationInput } from '../medication/medication';
import type { absenceInput } from '../members/absence';
import type { checkInInput } from '../members/check-in';
import type { memberInput } from '../members/member';
import type { noteInput } from '../notes/note';
import type { reminderInput } from '../reminders/reminder';
import {
  completionKey,
  type completionInput,
  type taskInput,
} from '../tasks/task';
import type { Kind } from './kinds';

type Inputs = {
  members: typeof memberInput;
  absences: typeof absenceInput;
  checkIns: typeof checkInInput;
  medications: typeof medicationInput;
  doses: typeof doseEntryInput;
  measurements: typeof measurementInput;
  tasks: typeof taskInput;
  completions: typeof completionInput;
  notes: typeof noteInput;
  reminders: typeof reminderInput;
  events: typeof eventInput;
  alerts: typeof alertInput;
};

export type BodyOf<K extends Kind> = z.input<Inputs[K]>;

/** States the wanted result, so sending it twice changes nothing. */
export type Write<K extends Kind = Kind, Body = BodyOf<K>> =
  | { method: 'PUT'; kind: K; id: string; body: Body }
  | { method: 'DELETE'; kind: K; id: string };

/** The part of a route that names a kind. */
export function kindPath(kind: Kind): string {
  return kind === 'checkIns' ? 'check-ins' : kind;
}

export function writePath(
  circleId: string,
  { kind, id }: { kind: Kind; id: string },
): string {
  if (kind !== 'completions') {
    return `/circles/${circleId}/${kindPath(kind)}/${encodeURIComponent(id)}`;
  }
  const { taskId, date } = completionKey(id);
  return `/circles/${circleId}/tasks/${taskId}/completions/${date}`;
}
