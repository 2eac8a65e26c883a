import {
  actionTime,
  compareText,
  memberOfUser,
  withActivity,
  type activityInput,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import type { Caller } from '../access/caller';
import { findCirclesOf } from '../db/queries/circles';
import { CircleWork } from '../records/circle-work';

@Injectable()
export class ActivityService {
  constructor(private readonly circles: CircleWork) {}

  /** Notes in each of the user's circles that their phone was in touch. */
  record(
    { userId }: Caller,
    { at, foreground }: z.output<typeof activityInput>,
  ): Promise<void> {
    return this.circles.transaction(async (work) => {
      const { now } = work;
      const actedAt = foreground ? actionTime(at, now) : null;
      const rows = await findCirclesOf(work.tx, userId);
      for (const { id } of rows.sort((a, b) => compareText(a.id, b.id))) {
        const circle = await work.lock(id);
        const member = circle && memberOfUser(circle, userId);
        if (!circle || !member || member.leftAt) continue;
        const draft = withActivity(member, { actedAt, now });
        await circle.store([{ kind: 'members', id: member.id, draft }], {
          needsReview: foreground && member.livesAlone,
        });
      }
    });
  }
}
