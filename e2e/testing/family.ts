import { randomUUID } from 'node:crypto';
import type { JourneyServer } from './fixtures';

/** Ana, alone in the circle "Home". */
export async function anasCircle(server: JourneyServer) {
  const ana = await server.signUp('Ana');
  const circle = await ana.call('POST', '/circles', { name: 'Home' });
  const path = `/circles/${circle.id}`;
  const put = (
    kind: string,
    body: object,
    { id = randomUUID(), by = ana } = {},
  ) => by.call('PUT', `${path}/${kind}/${id}`, body);
  return { ana, circle, path, put, circlePage: `/app${path}` };
}

/** Signs Ben up as a second caregiver. */
export async function benJoins(server: JourneyServer, { inviteCode }) {
  const ben = await server.signUp('Ben');
  await ben.call('POST', '/circles/join', { code: inviteCode });
  return ben;
}

/** Ana, who looks after Grandma in Madrid. */
export async function familyWithGrandma(server: JourneyServer, details = {}) {
  const family = await anasCircle(server);
  const { ana, circle, path, put } = family;
  const grandma = await put('members', {
    displayName: 'Grandma',
    isCaredFor: true,
    ...details,
  });

  return {
    ...family,
    grandma,
    page: `/app${path}/relatives/${grandma.id}`,
    doses: (query = '') => ana.call('GET', `${path}/doses${query}`),
    readings: () => ana.call('GET', `${path}/measurements`),
    addMedicine: (fields = {}) =>
      put('medications', {
        memberId: grandma.id,
        name: 'Enalapril',
        dose: '5 mg',
        times: ['09:00'],
        startDate: '2027-01-01',
        ...fields,
      }),
    /** Asks for podiatry for Grandma, on the morning of 20 January. */
    ask: (fields = {}) =>
      ana.call('PUT', `/requests/${randomUUID()}`, {
        serviceId: 'podiatry',
        circleId: circle.id,
        beneficiaryMemberId: grandma.id,
        address: 'Calle Mayor 1, Madrid',
        date: '2027-01-20',
        slot: 'morning',
        ...fields,
      }),
  };
}

/** The same, with Ben as a second caregiver. */
export async function familyWithBen(server: JourneyServer) {
  const family = await familyWithGrandma(server);
  return { ...family, ben: await benJoins(server, family.circle) };
}

/** Here Grandma lives alone, and `grandma` is her paired phone's user. */
export async function pairedFamily(server: JourneyServer) {
  const family = await familyWithGrandma(server, {
    phone: '+34 600 000 111',
    livesAlone: true,
  });
  const memberId = family.grandma.id;
  const { code } = await family.ana.call(
    'POST',
    `${family.path}/members/${memberId}/pairing-code`,
  );
  const grandma = await server.pair(code);
  return {
    ...family,
    grandma,
    memberId,
    reminderPath: `${family.page}/reminder`,
  };
}
