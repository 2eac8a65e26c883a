import { currentRounds, ownRounds } from '..';
import { testCircle } from '../testing/test-circle';

it('offers one round at a time, and keeps it in place once it is recorded', () => {
  const circle = testCircle();
  const times = ['09:00', '10:30', '21:00'];
  const { id: medicationId } = circle.addMedicine({ times });
  const take = (time) =>
    circle.put('doses', {
      medicationId,
      date: '2027-01-10',
      time,
      status: 'taken',
    });
  function shownAt(time) {
    const { records, grandma: member, now } = circle.at(`01-10 ${time}`);
    const { present, late } = ownRounds(
      currentRounds({ records, member, now }),
      now,
    );
    return [present, late].map((rounds) => rounds.map((r) => r.time).join());
  }

  expect(shownAt('06:59')).toEqual(['', '']);
  expect(shownAt('08:45')).toEqual(['09:00', '']);
  take('09:00');
  expect(shownAt('08:45')).toEqual(['09:00', '']);
  expect(shownAt('09:59')).toEqual(['09:00', '']);
  expect(shownAt('10:00')).toEqual(['10:30', '']);
  expect(shownAt('21:00')).toEqual(['21:00', '10:30']);
  take('10:30');
  expect(shownAt('21:00')).toEqual(['21:00', '10:30']);
  expect(shownAt('22:00')).toEqual(['', '21:00']);
});
