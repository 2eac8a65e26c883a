import { MINUTE } from '@family-care/domain';
import { familyWithRosa } from '../testing/cared-for-family';

test("only a relative's phone that is left open reports twice an hour that it is connected", async () => {
  const { api, clock, rosa } = await familyWithRosa();
  const reports = [];
  api.route('PUT /me/activity', ({ user, body }) => {
    reports.push({ userId: user.id, ...body });
  });
  for (let minute = 0; minute < 65; minute++) await clock.advance(MINUTE);
  const report = { userId: rosa.user.id, foreground: false };
  expect(reports).toEqual([report, report]);
});
