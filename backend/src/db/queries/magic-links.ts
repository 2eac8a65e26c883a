import { toIso } from '@family-care/domain';
import { and, eq, gt, lte } from 'drizzle-orm';
import { fingerprint, randomToken } from '../../platform/secrets';
import type { Db } from '../database';
import { magicLinks } from '../schema/accounts';

/** Returns the link's token, which is stored nowhere. */
export async function issueMagicLink(
  db: Db,
  link: { userId: string; expiresAt: string },
): Promise<string> {
  const token = randomToken();
  await db.insert(magicLinks).values({ id: fingerprint(token), ...link });
  return token;
}

/** Uses the link up, and returns whose it was. */
export async function redeemMagicLink(
  db: Db,
  { token, now }: { token: string; now: number },
): Promise<string | undefined> {
  const [link] = await db
    .delete(magicLinks)
    .where(
      and(
        eq(magicLinks.id, fingerprint(token)),
        gt(magicLinks.expiresAt, toIso(now)),
      ),
    )
    .returning();
  return link?.userId;
}

export async function deleteExpiredLinks(db: Db, now: number): Promise<void> {
  await db.delete(magicLinks).where(lte(magicLinks.expiresAt, toIso(now)));
}
