import { randomUUID } from 'node:crypto';
import type { JourneyServer } from './fixtures';

/** Ana, who runs the circle, Ben, and Grandma, who has no phone. */
export async function medicineFamily(server: JourneyServer) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const circle = await ana.call('POST', '/circles', { name: 'Home' });
  await ben.call('POST', '/circles/join', { code: circle.inviteCode });
  const put = (kind: string, body: object, id: string = randomUUID()) =>
    ana.call('PUT', `/circles/${circle.id}/${kind}/${id}`, body);
  const grandma = await put('members', {
    displayName: 'Grandma',
    isCaredFor: true,
  });
  return {
    ana,
    ben,
    circle,
    grandma,
    put,
    page: `/app/circles/${circle.id}/relatives/${grandma.id}`,
    doses: (query = '') =>
      ana.call('GET', `/circles/${circle.id}/doses${query}`),
    addMedicine: (fields = {}) =>
      put('medications', {
        memberId: grandma.id,
        name: 'Enalapril',
        dose: '5 mg',
        times: ['09:00'],
        startDate: '2027-01-01',
        ...fields,
      }),
  };
}
