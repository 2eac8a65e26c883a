import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Pool, type PoolClient } from 'pg';
import type { Server } from 'socket.io';
import type { Log } from '../platform/log';

/** A notification commits alone and in turn, so hints share one. */
const GATHER_MS = 20;

/** Keeps a notification under PostgreSQL's 8,000 bytes. */
const MOST_PER_NOTIFICATION = 60;

/** No message is large enough to need the adapter's table, or its clean-up. */
const NEVER = 2 ** 31 - 1;

/** Carries messages to the other processes on one PostgreSQL. */
export class Relay<Message> {
  private readonly pool: Pool;
  private readonly waiting: Message[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly io: Server,
    private readonly options: { url: string; log: Log },
  ) {
    this.pool = ownPool(options.url);
  }

  /** Resolves once other processes can be heard. */
  async listen(receive: (message: Message) => void): Promise<void> {
    const acquired = once(this.pool, 'acquire');
    this.io.adapter(
      createAdapter(this.pool, {
        cleanupInterval: NEVER,
        errorHandler: (err) =>
          this.options.log.warn({ err }, 'A hint was lost'),
      }),
    );
    this.io.on('relayed', (messages: Message[]) => messages.forEach(receive));
    const [listener] = (await acquired) as [PoolClient];
    // By the next turn the adapter's LISTEN is ahead of this query.
    await setImmediate();
    await listener.query('select');
  }

  send(message: Message): void {
    this.waiting.push(message);
    this.timer ??= setTimeout(() => this.flush(), GATHER_MS);
  }

  async close(): Promise<void> {
    clearTimeout(this.timer);
    this.flush();
    await this.io.sockets.adapter.close();
    // An ending pool drops what waits in its queue, and this is last in it.
    await this.pool.query('select').catch(() => {});
    await this.pool.end();
  }

  private flush(): void {
    this.timer = undefined;
    while (this.waiting.length > 0 && !this.pool.ending) {
      const batch = this.waiting.splice(0, MOST_PER_NOTIFICATION);
      this.io.serverSideEmit('relayed', batch);
    }
  }
}

/** Apart from the API's connections, so that no write waits for a hint. */
function ownPool(connectionString: string): Pool {
  const pool = new Pool({
    connectionString,
    application_name: 'family-care hints',
    max: 2,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  });
  const held = new Set<PoolClient>();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', () => {});
    // The adapter replaces a listener that has dropped, but never releases it.
    client.on('end', () => held.has(client) && client.release(true));
  });
  return pool;
}
