import type { SignedIn } from './api-client';
import { createFamily } from './test-family';
import type { TestServer } from './test-server';

/** A family with Rosa too, who is cared for and has her own account. */
export async function createFamilyWithRosa(server: TestServer) {
  const home = await createFamily(server);
  const rosa = await server.signUp({ name: 'Rosa' });
  const { id } = await home.invite(rosa);
  await home.put('members', { displayName: 'Rosa', isCaredFor: true }, { id });
  const remind = (fields = {}) =>
    home.put('reminders', { toMemberId: id, text: 'Drink water', ...fields });
  return { ...home, rosa, rosaId: id, remind };
}

export async function inboxOf(person: SignedIn, kind: string) {
  const { body } = await person.get('/me/inbox').expect(200);
  return body.filter((item) => item.kind === kind);
}
