import type { InboxKind } from '@family-care/domain';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { circles } from './circles';

/** What was addressed to a user. Each cause reaches each of them once. */
export const inbox = pgTable(
  'inbox',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<InboxKind>().notNull(),
    cause: text('cause').notNull(),
    circleId: uuid('circle_id').references(() => circles.id, {
      onDelete: 'cascade',
    }),
    memberId: text('member_id'),
    subjectId: text('subject_id'),
    actorId: uuid('actor_id'),
    text: text('text'),
    facts: jsonb('facts').$type<Record<string, string>>().notNull(),
    createdAt: instant('created_at').notNull(),
    receivedAt: instant('received_at'),
    seenAt: instant('seen_at'),
  },
  (table) => [
    unique('inbox_once').on(table.userId, table.kind, table.cause),
    index('inbox_by_user').on(table.userId, table.createdAt),
    index('inbox_by_circle').on(table.circleId),
    index('inbox_by_actor').on(table.actorId),
    index('inbox_by_age').on(table.createdAt),
  ],
);

/** An alert still to be emailed. Its words are put together when it is sent. */
export const alertMails = pgTable(
  'alert_mails',
  {
    itemId: uuid('item_id')
      .primaryKey()
      .references(() => inbox.id, { onDelete: 'cascade' }),
    dueAt: instant('due_at').notNull(),
    tries: integer('tries').notNull(),
  },
  (table) => [index('alert_mails_by_due').on(table.dueAt)],
);

export type InboxRow = typeof inbox.$inferSelect;
