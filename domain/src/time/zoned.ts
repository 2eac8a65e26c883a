import { tzOffset } from '@date-fns/tz/tzOffset';
import { utcDateOf } from './dates';
import { DAY, MINUTE, toIso } from './instants';
import { rememberer } from './rememberer';

const dayOffset = rememberer<string, number>();
const wallInstant = rememberer<string, number>();

function lookUpOffset(timeZone: string, instant: number): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE;
}

// Asking Intl is slow, above all on a phone, so each day is asked once.
function offsetAtUtcMidnight(timeZone: string, day: number): number {
  return dayOffset(`${day}${timeZone}`, () =>
    lookUpOffset(timeZone, day * DAY),
  );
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
  return wallInstant(`${date}${time}${timeZone}`, () => {
    const wall = Date.parse(`${date}T${time}:00Z`);
    const before = offsetAt(wall - DAY, timeZone);
    const after = offsetAt(wall + DAY, timeZone);
    const fitting = [before, after].find(
      (offset) => offsetAt(wall - offset, timeZone) === offset,
    );
    return wall - (fitting ?? before);
  });
}
