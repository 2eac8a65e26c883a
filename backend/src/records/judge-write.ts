import {
  applyWrite,
  currentMembers,
  forbidden,
  movedOn,
  needsOf,
  requireRoom,
  ruleOf,
  type ParsedWrite,
  type Stored,
  type WriteContext,
  type WriteOutcome,
} from '@family-care/domain';
import type { Db } from '../db/database';
import { countCurrent, findForWrite, parseRows } from '../db/queries/records';

const idTaken = movedOn('idTaken', {
  en: 'This id belongs to another kind of record.',
  es: 'Este identificador pertenece a otro tipo de registro.',
});

export type Attempt = Pick<WriteContext, 'circle' | 'userId' | 'now'> & {
  write: ParsedWrite;
};

/** Reads what the write's rule needs, and asks it what should be stored. */
export async function judgeWrite(
  db: Db,
  { write, ...context }: Attempt,
): Promise<WriteOutcome> {
  const { kind, id } = write;
  const circleId = context.circle.id;
  const needs = needsOf(write, context.now);
  const rows = await findForWrite(db, { circleId, ...needs });
  if (rows.some((row) => row.circleId !== circleId)) throw forbidden();
  const addressed = rows.find((row) => row.id === id);
  if (addressed && addressed.kind !== kind) throw idTaken;

  const records = parseRows(rows);
  const wasDeleted = addressed?.data === null;
  const outcome = applyWrite(write, { ...context, records, wasDeleted });
  if (!addressed && outcome.record && ruleOf(kind).mostPerCircle) {
    const count =
      kind === 'members'
        ? currentMembers(records).length
        : await countCurrent(db, { circleId, kind });
    requireRoom(kind, count);
  }
  return outcome;
}

/** The record, or for a deleted one a version at which it is gone. */
export function replyTo(
  { write, circle }: Attempt,
  { record, changes }: WriteOutcome,
): Stored {
  const version = changes[0]?.version ?? circle.version;
  return record ?? { id: write.id, circleId: circle.id, version };
}
