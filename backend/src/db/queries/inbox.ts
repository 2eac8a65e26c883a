import { toIso, type InboxItem, type Receipt } from '@family-care/domain';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { prepared } from '../prepared';
import { inbox } from '../schema/inbox';

const { userId: owner, cause: _cause, ...itemColumns } = getTableColumns(inbox);

const newest = prepared((db) =>
  db
    .select(itemColumns)
    .from(inbox)
    .where(eq(owner, sql.placeholder('userId')))
    .orderBy(desc(inbox.createdAt), inbox.kind, desc(inbox.cause))
    .limit(sql.placeholder('limit'))
    .prepare('inbox_newest'),
);

export function findInbox(
  db: Db,
  page: { userId: string; limit: number },
): Promise<InboxItem[]> {
  return newest(db).execute(page);
}

type OwnItem = { id: string; userId: string };

export async function findInboxItem(
  db: Db,
  { id, userId }: OwnItem,
): Promise<InboxItem | undefined> {
  const [item] = await db
    .select(itemColumns)
    .from(inbox)
    .where(and(eq(inbox.id, id), eq(owner, userId)));
  return item;
}

/** The first time of each kind of receipt stands. */
export async function storeReceipt(
  db: Db,
  { id, userId, receipt, now }: OwnItem & { receipt: Receipt; now: number },
): Promise<InboxItem | undefined> {
  const at = toIso(now);
  const [item] = await db
    .update(inbox)
    .set({
      receivedAt: sql`coalesce(${inbox.receivedAt}, ${at})`,
      seenAt: sql`coalesce(${inbox.seenAt}, ${receipt === 'seen' ? at : null})`,
    })
    .where(and(eq(inbox.id, id), eq(owner, userId)))
    .returning(itemColumns);
  return item;
}

export async function deleteItemsBefore(db: Db, before: number): Promise<void> {
  await db.delete(inbox).where(lt(inbox.createdAt, toIso(before)));
}
