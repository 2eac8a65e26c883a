import { toIso } from '..';
import { testCircle, winter } from '../testing/test-circle';

it.each(['01-10 10:00', '01-12 10:00'])(
  'ignores a copy of an edit from a fast clock that arrives at %s, after a newer edit',
  (lateArrival) => {
    const circle = testCircle();
    const id = circle.newId();
    const fast = { text: 'First', updatedAt: toIso(winter('01-11 09:00')) };
    expect(circle.at('01-10 08:00').put('notes', fast, { id }).updatedAt).toBe(
      toIso(circle.now),
    );
    circle
      .at('01-10 09:00')
      .put('notes', { text: 'Second', updatedAt: toIso(circle.now) }, { id });
    expect(circle.at(lateArrival).put('notes', fast, { id }).text).toBe(
      'Second',
    );
  },
);
