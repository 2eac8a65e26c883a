import { dequal } from 'dequal/lite';
import { foldText } from '../input/fields';
import { compareText } from '../lists';
import type { CircleRecords } from '../records/kinds';
import type { Medication, MedicationRevision } from './medication';
import { runsOn, scheduleOf } from './schedule';

type Medications = Pick<CircleRecords, 'medications'>;

/** A relative's medicines by name, without the deleted ones. */
export function medicationsOf(
  { medications }: Medications,
  memberId: string,
): Medication[] {
  return Object.values(medications)
    .filter((m) => m.memberId === memberId && !m.deletedAt)
    .sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
}

export function medicationState(
  medication: Medication,
  today: string,
): 'current' | 'stopped' | 'finished' {
  if (runsOn(medication, today)) return 'current';
  return medication.active ? 'finished' : 'stopped';
}

/** Another of the relative's medicines that has this name. */
export function namesake(
  records: Medications,
  { id, memberId, name }: Pick<Medication, 'id' | 'memberId' | 'name'>,
): Medication | undefined {
  return medicationsOf(records, memberId).find(
    (other) => other.id !== id && foldText(other.name) === foldText(name),
  );
}

export type ChangedAspect =
  | 'added'
  | 'stopped'
  | 'resumed'
  | 'name'
  | 'dose'
  | 'schedule'
  | 'instructions'
  | 'endDate';

export type MedicationChange = {
  aspects: ChangedAspect[];
  /** For the first revision, the same as `after`. */
  before: MedicationRevision;
  after: MedicationRevision;
};

function aspectsOf(
  before: MedicationRevision,
  after: MedicationRevision,
): ChangedAspect[] {
  const differs: [ChangedAspect, boolean][] = [
    ['added', before === after],
    ['stopped', before.active && !after.active],
    ['resumed', !before.active && after.active],
    ['name', before.name !== after.name],
    ['dose', before.dose !== after.dose],
    ['schedule', !dequal(scheduleOf(before), scheduleOf(after))],
    ['instructions', before.instructions !== after.instructions],
    ['endDate', before.endDate !== after.endDate],
  ];
  return differs.filter(([, changed]) => changed).map(([aspect]) => aspect);
}

/** Who changed what and when, newest first. */
export function medicationChanges({
  revisions,
}: Medication): MedicationChange[] {
  return revisions
    .map((after, index) => {
      const before = revisions[index - 1] ?? after;
      return { aspects: aspectsOf(before, after), before, after };
    })
    .reverse();
}
