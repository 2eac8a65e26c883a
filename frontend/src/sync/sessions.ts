import { sessionSchema, type Session } from '@family-care/domain';
import { hasStatus, ownFailure, type Method } from '../api/api';
import { accountChanged } from '../store/account-slice';
import { sessionEnded, sessionOpened } from '../store/actions';
import { preferenceSet } from '../store/device-slice';
import { lostSessionPreference } from '../store/preferences';
import type { AppStore } from '../store/store';
import { eraseCaches } from './circle-cache';
import type { Link } from './link';
import type { Scope } from './scope';
import { SessionSync } from './session-sync';
import type { Surroundings } from './surroundings';
import { ignore, insisting, takingTurns } from './turns';

type Parts = {
  store: AppStore;
  link: Link;
  surroundings: Surroundings;
  refreshResources(): Promise<void>;
  /** Someone signed in or out. */
  onChange(): Promise<unknown>;
};

export type Current = { token: string; sync: SessionSync };

// Loose, so that a later version's new user field signs nobody out.
const keptSession = sessionSchema.extend({
  user: sessionSchema.shape.user.pick({ id: true }).loose(),
});

function readSession(secret: string | null): Session | null {
  try {
    return keptSession.parse(JSON.parse(secret ?? '')) as Session;
  } catch {
    return null;
  }
}

/** Opens and ends sessions, one change at a time. */
export class Sessions {
  current: Current | null = null;
  private readonly inTurn = takingTurns();

  constructor(private readonly parts: Parts) {}

  /** Throws, and erases nothing, while the keychain can't be read. */
  resume(): Promise<void> {
    const { store, surroundings } = this.parts;
    return this.inTurn(async () => {
      const session = await this.stored();
      if (session) return this.open(session);
      if (store.getState().account.user) store.dispatch(sessionEnded());
      await eraseCaches(surroundings.storage).catch(ignore);
    });
  }

  adopt(session: Session): Promise<void> {
    const { surroundings, link, store } = this.parts;
    return this.inTurn(async () => {
      await surroundings.tokens.save(JSON.stringify(session)).catch(() => {
        throw ownFailure('storage', link.locale());
      });
      const sync = this.current?.sync;
      // The same user's cache may hold entries that only a restore has lost.
      if (sync?.scope.userId === session.user.id) await sync.cache.flush();
      else await this.close();
      sync?.stop();
      await this.open(session);
      this.noteLost(null);
      store.dispatch(accountChanged({ user: session.user }));
    });
  }

  /** The outbox stays on disk, under its user. */
  end(token: string, { byServer = false } = {}): Promise<void> {
    const { tokens } = this.parts.surroundings;
    return this.inTurn(async () => {
      // A deletion's own 401 can arrive before its reply.
      if (!byServer) this.noteLost(null);
      if (this.current?.token !== token) return;
      const { user } = this.parts.store.getState().account;
      if (byServer) this.noteLost(user?.email ? 'account' : 'paired');
      try {
        // Another tab may have signed in since.
        if ((await this.stored())?.token === token) {
          await insisting(() => tokens.clear());
        }
      } finally {
        await this.close();
      }
    });
  }

  private noteLost(value: typeof lostSessionPreference.initial): void {
    const { name } = lostSessionPreference;
    this.parts.store.dispatch(preferenceSet({ name, value }));
  }

  private async stored(): Promise<Session | null> {
    const { tokens } = this.parts.surroundings;
    return readSession(await insisting(() => tokens.read()));
  }

  private async open({ token, user }: Session): Promise<void> {
    const { store, refreshResources, onChange } = this.parts;
    const sync: SessionSync = new SessionSync(
      this.scopeOf({ token, user }, () => this.current?.sync !== sync),
      refreshResources,
    );
    this.current = null;
    const [circles, outbox] = await Promise.all([
      sync.cache.load(),
      sync.outbox.scan().catch(() => []),
    ]);
    this.current = { token, sync };
    store.dispatch(sessionOpened({ user, circles, outbox }));
    await onChange();
  }

  private async close(): Promise<void> {
    const sync = this.current?.sync;
    if (!sync) return;
    sync.stop();
    this.current = null;
    this.parts.store.dispatch(sessionEnded());
    await sync.cache.eraseAll().catch(ignore);
    await this.parts.onChange();
  }

  private scopeOf({ token, user }: Session, hasEnded: () => boolean): Scope {
    const { store, link, surroundings } = this.parts;
    const send = link.as(token);
    const requireCurrent = (): void => {
      if (hasEnded()) throw ownFailure('signedOut', link.locale());
    };
    return {
      ...surroundings,
      userId: user.id,
      link,
      hasEnded,
      state: store.getState,
      dispatch: (action) => void (hasEnded() || store.dispatch(action)),
      request: async <Reply>(method: Method, path: string, body?: unknown) => {
        requireCurrent();
        const reply = await send<Reply>(method, path, body).catch(
          async (error: unknown) => {
            const isOver =
              hasStatus(error, 401) && error.code !== 'wrongCredentials';
            if (isOver) await this.end(token, { byServer: true }).catch(ignore);
            throw error;
          },
        );
        requireCurrent();
        return reply;
      },
    };
  }
}
