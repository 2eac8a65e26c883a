import type { z } from 'zod';
import { winningStamp } from '../records/last-write';
import {
  dayOf,
  requireAuthor,
  requireMember,
  type RecordRule,
} from '../records/record-rule';
import { noteInput, type Note } from './note';

export const noteRule: RecordRule<Note, z.output<typeof noteInput>> = {
  input: noteInput,
  queued: true,
  needsReview: true,
  lastDay: ({ createdAt }) => dayOf(createdAt),
  actedAt: ({ updatedAt }) => updatedAt,

  put({ input, existing }, context) {
    const { text, memberId } = input;
    if (existing) requireAuthor(context, existing.authorId);
    if (memberId && memberId !== existing?.memberId) {
      requireMember(context, memberId);
    }
    const stamp = winningStamp(
      existing && { record: existing, at: existing.updatedAt },
      {
        values: { text, memberId },
        claimedAt: input.updatedAt,
        now: context.now,
      },
    );
    if (!stamp) return existing!;
    const { at, ...redated } = stamp;
    return {
      text,
      memberId,
      authorId: context.userId,
      createdAt: existing?.createdAt ?? at,
      updatedAt: at,
      ...redated,
    };
  },

  remove({ authorId }, context) {
    if (!context.isAdmin) requireAuthor(context, authorId);
    return null;
  },
};
