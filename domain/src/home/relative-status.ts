import { silenceOf } from '../alerts/silence';
import { isFlagged } from '../measurements/flags';
import type { Measurement } from '../measurements/measurement';
import type { Dose } from '../medication/dose-entry';
import { nextRound } from '../medication/dose-timing';
import { countDoses, type DoseCounts } from '../medication/history';
import {
  currentRounds,
  dosesAround,
  isStillToCome,
  roundsOf,
  type Round,
} from '../medication/rounds';
import { MISSED_AFTER } from '../medication/schedule';
import type { Absence } from '../members/absence';
import type { Member } from '../members/member';
import { localDate } from '../members/member-time';
import { absenceAt } from '../members/pauses';
import { latestReadings } from '../records/cache-window';
import type { CircleRecords } from '../records/kinds';
import { DAY, MINUTE } from '../time/instants';

/** Something that needs a person. The kinds are those of the alerts. */
export type Concern =
  | { kind: 'doseConflict' | 'doseMismatch'; doses: Dose[] }
  | { kind: 'noActivity'; since: number }
  | { kind: 'missedDose'; rounds: Round[] }
  | { kind: 'flaggedReading'; readings: Measurement[] };

const worstToLeast: Concern['kind'][] = [
  'doseConflict',
  'noActivity',
  'missedDose',
  'flaggedReading',
  'doseMismatch',
];

const DAYS_TO_LOOK_AHEAD = 31;

/** Long enough to see that a round was recorded, and to undo it. */
const KEEPS_PLACE_FOR = 2 * MINUTE;

export type RelativeStatus = {
  /** Worst first. */
  flags: Concern[];
  today: DoseCounts;
  /** The rounds in their hour, recorded or not. */
  atHand: Round[];
  /** One of those is open, or was until a moment ago. */
  isAtRound: boolean;
  /** The first open round that isn't missed. */
  next: Round | undefined;
  absence: Absence | undefined;
};

type Subject = { records: CircleRecords; member: Member; now: number };

function isWithinDay(instant: string | null, now: number): boolean {
  return instant !== null && now - Date.parse(instant) < DAY;
}

function concernsOf(
  subject: Subject,
  doses: Dose[],
  rounds: Round[],
): Concern[] {
  const { records, member, now } = subject;
  const lately = doses.filter(({ recordedAt }) => isWithinDay(recordedAt, now));
  const conflicts = lately.filter(({ conflict }) => conflict);
  const mismatches = lately.filter(({ mismatch }) => mismatch);
  const missed = rounds.filter(({ state }) => state === 'missed');
  const readings = latestReadings(
    Object.values(records.measurements).filter(
      ({ memberId, takenAt }) =>
        memberId === member.id && isWithinDay(takenAt, now),
    ),
  ).filter((reading) => isFlagged(reading, member.ownLimits));
  const silence = silenceOf(subject);

  const flags: (Concern | false)[] = [
    conflicts.length > 0 && { kind: 'doseConflict', doses: conflicts },
    silence !== null && { kind: 'noActivity', since: silence.since },
    missed.length > 0 && { kind: 'missedDose', rounds: missed },
    readings.length > 0 && { kind: 'flaggedReading', readings },
    mismatches.length > 0 && { kind: 'doseMismatch', doses: mismatches },
  ];
  return flags.filter((flag) => flag !== false);
}

/** The answer to "is she all right?". */
export function relativeStatus(subject: Subject): RelativeStatus {
  const { records, member, now } = subject;
  const today = localDate(member, now);
  const doses = dosesAround(subject);
  const rounds = currentRounds(subject, doses);
  const atHand = rounds.filter(
    ({ at }) => at <= now && now < at + MISSED_AFTER,
  );
  const holdsPlace = ({ recordedAt }: Dose): boolean =>
    recordedAt === null || now - Date.parse(recordedAt) < KEEPS_PLACE_FOR;
  return {
    flags: concernsOf(subject, doses, rounds),
    today: countDoses(doses.filter(({ date }) => date === today)),
    atHand,
    isAtRound: atHand.some((round) => round.doses.some(holdsPlace)),
    next:
      roundsOf(doses, now).find(isStillToCome) ??
      nextRound(subject, DAYS_TO_LOOK_AHEAD),
    absence: absenceAt({ ...records, memberId: member.id, now }),
  };
}

function rankOf({ flags: [worst], isAtRound }: RelativeStatus): number {
  if (worst) return worstToLeast.indexOf(worst.kind);
  return worstToLeast.length + (isAtRound ? 0 : 1);
}

/** Sorts flagged relatives first, then those with a round due. Recording it doesn't move them at once. */
export function worstFirst(a: RelativeStatus, b: RelativeStatus): number {
  return rankOf(a) - rankOf(b);
}

/** The status in one word. Data that may be out of date is never `calm`. */
export function verdictOf(
  { flags, absence, next }: RelativeStatus,
  isStale: boolean,
): 'flagged' | 'stale' | 'away' | 'due' | 'calm' {
  if (flags.length > 0) return 'flagged';
  if (isStale) return 'stale';
  if (absence) return 'away';
  return next?.state === 'due' ? 'due' : 'calm';
}
