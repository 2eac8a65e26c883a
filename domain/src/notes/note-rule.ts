import type { z } from 'zod';
import { losesTo } from '../records/last-write';
import {
  dayOf,
  requireAuthor,
  requireMember,
  type RecordRule,
} from '../records/record-rule';
import { actionTime } from '../time/instants';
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
    const updatedAt = actionTime(input.updatedAt, context.now);
    const edit = {
      values: { text, memberId },
      claimedAt: input.updatedAt,
      now: context.now,
    };
    if (existing && losesTo({ record: existing, at: existing.updatedAt }, edit))
      return existing;
    const createdAt = existing?.createdAt ?? updatedAt;
    return { text, memberId, authorId: context.userId, createdAt, updatedAt };
  },

  remove({ authorId }, context) {
    if (!context.isAdmin) requireAuthor(context, authorId);
    return null;
  },
};
