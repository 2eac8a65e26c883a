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
  type WriteOutcome,
} from '@family-care/domain';
import type { Db } from '../db/database';
import { countCurrent, findForWrite, parseRows } from '../db/queries/records';

const idTaken = movedOn('idTaken', {
  en: 'This id belongs to another kind of record.',
  es: 'Este identificador pertenece a otro tipo de registro.',
});

type Attempt = {
  write: ParsedWrite;
  caller: { circleId: string; userId: string };
  now: number;
};

type Judgement = WriteOutcome & {
  /** The circle's version at which it was judged. */
  from: number;
  /** The record, or for a deleted one a version at which it is gone. */
  reply: Stored;
};

/** Reads what the write's rule needs, and asks it what should be stored. */
export async function judgeWrite(
  db: Db,
  { write, caller: { circleId, userId }, now }: Attempt,
): Promise<Judgement> {
  const { kind, id } = write;
  const rows = await findForWrite(db, { circleId, ...needsOf(write, now) });
  if (!rows[0] || rows.some((row) => row.circleId !== circleId)) {
    throw forbidden();
  }
  const { version: from, adminId } = rows[0];
  const addressed = rows.find((row) => row.id === id);
  if (addressed && addressed.kind !== kind) throw idTaken;

  const records = parseRows(rows);
  const wasDeleted = addressed?.data === null;
  const circle = { id: circleId, adminId, version: from };
  const context = { circle, userId, now, records, wasDeleted };
  const { record, changes, needsReview } = applyWrite(write, context);
  if (!addressed && record && ruleOf(kind).mostPerCircle) {
    const count =
      kind === 'members'
        ? currentMembers(records).length
        : await countCurrent(db, { circleId, kind });
    requireRoom(kind, count);
  }
  const reply = record ?? {
    id,
    circleId,
    version: changes[0]?.version ?? from,
  };
  return { record, changes, needsReview, from, reply };
}
