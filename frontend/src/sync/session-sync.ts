import { MINUTE } from '@family-care/domain';
import { ApiError, isRefusal } from '../api/api';
import type { LiveConnection } from '../api/live';
import type { Stop } from '../platform/capabilities';
import { statusChanged } from '../state/status-slice';
import { AccountRefresh } from './account-refresh';
import { CircleCache } from './circle-cache';
import { History } from './history';
import { Outbox } from './outbox';
import { Puller } from './puller';
import type { Scope } from './scope';
import { Sender } from './sender';

import { allOf, ignore } from '../platform/turns';
import { Writer } from './writer';

const FIRST_RETRY = 1000;
const SLOWEST_RETRY = 30_000;

/** Decides when a signed-in phone sends and pulls. */
export class SessionSync {
  readonly outbox: Outbox;
  readonly cache: CircleCache;
  readonly puller: Puller;
  readonly history: History;
  readonly writer: Writer;
  readonly account: AccountRefresh;
  private readonly sender: Sender;
  private readonly hinted = new Map<string, number>();
  private live: LiveConnection | null = null;
  private failures = 0;
  private cancelRetry: Stop | null = null;
  private cancelCheck: Stop | null = null;

  constructor(
    readonly scope: Scope,
    private readonly refreshResources: () => Promise<void>,
  ) {
    this.outbox = new Outbox(scope);
    this.cache = new CircleCache(scope, this.outbox);
    this.puller = new Puller(scope, this.outbox, this.cache);
    this.history = new History(scope);
    this.writer = new Writer(scope, this.outbox, this.puller, this.history);
    this.account = new AccountRefresh(scope, this.puller);
    this.sender = new Sender(scope, this.outbox);
  }

  /** Listens for hints, and keeps checking and retrying until stopped. */
  start(token: string): void {
    const noteLive = (isLive: boolean): void => {
      this.scope.dispatch(statusChanged({ isLive }));
      // A dropped socket may mean a removal, an ended session or a lost server.
      this.inBackground(this.everything());
    };
    this.live ??= this.scope.connectLive(token, {
      opened: () => noteLive(true),
      closed: () => noteLive(false),
      inbox: () => this.inBackground(this.refreshAccount()),
      circle: ({ circleId, version }) => {
        this.hinted.set(circleId, version);
        // A long queue would otherwise cost a pull for each of its entries.
        if (!this.sender.isSending) this.inBackground(this.pullBehind());
      },
    });
    this.checkLater();
  }

  stop(): void {
    this.live?.close();
    this.cancelRetry?.();
    this.cancelCheck?.();
    this.live = this.cancelRetry = this.cancelCheck = null;
    this.scope.dispatch(statusChanged({ isLive: false }));
  }

  /** For when a connection is likely to be back. */
  wake(): void {
    this.failures = 0;
    this.live?.revive();
    this.inBackground(this.everything());
  }

  async everything(): Promise<void> {
    await allOf([
      this.outbox.scan().finally(() => this.send()),
      this.pullAll().finally(() => this.refreshAccount()),
      this.account.activity(),
      this.account.seen(),
      this.account.clock().catch(ignore),
    ]).finally(() => this.sendRequeued());
    this.failures = 0;
  }

  async send(): Promise<void> {
    await this.sender.drain().finally(() => this.pullBehind());
  }

  /** Work that nobody waits for. If it fails, everything is tried again with back-off. */
  inBackground(work: Promise<unknown>): void {
    work
      .then(() => this.sendRequeued())
      .catch((error: unknown) => isRefusal(error) || this.retryLater(error));
  }

  /** A pull that finds a new epoch puts entries back in the outbox. */
  private async sendRequeued(): Promise<void> {
    const isDue = this.outbox
      .pending()
      .some(({ isResent, state }) => isResent && state === 'waiting');
    if (isDue) await this.send();
  }

  private refreshAccount(): Promise<void> {
    const { user, circles, inbox } = this.account;
    return allOf([
      circles().then(() => this.cache.eraseStrays()),
      inbox(),
      user().then(() => this.refreshResources()),
    ]);
  }

  private pullAll(): Promise<void> {
    const ids = Object.keys(this.scope.state().circles);
    return allOf(ids.map((id) => this.puller.pull(id)));
  }

  /** Pulls the circles that a hint or an acknowledgement showed to have moved on. */
  private pullBehind(): Promise<void> {
    const { circles } = this.scope.state();
    const ids = new Set([
      ...[...this.hinted]
        .filter(([id, version]) => version > (circles[id]?.circle.version ?? 0))
        .map(([id]) => id),
      ...this.outbox
        .pending()
        .filter(({ state }) => state === 'sent')
        .map(({ circleId }) => circleId),
    ]);
    this.hinted.clear();
    return allOf([...ids].map((id) => this.puller.pull(id)));
  }

  private retryLater(error: unknown): void {
    if (!this.live || this.cancelRetry) return;
    const { clock, random } = this.scope;
    const backOff = Math.min(FIRST_RETRY * 2 ** this.failures++, SLOWEST_RETRY);
    const asked = error instanceof ApiError ? error.retryAfterMs : 0;
    // Spread out, so that phones don't all return to a restarted server at once.
    const delay = Math.max(asked, backOff * (0.5 + random() / 2));
    this.cancelRetry = clock.after(delay, () => {
      this.cancelRetry = null;
      this.inBackground(this.everything());
    });
  }

  /** Silence on the socket doesn't prove that the data is current; a pull does. */
  private checkLater(): void {
    this.cancelCheck ??= this.scope.clock.after(MINUTE, () => {
      this.cancelCheck = null;
      this.checkLater();
      this.cache.flush().catch(ignore);
      this.account.presence().catch(ignore);
      const { isLive } = this.scope.state().status;
      if (!isLive) this.live?.revive();
      const isQuiet = isLive && !this.outbox.pending().length;
      this.inBackground(isQuiet ? this.checkForNews() : this.everything());
    });
  }

  private checkForNews(): Promise<void> {
    const { circles, inbox } = this.account;
    return allOf([this.pullAll().finally(circles), inbox()]);
  }
}
