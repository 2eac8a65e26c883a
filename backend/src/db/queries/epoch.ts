import { randomUUID } from 'node:crypto';
import type { Db } from '../database';
import { epochs } from '../schema/system';

/** The database's epoch, made now if it has none. */
export async function establishEpoch(db: Db): Promise<string> {
  const [epoch] = await db
    .insert(epochs)
    .values({ id: randomUUID() })
    .onConflictDoUpdate({ target: epochs.current, set: { current: true } })
    .returning();
  return epoch!.id;
}

export async function renewEpoch(db: Db): Promise<void> {
  await db.delete(epochs);
  await establishEpoch(db);
}
