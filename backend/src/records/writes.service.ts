import {
  parseWrite,
  Refusal,
  type Batch,
  type Kind,
  type Locale,
  type ParsedWrite,
  type Reminder,
  type Stored,
  type Verdict,
  type Write,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import AsyncLock from 'async-lock';
import type { CircleCaller } from '../access/caller';
import { Database } from '../db/database';
import { commitChanges } from '../db/queries/commit';
import { Clock } from '../platform/clock';
import { LiveHints } from '../platform/live-hints';
import { ReviewService } from '../review/review.service';
import { CircleWork } from '../work/circle-work';
import { judgeWrite } from '../work/judge-write';
import type { Wanted } from '../work/locked-circle';

@Injectable()
export class WritesService {
  /** This process's writes to one circle take turns, so that none loses a race to another. */
  private readonly turns = new AsyncLock({ maxPending: Infinity });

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
    const parsed = parseWrite(write);
    const record = await this.turns.acquire(caller.circleId, () =>
      this.store(caller, parsed),
    );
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
    write: ParsedWrite,
  ): Promise<Stored> {
    const { db } = this.database;
    const { circleId } = caller;
    const now = this.clock.now();
    const judged = await judgeWrite(db, { write, caller, now });
    const { from, changes, needsReview, reply } = judged;
    if (changes.length === 0) return reply;

    const reviewAt = needsReview ? now : null;
    if (!(await commitChanges(db, { circleId, from, changes, reviewAt }))) {
      return this.underLock(caller, (store) => store(write));
    }
    this.hints.circleChanged(circleId, from + changes.length);
    return reply;
  }

  private underLock<Result>(
    caller: CircleCaller,
    use: (store: (write: ParsedWrite) => Promise<Stored>) => Promise<Result>,
  ): Promise<Result> {
    return this.circles.transaction(async (work) => {
      const circle = await work.lockAs('member', caller);
      return use(async (write) => {
        const now = this.clock.now();
        const outcome = await judgeWrite(work.tx, { write, caller, now });
        const wanted = outcome.changes.map(
          ({ kind, id, record }) => ({ kind, id, draft: record }) as Wanted,
        );
        await circle.store(wanted, outcome);
        return outcome.reply;
      });
    });
  }
}
