import {
  decidePolicy,
  notFound,
  policyHolderSchema,
  policyStanding,
  totalOnceVerified,
  type PolicyDecision,
  type PolicyHolder,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Database } from '../db/database';
import { listPolicyHolders } from '../db/queries/policies';
import { lockRequests, updateRequest } from '../db/queries/requests';
import { lockUser, updateUser } from '../db/queries/users';
import { CircleWork, type Work } from '../work/circle-work';

@Injectable()
export class PoliciesService {
  constructor(
    private readonly database: Database,
    private readonly circles: CircleWork,
  ) {}

  list(policyNumber: string | undefined): Promise<PolicyHolder[]> {
    return listPolicyHolders(this.database.db, policyNumber);
  }

  decide({
    userId,
    ...check
  }: {
    userId: string;
    decision: PolicyDecision;
    coordinatorId: string;
  }): Promise<PolicyHolder> {
    return this.circles.transaction(async (work) => {
      const user = await lockUser(work.tx, userId);
      if (!user) throw notFound();
      const holder = policyHolderSchema.parse({ ...user, userId });
      const policy = decidePolicy({ holder, locale: user.locale, ...check });
      if (!policy) return holder;
      await updateUser(work.tx, userId, policy);
      if (policy.customerStatus === 'verified') await lowerQuotes(work, userId);
      await work.deliver([
        {
          userId,
          kind: 'policy',
          cause: randomUUID(),
          text: policy.policyRefusal,
          facts: { status: policyStanding(policy) },
        },
      ]);
      return { ...holder, ...policy };
    });
  }
}

async function lowerQuotes({ tx, now }: Work, userId: string): Promise<void> {
  const open = await lockRequests(tx, ['requesterId', userId], {
    openOnly: true,
  });
  for (const request of open) {
    const priceQuoted = totalOnceVerified(request, now);
    await updateRequest(tx, { ...request, priceQuoted });
  }
}
