import {
  toIso,
  type Circle,
  type InboxItem,
  type User,
} from '@family-care/domain';
import { isRefusal } from '../api/api';
import { accountChanged } from '../store/account-slice';
import type { Puller } from './puller';
import type { Scope } from './scope';
import { allOf, coalesced } from './turns';

/** Keeps the user, their list of circles and their inbox current. */
export class AccountRefresh {
  constructor(
    private readonly scope: Scope,
    private readonly puller: Puller,
  ) {}

  readonly user = coalesced(async () => {
    const { request, state, dispatch } = this.scope;
    const before = state().account.user;
    const user = await request<User>('GET', '/me');
    // A save that finished meanwhile is newer than this reply.
    const isCurrent = state().account.user === before;
    if (isCurrent && differs(before, user)) dispatch(accountChanged({ user }));
  });

  readonly inbox = coalesced(async () => {
    const { request, state, dispatch } = this.scope;
    const inbox = await request<InboxItem[]>('GET', '/me/inbox');
    if (differs(state().account.inbox, inbox)) {
      dispatch(accountChanged({ inbox }));
    }
  });

  readonly circles = coalesced(async () => {
    const { request, state, dispatch } = this.scope;
    const listed = await request<Circle[]>('GET', '/circles');
    const { circles } = state();
    const circleIds = listed.map(({ id }) => id);
    const changed = listed
      .filter(({ id, version }) => circles[id]?.circle.version !== version)
      .map(({ id }) => id);
    // The list may be older than a join, so only the circle's own 403 removes it.
    const unlisted = Object.keys(circles).filter(
      (id) => !circleIds.includes(id),
    );
    await allOf([...changed, ...unlisted].map((id) => this.puller.pull(id)));
    dispatch(accountChanged({ circleIds }));
  });

  /** Reports the last time that the app was opened, however long ago that was. */
  readonly activity = coalesced(async () => {
    const { request, state, dispatch } = this.scope;
    const { openedAt } = state().account;
    if (openedAt === null) return;
    const body = { at: toIso(openedAt), foreground: true };
    await request('PUT', '/me/activity', body).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    if (state().account.openedAt !== openedAt) return;
    dispatch(accountChanged({ openedAt: null }));
  });
}

export function differs(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) !== JSON.stringify(b);
}
