import { eq } from 'drizzle-orm';
import { inbox } from '../db/schema/inbox';
import type { SignedIn } from './api-client';
import type { TestServer } from './test-server';

/** Who a user has been told came or went, as `kind memberId`. */
export async function comingsAndGoings(server: TestServer, { user }: SignedIn) {
  const rows = await server.db
    .select()
    .from(inbox)
    .where(eq(inbox.userId, user.id));
  return rows.map(({ kind, memberId }) => `${kind} ${memberId}`);
}
