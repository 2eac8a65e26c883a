import {
  alreadyHas,
  DAY,
  HOUR,
  notFound,
  withReceipt,
  type InboxItem,
  type Receipt,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../db/database';
import {
  deleteItemsBefore,
  findInbox,
  findInboxItem,
  storeReceipt,
} from '../db/queries/inbox';
import { parseRows } from '../db/queries/records';
import { findRecordsById } from '../db/queries/reviews';
import { TimedJobs } from '../platform/timed-jobs';
import { CircleWork, type Work } from '../work/circle-work';

const MOST_LISTED = 100;
const KEPT_FOR = 90 * DAY;

async function tellSender(
  work: Work,
  { circleId, subjectId: id }: InboxItem,
  receipt: Receipt,
): Promise<void> {
  const circle = circleId && (await work.lock(circleId));
  if (!circle || !id) return;
  const before = parseRows(await findRecordsById(work.tx, [id])).reminders[id];
  if (!before) return;
  const draft = withReceipt(before, { receipt, now: work.now });
  if (alreadyHas(before, draft)) return;
  await circle.store([{ kind: 'reminders', id, draft }]);
}

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly circles: CircleWork,
    jobs: TimedJobs,
  ) {
    jobs.add({
      name: 'forget old inbox items',
      everyMs: HOUR,
      run: (now) => deleteItemsBefore(database.db, now - KEPT_FOR),
    });
  }

  /** The newest first. */
  list(userId: string): Promise<InboxItem[]> {
    return findInbox(this.database.db, { userId, limit: MOST_LISTED });
  }

  acknowledge(given: {
    id: string;
    userId: string;
    receipt: Receipt;
  }): Promise<InboxItem> {
    return this.circles.transaction(async (work) => {
      const item = await findInboxItem(work.tx, given);
      if (item?.kind === 'reminder') {
        await tellSender(work, item, given.receipt);
      }
      const stored = await storeReceipt(work.tx, { ...given, now: work.now });
      if (!stored) throw notFound();
      return stored;
    });
  }
}
