import { DAY, inboxItemSchema, MINUTE } from '@family-care/domain';
import { deliver } from '../db/queries/deliveries';
import { createFamilyWithRosa, inboxOf } from '../testing/test-relative';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();

async function reminded() {
  const home = await createFamilyWithRosa(server);
  const { id, status } = await home.remind();
  // No job has run: one for "now" is sent before its reply.
  expect(status).toBe('sent');
  const [item] = await inboxOf(home.rosa, 'reminder');
  const send = (receipt, by = home.rosa) =>
    by.put(`/me/inbox/${item.id}`, { receipt });
  const reminder = async () =>
    (await home.get('/reminders')).find((each) => each.id === id);
  return { home, item, send, reminder };
}

it('holds a reminder for its recipient alone', async () => {
  const { home, item, send, reminder } = await reminded();
  expect(inboxItemSchema.strict().parse(item)).toMatchObject({
    text: 'Drink water',
    actorId: home.ana.user.id,
    seenAt: null,
  });
  expect(await inboxOf(home.ben, 'reminder')).toEqual([]);
  await send('seen', home.ben).expect(404);
  await send('read').expect(422);
  await server.guest.get('/me/inbox').expect(401);
  expect(await reminder()).toMatchObject({ status: 'sent', receivedAt: null });
});

it('shows the sender when it reached the phone and was seen', async () => {
  const { send, reminder } = await reminded();
  const { receivedAt } = (await send('received').expect(200)).body;
  expect(await reminder()).toMatchObject({ receivedAt, seenAt: null });

  server.clock.advance(MINUTE);
  const { seenAt } = (await send('seen').expect(200)).body;
  const seen = await reminder();
  expect(seen).toMatchObject({ status: 'sent', receivedAt, seenAt });
  expect(Date.parse(seenAt) - Date.parse(receivedAt)).toBe(MINUTE);

  server.clock.advance(MINUTE);
  await send('seen').expect(200);
  expect(await reminder()).toEqual(seen);
});

it('marks the push failed when notifications are denied, and keeps the item', async () => {
  const { home, send, reminder } = await reminded();
  await send('denied').expect(200);
  expect((await reminder()).status).toBe('failed');
  expect(await inboxOf(home.rosa, 'reminder')).toHaveLength(1);
});

it('lists the newest 100, and forgets an item after 90 days', async () => {
  const ana = await server.signUp();
  for (let day = 0; day < 101; day++) {
    const text = String(day);
    await deliver(server.db, {
      items: [{ userId: ana.user.id, kind: 'policy', cause: text, text }],
      now: server.clock.now() - day * DAY,
    });
  }
  const ages = async () => (await inboxOf(ana, 'policy')).map((i) => +i.text);
  expect(await ages()).toEqual([...Array(100).keys()]);
  await server.runJobs();
  expect(await ages()).toEqual([...Array(91).keys()]);
});
