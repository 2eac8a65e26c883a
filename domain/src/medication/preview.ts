import { Refusal } from '../input/refusal';
import { localDate } from '../members/member-time';
import { applyWrite, parseWrite } from '../records/apply-write';
import { withChanges } from '../records/changes';
import type { WriteContext } from '../records/record-rule';
import type { Dose } from './dose-entry';
import { nextRound, recentUse, takenAt } from './dose-timing';
import { dosesBetween } from './doses';
import type { Medication } from './medication';

const LONGEST_INTERVAL = 366;

export type MedicationPreview = {
  medication: Medication;
  /** Its days or times differ from today's, and start tomorrow. */
  startsTomorrow: boolean;
  lastTakenAt: number | undefined;
  nextAt: number | undefined;
  /** For a new medicine, today's doses whose time has passed. */
  passed: Dose[];
};

/** What saving a medicine's form would do; undefined while it would be refused. */
export function previewMedication(
  { id, body }: { id: string; body: unknown },
  context: WriteContext,
): MedicationPreview | undefined {
  let outcome;
  try {
    const write = parseWrite({ method: 'PUT', kind: 'medications', id, body });
    outcome = applyWrite(write, context);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
  const { now } = context;
  const medication = outcome.record;
  const member = medication && context.records.members[medication.memberId];
  if (!medication || !member) return undefined;

  const records = withChanges(context.records, outcome.changes);
  const course = { records, member, medicationId: id, now };
  const today = localDate(member, now);
  const { last } = recentUse(course);
  const isNew = !context.records.medications[id];
  const passed = dosesBetween({ ...course, from: today, to: today }).filter(
    ({ predatesMedicine }) => isNew && predatesMedicine,
  );
  return {
    medication,
    startsTomorrow: (medication.revisions.at(-1)?.scheduleFrom ?? '') > today,
    lastTakenAt: last && takenAt(last),
    nextAt: nextRound(course, LONGEST_INTERVAL)?.at,
    passed,
  };
}
