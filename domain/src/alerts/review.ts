import { LATEST_RECORDING } from '../medication/recording-timing';
import { relativesOf } from '../members/membership';
import { windowStart } from '../records/cache-window';
import type { Change } from '../records/kinds';
import type { Reminder } from '../reminders/reminder';
import { statusBy } from '../reminders/reminder-delivery';
import { shiftDate, utcDateOf } from '../time/dates';
import { toIso } from '../time/instants';
import type { Alert } from './alert';
import type { Cause, Findings, Notice, ReviewContext } from './cause';
import { doseFindings } from './dose-causes';
import { quietNotices } from './quiet-notices';
import { recipientsOf } from './recipients';
import { readingCauses, silenceFindings } from './wellbeing-causes';

type Review = {
  /** Alerts and reminders to store, at the circle's next versions. */
  changes: Change<'alerts' | 'reminders'>[];
  notices: Notice[];
  /** Null while nothing can happen without a write. */
  nextReviewAt: number | null;
};

type Outcome<Item> = { updated: Item[]; notices: Notice[] };

/** The first date whose doses are judged: two days back, or what a write touched. */
function firstDoseDate(changed: Change[], now: number): string {
  const earliest = changed.reduce(
    (date, { kind, record }) => {
      const reshapesPast = kind === 'absences' || kind === 'medications';
      let touched = reshapesPast ? utcDateOf(now - LATEST_RECORDING) : date;
      if (kind === 'doses' && record) touched = record.date;
      return touched < date ? touched : date;
    },
    shiftDate(utcDateOf(now), -2),
  );
  return earliest < windowStart(now) ? windowStart(now) : earliest;
}

/**
 * What a review reads besides `changed`: members, absences, medicines,
 * scheduled reminders, the readings of open alerts, and these kinds from the
 * given `lastDay` on.
 */
export function reviewNeeds(
  changed: Change[],
  now: number,
): { dosesFrom: string; alertsAndCheckInsFrom: string } {
  return {
    // A day earlier: an as-needed conflict can span midnight.
    dosesFrom: shiftDate(firstDoseDate(changed, now), -1),
    alertsAndCheckInsFrom: shiftDate(windowStart(now), -2),
  };
}

function findingsOf(context: ReviewContext, from: string): Findings[] {
  return relativesOf(context.records).flatMap((member) => [
    doseFindings(context, { member, from }),
    silenceFindings(context, member),
    { causes: readingCauses(context, member), lookAgainAt: [] },
  ]);
}

/** Whether this review looked for the alert's cause, and so may settle it. */
function wasLookedFor(
  { memberId, date }: Alert,
  { records }: ReviewContext,
  from: string,
): boolean {
  return !records.members[memberId]?.isCaredFor || !date || date >= from;
}

function raise(cause: Cause, context: ReviewContext): Outcome<Alert> {
  const { id, kind, memberId, subjectId, date, time } = cause;
  const alert: Alert = {
    ...{ id, kind, memberId, subjectId, date, time },
    circleId: context.circle.id,
    version: 0,
    raisedAt: toIso(context.now),
    handledBy: null,
    settledAt: null,
  };
  const notices = recipientsOf(cause, context).map((userId) => ({
    userId,
    kind,
    cause: id,
    memberId,
    subjectId: id,
    actorId: cause.actorId ?? null,
    text: null,
    facts: { ...(date && time ? { date, time } : {}), ...cause.facts },
  }));
  return { updated: [alert], notices };
}

function reviewAlerts(
  context: ReviewContext,
  { causes, from }: { causes: Cause[]; from: string },
): Outcome<Alert> {
  const { alerts } = context.records;
  const raised = causes
    .filter(({ id, isStale }) => !alerts[id] && !isStale)
    .map((cause) => raise(cause, context));
  const caused = new Set(causes.map(({ id }) => id));
  // One that comes back, as after an undo, reopens without telling anyone twice.
  const turned = Object.values(alerts).flatMap((alert) => {
    if (caused.has(alert.id)) {
      return alert.settledAt ? { ...alert, settledAt: null } : [];
    }
    const isOver = !alert.settledAt && wasLookedFor(alert, context, from);
    return isOver ? { ...alert, settledAt: toIso(context.now) } : [];
  });
  return {
    updated: [...raised.flatMap(({ updated }) => updated), ...turned],
    notices: raised.flatMap(({ notices }) => notices),
  };
}

function reviewReminders(
  context: ReviewContext,
  scheduled: Reminder[],
): Outcome<Reminder> {
  const updated = scheduled
    .map((reminder) => ({ ...reminder, status: statusBy(reminder, context) }))
    .filter(({ status }) => status !== 'scheduled');
  const notices = updated.flatMap((reminder): Notice[] => {
    const { id, toMemberId: memberId, fromUserId: actorId, text } = reminder;
    const userId = context.records.members[memberId]?.userId;
    if (reminder.status !== 'sent' || !userId) return [];
    const about = { memberId, subjectId: id, actorId, text };
    const facts = { sendAt: reminder.sendAt };
    return [{ ...about, facts, userId, kind: 'reminder', cause: id }];
  });
  return { updated, notices };
}

/** What should exist now in one circle. Run again, it finds nothing to change. */
export function reviewCircle(context: ReviewContext): Review {
  const { circle, records, changed, now } = context;
  const from = firstDoseDate(changed, now);
  const findings = findingsOf(context, from);
  const causes = findings.flatMap((found) => found.causes);
  const alerts = reviewAlerts(context, { causes, from });
  const scheduled = Object.values(records.reminders).filter(
    ({ status }) => status === 'scheduled',
  );
  const reminders = reviewReminders(context, scheduled);

  const changes = [
    ...alerts.updated.map((record) => ({ kind: 'alerts', record })),
    ...reminders.updated.map((record) => ({ kind: 'reminders', record })),
  ].map(({ kind, record }, index) => {
    const version = circle.version + index + 1;
    return { kind, id: record.id, version, record: { ...record, version } };
  });
  const next = [
    ...findings.flatMap(({ lookAgainAt }) => lookAgainAt),
    ...scheduled.map(({ sendAt }) => Date.parse(sendAt)),
    ...Object.values(records.absences).flatMap(({ from, to }) => [
      Date.parse(from),
      Date.parse(to ?? from),
    ]),
  ].reduce((least, at) => (at > now && at < least ? at : least), Infinity);

  return {
    changes: changes as Review['changes'],
    notices: [
      ...quietNotices(context),
      ...reminders.notices,
      ...alerts.notices,
    ],
    nextReviewAt: next === Infinity ? null : next,
  };
}
