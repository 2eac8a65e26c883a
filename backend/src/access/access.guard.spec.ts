import { toIso } from '@family-care/domain';
import { Controller, Get, Module } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { updateUser } from '../db/queries/users';
import { circles, memberships } from '../db/schema/circles';
import { useTestServer } from '../testing/test-server';
import { Allow } from './allow';
import { Acting } from './caller';

@Controller('probe')
class ProbeController {
  @Get('undeclared') undeclared() {}
  @Get('anyone') @Allow('anyone') anyone() {}
  @Get('guest') @Allow('guest') guest() {}
  @Get('signedIn') @Allow('signedIn') signedIn() {}
  @Get('account') @Allow('account') account() {}
  @Get('coordinator') @Allow('coordinator') coordinator() {}
  @Get('noCircleInPath') @Allow('member') noCircleInPath() {}
  @Get(':circleId/admin') @Allow('admin') admin() {}
  @Get(':circleId/member')
  @Allow('member')
  member(@Acting() caller) {
    return caller;
  }
}

@Module({ controllers: [ProbeController] })
class ProbeModule {}

const server = useTestServer({ extraModules: [ProbeModule] });
const circleId = randomUUID();
let people;

async function addCircle(id, members) {
  const createdAt = toIso(server.clock.now());
  const adminId = members[0].user.id;
  await server.db.insert(circles).values({
    id,
    name: 'Home',
    inviteCode: id,
    inviteExpiresAt: createdAt,
    adminId,
    version: 7,
    createdAt,
  });
  await server.db.insert(memberships).values(
    members.map(({ user }) => ({
      circleId: id,
      userId: user.id,
      memberId: `of ${user.id}`,
    })),
  );
}

beforeAll(async () => {
  people = {
    guest: server.guest,
    forger: server.as('not-a-token'),
    outsider: await server.signUp(),
    paired: await server.signUp(),
    member: await server.signUp(),
    admin: await server.signUp(),
    coordinator: await server.signUpCoordinator(),
  };
  await updateUser(server.db, people.paired.user.id, { email: null });
  await addCircle(circleId, [people.admin, people.member, people.paired]);
  await addCircle(randomUUID(), [people.outsider]);
});

// Statuses for: guest, forger, outsider, paired, member, admin, coordinator.
it.each([
  ['undeclared', [403, 403, 403, 403, 403, 403, 403]],
  ['anyone', [200, 200, 200, 200, 200, 200, 200]],
  ['guest', [200, 401, 200, 200, 200, 200, 200]],
  ['signedIn', [401, 401, 200, 200, 200, 200, 200]],
  ['account', [401, 401, 200, 403, 200, 200, 200]],
  ['coordinator', [401, 401, 403, 403, 403, 403, 200]],
  ['noCircleInPath', [401, 401, 403, 403, 403, 403, 403]],
  [':circle/member', [401, 401, 403, 200, 200, 200, 403]],
  [':circle/admin', [401, 401, 403, 403, 403, 200, 403]],
  ['not-an-id%00/member', [401, 401, 403, 403, 403, 403, 403]],
])('guards %s', async (path, statuses) => {
  const url = `/probe/${path.replace(':circle', circleId)}`;
  const replies = await Promise.all(
    Object.values<typeof server.guest>(people).map((person) => person.get(url)),
  );
  expect(replies.map(({ status }) => status)).toEqual(statuses);
});

it('hands the route the caller and their place in the circle', async () => {
  const { member, admin } = people;
  const { body } = await member.get(`/probe/${circleId.toUpperCase()}/member`);
  expect(body).toMatchObject({
    userId: member.user.id,
    memberId: `of ${member.user.id}`,
    circleId,
    version: 7,
    adminId: admin.user.id,
  });
});
