import { HOUR } from '@family-care/domain';
import { guessLimits } from '../db/schema/system';
import { fingerprint } from '../platform/secrets';
import type { ApiClient } from '../testing/api-client';
import { createFamily, type TestFamily } from '../testing/test-family';
import { useTestServer } from '../testing/test-server';
import { SCARCE_TRIES, USUAL_WRONG_CODES } from './code-guesses';

const server = useTestServer();
let home: TestFamily;

beforeEach(async () => {
  await server.db.delete(guessLimits);
  home = await createFamily(server);
});

function guess(who: ApiClient, from: number, code = 'ZZZZZZ') {
  const path = who === server.guest ? '/auth/pair' : '/circles/join';
  return who.post(path, { code }).set('X-Forwarded-For', `203.0.113.${from}`);
}

async function statusesOf(count: number, send: (n: number) => Promise<object>) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, n) => send(n)),
  );
  return replies.map(({ status }) => status).sort();
}

const wrongThenStopped = (wrong: number) => [...Array(wrong).fill(403), 429];

it('stops an account after 10 wrong codes, from any address, for a while', async () => {
  const cleo = await server.signUp();
  expect(await statusesOf(11, (n) => guess(cleo, n))).toEqual(
    wrongThenStopped(10),
  );
  const code = home.circle.inviteCode;
  await guess(cleo, 99, code).expect(429).expect('Retry-After', '900');
  await guess(await server.signUp(), 1, code).expect(200);
  server.clock.advance(HOUR);
  await guess(cleo, 99, code).expect(200);
});

it('stops an address after 30, and no other', async () => {
  expect(await statusesOf(31, () => guess(server.guest, 1))).toEqual(
    wrongThenStopped(30),
  );
  const code = await home.pairingCode();
  await guess(server.guest, 1, code).expect(429);
  await guess(server.guest, 2, code).expect(200);
});

it('leaves each address a few tries once the overall limit is used up', async () => {
  await server.db.delete(guessLimits);
  await server.db.insert(guessLimits).values({
    key: fingerprint('invite codes'),
    tries: USUAL_WRONG_CODES,
    resetsAt: new Date(server.clock.now() + HOUR).toISOString(),
  });
  const [stranger, cleo] = [await server.signUp(), await server.signUp()];
  expect(await statusesOf(SCARCE_TRIES + 1, () => guess(stranger, 1))).toEqual(
    wrongThenStopped(SCARCE_TRIES),
  );
  await guess(cleo, 2).expect(403);
  await guess(cleo, 2, home.circle.inviteCode).expect(200);
});
