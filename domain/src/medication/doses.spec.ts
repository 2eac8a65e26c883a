import fc from 'fast-check';
import {
  DAY,
  HOUR,
  MINUTE,
  datesFrom,
  localDate,
  shiftDate,
  utcDateOf,
} from '..';
import { ANA, BEN, testCircle } from '../testing/test-circle';

const zone = fc.constantFrom(
  'Europe/Madrid',
  'America/Santiago',
  'America/Mexico_City',
  'America/New_York',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const times = fc.uniqueArray(
  fc.constantFrom(
    '00:00',
    '00:30',
    '01:30',
    '02:00',
    '02:30',
    '09:00',
    '14:00',
    '23:30',
  ),
  { minLength: 1, maxLength: 4 },
);
const pattern = fc.oneof(
  fc.constant({ weekdays: null, everyDays: null }),
  fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    everyDays: fc.constant(null),
  }),
  fc.record({
    weekdays: fc.constant(null),
    everyDays: fc.integer({ min: 2, max: 4 }),
  }),
);
// A few days before each of these zones' clock changes.
const start = fc
  .constantFrom('03-11', '03-25', '04-01', '09-02', '09-30', '10-28', '11-04')
  .map((day) => Date.parse(`2027-${day}T06:00:00Z`));
const step = fc.record({
  wait: fc
    .integer({ min: 1, max: 80 })
    .map((quarters) => quarters * 15 * MINUTE),
  action: fc.oneof(
    fc.record({ edit: fc.record({ times }) }),
    fc.record({ edit: pattern }),
    fc.record({ edit: fc.record({ dose: fc.constantFrom('1', '2', '3') }) }),
    fc.record({ edit: fc.record({ active: fc.boolean() }) }),
    fc.record({ timeZone: zone }),
    fc.record({ take: fc.nat(), by: fc.constantFrom(ANA, BEN) }),
  ),
});
const seeded = { seed: 20270106, numRuns: 150 };

function circleIn(timeZone, now) {
  const circle = testCircle(now - 3 * DAY);
  circle.editGrandma({ timeZone });
  return circle.at(now);
}

function wallClock(instant, timeZone) {
  return new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16);
}

it('gives each time once on each due day, at that time on the wall', () => {
  fc.assert(
    fc.property(
      zone,
      start,
      times,
      pattern,
      (timeZone, now, wanted, { weekdays, everyDays }) => {
        const circle = circleIn(timeZone, now);
        const startDate = localDate(circle.grandma, now);
        circle.addMedicine({ times: wanted, weekdays, everyDays, startDate });
        const dates = datesFrom(startDate, shiftDate(startDate, 7));
        const expected = dates
          .filter((_, index) => index % (everyDays ?? 1) === 0)
          .filter(
            (date) =>
              weekdays?.includes(((new Date(date).getUTCDay() + 6) % 7) + 1) ??
              true,
          )
          .flatMap((date) => wanted.map((time) => `${date} ${time}`));

        const doses = circle.doses(dates[0], dates.at(-1));
        expect(doses.map((d) => `${d.date} ${d.time}`).sort()).toEqual(
          expected.sort(),
        );
        for (const { date, time, scheduledAt } of doses) {
          const at = Date.parse(scheduledAt);
          const wall = `${date} ${time}`;
          // The first moment at which the clocks show this time or a later one
          // is at most a clock change's gap before the dose.
          expect(wallClock(at, timeZone) >= wall).toBe(true);
          const isExact = wallClock(at, timeZone) === wall;
          expect(
            wallClock(at - (isExact ? 30 * MINUTE : HOUR), timeZone),
          ).not.toBe(wall);
          expect(wallClock(at - HOUR - MINUTE, timeZone) < wall).toBe(true);
        }
      },
    ),
    { ...seeded, numRuns: 60 },
  );
});

it('loses and doubles no dose, and changes no past day, through any edits', () => {
  fc.assert(
    fc.property(
      zone,
      start,
      times,
      fc.array(step, { minLength: 5, maxLength: 25 }),
      (timeZone, now, first, steps) => {
        const circle = circleIn(timeZone, now);
        const { id } = circle.addMedicine({ times: first });
        const from = utcDateOf(now - DAY);
        const all = () => circle.doses(from, utcDateOf(circle.now + 2 * DAY));
        const recorded = new Map();

        for (const { wait, action } of steps) {
          circle.at(circle.now + wait);
          const today = localDate(circle.grandma, circle.now);
          const past = (doses) => doses.filter(({ date }) => date < today);
          const before = all();

          if (action.take !== undefined) {
            const open = before.filter(
              ({ entryId, scheduledAt }) =>
                !entryId &&
                Math.abs(Date.parse(scheduledAt) - circle.now) < 12 * HOUR,
            );
            const dose = open[action.take % open.length];
            if (!dose) continue;
            const entry = circle.put(
              'doses',
              { ...dose, status: 'taken' },
              { by: action.by },
            );
            expect(entry.mismatch).toBe(false);
            recorded.set(dose.id, dose.dose);
          } else {
            if (action.edit) circle.editMedicine(id, action.edit);
            else circle.editGrandma({ timeZone: action.timeZone });
            expect(localDate(circle.grandma, circle.now)).toBe(today);
            expect(past(all())).toEqual(past(before));
          }

          const after = all();
          expect(new Set(after.map((dose) => dose.id)).size).toBe(after.length);
          const taken = after.filter(({ status }) => status === 'taken');
          expect(new Map(taken.map((dose) => [dose.id, dose.dose]))).toEqual(
            recorded,
          );

          // A day that has begun keeps its times: none is added to it or dropped.
          const ofToday = (doses) =>
            doses.filter(({ date }) => date === today).map(({ time }) => time);
          const hasBegun = before.some(
            (d) =>
              d.date === today &&
              (d.entryId || Date.parse(d.scheduledAt) <= circle.now),
          );
          if (hasBegun && action.edit?.active === undefined) {
            expect(ofToday(after)).toEqual(ofToday(before));
          }
        }
      },
    ),
    seeded,
  );
});
