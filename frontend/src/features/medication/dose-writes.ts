import type { Dose, DoseEntry, Medication, Write } from '@family-care/domain';
import { newId } from '../../store';

type DoseWrite = Write<'doses'>;
type Body = Extract<DoseWrite, { method: 'PUT' }>['body'];

function entry(body: Body): DoseWrite {
  return { method: 'PUT', kind: 'doses', id: newId(), body };
}

/** Carries the name and amount on screen, in case they have since changed. */
export function recordingOf(
  { medicationId, date, time, name, dose, entryId }: Dose,
  status: 'taken' | 'skipped',
  reason?: string | null,
): DoseWrite {
  const seen = { name, dose, replaces: entryId };
  return entry({ medicationId, date, time, status, reason, ...seen });
}

export function asNeededRecordingOf(
  { id: medicationId, name, dose }: Medication,
  { date, lastSeen }: { date: string; lastSeen: Dose | undefined },
): DoseWrite {
  const seen = { name, dose, replaces: lastSeen?.entryId };
  return entry({ medicationId, date, status: 'taken', ...seen });
}

export function undoingOf({
  id,
  medicationId,
  date,
  time,
}: Pick<DoseEntry, 'id' | 'medicationId' | 'date' | 'time'>): DoseWrite {
  return entry({ medicationId, date, time, status: 'undone', replaces: id });
}
