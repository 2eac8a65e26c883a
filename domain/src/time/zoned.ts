import { tzOffset } from '@date-fns/tz/tzOffset';
import { utcDateOf } from './dates';
import { DAY, MINUTE, toIso } from './instants';

const MOST_REMEMBERED_OFFSETS = 20_000;
const dayOffsets = new Map<string, number>();

function lookUpOffset(timeZone: string, instant: number): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE;
}

// Asking Intl is slow, above all on a phone, so each day is asked once.
function offsetAtUtcMidnight(timeZone: string, day: number): number {
  const key = `${day}${timeZone}`;
  let offset = dayOffsets.get(key);
  if (offset === undefined) {
    if (dayOffsets.size >= MOST_REMEMBERED_OFFSETS) dayOffsets.clear();
    offset = lookUpOffset(timeZone, day * DAY);
    dayOffsets.set(key, offset);
  }
  return offset;
}

/** Milliseconds that the zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant: number, timeZone: string): number {
  const day = Math.floor(instant / DAY);
  const offset = offsetAtUtcMidnight(timeZone, day);
  return offset === offsetAtUtcMidnight(timeZone, day + 1)
    ? offset
    : lookUpOffset(timeZone, instant);
}

export function dateInZone(instant: number, timeZone: string): string {
  return utcDateOf(instant + offsetAt(instant, timeZone));
}

export function timeInZone(instant: number, timeZone: string): string {
  return toIso(instant + offsetAt(instant, timeZone)).slice(11, 16);
}

/**
 * The instant of a wall time. One that a clock change skips is shifted forward
 * by the gap; one that repeats is its first occurrence.
 */
export function instantOfWallTime({
  date,
  time,
  timeZone,
}: {
  date: string;
  time: string;
  timeZone: string;
}): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(wall - DAY, timeZone);
  const after = offsetAt(wall + DAY, timeZone);
  const fitting = [before, after].find(
    (offset) => offsetAt(wall - offset, timeZone) === offset,
  );
  return wall - (fitting ?? before);
}
