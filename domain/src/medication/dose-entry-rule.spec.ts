import { recentUse, toIso } from '..';
import {
  ANA,
  BEN,
  GRANDMA,
  refusalOf,
  testCircle,
  winter,
} from '../testing/test-circle';

function setUp(fields = {}) {
  const circle = testCircle();
  const medicine = circle.addMedicine(fields);
  const record = (at, entry = {}, by = ANA) =>
    circle.at(at).put(
      'doses',
      {
        medicationId: medicine.id,
        date: '2027-01-12',
        time: medicine.times[0],
        status: 'taken',
        ...entry,
      },
      { by },
    );
  const undo = (at, { id }, by = ANA) =>
    record(at, { status: 'undone', replaces: id }, by);
  const dose = () => circle.doses('2027-01-12')[0];
  return { circle, medicine, record, undo, dose };
}
const iso = (wallTime) => toIso(winter(wallTime));

describe('recording a dose', () => {
  it('puts a tick after midnight on the day of the dose', () => {
    const { circle, record } = setUp({ times: ['23:30'] });
    record('01-13 00:10');
    expect(
      circle.doses('2027-01-12', '2027-01-13').map((d) => d.status),
    ).toEqual(['taken', 'pending']);
  });

  it('shows a correction with its own time', () => {
    const { record, dose } = setUp();
    const skipped = record('01-12 09:01', {
      status: 'skipped',
      reason: 'Asleep',
    });
    record('01-12 11:15', { replaces: skipped.id }, BEN);
    expect(dose()).toMatchObject({
      status: 'taken',
      recordedBy: BEN,
      recordedAt: iso('01-12 11:15'),
      conflict: null,
    });
    expect(dose().entries).toHaveLength(2);
  });

  it('lets a correction win even from a phone whose clock is behind', () => {
    const { record, dose } = setUp();
    const taken = record('01-12 09:05');
    record(
      '01-12 09:06',
      { status: 'skipped', replaces: taken.id, recordedAt: iso('01-12 09:03') },
      BEN,
    );
    expect(dose().status).toBe('skipped');
  });

  it.each([
    ['01-12 09:06', 'pending'],
    ['01-12 10:30', 'missed'],
  ])('undone at %s is %s', (at, status) => {
    const { record, undo, dose } = setUp();
    undo(at, record('01-12 09:05'));
    expect(dose()).toMatchObject({ status, recordedBy: null });
  });

  it('cancels an entry that arrives after its undo', () => {
    const { circle, medicine, undo, dose } = setUp();
    const id = circle.newId();
    undo('01-12 09:06', { id });
    circle.put(
      'doses',
      {
        medicationId: medicine.id,
        date: '2027-01-12',
        time: '09:00',
        status: 'taken',
      },
      { id },
    );
    expect(dose().status).toBe('pending');
  });

  it('changes nothing when an entry is sent twice', () => {
    const { circle, record } = setUp();
    const entry = record('01-12 09:05');
    const { version } = circle;
    expect(circle.at('01-25 09:00').put('doses', entry, { id: entry.id })).toBe(
      entry,
    );
    expect(circle.version).toBe(version);
    expect(
      refusalOf(() =>
        circle.put('doses', { ...entry, status: 'skipped' }, { id: entry.id }),
      ).status,
    ).toBe(409);
  });

  it.each([
    ['01-11 20:59', {}, 'tooEarly'],
    ['01-19 09:01', {}, 'tooLate'],
    ['01-12 09:00', { time: '09:30' }, 'noSuchDose'],
    ['01-12 09:00', { date: '2027-01-09' }, 'noSuchDose'],
    ['01-12 09:00', { status: 'undone' }, 'nothingToUndo'],
  ])('at %s refuses %j as %s', (at, entry, code) => {
    const { record } = setUp();
    expect(refusalOf(() => record(at, entry))).toMatchObject({
      status: 422,
      code,
    });
  });

  it('judges lateness by the time of the action, not of the sync', () => {
    const { record, dose } = setUp();
    record('01-30 12:00', { recordedAt: iso('01-19 09:00') });
    expect(dose().status).toBe('taken');
  });

  it('keeps an entry from a clock that runs ahead, at the time it arrived', () => {
    const { record } = setUp();
    expect(
      record('01-12 09:00', { recordedAt: iso('01-14 09:00') }).recordedAt,
    ).toBe(iso('01-12 09:00'));
  });

  it("moves only the author's last activity, to the action and never back", () => {
    const { circle, record } = setUp();
    record('01-12 08:50');
    expect(circle.grandma.lastActivityAt).toBeNull();
    record('01-12 15:00', { recordedAt: iso('01-12 09:05') }, GRANDMA);
    record('01-12 16:00', { recordedAt: iso('01-12 09:01') }, GRANDMA);
    expect(circle.grandma).toMatchObject({
      lastActivityAt: iso('01-12 09:05'),
      lastConnectedAt: iso('01-12 16:00'),
    });
  });
});

describe('two people, one dose', () => {
  it('shows both entries and warns, until one is undone', () => {
    const { circle, record, undo, dose } = setUp();
    const first = record('01-12 09:02');
    const second = record(
      '01-12 12:00',
      { recordedAt: iso('01-12 09:05') },
      BEN,
    );
    expect(circle.doses('2027-01-12')).toMatchObject([
      { conflict: 'takenTwice', conflicting: [first, second] },
    ]);
    undo('01-12 12:05', second, BEN);
    expect(dose()).toMatchObject({
      status: 'taken',
      recordedBy: ANA,
      conflict: null,
    });
  });

  it('lets the later action win, whichever arrives last, and says they disagree', () => {
    const { record, dose } = setUp();
    record('01-12 09:10', { status: 'skipped' });
    record('01-12 12:00', { recordedAt: iso('01-12 09:05') }, BEN);
    expect(dose()).toMatchObject({ status: 'skipped', conflict: 'disagree' });
  });
});

describe('an entry against an old schedule', () => {
  it('is kept beside the new dose, with the amount that was seen', () => {
    const { circle, medicine, record } = setUp();
    circle
      .at('01-12 07:00')
      .editMedicine(medicine.id, { dose: '10 mg', times: ['10:00'] });
    record(
      '01-12 09:30',
      { dose: '5 mg', recordedAt: iso('01-12 09:00') },
      BEN,
    );
    expect(circle.doses('2027-01-12')).toMatchObject([
      { time: '09:00', dose: '5 mg', status: 'taken', mismatch: true },
      { time: '10:00', dose: '10 mg', status: 'pending', mismatch: false },
    ]);
  });

  it.each([
    ['01-12 09:05', '5 mg', false],
    ['01-12 09:20', '5 mg', true],
    ['01-12 09:09', '10 mg', false],
  ])(
    'with the amount changed at 09:10, %s of %s is a mismatch: %s',
    (at, dose, mismatch) => {
      const { circle, medicine, record } = setUp();
      circle.at('01-12 09:10').editMedicine(medicine.id, { dose: '10 mg' });
      expect(
        record('01-12 12:00', { dose, recordedAt: iso(at) }).mismatch,
      ).toBe(mismatch);
    },
  );
});

describe('an entry that no phone could have made', () => {
  it('is refused for a day after the course has ended', () => {
    const { record } = setUp({ endDate: '2027-01-11' });
    expect(refusalOf(() => record('01-12 09:00')).code).toBe('noSuchDose');
  });

  it("is refused, not dropped, under the id of another dose's entry", () => {
    const { circle, record } = setUp({ times: ['09:00', '10:00'] });
    const first = record('01-12 10:00');
    const again = (time) =>
      circle.put('doses', { ...first, time }, { id: first.id });
    expect(again('09:00')).toBe(first);
    expect(refusalOf(() => again('10:00')).code).toBe('entryExists');
  });
});

describe('as needed', () => {
  it('puts a dose that is recorded late at the time it was given', () => {
    const { circle, record, dose } = setUp({ asNeeded: true });
    record('01-13 08:00', { time: '22:00' });
    record('01-13 08:10', { date: '2027-01-13', time: '08:10' }, BEN);
    expect(dose()).toMatchObject({
      time: '22:00',
      recordedAt: iso('01-13 08:00'),
      conflict: null,
    });
    expect(circle.doses('2027-01-13')).toMatchObject([{ time: '08:10' }]);
    expect(refusalOf(() => record('01-20 08:00', { time: '22:00' })).code).toBe(
      'tooLate',
    );
  });

  it('makes each entry a dose, and counts the last 24 hours', () => {
    const { circle, medicine, record, undo } = setUp({ asNeeded: true });
    record('01-11 15:00');
    record('01-12 08:00');
    const last = record('01-12 14:00');
    undo('01-12 14:31', record('01-12 14:30'));
    const use = recentUse({
      ...circle.at('01-12 15:00'),
      member: circle.grandma,
      medicationId: medicine.id,
    });
    expect(use).toMatchObject({
      inLastDay: 2,
      last: { id: last.id, time: '14:00' },
    });
  });

  it.each([
    ['01-13 00:30', false, 'takenTwice'],
    ['01-13 00:31', false, null],
    ['01-13 00:30', true, null],
  ])(
    'after 23:30, a second person at %s (saw it: %s) gives %s',
    (at, saw, conflict) => {
      const { record, dose } = setUp({ asNeeded: true });
      const first = record('01-12 23:30');
      record(at, { replaces: saw ? first.id : null }, BEN);
      expect(dose()).toMatchObject({ id: first.id, conflict });
    },
  );
});
