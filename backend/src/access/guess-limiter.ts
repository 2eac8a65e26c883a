import { MINUTE, Refusal } from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../db/database';
import {
  countTry,
  deleteEndedWindows,
  uncountTry,
} from '../db/queries/guess-limits';
import { Clock } from '../platform/clock';
import { fingerprint } from '../platform/secrets';
import { TimedJobs } from '../platform/timed-jobs';

/** At most `most` tries under `key` in a window that opens with the first. */
export type Limit = { key: string; most: number; windowMs: number };

export class TooManyTries extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super({
      status: 429,
      code: 'tooManyTries',
      text: {
        en: `Too many tries. Try again in ${minutes} min.`,
        es: `Demasiados intentos. Vuelve a intentarlo en ${minutes} min.`,
      },
    });
  }
}

/**
 * Limits kept in the database, so that they hold across processes and
 * restarts. Call it outside any transaction.
 */
@Injectable()
export class GuessLimiter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: TimedJobs,
  ) {
    jobs.add({
      name: 'ended guess windows',
      everyMs: 10 * MINUTE,
      run: (now) => deleteEndedWindows(database.db, now),
    });
  }

  /**
   * Runs `guess`, which counts against every limit only if it throws a
   * refusal. It is counted beforehand, so guesses sent together can't slip by.
   */
  async attempt<Result>(
    limits: Limit[],
    guess: () => Promise<Result>,
  ): Promise<Result> {
    await this.spend(limits);
    const result = await guess().catch(async (error: unknown) => {
      if (!(error instanceof Refusal)) await this.refund(limits);
      throw error;
    });
    await this.refund(limits);
    return result;
  }

  /**
   * Counts one try, or throws a 429. A try that one limit stops counts against
   * none, so a blocked caller can't use up a limit shared with others. List
   * the narrowest first.
   */
  async spend(limits: Limit[]): Promise<void> {
    const now = this.clock.now();
    for (const [index, { key, most, windowMs }] of limits.entries()) {
      const { tries, resetsAt } = await countTry(this.database.db, {
        key: fingerprint(key),
        now,
        windowMs,
      });
      if (tries > most) {
        await this.refund(limits.slice(0, index + 1));
        throw new TooManyTries(Math.ceil((Date.parse(resetsAt) - now) / 1000));
      }
    }
  }

  private async refund(limits: Limit[]): Promise<void> {
    for (const { key } of limits)
      await uncountTry(this.database.db, fingerprint(key));
  }
}
