import type { Member } from '../members/member';
import { endOfLocalDay, localInstant } from '../members/member-time';
import { daysBetween, weekdayOf } from '../time/dates';
import { HOUR, toIso } from '../time/instants';
import type {
  Medication,
  MedicationRevision,
  Prescription,
  Schedule,
} from './medication';

export const MISSED_AFTER = HOUR;

/** A dose that the schedule calls for. */
type Slot = {
  date: string;
  time: string;
  at: number;
  /** The revision that gives its name and amount. */
  revision: MedicationRevision;
};

export function scheduleOf(source: Schedule): Schedule {
  const { times, weekdays, everyDays, asNeeded, startDate } = source;
  return { times, weekdays, everyDays, asNeeded, startDate };
}

export function prescriptionOf(source: Prescription): Prescription {
  const { name, dose, instructions, endDate, active } = source;
  return { ...scheduleOf(source), name, dose, instructions, endDate, active };
}

export function timesOn(schedule: Schedule, date: string): string[] {
  const { times, weekdays, everyDays, startDate } = schedule;
  const isDue =
    date >= startDate &&
    (!weekdays || weekdays.includes(weekdayOf(date))) &&
    (!everyDays || daysBetween(startDate, date) % everyDays === 0);
  return isDue ? times : [];
}

/** The days and times that count on a date; none before it was entered. */
export function scheduleOn(
  { revisions }: Medication,
  date: string,
): Schedule | undefined {
  return revisions.findLast(({ scheduleFrom }) => scheduleFrom <= date);
}

export function revisionAt(
  { revisions }: Medication,
  instant: number,
): MedicationRevision {
  const at = toIso(instant);
  return revisions.findLast(({ changedAt }) => changedAt <= at) ?? revisions[0];
}

export function runsOn(
  { active, endDate }: Prescription,
  date: string,
): boolean {
  return active && (!endDate || date <= endDate);
}

/**
 * A new amount or a stop reaches every dose that somebody might still give as
 * due. Once a dose is missed, or its day is over, nothing changes it.
 */
export function lastChangeable(
  member: Member,
  { date, at }: { date: string; at: number },
): number {
  return Math.max(
    at,
    Math.min(at + MISSED_AFTER, endOfLocalDay(member, date)) - 1,
  );
}

export function slotsOn({
  medication,
  member,
  date,
}: {
  medication: Medication;
  member: Member;
  date: string;
}): Slot[] {
  const schedule = scheduleOn(medication, date);
  if (!schedule || medication.deletedAt) return [];
  return timesOn(schedule, date).flatMap((time) => {
    const at = localInstant(member, { date, time });
    const revision = revisionAt(
      medication,
      lastChangeable(member, { date, at }),
    );
    const isDue =
      runsOn(revisionAt(medication, at), date) && runsOn(revision, date);
    return isDue ? [{ date, time, at, revision }] : [];
  });
}
