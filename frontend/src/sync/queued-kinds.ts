import type { Kind } from '@family-care/domain';

type Fields = { actedAt: string; author: string };

/** For each kind that queues, the fields that say when it was done and by whom. */
export const queuedKinds: Partial<Record<Kind, Fields>> = {
  doses: { actedAt: 'recordedAt', author: 'recordedBy' },
  checkIns: { actedAt: 'recordedAt', author: 'recordedBy' },
  completions: { actedAt: 'doneAt', author: 'doneBy' },
  measurements: { actedAt: 'updatedAt', author: 'enteredBy' },
  notes: { actedAt: 'updatedAt', author: 'authorId' },
};
