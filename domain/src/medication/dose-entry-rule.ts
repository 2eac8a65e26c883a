import { invalid, movedOn } from '../input/refusal';
import type { Member } from '../members/member';
import { localDate, localInstant } from '../members/member-time';
import {
  alreadyHas,
  requireMember,
  type RecordRule,
} from '../records/record-rule';
import { actionTime, DAY, HOUR, toIso } from '../time/instants';
import {
  doseEntryInput,
  type DoseEntry,
  type DoseEntryInput,
} from './dose-entry';
import type { Medication, MedicationRevision } from './medication';
import {
  lastChangeable,
  revisionAt,
  runsOn,
  scheduleOn,
  slotsOn,
  timesOn,
} from './schedule';

export const ASK_IF_EARLIER_THAN = 2 * HOUR;
export const EARLIEST_RECORDING = 12 * HOUR;
export const LATEST_RECORDING = 7 * DAY;

export function recordingTiming(
  scheduledAt: number,
  now: number,
): 'tooEarly' | 'early' | 'fine' | 'tooLate' {
  if (scheduledAt - now > EARLIEST_RECORDING) return 'tooEarly';
  if (scheduledAt - now > ASK_IF_EARLIER_THAN) return 'early';
  return now - scheduledAt > LATEST_RECORDING ? 'tooLate' : 'fine';
}

type Recording = {
  input: DoseEntryInput;
  medication: Medication;
  member: Member;
  actedAt: number;
  now: number;
};

type Placement = {
  date: string;
  time: string | null;
  givenAt?: string;
  /** What an up-to-date phone showed at the time of the action. */
  revision: MedicationRevision;
  /** What the plan gives for this dose now; undefined if it has no such dose. */
  planned: MedicationRevision | undefined;
};

function requireTimely(scheduledAt: number, actedAt: number): void {
  const timing = recordingTiming(scheduledAt, actedAt);
  if (timing === 'tooEarly') {
    throw invalid('time', timing, {
      en: "A dose can't be recorded more than 12 hours early.",
      es: 'No se puede anotar una toma con más de 12 horas de antelación.',
    });
  }
  if (timing === 'tooLate') {
    throw invalid('date', timing, {
      en: "A dose can't be recorded more than 7 days late.",
      es: 'No se puede anotar una toma con más de 7 días de retraso.',
    });
  }
}

/** An as-needed dose was given when it was recorded, unless an earlier time is named. */
function whenGiven({
  input: { date, time },
  member,
  actedAt,
}: Recording): number {
  if (time === null) return actedAt;
  const named = localInstant(member, { date, time });
  requireTimely(named, actedAt);
  return Math.min(named, actedAt);
}

function placeAsNeeded(recording: Recording): Placement {
  const { input, medication, member, actedAt, now } = recording;
  if (input.status === 'skipped') {
    throw invalid('status', 'nothingToSkip', {
      en: "A medicine taken as needed can't be skipped.",
      es: 'Un medicamento a demanda no se puede omitir.',
    });
  }
  const at = whenGiven(recording);
  const date = localDate(member, at);
  const revision = revisionAt(medication, at);
  const isPlanned =
    !medication.deletedAt &&
    runsOn(revision, date) &&
    (scheduleOn(medication, date) ?? revision).asNeeded;
  const planned = isPlanned ? revisionAt(medication, now) : undefined;
  const givenAt = at < actedAt ? toIso(at) : undefined;
  return { date, time: null, givenAt, revision, planned };
}

/** Any dose that a phone could once have shown is accepted. */
function place(recording: Recording): Placement {
  const { input, medication, member, actedAt } = recording;
  const { date, time } = input;
  const { revisions } = medication;
  const wasScheduled =
    time !== null &&
    date >= revisions[0].scheduleFrom &&
    revisions.some((revision) => runsOn(revision, date)) &&
    revisions.some((revision) => timesOn(revision, date).includes(time));

  if (wasScheduled) {
    const at = localInstant(member, { date, time });
    requireTimely(at, actedAt);
    const slots = slotsOn({ medication, member, date });
    const latest = lastChangeable(member, { date, at });
    const revision = revisionAt(medication, Math.min(actedAt, latest));
    const planned = slots.find((slot) => slot.time === time)?.revision;
    return { date, time, revision, planned };
  }
  const mayBeAsNeeded =
    time === null
      ? revisions.some(({ asNeeded }) => asNeeded)
      : revisionAt(medication, actedAt).asNeeded;
  if (mayBeAsNeeded) return placeAsNeeded(recording);
  throw invalid('time', 'noSuchDose', {
    en: 'This medicine has no dose at that time.',
    es: 'Este medicamento no tiene ninguna toma a esa hora.',
  });
}

/** An undo stands with the entry that it cancels, once that has arrived. */
function placeUndo(
  { input, medication, actedAt }: Recording,
  cancelled: DoseEntry | undefined,
): Placement {
  const isForOther = cancelled && cancelled.medicationId !== medication.id;
  if (!input.replaces || isForOther) {
    throw invalid('replaces', 'nothingToUndo', {
      en: 'Name the entry to undo.',
      es: 'Indica qué anotación se deshace.',
    });
  }
  const { date, time } = cancelled ?? input;
  const revision = revisionAt(medication, actedAt);
  return { date, time, revision, planned: revision };
}

/** An undo and an as-needed entry are stored under a date that the rule works out. */
function isResent(entry: DoseEntry, input: DoseEntryInput): boolean {
  const { medicationId, status, date, time, replaces } = input;
  if (!alreadyHas(entry, { medicationId, status })) return false;
  if (status === 'undone') return [entry.replaces, entry.id].includes(replaces);
  return entry.time === null || alreadyHas(entry, { date, time });
}

export const doseEntryRule: RecordRule<DoseEntry, DoseEntryInput> = {
  input: doseEntryInput,
  queued: true,
  needsReview: true,
  refersTo: ({ medicationId, replaces }) => [medicationId, replaces],
  lastDay: ({ date }) => date,
  actedAt: ({ recordedAt }) => recordedAt,

  put({ id, input, existing }, context) {
    const { records, userId, now } = context;
    const { medicationId, status, replaces, reason } = input;
    if (existing) {
      if (isResent(existing, input)) return existing;
      throw movedOn('entryExists', {
        en: "An entry can't be changed. Undo it and record the dose again.",
        es: 'Una anotación no se puede cambiar. Deshazla y anota la toma de nuevo.',
      });
    }
    const medication = records.medications[medicationId];
    if (!medication) {
      throw invalid('medicationId', 'unknownMedication', {
        en: 'This medicine is not in the circle.',
        es: 'Este medicamento no está en el círculo.',
      });
    }

    const { doses: _entries, ...otherKinds } = records;
    if (replaces && Object.values(otherKinds).some((all) => replaces in all)) {
      throw invalid('replaces', 'notAnEntry', {
        en: 'This is not an entry of a dose.',
        es: 'Esto no es una anotación de una toma.',
      });
    }

    const member = requireMember(context, medication.memberId, 'medicationId');
    const recordedAt = actionTime(input.recordedAt, now);
    const actedAt = Date.parse(recordedAt);
    const recording = { input, medication, member, actedAt, now };
    const { date, time, givenAt, revision, planned } =
      status === 'undone'
        ? placeUndo(recording, records.doses[replaces ?? ''])
        : place(recording);
    const dose = input.dose ?? revision.dose;
    const fits = planned && [planned.dose, revision.dose].includes(dose);
    return {
      medicationId,
      memberId: member.id,
      date,
      time,
      ...(givenAt && { givenAt }),
      status,
      name: input.name ?? revision.name,
      dose,
      reason,
      replaces: replaces === id ? null : replaces,
      mismatch: status !== 'undone' && !fits,
      recordedBy: userId,
      recordedAt,
    };
  },
};
