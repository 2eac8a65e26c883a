import { toIso } from '..';
import { testCircle, winter } from '../testing/test-circle';

describe('after an entry from a phone whose clock runs ahead', () => {
  const ahead = toIso(winter('01-12 09:04'));

  it('a correction that names no time is kept', () => {
    const circle = testCircle().at('01-12 09:00');
    const reading = {
      memberId: circle.grandma.id,
      type: 'temperature',
      unit: '°C',
      takenAt: ahead,
    } as const;
    const { id } = circle.put('measurements', { ...reading, value1: 36.4 });
    expect(
      circle.put('measurements', { ...reading, value1: 38.4 }, { id }),
    ).toMatchObject({ value1: 38.4, flagged: true });
  });

  it('an edit that was made earlier still loses', () => {
    const circle = testCircle().at('01-12 09:00');
    const { id } = circle.put('notes', { text: 'New', updatedAt: ahead });
    const old = { text: 'Old', updatedAt: toIso(winter('01-12 08:00')) };
    expect(circle.put('notes', old, { id }).text).toBe('New');
  });
});
