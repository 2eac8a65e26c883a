import type { PolicyHolder } from '@family-care/domain';
import { eq } from 'drizzle-orm';
import type { Db } from '../database';
import { users } from '../schema/accounts';

const MOST_LISTED = 500;

/** Those who wait for a check, or else those who gave one policy number. */
export function listPolicyHolders(
  db: Db,
  policyNumber: string | undefined,
): Promise<PolicyHolder[]> {
  return db
    .select({
      userId: users.id,
      name: users.name,
      phone: users.phone,
      policyNumber: users.policyNumber,
      customerStatus: users.customerStatus,
      policyRefusal: users.policyRefusal,
    })
    .from(users)
    .where(
      policyNumber
        ? eq(users.policyNumber, policyNumber)
        : eq(users.customerStatus, 'pending'),
    )
    .orderBy(users.createdAt, users.id)
    .limit(MOST_LISTED);
}
