import { compareText, groupBy } from '../lists';
import type { Measurement } from '../measurements/measurement';
import {
  latestOfEachType,
  readingsOf,
  trendOf,
  type Trend,
} from '../measurements/trend';
import {
  countDoses,
  doseHistory,
  type DoseCounts,
} from '../medication/history';
import type { Medication } from '../medication/medication';
import {
  medicationChanges,
  medicationsOf,
  medicationState,
  type MedicationChange,
} from '../medication/medication-list';
import type { Absence } from '../members/absence';
import type { Member } from '../members/member';
import { localDate, localInstant } from '../members/member-time';
import { HISTORY_DAYS } from '../records/cache-window';
import type { CircleRecords } from '../records/kinds';
import { shiftDate } from '../time/dates';
import { toIso } from '../time/instants';

export type SummaryMedicine = {
  medication: Medication;
  counts: DoseCounts;
  /** When the last dose that was taken was due, or taken if as needed. */
  lastTaken: string | null;
};

/** What a doctor asks for, from the days that a phone keeps. */
export type CareSummary = {
  from: string;
  to: string;
  current: SummaryMedicine[];
  /** Stopped, finished or deleted, with a dose in these days. */
  former: SummaryMedicine[];
  /** Newest first. */
  changes: MedicationChange[];
  counts: DoseCounts;
  absences: Absence[];
  /** Each type ever measured; its latest reading may be older than the trend. */
  readings: { latest: Measurement; trend: Trend }[];
};

/** Entering a medicine that has long been taken changes no treatment. */
function recentChanges(
  medication: Medication,
  from: string,
  since: string,
): MedicationChange[] {
  return medicationChanges(medication).filter(
    ({ aspects, after }) =>
      after.changedAt >= since &&
      !(aspects.includes('added') && after.startDate < from),
  );
}

export function careSummary({
  records,
  member,
  now,
}: {
  records: CircleRecords;
  member: Member;
  now: number;
}): CareSummary {
  const to = localDate(member, now);
  const from = shiftDate(to, 1 - HISTORY_DAYS);
  const since = toIso(localInstant(member, { date: from, time: '00:00' }));

  const { days, counts } = doseHistory({
    records,
    member,
    days: HISTORY_DAYS,
    now,
  });
  const doses = groupBy(
    days.flatMap((day) => day.doses),
    ({ medicationId }) => medicationId,
  );
  const counted = (medication: Medication): SummaryMedicine => ({
    medication,
    counts: countDoses(doses.get(medication.id) ?? []),
    lastTaken:
      doses.get(medication.id)?.findLast(({ status }) => status === 'taken')
        ?.scheduledAt ?? null,
  });
  const listed = medicationsOf(records, member.id);
  const current = listed.filter(
    (medication) => medicationState(medication, to) === 'current',
  );
  const readings = readingsOf(records.measurements, member.id);

  return {
    from,
    to,
    current: current.map(counted),
    former: Object.values(records.medications)
      .filter(
        (medication) =>
          doses.has(medication.id) && !current.includes(medication),
      )
      .map(counted),
    changes: listed
      .flatMap((medication) => recentChanges(medication, from, since))
      .sort((a, b) => compareText(b.after.changedAt, a.after.changedAt)),
    counts,
    absences: Object.values(records.absences)
      .filter(
        (absence) =>
          absence.memberId === member.id &&
          absence.from <= toIso(now) &&
          (absence.to ?? since) >= since,
      )
      .sort((a, b) => compareText(a.from, b.from)),
    readings: latestOfEachType(readings).map((latest) => ({
      latest,
      trend: trendOf({
        readings,
        member,
        type: latest.type,
        dayCount: HISTORY_DAYS,
        to,
      }),
    })),
  };
}
