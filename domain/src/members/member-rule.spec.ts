import { relativesOf } from '..';
import {
  ANA,
  BEN,
  GRANDMA,
  refusalOf,
  testCircle,
} from '../testing/test-circle';

it('adds a relative in the zone of whoever adds her, and only for the admin', () => {
  const circle = testCircle();
  const body = { displayName: ' Tío Pepe ', isCaredFor: true };
  expect(circle.put('members', body)).toMatchObject({
    displayName: 'Tío Pepe',
    timeZone: 'Europe/Madrid',
    userId: null,
    uncaredSpans: [],
  });
  expect(refusalOf(() => circle.put('members', body, { by: BEN })).status).toBe(
    403,
  );
});

it.each([
  [BEN, { isCaredFor: false }],
  [BEN, { livesAlone: true }],
  [BEN, { displayName: 'Other' }],
  [GRANDMA, { isCaredFor: false }],
])("doesn't let %s set %j", (userId, fields) => {
  expect(refusalOf(() => testCircle().editGrandma(fields, userId)).status).toBe(
    403,
  );
});

it('lets any member keep her care details, which other edits leave alone', () => {
  const circle = testCircle();
  circle.editGrandma({ allergies: 'Penicillin' }, BEN);
  expect(circle.editGrandma({ livesAlone: true }).allergies).toBe('Penicillin');
  expect(circle.editGrandma({ allergies: ' ' }).allergies).toBeNull();
});

it('makes a form stale by an edit, but not by her activity', () => {
  const circle = testCircle();
  const { version } = circle.grandma;
  circle.put('checkIns', { memberId: circle.grandma.id }, { by: GRANDMA });
  expect(circle.editGrandma({ phone: '600 111 222', version }).phone).toBe(
    '600 111 222',
  );
  expect(
    refusalOf(() => circle.editGrandma({ phone: '600 333 444', version })).code,
  ).toBe('stale');
});

it("doesn't count a caregiver's call as her activity", () => {
  const circle = testCircle();
  expect(circle.put('checkIns', { memberId: circle.grandma.id }).kind).toBe(
    'spokeTo',
  );
  expect(circle.grandma.lastActivityAt).toBeNull();
});

it('lets a member leave, after which they write nothing; the admin must hand over', () => {
  const circle = testCircle();
  expect(
    refusalOf(() => circle.remove('members', circle.memberIds.grandma, BEN))
      .status,
  ).toBe(403);
  circle.remove('members', circle.memberIds.grandma, GRANDMA);
  expect(relativesOf(circle.records)).toEqual([]);
  expect(
    refusalOf(() => circle.put('notes', { text: 'Hi' }, { by: GRANDMA }))
      .status,
  ).toBe(403);
  expect(
    refusalOf(() => circle.remove('members', circle.memberIds.ana, ANA)).code,
  ).toBe('handOverFirst');
});

it('words a refusal in Spanish', () => {
  const { fields } = refusalOf(
    () => testCircle().editGrandma({ timeZone: 'Mars/Base' }),
    'es',
  );
  expect(fields).toEqual({
    timeZone: 'Elige una zona horaria, como Europe/Madrid.',
  });
});
