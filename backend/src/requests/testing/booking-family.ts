import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { inbox } from '../../db/schema/inbox';
import { createFamily } from '../../testing/test-family';
import type { TestServer } from '../../testing/test-server';

export const START = '2027-01-20T09:00:00.000Z';

/** The test family and a coordinator, on 12 January. */
export async function createBookingFamily(server: TestServer) {
  server.clock.set('2027-01-12T07:00:00Z');
  const family = await createFamily(server);
  const carla = await server.signUpCoordinator();

  /** Three hours of care for Grandma on the morning of 20 January. */
  function send(fields = {}, { by = family.ana, id = randomUUID() } = {}) {
    return by.put(`/requests/${id}`, {
      serviceId: 'hourly-care',
      circleId: family.circle.id,
      beneficiaryMemberId: family.grandma.id,
      address: 'Calle Mayor 1',
      date: '2027-01-20',
      slot: 'morning',
      hours: 3,
      ...fields,
    });
  }

  async function ask(fields = {}, by = family.ana) {
    const { body } = await send(fields, { by }).expect(200);
    return `/requests/${body.id}`;
  }

  async function book(fields = {}, by = family.ana) {
    const path = await ask(fields, by);
    const visit = { confirmedStart: START, professionalName: 'Laura' };
    await carla.post(`${path}/confirm`, visit).expect(200);
    return path;
  }

  async function read(path: string) {
    return (await carla.get(path).expect(200)).body;
  }

  /** The facts of a person's inbox items of one kind. */
  async function told({ user }, kind = 'request') {
    const items = await server.db
      .select()
      .from(inbox)
      .where(eq(inbox.userId, user.id))
      .orderBy(inbox.cause);
    return items
      .filter((item) => item.kind === kind)
      .map(({ facts, text }) => ({ ...facts, text }));
  }

  const visits = () => family.get('/events');
  return { ...family, carla, send, ask, book, read, told, visits };
}
