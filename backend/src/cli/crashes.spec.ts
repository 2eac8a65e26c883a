import { apiClient } from '../testing/api-client';
import { useCommand } from '../testing/command';
import { noteWriter } from '../testing/note-writers';
import {
  describeWithOwnPostgres,
  startCluster,
} from '../testing/postgres-cluster';
import {
  createPostgresDatabase,
  describeOnPostgres,
} from '../testing/test-database';
import { until } from '../testing/test-socket';

const KILLS = Number(process.env.TEST_KILLS ?? 3);
jest.setTimeout(120_000 + KILLS * 30_000);

const command = useCommand();

async function startWriting(url) {
  const writer = await noteWriter(url);
  command.afterwards(writer.stop);
  writer.start();
  return writer;
}

async function expectNoLossFromKills(environment) {
  let server = await command.serve(environment);
  const writer = await startWriting(() => server.url);
  for (let kill = 0; kill < KILLS; kill++) {
    await writer.wrote(10 + ((kill * 17) % 40));
    await server.stop('SIGKILL');
    await writer.stop();
    server = await command.serve(environment);
    writer.start();
  }
  await writer.wrote(1);
  await writer.stop();
  expect(await writer.lost()).toEqual([]);
  expect([...writer.refusedWith]).toEqual([]);
}

describe('on the embedded database', () => {
  it(`loses no acknowledged write to ${KILLS} kills`, () =>
    expectNoLossFromKills({ DATA_DIR: command.folder() }));

  it('finishes the writes under way when told to stop', async () => {
    const environment = { DATA_DIR: command.folder() };
    let server = await command.serve(environment);
    const writer = await startWriting(() => server.url);
    await writer.wrote(20);
    const { status, output } = await server.stop('SIGTERM');
    await writer.stop();
    expect(status).toBe(0);
    expect(output).not.toContain('"level":50');
    expect([...writer.refusedWith]).toEqual([]);
    server = await command.serve(environment);
    expect(await writer.lost()).toEqual([]);
  });
});

describeOnPostgres('on PostgreSQL', () => {
  it(`loses no acknowledged write to ${KILLS} kills`, async () => {
    const { url, drop } = await createPostgresDatabase();
    command.afterwards(drop);
    await expectNoLossFromKills({ DATABASE_URL: url });
  });
});

describeWithOwnPostgres('when PostgreSQL goes down', () => {
  it.each(['fast', 'immediate'] as const)(
    'answers 503 after a stop in mode %s, then carries on',
    async (mode) => {
      const cluster = await startCluster(command.folder());
      command.afterwards(() => cluster.stop('immediate'));
      const server = await command.serve({ DATABASE_URL: cluster.url });
      const writer = await startWriting(() => server.url);
      await writer.wrote(20);

      await cluster.stop(mode);
      await until(() => server.output().includes('A timed job failed'));
      await apiClient(server.url).get('/health').expect(503);
      await cluster.start();

      await writer.wrote(20);
      await writer.stop();
      expect(await writer.lost()).toEqual([]);
      expect([...writer.refusedWith]).toEqual([503]);
      expect((await server.stop('SIGTERM')).status).toBe(0);
    },
  );
});
