import { eq } from 'drizzle-orm';
import { fingerprint } from '../../platform/secrets';
import type { Db } from '../database';
import { pairingCodes } from '../schema/circles';

type PairingRow = typeof pairingCodes.$inferSelect;

/** Replaces any code that the member had. */
export async function savePairingCode(
  db: Db,
  { code, ...rest }: Omit<PairingRow, 'id'> & { code: string },
): Promise<void> {
  const row = { ...rest, id: fingerprint(code) };
  await db
    .insert(pairingCodes)
    .values(row)
    .onConflictDoUpdate({ target: pairingCodes.memberId, set: row });
}

export async function findPairingCode(
  db: Db,
  code: string,
): Promise<PairingRow | undefined> {
  const [row] = await db
    .select()
    .from(pairingCodes)
    .where(eq(pairingCodes.id, fingerprint(code)));
  return row;
}

export async function deletePairingCode(
  db: Db,
  memberId: string,
): Promise<void> {
  await db.delete(pairingCodes).where(eq(pairingCodes.memberId, memberId));
}

export async function deletePairingCodesOf(
  db: Db,
  circleId: string,
): Promise<void> {
  await db.delete(pairingCodes).where(eq(pairingCodes.circleId, circleId));
}
