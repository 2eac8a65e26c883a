import {
  invalid,
  toIso,
  type deviceTokenInput,
  type passwordInput,
  type profileInput,
  type DeviceToken,
  type User,
} from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { signedOut, type Caller } from '../access/caller';
import { GuessLimiter } from '../access/guess-limiter';
import { passwordChangeLimits } from '../auth/auth-limits';
import { hashNewPassword, matchesPassword } from '../auth/passwords';
import { Database } from '../db/database';
import {
  endSessionsOf,
  findSession,
  saveDeviceToken,
  spendPasswordReset,
} from '../db/queries/sessions';
import {
  findUser,
  lockUser,
  toUser,
  updateProfile,
  updateUser,
} from '../db/queries/users';
import type { UserRow } from '../db/schema/accounts';
import { followProfile } from '../members/own-members';
import { Clock } from '../platform/clock';
import { LiveHints } from '../platform/live-hints';
import { CircleWork } from '../work/circle-work';

const wrongPassword = invalid('currentPassword', 'wrongPassword', {
  en: 'This is not your current password.',
  es: 'Esta no es tu contraseña actual.',
});

@Injectable()
export class MeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly guesses: GuessLimiter,
    private readonly hints: LiveHints,
    private readonly circles: CircleWork,
  ) {}

  async read({ userId }: Caller): Promise<User> {
    return unlessDeleted(await findUser(this.database.db, userId));
  }

  async update(
    { userId }: Caller,
    profile: z.output<typeof profileInput>,
  ): Promise<User> {
    return this.circles.transaction(async (work) => {
      const before = await work.lockActingUser(userId);
      const after = unlessDeleted(
        await updateProfile(work.tx, userId, profile),
      );
      await followProfile(work, { before, after });
      return after;
    });
  }

  /** Ends every session of the user but the one that asks. */
  async changePassword(
    caller: Caller,
    { currentPassword, newPassword }: z.output<typeof passwordInput>,
  ): Promise<User> {
    const { userId, sessionId } = caller;
    await this.checkCurrentPassword(caller, currentPassword);
    const passwordHash = await hashNewPassword({
      password: newPassword,
      field: 'newPassword',
    });
    const user = await this.database.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      // Another change may have ended this session while the hash was made.
      if (!(await findSession(tx, sessionId))) throw signedOut();
      await endSessionsOf(tx, { userId, except: sessionId });
      await spendPasswordReset(tx, sessionId);
      return updateUser(tx, userId, { passwordHash });
    });
    this.hints.dropUser(userId);
    return unlessDeleted(user);
  }

  async registerDevice(
    { userId, sessionId }: Caller,
    device: z.output<typeof deviceTokenInput>,
  ): Promise<DeviceToken> {
    const record = { ...device, userId, updatedAt: toIso(this.clock.now()) };
    await saveDeviceToken(this.database.db, { ...record, sessionId });
    return record;
  }

  /** Not asked of an account that has none, nor just after a magic link. */
  private async checkCurrentPassword(
    { userId, sessionId }: Caller,
    password = '',
  ): Promise<void> {
    const { db } = this.database;
    const hash = (await findUser(db, userId))?.passwordHash;
    const resetUntil = (await findSession(db, sessionId))?.mayResetUntil;
    if (!hash || (resetUntil && this.clock.now() < Date.parse(resetUntil)))
      return;
    await this.guesses.attempt(passwordChangeLimits(sessionId), async () => {
      if (!(await matchesPassword({ password, hash }))) throw wrongPassword;
    });
  }
}

function unlessDeleted(row: UserRow | undefined): User {
  if (!row) throw signedOut();
  return toUser(row);
}
