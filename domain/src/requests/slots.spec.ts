import { earliestSlot } from './slots';

test.each([
  ['2027-01-12T07:00:00.000Z', '2027-01-14', 'morning'],
  ['2027-01-12T07:00:00.001Z', '2027-01-14', 'afternoon'],
  ['2027-01-12T18:59:00.000Z', '2027-01-14', 'evening'],
  ['2027-01-12T19:01:00.000Z', '2027-01-15', 'morning'],
  ['2027-01-12T23:30:00.000Z', '2027-01-15', 'morning'],
  // Clocks go forward on 28 March: 08:00 to 08:00 is only 47 hours.
  ['2027-03-26T07:00:00.000Z', '2027-03-28', 'afternoon'],
])('at %s the earliest slot in Madrid is %s, %s', (at, date, slot) => {
  expect(
    earliestSlot({ now: Date.parse(at), timeZone: 'Europe/Madrid' }),
  ).toMatchObject({ date, slot });
});

test('a wanted slot that is too soon moves to the next day', () => {
  const now = Date.parse('2027-01-12T09:00:00Z');
  expect(
    earliestSlot({ now, timeZone: 'Europe/Madrid', among: ['morning'] }),
  ).toMatchObject({ date: '2027-01-15', slot: 'morning' });
});
