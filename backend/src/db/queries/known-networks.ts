import { toIso } from '@family-care/domain';
import { and, eq, lt } from 'drizzle-orm';
import { fingerprint } from '../../platform/secrets';
import type { Db } from '../database';
import { knownNetworks } from '../schema/accounts';

type Visit = { userId: string; network: string };

function hashed({ userId, network }: Visit): string {
  return fingerprint(`${userId} ${network}`);
}

export async function rememberNetwork(
  db: Db,
  visit: Visit & { now: number },
): Promise<void> {
  const seenAt = toIso(visit.now);
  await db
    .insert(knownNetworks)
    .values({ userId: visit.userId, network: hashed(visit), seenAt })
    .onConflictDoUpdate({
      target: [knownNetworks.userId, knownNetworks.network],
      set: { seenAt },
    });
}

export async function isKnownNetwork(db: Db, visit: Visit): Promise<boolean> {
  const matches = and(
    eq(knownNetworks.userId, visit.userId),
    eq(knownNetworks.network, hashed(visit)),
  );
  return (await db.$count(knownNetworks, matches)) > 0;
}

export async function forgetNetworksBefore(
  db: Db,
  instant: number,
): Promise<void> {
  await db
    .delete(knownNetworks)
    .where(lt(knownNetworks.seenAt, toIso(instant)));
}
