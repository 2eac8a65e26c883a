import { shiftDate, type Kind, type ListQuery } from '@family-care/domain';
import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { records } from '../schema/records';
import { storedColumns, type StoredRow } from './records';

/**
 * Records of a dated kind, newest first. The dates have a day to spare for any
 * time zone, so the caller narrows them.
 */
export function findPage(
  db: Db,
  page: ListQuery & { circleId: string; kind: Kind; limit: number },
): Promise<(StoredRow & { listedAt: string | null })[]> {
  const { circleId, kind, memberId, from, to, before, beforeId = '' } = page;
  // Only an event can start before the range and reach into it.
  const end = kind === 'events' ? records.lastDay : records.listedAt;
  return db
    .select({ ...storedColumns, listedAt: records.listedAt })
    .from(records)
    .where(
      and(
        eq(records.circleId, circleId),
        eq(records.kind, kind),
        isNotNull(records.listedAt),
        memberId ? eq(records.memberId, memberId) : undefined,
        from ? gte(sql`${end}`, shiftDate(from, -1)) : undefined,
        to ? lt(records.listedAt, shiftDate(to, 2)) : undefined,
        before
          ? sql`(${records.listedAt}, ${records.id}) < (${before}, ${beforeId})`
          : undefined,
      ),
    )
    .orderBy(desc(records.listedAt), desc(records.id))
    .limit(page.limit);
}
