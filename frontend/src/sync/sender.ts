import { writePath } from '@family-care/domain';
import { ApiError, isRefusal, ownFailure } from '../api/api';
import type { Outbox } from './outbox';
import type { OutboxEntry, PendingEntry } from './outbox-entry';
import type { Scope } from './scope';
import { coalesced } from './turns';

/** A long queue updates the disk and the screen this often, not once an entry. */
const REPORT_EVERY = 1000;

/** Sends the outbox in order, stopping at the first entry that must be tried again. */
export class Sender {
  isSending = false;
  private held: { until: number; error: ApiError } | null = null;

  constructor(
    private readonly scope: Scope,
    private readonly outbox: Outbox,
  ) {}

  readonly drain = coalesced(async () => {
    const { link } = this.scope;
    if (this.held && link.now() < this.held.until) throw this.held.error;
    if (!this.outbox.wasScanned) await this.outbox.scan();
    const queue = this.outbox.pending().filter((e) => e.state === 'waiting');
    const answered: OutboxEntry[] = [];
    let reportedAt = link.now();
    this.isSending = true;
    try {
      for (const entry of queue) {
        answered.push(await this.send(entry));
        if (link.now() - reportedAt < REPORT_EVERY) continue;
        await this.outbox.update(answered.splice(0));
        reportedAt = link.now();
      }
    } finally {
      await this.outbox.update(answered);
      this.isSending = false;
    }
  });

  private async send(entry: PendingEntry): Promise<OutboxEntry> {
    const { request, link, state } = this.scope;
    const { circleId, write } = entry;
    const sentIn = state().circles[circleId]?.epoch;
    try {
      const reply = await request<{ id?: string } | null>(
        write.method,
        writePath(circleId, write),
        write.method === 'PUT' ? write.body : undefined,
      );
      // Only the record itself proves that it was the server that said yes.
      if (reply?.id !== write.id) {
        throw ownFailure('offline', link.locale());
      }
    } catch (error) {
      if (error instanceof ApiError && error.retryAfterMs) {
        this.held = { until: link.now() + error.retryAfterMs, error };
      }
      if (!isRefusal(error)) throw error;
      const { code, message } = error;
      if (!(code === 'deleted' && this.mayBeDeleted(entry))) {
        return { ...entry, state: 'refused', reason: { code, message } };
      }
    }
    return { ...entry, state: 'sent', sentIn };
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
