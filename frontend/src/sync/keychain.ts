import { sessionSchema, type Session } from '@family-care/domain';
import { z } from 'zod';
import type { TokenStore } from '../platform/capabilities';
import { insisting, takingTurns } from '../platform/turns';

type Kept = {
  session: Session | null;
  /** Tokens that were signed out here, until the server has ended them too. */
  toEnd: string[];
};

// Loose, so that a later version's new user field signs nobody out.
const keptSession = sessionSchema.extend({
  user: sessionSchema.shape.user.pick({ id: true }).loose(),
});

const keptTokens = z.object({ toEnd: z.array(z.string()) });

function parse(secret: string | null): Kept {
  try {
    const json: unknown = JSON.parse(secret ?? '');
    return {
      session: (keptSession.safeParse(json).data as Session) ?? null,
      toEnd: keptTokens.safeParse(json).data?.toEnd ?? [],
    };
  } catch {
    return { session: null, toEnd: [] };
  }
}

/** All of the phone's tokens are one secret, so a sign-out is one write. */
export class Keychain {
  private readonly inTurn = takingTurns();

  constructor(private readonly tokens: TokenStore) {}

  read(): Promise<Kept> {
    return this.inTurn(() => this.readNow());
  }

  update(change: (kept: Kept) => Partial<Kept>): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.readNow();
      const { session, toEnd } = { ...before, ...change(before) };
      await insisting(() =>
        session || toEnd.length
          ? this.tokens.save(JSON.stringify({ ...session, toEnd }))
          : this.tokens.clear(),
      );
    });
  }

  private async readNow(): Promise<Kept> {
    return parse(await insisting(() => this.tokens.read()));
  }
}
