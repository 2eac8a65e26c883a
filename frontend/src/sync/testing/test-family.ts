import type { BodyOf, Kind, Locale, RecordOf } from '@family-care/domain';
import { randomUUID } from 'node:crypto';
import { MemoryApi } from '../../api/testing/memory-api';
import { ManualClock, settled } from './manual-clock';
import { TestPhone } from './test-phone';

export const PASSWORD = 'olive window harbour';

type Options = { now?: string; locale?: Locale };

export function signUpBody(name: string) {
  return {
    name,
    email: `${name.toLowerCase()}@example.com`,
    password: PASSWORD,
    phone: '+34 600 123 456',
    timeZone: 'Europe/Madrid',
  };
}

/** An empty in-memory API, on a clock that stands at 08:00 in Madrid on 12 January 2027. */
export function testWorld({ now, locale }: Options = {}) {
  const clock = new ManualClock(now);
  const api = new MemoryApi(clock.now);
  const { connectLive } = api;

  /** A phone with nobody signed in. */
  function newPhone(options: object = {}) {
    return new TestPhone({ api, connectLive, clock, locale, ...options });
  }

  async function signUp(name: string) {
    const phone = await newPhone().launch();
    await phone.client.signUp(signUpBody(name));
    await settled();
    return Object.assign(phone, { user: phone.state.account.user! });
  }

  return { api, clock, newPhone, signUp };
}

export type TestFamily = Awaited<ReturnType<typeof testFamily>>;

/** Ana (the admin) and Ben, each on a running phone, and Grandma, who is cared for in Madrid. */
export async function testFamily(options: Options = {}) {
  const world = testWorld(options);
  const ana = await world.signUp('Ana');
  const ben = await world.signUp('Ben');
  const { id: circleId, inviteCode } = await ana.client.createCircle('Home');
  await ben.client.joinCircle(inviteCode!);
  /** The circle as the server has it. */
  const server = world.api.circles.get(circleId)!;

  /** Writes from a phone, and returns the record as that phone then shows it. */
  async function put<K extends Kind>(
    kind: K,
    body: BodyOf<K>,
    { id = randomUUID(), by = ana }: { id?: string; by?: TestPhone } = {},
  ) {
    await by.client.write(circleId, { method: 'PUT', kind, id, body });
    await settled();
    return by.circle(circleId)!.records[kind][id] as RecordOf<K>;
  }

  const grandma = await put('members', {
    displayName: 'Grandma',
    isCaredFor: true,
  });

  function addMedicine(fields: Partial<BodyOf<'medications'>> = {}) {
    return put('medications', {
      memberId: grandma.id,
      name: 'Enalapril',
      dose: '5 mg',
      times: ['09:00'],
      startDate: '2027-01-01',
      ...fields,
    });
  }

  return { ...world, ana, ben, circleId, grandma, server, put, addMedicine };
}
