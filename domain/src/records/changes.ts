import { z } from 'zod';
import { circleSchema } from '../circles/circle';
import {
  kinds,
  recordSchemas,
  type Change,
  type CircleRecords,
  type Kind,
} from './kinds';

export const changesReplySchema = z.object({
  /** Changes when the database is restored from a backup. */
  epoch: z.string(),
  /** Ask from here next time. */
  version: z.number(),
  /** The server's clock, by which the phone corrects its own. */
  now: z.string(),
  /** Another page is waiting. */
  more: z.boolean(),
  /** Left out when nothing changed. */
  circle: circleSchema.optional(),
  changes: z.array(
    z.object({
      kind: z.enum(kinds),
      id: z.string(),
      version: z.number(),
      record: z.union(Object.values(recordSchemas)).nullable(),
    }),
  ),
});
export type ChangesReply = Omit<
  z.infer<typeof changesReplySchema>,
  'changes'
> & { changes: Change[] };

/** What the socket carries. A lost hint costs only time. */
export type LiveHints = {
  circle: (hint: { circleId: string; version: number }) => void;
  /** The user's inbox, account or list of circles changed. */
  inbox: () => void;
};

export function noRecords(): CircleRecords {
  return Object.fromEntries(kinds.map((kind) => [kind, {}])) as CircleRecords;
}

/** Lays changes over records. A kind with no change keeps its identity. */
export function withChanges(
  records: CircleRecords,
  changes: readonly Change[],
): CircleRecords {
  const changed: Partial<Record<Kind, Record<string, unknown>>> = {};
  for (const { kind, id, record } of changes) {
    const ofKind = (changed[kind] ??= { ...records[kind] });
    if (record) ofKind[id] = record;
    else delete ofKind[id];
  }
  return { ...records, ...changed } as CircleRecords;
}
