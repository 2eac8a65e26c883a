import { emailField } from '@family-care/domain';
import type { Db } from '../db/database';
import { findUserByEmail, updateUser } from '../db/queries/users';

/** Says whose account it was, since signing up doesn't prove an address. */
export async function makeCoordinator(
  db: Db,
  { email, remove = false }: { email: string; remove?: boolean },
): Promise<string> {
  const user = await findUserByEmail(
    db,
    emailField.safeParse(email).data ?? '',
  );
  if (!user)
    throw new Error(
      `No account has the email ${email}. Sign up in the app first.`,
    );
  await updateUser(db, user.id, { role: remove ? 'member' : 'coordinator' });
  const who = `${user.email} (${JSON.stringify(user.name)}, ${user.phone})`;
  return `${who} is ${remove ? 'no longer' : 'now'} a coordinator.`;
}
