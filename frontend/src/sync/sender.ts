import { writePath, type Verdict } from '@family-care/domain';
import { ApiError, isRefusal, ownFailure } from '../api/api';
import { inBatches, type Batch } from './batches';
import type { Outbox } from './outbox';
import type { OutboxEntry, PendingEntry } from '../state/outbox-entry';
import type { Scope } from './scope';
import { coalesced } from '../platform/turns';

/** A long queue updates the disk and the screen this often, not once an entry. */
const REPORT_EVERY = 1000;

/** Sends the outbox in order, stopping at the first entry that must be tried again. */
export class Sender {
  isSending = false;
  private held: { since: number; ms: number; error: ApiError } | null = null;

  constructor(
    private readonly scope: Scope,
    private readonly outbox: Outbox,
  ) {}

  readonly drain = coalesced(async () => {
    const { link, clock } = this.scope;
    // By distance on the phone's own clock, so that no correction prolongs the wait.
    if (this.held && Math.abs(clock.now() - this.held.since) < this.held.ms) {
      throw this.held.error;
    }
    if (!this.outbox.wasScanned) await this.outbox.scan();
    const queue = this.outbox.pending().filter((e) => e.state === 'waiting');
    const answered: OutboxEntry[] = [];
    let reportedAt = link.now();
    this.isSending = true;
    try {
      for (const batch of inBatches(queue)) {
        await this.send(batch, answered);
        if (Math.abs(link.now() - reportedAt) < REPORT_EVERY) continue;
        await this.outbox.update(answered.splice(0));
        reportedAt = link.now();
      }
    } catch (error) {
      if (error instanceof ApiError && error.retryAfterMs) {
        this.held = { since: clock.now(), ms: error.retryAfterMs, error };
      }
      throw error;
    } finally {
      await this.outbox.update(answered);
      this.isSending = false;
    }
  });

  private async send(batch: Batch, answered: OutboxEntry[]): Promise<void> {
    const { link, state } = this.scope;
    const sentIn = state().circles[batch[0].circleId]?.epoch;
    let verdicts: (Verdict | null)[] | null;
    try {
      verdicts = await this.request(batch);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (batch.length > 1) {
        // Only a refusal of the entry itself may keep it from being saved.
        for (const entry of batch) await this.send([entry], answered);
        return;
      }
      verdicts = [{ id: batch[0].write.id, refusal: error }];
    }
    for (const [index, entry] of batch.entries()) {
      const { id, refusal } = verdicts?.[index] ?? {};
      // Only the entry's own id proves that it was the server that said yes.
      if (id !== entry.write.id) throw ownFailure('offline', link.locale());
      if (
        !refusal ||
        (refusal.code === 'deleted' && this.mayBeDeleted(entry))
      ) {
        answered.push({ ...entry, state: 'sent', sentIn });
      } else {
        const { code, message } = refusal;
        answered.push({
          ...entry,
          state: 'refused',
          reason: { code, message },
        });
      }
    }
  }

  private async request(batch: Batch): Promise<(Verdict | null)[] | null> {
    const { request } = this.scope;
    const [{ circleId, write }] = batch;
    if (batch.length > 1) {
      const writes = batch.map((entry) => entry.write);
      return request('POST', `/circles/${circleId}/writes`, { writes });
    }
    const body = write.method === 'PUT' ? write.body : undefined;
    return [await request(write.method, writePath(circleId, write), body)];
  }

  /** A repeat that finds its record deleted since, or by this user, has lost nothing. */
  private mayBeDeleted({ isResent, circleId, write }: PendingEntry): boolean {
    return (
      isResent ||
      this.outbox
        .pending(circleId)
        .some((e) => e.write.method === 'DELETE' && e.write.id === write.id)
    );
  }
}
