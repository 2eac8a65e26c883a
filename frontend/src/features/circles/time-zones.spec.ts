import { findZones } from './time-zones';

test.each([
  [' MÉXICO ', 'America/Mexico_City'],
  ['barcelona', 'Europe/Madrid'],
  ['españa', 'Atlantic/Canary'],
  ['reino unido', 'Europe/London'],
  ['America/New_York', 'America/New_York'],
])('%s finds %s', (query, timeZone) => {
  expect(findZones(query, 'en').map((zone) => zone.timeZone)).toContain(
    timeZone,
  );
});

test('nothing typed, or nothing like it, finds nothing', () => {
  expect([findZones(' ', 'en'), findZones('zzzz', 'es')]).toEqual([[], []]);
});
