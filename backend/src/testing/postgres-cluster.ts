import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The folder of `initdb` and `pg_ctl`, for tests that stop their own PostgreSQL. */
const programs = process.env.TEST_POSTGRES_BIN;

export const describeWithOwnPostgres = programs ? describe : describe.skip;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startCluster(folder: string) {
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs!, program), ['-D', 'cluster', ...args], {
      ...user,
      cwd: folder,
    });
  const start = () =>
    run('pg_ctl', 'start', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ''`);

  await run(
    'initdb',
    '-U',
    'care',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://care@127.0.0.1:${port}/postgres`,
    start,
    /** `immediate` is a crash: the next start recovers from the log. */
    stop: (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-m', mode),
  };
}
