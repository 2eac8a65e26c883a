import { groupBy } from '../lists';
import type { Member } from '../members/member';
import { localDate } from '../members/member-time';
import { datesFrom, shiftDate } from '../time/dates';
import type { Dose } from './dose-entry';
import { dosesBetween, type DoseRecords } from './doses';

export type DoseCounts = Record<Dose['status'], number> & {
  /** Scheduled doses whose outcome is known: all but the pending ones. */
  settled: number;
  /** The percentage of those that were taken; null while there are none. */
  share: number | null;
  asNeeded: number;
};

export function countDoses(doses: Dose[]): DoseCounts {
  const counts = { pending: 0, taken: 0, skipped: 0, missed: 0, asNeeded: 0 };
  for (const { asNeeded, status } of doses) {
    counts[asNeeded ? 'asNeeded' : status] += 1;
  }
  const settled = counts.taken + counts.skipped + counts.missed;
  // Rounded down, so that 100% always means every dose.
  const share = settled ? Math.floor((counts.taken * 100) / settled) : null;
  return { ...counts, settled, share };
}

export type DoseHistory = {
  /** Oldest first, ending with the relative's today. */
  days: { date: string; doses: Dose[] }[];
  counts: DoseCounts;
};

export function doseHistory({
  days,
  ...course
}: {
  records: DoseRecords;
  member: Member;
  medicationId?: string;
  days: number;
  now: number;
}): DoseHistory {
  const to = localDate(course.member, course.now);
  const from = shiftDate(to, 1 - days);
  const doses = dosesBetween({ ...course, from, to });
  const byDate = groupBy(doses, ({ date }) => date);
  return {
    days: datesFrom(from, to).map((date) => ({
      date,
      doses: byDate.get(date) ?? [],
    })),
    counts: countDoses(doses),
  };
}
