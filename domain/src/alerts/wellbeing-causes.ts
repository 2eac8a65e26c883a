import { isFlagged } from '../measurements/flags';
import type { Member } from '../members/member';
import { DAY, toIso } from '../time/instants';
import type { Cause, Findings, ReviewContext } from './cause';
import { quietSpell, SILENCE_LIMIT } from './silence';

/** A reading older than this is history being copied in, not news. */
const READING_IS_NEWS_FOR = 7 * DAY;

/** New readings, and those of open alerts, by the limits that hold today. */
export function readingCauses(
  { records, changed, now }: ReviewContext,
  member: Member,
): Cause[] {
  const ids = new Set([
    ...changed.map(({ id }) => id),
    ...Object.values(records.alerts)
      .filter(({ settledAt }) => !settledAt)
      .map(({ subjectId }) => subjectId),
  ]);
  return Object.values(records.measurements)
    .filter(({ id, memberId }) => memberId === member.id && ids.has(id))
    .filter((reading) => isFlagged(reading, member.ownLimits))
    .map(({ id, enteredBy, takenAt }) => ({
      id: `flaggedReading:${id}`,
      kind: 'flaggedReading',
      memberId: member.id,
      subjectId: id,
      date: null,
      time: null,
      actorId: enteredBy,
      isStale: now - Date.parse(takenAt) > READING_IS_NEWS_FOR,
    }));
}

/** While a silence lasts, each alert gives way to a new one after 24 hours. */
export function silenceFindings(
  { records, now }: ReviewContext,
  member: Member,
): Findings {
  const spell = quietSpell({ records, member, now });
  if (!spell) return { causes: [], lookAgainAt: [] };
  const { since, days } = spell;
  if (days === 0) {
    return { causes: [], lookAgainAt: [since + SILENCE_LIMIT + 1] };
  }

  const standing = Object.values(records.alerts).find(
    ({ kind, memberId, settledAt, raisedAt }) =>
      kind === 'noActivity' &&
      memberId === member.id &&
      !settledAt &&
      now - Date.parse(raisedAt) < SILENCE_LIMIT,
  );
  const cause: Cause = {
    id: standing?.id ?? `noActivity:${member.id}:${since}:${days}`,
    kind: 'noActivity',
    memberId: member.id,
    subjectId: null,
    date: null,
    time: null,
    facts: { since: toIso(since), days: String(days) },
  };
  const raisedAt = standing ? Date.parse(standing.raisedAt) : now;
  return { causes: [cause], lookAgainAt: [raisedAt + SILENCE_LIMIT] };
}
