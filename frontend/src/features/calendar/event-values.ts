import {
  dateField,
  dateInZone,
  eventInput,
  instantOfWallTime,
  isAllDay,
  orNull,
  timeField,
  timeInZone,
  toIso,
  type CalendarEvent,
  type EventKind,
} from '@family-care/domain';
import type { z } from 'zod';

/** What the form holds: wall times, and empty text for "none". */
export type EventValues = Record<
  | 'title'
  | 'memberId'
  | 'date'
  | 'time'
  | 'endDate'
  | 'endTime'
  | 'location'
  | 'companionId',
  string
> & { kind: EventKind; allDay: boolean };

export const eventFormSchema = eventInput
  .omit({ start: true, end: true })
  .extend({
    date: dateField,
    time: timeField.nullable(),
    endDate: orNull(dateField),
    endTime: orNull(timeField),
  });

export const blankEvent: EventValues = {
  kind: 'appointment',
  title: '',
  memberId: '',
  allDay: false,
  date: '',
  time: '',
  endDate: '',
  endTime: '',
  location: '',
  companionId: '',
};

export function hasTimes({ kind, allDay }: EventValues): boolean {
  return kind !== 'annotation' && !allDay;
}

/** Leaves out what the form hides. */
export function shownValues(
  values: EventValues,
): z.input<typeof eventFormSchema> {
  return {
    ...values,
    ...(!hasTimes(values) && { time: null, endTime: null }),
    ...(values.kind !== 'appointment' && { companionId: null }),
  };
}

export function valuesOfEvent(
  event: CalendarEvent,
  timeZone: string,
): EventValues {
  const allDay = isAllDay(event);
  function wallTime(when: string | null): [date: string, time: string] {
    if (!when || allDay) return [when ?? '', ''];
    const at = Date.parse(when);
    return [dateInZone(at, timeZone), timeInZone(at, timeZone)];
  }
  const [date, time] = wallTime(event.start);
  const [endDate, endTime] = wallTime(event.end);
  return {
    kind: event.kind,
    title: event.title,
    memberId: event.memberId ?? '',
    allDay,
    date,
    time,
    endDate: endDate === date ? '' : endDate,
    endTime,
    location: event.location ?? '',
    companionId: event.companionId ?? '',
  };
}

export function bodyOfEvent(
  {
    date,
    time,
    endDate,
    endTime,
    ...details
  }: z.output<typeof eventFormSchema>,
  timeZone: string,
): z.output<typeof eventInput> {
  if (!time) return { ...details, start: date, end: endDate };
  const start = toIso(instantOfWallTime({ date, time, timeZone }));
  const end = toIso(
    instantOfWallTime({
      date: endDate ?? date,
      time: endTime ?? time,
      timeZone,
    }),
  );
  return { ...details, start, end: end === start ? null : end };
}
