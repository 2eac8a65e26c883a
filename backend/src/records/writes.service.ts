import {
  parseWrite,
  Refusal,
  type Batch,
  type Kind,
  type Locale,
  type Reminder,
  type Stored,
  type Verdict,
  type Write,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import type { CircleCaller } from '../access/caller';
import { Database } from '../db/database';
import { commitChanges } from '../db/queries/commit';
import { Clock } from '../platform/clock';
import { LiveHints } from '../platform/live-hints';
import { ReviewService } from '../review/review.service';
import { CircleWork } from './circle-work';
import { judgeWrite, replyTo, type Attempt } from './judge-write';
import type { Wanted } from './locked-circle';

@Injectable()
export class WritesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: LiveHints,
    private readonly circles: CircleWork,
    private readonly review: ReviewService,
  ) {}

  async write(
    caller: CircleCaller,
    write: Write<Kind, unknown>,
  ): Promise<Stored> {
    const record = await this.store(caller, write);
    return write.kind === 'reminders' && write.method === 'PUT'
      ? this.review.sendIfDue(record as Reminder)
      : record;
  }

  /** One transaction, in which a refused write stops none of the others. */
  writeBatch(
    caller: CircleCaller,
    { writes, locale }: Batch & { locale: Locale },
  ): Promise<Verdict[]> {
    return this.underLock(caller, async (store) => {
      const verdicts: Verdict[] = [];
      for (const { id, body = {}, ...write } of writes) {
        try {
          await store(parseWrite({ ...write, id, body }));
          verdicts.push({ id });
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          verdicts.push({ id, refusal: error.toReply(locale) });
        }
      }
      return verdicts;
    });
  }

  /** Takes no lock, unless another writer got in first. */
  private async store(
    caller: CircleCaller,
    request: Write<Kind, unknown>,
  ): Promise<Stored> {
    const { db } = this.database;
    const { circleId, userId, adminId, version } = caller;
    const attempt = {
      write: parseWrite(request),
      circle: { id: circleId, adminId, version },
      userId,
      now: this.clock.now(),
    };
    const outcome = await judgeWrite(db, attempt);
    const { record, changes, needsReview } = outcome;
    if (record && changes.length === 0) return record;

    const reviewAt = needsReview ? attempt.now : null;
    const commit = { circleId, from: version, changes, reviewAt };
    // Only the lock can tell at which version a record was already gone.
    if (changes.length === 0 || !(await commitChanges(db, commit))) {
      return this.writeUnderLock(caller, attempt.write);
    }
    this.hints.circleChanged(circleId, version + changes.length);
    return replyTo(attempt, outcome);
  }

  private writeUnderLock(
    caller: CircleCaller,
    write: Attempt['write'],
  ): Promise<Stored> {
    return this.underLock(caller, (store) => store(write));
  }

  private underLock<Result>(
    caller: CircleCaller,
    use: (
      store: (write: Attempt['write']) => Promise<Stored>,
    ) => Promise<Result>,
  ): Promise<Result> {
    return this.circles.transaction(async (work) => {
      const circle = await work.lockAs('member', caller);
      const { userId } = caller;
      return use(async (write) => {
        const now = this.clock.now();
        const attempt = { write, circle: circle.row, userId, now };
        const outcome = await judgeWrite(work.tx, attempt);
        const wanted = outcome.changes.map(
          ({ kind, id, record }) => ({ kind, id, draft: record }) as Wanted,
        );
        await circle.store(wanted, outcome);
        return replyTo(attempt, outcome);
      });
    });
  }
}
