import { createFamily } from '../testing/test-family';
import { useTestServer } from '../testing/test-server';
import { until, useSockets } from '../testing/test-socket';

const connect = useSockets();
const server = useTestServer();

it.each([undefined, 'nonsense', 7, { a: 1 }])(
  'refuses the token %p',
  async (token) => {
    expect((await connect(server.url, token)).refusal).toBe('signedOut');
  },
);

it("tells a circle's members of its version, and nobody else", async () => {
  const [home, other] = [
    await createFamily(server),
    await createFamily(server),
  ];
  const ben = await connect(server.url, home.ben.token);
  const stranger = await connect(server.url, other.ben.token);
  const { version } = await home.addMedicine();
  const theirs = await other.addMedicine();
  await until(() => ben.circles.length && stranger.circles.length);
  expect(ben.circles).toEqual([{ circleId: home.circle.id, version }]);
  expect(stranger.circles).toEqual([
    { circleId: other.circle.id, version: theirs.version },
  ]);
});

it('brings a circle to a socket that was open before the join', async () => {
  const home = await createFamily(server);
  const cleo = await server.signUp({ name: 'Cleo' });
  const heard = await connect(server.url, cleo.token);
  const ana = await connect(server.url, home.ana.token);
  await home.invite(cleo);
  const { version } = await home.addMedicine();
  await until(() => heard.circles.at(-1)?.version === version && ana.inbox);
  expect(heard.inbox + heard.connections).toBe(2);
});

it('closes the socket of a session that ends', async () => {
  const cleo = await server.signUp();
  const heard = await connect(server.url, cleo.token);
  await cleo.post('/auth/logout').expect(204);
  await until(() => heard.refusal);
  expect(heard.refusal).toBe('signedOut');
});

it('lets phones come back after a restart', async () => {
  const home = await createFamily(server);
  const ben = await connect(server.url, home.ben.token);
  await server.restart();
  await until(() => ben.connections > 1);
  const { version } = await home.addMedicine();
  await until(() => ben.circles.length);
  expect(ben.circles).toEqual([{ circleId: home.circle.id, version }]);
});
