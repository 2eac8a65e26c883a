import { z } from 'zod';
import { recordIdField } from '../input/fields';
import { notFound } from '../input/refusal';
import { dayOf, type RecordRule } from '../records/record-rule';
import { alertInput, type Alert } from './alert';

export const alertRule: RecordRule<Alert, z.output<typeof alertInput>> = {
  input: alertInput,
  id: recordIdField,
  needsReview: false,
  lastDay: ({ raisedAt }) => dayOf(raisedAt),

  put({ input: { handling }, existing }, { userId }) {
    if (!existing) throw notFound();
    if (handling) return { ...existing, handledBy: userId };
    const isOwn = existing.handledBy === userId;
    return isOwn ? { ...existing, handledBy: null } : existing;
  },
};
