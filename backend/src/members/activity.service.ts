import {
  actionTime,
  withActivity,
  type activityInput,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import type { Caller } from '../access/caller';
import { CircleWork } from '../work/circle-work';
import { lockOwnMembers } from './own-members';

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
      for (const { circle, member } of await lockOwnMembers(work, userId)) {
        const draft = withActivity(member, { actedAt, now });
        await circle.store([{ kind: 'members', id: member.id, draft }], {
          needsReview: foreground && member.livesAlone,
        });
      }
    });
  }
}
