import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from './clock';
import { Log } from './log';

type TimedJob = {
  name: string;
  /** The least time between two runs. By default a job runs each second. */
  everyMs?: number;
  run(now: number): Promise<unknown>;
};

type Entry = { job: TimedJob; startedAt?: number; running?: Promise<unknown> };

/** Runs the server's timed work. A job never overlaps its own previous run. */
@Injectable()
export class TimedJobs implements OnModuleDestroy {
  private readonly entries: Entry[] = [];
  private ticking = false;

  constructor(
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  add(job: TimedJob): void {
    this.entries.push({ job });
  }

  start(): void {
    this.ticking = true;
  }

  /** Runs every job once, now, in turn, and rejects if one fails. */
  async runAll(): Promise<void> {
    for (const entry of this.entries) {
      while (entry.running) await Promise.allSettled([entry.running]);
      await this.run(entry);
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.ticking = false;
    await Promise.allSettled(this.entries.map(({ running }) => running));
  }

  @Interval(1000)
  tick(): void {
    if (!this.ticking) return;
    for (const entry of this.entries.filter((each) => this.isDue(each))) {
      this.run(entry).catch((err: unknown) =>
        this.log.error({ err, job: entry.job.name }, 'A timed job failed'),
      );
    }
  }

  private isDue({ job, running, startedAt = -Infinity }: Entry): boolean {
    // The distance, so that a clock set back doesn't pause the job.
    const waited = Math.abs(this.clock.now() - startedAt);
    return !running && waited >= (job.everyMs ?? 0);
  }

  private async run(entry: Entry): Promise<void> {
    entry.startedAt = this.clock.now();
    try {
      entry.running = entry.job.run(entry.startedAt);
      await entry.running;
    } finally {
      entry.running = undefined;
    }
  }
}
