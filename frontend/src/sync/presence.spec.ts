import { HOUR, MINUTE } from '@family-care/domain';
import { testFamily } from './testing/test-family';

test("only a relative's phone, left open, reports twice an hour that it is connected", async () => {
  const { api, ben, circleId, clock, put } = await testFamily();
  const { id } = ben.circle(circleId).me;
  await put('members', { displayName: 'Ben', isCaredFor: true }, { id });
  const reports = [];
  api.route('PUT /me/activity', ({ user, body }) => {
    reports.push({ userId: user.id, ...body });
  });
  for (let minute = 0; minute < 65; minute++) await clock.advance(MINUTE);
  const report = { userId: ben.user.id, foreground: false };
  expect(reports).toEqual([report, report]);
});

test('a clock that was ahead and is corrected does not silence the phone', async () => {
  const { api, ben, circleId, clock, put } = await testFamily();
  const { id } = ben.circle(circleId).me;
  await put('members', { displayName: 'Ben', isCaredFor: true }, { id });
  const report = jest.fn();
  api.route('PUT /me/activity', report);
  ben.clockError = 12 * HOUR;
  for (let minute = 0; minute < 31; minute++) await clock.advance(MINUTE);
  expect(report).toHaveBeenCalledTimes(1);
});
