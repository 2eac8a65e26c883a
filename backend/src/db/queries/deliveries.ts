import { toIso, type InboxItem } from '@family-care/domain';
import { sql } from 'drizzle-orm';
import type { Db } from '../database';
import { users } from '../schema/accounts';
import { inbox, type InboxRow } from '../schema/inbox';

export type Delivery = Pick<InboxRow, 'userId' | 'kind' | 'cause'> &
  Partial<
    Pick<
      InboxItem,
      'circleId' | 'memberId' | 'subjectId' | 'actorId' | 'text' | 'facts'
    >
  >;

/** Returns the items that are new. Repeats and deleted users are passed over. */
export async function deliver(
  db: Db,
  { items, now }: { items: Delivery[]; now: number },
): Promise<InboxRow[]> {
  if (items.length === 0) return [];
  return db
    .insert(inbox)
    .select(
      sql`select gen_random_uuid(), "userId", kind, cause, "circleId", "memberId",
            "subjectId", "actorId", text, coalesce(facts, '{}'),
            ${toIso(now)}::timestamptz, null, null
          from json_to_recordset(${JSON.stringify(items)}::text::json) as item(
            "userId" uuid, kind text, cause text, "circleId" uuid, "memberId" text,
            "subjectId" text, "actorId" uuid, text text, facts jsonb)
          where exists (
            select from ${users} where ${users.id} = "userId" for key share)`,
    )
    .onConflictDoNothing()
    .returning();
}
