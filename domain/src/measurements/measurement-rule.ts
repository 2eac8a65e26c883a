import type { z } from 'zod';
import { invalid } from '../input/refusal';
import { winningStamp } from '../records/last-write';
import { dayOf, requireOwner, type RecordRule } from '../records/record-rule';
import { CLOCK_TOLERANCE } from '../time/instants';
import { isFlagged } from './flags';
import { measurementInput, type Measurement } from './measurement';
import { checkedReading } from './ranges';

export const measurementRule: RecordRule<
  Measurement,
  z.output<typeof measurementInput>
> = {
  input: measurementInput,
  queued: true,
  needsReview: true,
  lastDay: ({ takenAt }) => dayOf(takenAt),
  actedAt: ({ updatedAt }) => updatedAt,
  remove: () => null,

  put({ input, existing }, context) {
    const member = requireOwner(context, input, existing);
    const { takenAt } = input;
    const reading = { ...checkedReading(input), takenAt };
    if (Date.parse(takenAt) > context.now + CLOCK_TOLERANCE) {
      throw invalid('takenAt', 'inFuture', {
        en: "A reading can't be in the future.",
        es: 'Una medición no puede estar en el futuro.',
      });
    }
    // A new reading with no time of action was entered when it was taken.
    const claimed = input.updatedAt ?? (existing ? null : takenAt);
    const stamp = winningStamp(
      existing && { record: existing, at: existing.updatedAt },
      { values: reading, claimedAt: claimed, now: context.now },
    );
    if (!stamp) return existing!;
    const { at, ...redated } = stamp;
    return {
      ...reading,
      memberId: member.id,
      flagged: isFlagged(reading, member.ownLimits),
      enteredBy: existing?.enteredBy ?? context.userId,
      updatedAt: at,
      ...redated,
    };
  },
};
