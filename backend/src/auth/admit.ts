import type { Session } from '@family-care/domain';
import type { Db } from '../db/database';
import { rememberNetwork } from '../db/queries/known-networks';
import { startSession } from '../db/queries/sessions';
import { toUser } from '../db/queries/users';
import type { UserRow } from '../db/schema/accounts';

type Admission = {
  user: UserRow;
  network: string;
  now: number;
  mayResetUntil?: string;
};

/** Signs in a user who has shown who they are. */
export async function admit(
  tx: Db,
  { user, network, now, mayResetUntil }: Admission,
): Promise<Session> {
  await rememberNetwork(tx, { userId: user.id, network, now });
  const token = await startSession(tx, { userId: user.id, now, mayResetUntil });
  return { token, user: toUser(user) };
}
