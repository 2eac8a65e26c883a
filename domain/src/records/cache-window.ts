import { compareText } from '../lists';
import type { Measurement } from '../measurements/measurement';
import { shiftDate, utcDateOf } from '../time/dates';
import { withChanges } from './changes';
import { kinds, type Change, type CircleRecords } from './kinds';
import { ruleOf } from './rules';

export const HISTORY_DAYS = 30;

/** The first `lastDay` that a phone keeps, with a day to spare for any zone. */
export function windowStart(now: number): string {
  return shiftDate(utcDateOf(now), -HISTORY_DAYS - 1);
}

/** Each member's latest reading of each type. */
export function latestReadings(readings: Measurement[]): Measurement[] {
  const oldestFirst = [...readings].sort(
    (a, b) => compareText(a.takenAt, b.takenAt) || a.version - b.version,
  );
  const latest = new Map(oldestFirst.map((r) => [r.memberId + r.type, r]));
  return [...latest.values()];
}

/** The records that a phone keeps, and that a first sync sends. */
export function withinWindow(
  records: CircleRecords,
  now: number,
): CircleRecords {
  const start = windowStart(now);
  const latest = new Set(
    latestReadings(Object.values(records.measurements)).map(({ id }) => id),
  );
  const expired = kinds.flatMap((kind) =>
    Object.values(records[kind])
      .filter((record) => (ruleOf(kind).lastDay(record) ?? start) < start)
      .filter(({ id }) => !latest.has(id))
      .map(({ id, version }): Change => ({ kind, id, version, record: null })),
  );
  return withChanges(records, expired);
}
