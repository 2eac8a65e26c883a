import type { z } from 'zod';
import { dayOf, requireOwner, type RecordRule } from '../records/record-rule';
import { actionTime } from '../time/instants';
import { checkInInput, type CheckIn } from './check-in';

export const checkInRule: RecordRule<CheckIn, z.output<typeof checkInInput>> = {
  input: checkInInput,
  queued: true,
  needsReview: true,
  lastDay: ({ recordedAt }) => dayOf(recordedAt),
  actedAt: ({ recordedAt }) => recordedAt,

  put({ input, existing }, context) {
    const member = requireOwner(context, input, existing);
    return (
      existing ?? {
        memberId: member.id,
        kind: member.id === context.actor.id ? 'fine' : 'spokeTo',
        recordedBy: context.userId,
        recordedAt: actionTime(input.recordedAt, context.now),
      }
    );
  },
};
